import { hasRole, type User } from '@stowshot/data';

import type { Audience } from './screens';

export type Standing = Pick<User, 'orgId' | 'role'>;
type Access = 'open' | 'refused' | 'absent';

export function accessOf(
  user: Standing | null,
  isShared: boolean,
  audience: Audience,
): Access {
  const openIf = (fits: boolean): Access => (fits ? 'open' : 'absent');
  // A mailed link signs its reader in, which would end a shared device's enrolment.
  if (audience === 'anyone') return openIf(!isShared);
  if (audience === 'guest') return openIf(!user && !isShared);
  if (audience === 'locked') return openIf(!user && isShared);
  if (audience === 'newcomer') return openIf(user?.orgId === null);
  if (!user?.orgId) return 'absent';
  if (audience === 'worker') return openIf(isShared);
  if (audience === 'accountHolder') return openIf(!isShared);
  return hasRole(user, audience) ? 'open' : 'refused';
}
