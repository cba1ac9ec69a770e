import type { Insertable, Selectable } from 'kysely';

import type { Role, User } from '@stowshot/data';

import type { Database } from '../../db/database';
import { anyOf, NOW } from '../../db/rows';
import type { Tables } from '../../db/tables';
import { findKeysInUse } from '../api-keys/callers';
import { findDeviceSessions, type LiveSession } from './device-sessions';

type Account = Selectable<Tables['accounts']>;

export function findAccount(
  db: Database,
  email: string,
): Promise<Account | undefined> {
  return db
    .selectFrom('accounts')
    .selectAll()
    .where('email', '=', email)
    .executeTakeFirst();
}

/** Undefined if the address already has an account, which is left as it is. */
export function insertAccount(
  db: Database,
  account: Insertable<Tables['accounts']>,
): Promise<Account | undefined> {
  return db
    .insertInto('accounts')
    .values(account)
    .onConflict(conflict => conflict.doNothing())
    .returningAll()
    .executeTakeFirst();
}

export function updateAccount(
  db: Database,
  email: string,
  changes: Partial<Pick<Account, 'displayName' | 'passwordHash' | 'language'>>,
): Promise<Account> {
  return db
    .updateTable('accounts')
    .set(changes)
    .where('email', '=', email)
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** A user is an account with its active membership. Someone who was removed has none, like a newcomer. */
function selectUsers(db: Database) {
  return db
    .selectFrom('accounts')
    .leftJoin('members', join =>
      join.onRef('members.id', '=', 'accounts.id').on('active', '=', true),
    )
    .select(eb => [
      'accounts.id',
      'members.orgId',
      'accounts.displayName',
      'accounts.email',
      'accounts.language',
      eb.fn.coalesce('members.role', eb.val<Role>('viewer')).as('role'),
      eb.lit(true).as('active'),
      'members.customerId',
      'members.homeSiteId',
      eb.fn
        .coalesce('members.mailOnException', eb.lit(false))
        .as('mailOnException'),
      'members.lastDay',
      eb.fn
        .coalesce('members.pinState', eb.val<User['pinState']>('none'))
        .as('pinState'),
    ]);
}

function selectSignedIn(db: Database) {
  return selectUsers(db)
    .innerJoin('sessions', 'sessions.accountId', 'accounts.id')
    .where('expiresAt', '>', NOW);
}

/** Whose these sessions are, by their ids, as far as they are live and in this organisation. */
export async function findSignedInMembers(
  db: Database,
  orgId: string,
  sessionIds: readonly string[],
): Promise<Map<string, User>> {
  const rows = await selectSignedIn(db)
    .select('sessions.id as sessionId')
    .where('sessions.id', '=', anyOf(sessionIds))
    .where('members.orgId', '=', orgId)
    .execute();
  const users = new Map<string, User>(
    rows.map(({ sessionId, ...user }) => [sessionId, user]),
  );
  const others = sessionIds.filter(id => !users.has(id));
  for (const [id, { user }] of await findDeviceSessions(db, others))
    if (user.orgId === orgId) users.set(id, user);
  const rest = others.filter(id => !users.has(id));
  for (const key of await findKeysInUse(db, orgId, rest))
    users.set(key.id, key);
  return users;
}

export async function findLiveSession(
  db: Database,
  sessionId: string,
): Promise<LiveSession | undefined> {
  const row = await selectSignedIn(db)
    .select(['generation', 'confirmedAt'])
    .where('sessions.id', '=', sessionId)
    .executeTakeFirst();
  if (!row) return (await findDeviceSessions(db, [sessionId])).get(sessionId);
  const { generation, confirmedAt, ...user } = row;
  return { user, generation, confirmedAt };
}
