import { selectUser } from '@app/data';
import type { RootState } from '@app/redux';

/** Tells members apart, across servers and organisations. Undefined for a guest, a newcomer or a locked device. */
export function selectPerson(state: RootState): string | undefined {
  const { serverUrl } = state.session;
  const user = selectUser(state);
  return user?.orgId ? `${serverUrl} ${user.orgId} ${user.id}` : undefined;
}
