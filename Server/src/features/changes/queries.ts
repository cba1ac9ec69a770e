import { type SelectQueryBuilder, sql } from 'kysely';

import { anyOf } from '../../db/rows';
import type { OrgDatabase } from '../../db/scope';
import type { OrgTables } from '../../db/tables';
import type { Position, Snapshot } from './position';

/** Where an audience's changes are noted. */
export interface Log {
  db: OrgDatabase;
  table: 'changes' | 'customerChanges';
}

export type Change = Omit<OrgTables['changes'], 'orgId'>;
type ChangeQuery = SelectQueryBuilder<OrgTables, Log['table'], Change>;

export async function readSnapshot(db: OrgDatabase): Promise<Snapshot> {
  const { snapshot } = await db
    .selectNoFrom(sql<string>`pg_current_snapshot()`.as('snapshot'))
    .executeTakeFirstOrThrow();
  // It is written as xmin:xmax:running,running.
  const [, next = 0n, ...running] = (snapshot.match(/\d+/g) ?? []).map(BigInt);
  return { next, running };
}

/** A transaction that has ended since the snapshot is left for the next read, which would otherwise repeat it. */
function committedBy(
  { db, table }: Log,
  { next, running }: Snapshot,
): ChangeQuery {
  return db
    .selectFrom(table)
    .select(['xid', 'kind', 'id', 'deleted'])
    .where('xid', '<', String(next))
    .where(sql<boolean>`xid <> all(${running.map(String)})`);
}

export function findLastChange(
  log: Log,
  now: Snapshot,
): Promise<Change | undefined> {
  return committedBy(log, now)
    .orderBy('xid', 'desc')
    .limit(1)
    .executeTakeFirst();
}

/** One query for each part of a position. Joined by "or", they would walk the organisation's whole history. */
function* owed(
  log: Log,
  { within, passed, next }: Position,
  now: Snapshot,
): Generator<ChangeQuery> {
  const all = committedBy(log, now)
    .orderBy('xid')
    .orderBy('kind')
    .orderBy('id');
  if (within) {
    const { xid, kind, id } = within;
    yield all
      .where('xid', '=', xid)
      .where(sql<boolean>`(kind, id) > (${kind}, ${id})`);
  }
  const ended = passed
    .filter(xid => !now.running.includes(xid))
    .sort((a, b) => Number(a - b))
    .map(String);
  if (ended.length > 0) {
    yield all
      .where('xid', '=', anyOf(ended))
      .where(sql<boolean>`xid between ${ended[0]} and ${ended.at(-1)}`);
  }
  yield all.where('xid', '>=', String(next));
}

export async function findOwed(
  log: Log,
  position: Position,
  now: Snapshot,
  limit: number,
): Promise<Change[]> {
  const found: Change[] = [];
  for (const query of owed(log, position, now)) {
    if (found.length < limit)
      found.push(...(await query.limit(limit - found.length).execute()));
  }
  return found;
}

export async function isOwedMoreThan(
  log: Log,
  position: Position,
  now: Snapshot,
  most: number,
): Promise<boolean> {
  let total = 0;
  for (const query of owed(log, position, now)) {
    const { count } = await log.db
      .selectFrom(query.limit(most + 1).as('owed'))
      .select(eb => eb.fn.countAll().as('count'))
      .executeTakeFirstOrThrow();
    total += Number(count);
  }
  return total > most;
}

export interface Named {
  kind: string;
  id: string;
}

/** The people, sites, masters and steps that come into a customer's reach with these shipments and reports. */
export async function findMentioned(
  db: OrgDatabase,
  { shipmentIds, reportIds }: Record<'shipmentIds' | 'reportIds', string[]>,
): Promise<Named[]> {
  if (shipmentIds.length + reportIds.length === 0) return [];
  const mentions = db
    .selectFrom('mentions')
    .where('shipmentId', '=', anyOf(shipmentIds));
  const steps = db
    .selectFrom('steps')
    .select([sql<string>`'step'`.as('kind'), 'id'])
    .where(
      'masterId',
      'in',
      mentions.select('id').where('kind', '=', 'master'),
    );
  const authors = db
    .selectFrom('reportRuns')
    .select([sql<string>`'person'`.as('kind'), 'generatedBy as id'])
    .where('id', '=', anyOf(reportIds));
  return steps
    .union(authors)
    .union(mentions.select(['kind', 'id']))
    .execute();
}
