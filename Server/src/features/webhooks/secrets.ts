import { createHmac } from 'node:crypto';

import type { Settings } from '../../settings';

/**
 * The server must sign with a secret, so a hash of it would not do. It is derived from a stored seed and
 * AUTH_SECRET instead, which a copy of the database lacks. The form is that of Standard Webhooks.
 */
export function secretOf(
  { AUTH_SECRET }: Settings,
  { secretSeed }: { secretSeed: string },
): string {
  const key = createHmac('sha256', AUTH_SECRET).update(`webhook ${secretSeed}`);
  return `whsec_${key.digest('base64')}`;
}
