// A key as the one who is asking. It has no session, so its own id stands in for one.
import type { Selectable } from 'kysely';

import { nameOfKey, ProblemError, type User, userSchema } from '@stowshot/data';

import type { Database } from '../../db/database';
import { anyOf, NOW, secondsFromNow } from '../../db/rows';
import type { Tables } from '../../db/tables';
import type { Caller } from '../../http/handler';
import { MINUTE } from '../../utils/seconds';
import { hashOfKey } from './secrets';

type StoredKey = Selectable<Tables['apiKeys']>;

/** A key's last use is written down no more often than this. */
const NOTED_EVERY = MINUTE;

function asUser({ id, orgId, name, role }: StoredKey): User {
  const displayName = nameOfKey(name);
  const standing = { email: '', active: true, isKey: true };
  // Parsing fills in the settings that only people have.
  return userSchema.parse({ id, orgId, displayName, role, ...standing });
}

/** Refuses anything but a key that is in use. */
export async function requireKey(db: Database, key: string): Promise<Caller> {
  const stored = await db
    .selectFrom('apiKeys')
    .selectAll()
    .select(eb =>
      eb('lastUsedAt', '>', secondsFromNow(-NOTED_EVERY)).as('isNoted'),
    )
    .where('hash', '=', hashOfKey(key))
    .executeTakeFirstOrThrow(() => new ProblemError('key_unknown'));
  if (stored.revokedAt) throw new ProblemError('key_revoked');
  if (!stored.isNoted) {
    await db
      .updateTable('apiKeys')
      .set({ lastUsedAt: NOW })
      .where('id', '=', stored.id)
      .execute();
  }
  return { user: asUser(stored), sessionId: stored.id };
}

/** Those of these ids that are of this organisation's keys in use. */
export async function findKeysInUse(
  db: Database,
  orgId: string,
  ids: readonly string[],
): Promise<User[]> {
  if (ids.length === 0) return [];
  const keys = await db
    .selectFrom('apiKeys')
    .selectAll()
    .where('orgId', '=', orgId)
    .where('id', '=', anyOf(ids))
    .where('revokedAt', 'is', null)
    .execute();
  return keys.map(asUser);
}
