// What an admin does about API keys.
import { randomUUID } from 'node:crypto';

import {
  type ApiKey,
  apiKeySchema,
  i18n,
  LIMITS,
  nameOfKey,
  type NewApiKey,
  type ParsedInput,
  ProblemError,
} from '@stowshot/data';

import { notFound, NOW, secondsFromNow } from '../../db/rows';
import type { OrgDatabase } from '../../db/scope';
import type { MemberContext } from '../../http/handler';
import { DAY } from '../../utils/seconds';
import { lockOrganisation } from '../organisations/queries';
import { hashOfKey, newKey } from './secrets';

const COLUMNS = apiKeySchema.keyof().options;
const LISTED_AFTER_END = 30 * DAY;

export function listKeys(db: OrgDatabase): Promise<ApiKey[]> {
  return db
    .selectFrom('apiKeys')
    .select(COLUMNS)
    .where(eb =>
      eb.or([
        eb('revokedAt', 'is', null),
        eb('revokedAt', '>', secondsFromNow(-LISTED_AFTER_END)),
      ]),
    )
    .orderBy('revokedAt', order => order.desc().nullsFirst())
    .orderBy('createdAt', 'desc')
    .limit(LIMITS.pageRows)
    .execute();
}

export async function countKeysInUse(db: OrgDatabase): Promise<number> {
  const keys = db.selectFrom('apiKeys').where('revokedAt', 'is', null);
  return (await keys.select('id').execute()).length;
}

/** `db` must be a transaction. */
export async function createKey(
  { db, user }: MemberContext,
  { name, role }: ParsedInput<'createApiKey'>,
): Promise<NewApiKey> {
  await lockOrganisation(db);
  if ((await countKeysInUse(db)) >= LIMITS.apiKeys) {
    throw new ProblemError('limit_reached', {
      detail: i18n.t(
        'At most {most, number} API keys can be in use. Revoke one first.',
        { most: LIMITS.apiKeys },
      ),
    });
  }

  const id = randomUUID();
  const key = newKey();
  // Records name their author by a member's id. A viewer's key is the author of nothing.
  if (role === 'operator') {
    await db
      .insertInto('members')
      .values({
        id,
        role,
        displayName: nameOfKey(name),
        email: '',
        isKey: true,
      })
      .execute();
  }
  const stored = await db
    .insertInto('apiKeys')
    .values({
      id,
      name,
      role,
      hash: hashOfKey(key),
      lastFour: key.slice(-4),
      createdBy: user.id,
    })
    .returning(COLUMNS)
    .executeTakeFirstOrThrow();
  return { ...stored, key };
}

export async function revokeKey(db: OrgDatabase, id: string): Promise<void> {
  await db
    .updateTable('apiKeys')
    .set({ revokedAt: eb => eb.fn.coalesce('revokedAt', NOW) })
    .where('id', '=', id)
    .returning('id')
    .executeTakeFirstOrThrow(notFound);
}
