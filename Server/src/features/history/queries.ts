import { sql } from 'kysely';

import {
  BRAND,
  ERASURE_ACTIONS,
  type HistoryAction,
  type HistoryEntry,
  historyEntrySchema,
  isAutomatic,
  nameInHistory,
  type Page,
  type ParsedInput,
  toSearchQuery,
  type User,
} from '@stowshot/data';

import { type PageRequest, readPage } from '../../db/paging';
import { anyOf, contains } from '../../db/rows';
import type { OrgDatabase } from '../../db/scope';
import type { MemberContext } from '../../http/handler';

type Entries = ReturnType<typeof selectEntries>;
type StoredEntry = HistoryEntry &
  Record<'active' | 'senderActive', boolean | null>;

const COLUMNS = historyEntrySchema.keyof().options;
const ENTRIES_AT_ONCE = 500;

const ENDINGS: HistoryAction[] = ['shipment_deleted', ...ERASURE_ACTIONS];

export const ARRIVALS: HistoryAction[] = [
  'photo_added',
  'photo_added_late',
  'photo_moved_in',
];

function selectEntries(db: OrgDatabase) {
  return db
    .selectFrom('history')
    .select(COLUMNS)
    .select(eb => {
      const member = eb.selectFrom('members').select('active');
      return [
        member.whereRef('members.id', '=', 'history.by').as('active'),
        member.whereRef('members.id', '=', 'history.sentBy').as('senderActive'),
      ];
    });
}

function shownTo(
  reader: User,
  { active, senderActive, ...entry }: StoredEntry,
): HistoryEntry {
  const shown = (displayName: string, isActive: boolean | null): string =>
    nameInHistory({ displayName, active: !!isActive }, reader);
  return {
    ...entry,
    byName: isAutomatic(entry) ? BRAND.name : shown(entry.byName, active),
    sentByName: entry.sentByName && shown(entry.sentByName, senderActive),
  };
}

async function readEntries(
  query: Entries,
  reader: User,
  request: PageRequest,
): Promise<Page<HistoryEntry>> {
  const page = await readPage(query, 'at', request);
  return { ...page, items: page.items.map(row => shownTo(reader, row)) };
}

export function listHistory(
  { db, user }: MemberContext,
  { id, ...request }: ParsedInput<'listHistory'>,
): Promise<Page<HistoryEntry>> {
  const query = selectEntries(db).where('shipmentId', '=', id);
  return readEntries(query, user, request);
}

export function listDeletions(
  { db, user }: MemberContext,
  { q = '', ...request }: ParsedInput<'listDeletedShipments'>,
): Promise<Page<HistoryEntry>> {
  const query = selectEntries(db)
    .where(
      'action',
      'in',
      ENDINGS.map(action => sql.lit(action)),
    )
    // An erasure blanks this on an earlier deletion, so a shipment is listed once.
    .where(contains('searchText', toSearchQuery(q)));
  return readEntries(query, user, request);
}

/** The entry of its erasure, or else of its deletion. */
export async function findEnding(
  { db, user }: MemberContext,
  shipmentId: string,
): Promise<HistoryEntry | undefined> {
  const row = await selectEntries(db)
    .where('shipmentId', '=', shipmentId)
    .where('action', 'in', ENDINGS)
    .where('searchText', 'is not', null)
    .executeTakeFirst();
  return row && shownTo(user, row);
}

/** A shipment's entries from its first to the given one. It holds no connection while its reader dawdles. */
export async function* historyUpTo(
  { db, user }: MemberContext,
  last: HistoryEntry,
): AsyncGenerator<HistoryEntry> {
  const all = selectEntries(db)
    .where('shipmentId', '=', last.shipmentId)
    .where(sql<boolean>`(at, id) <= (${last.at}, ${last.id})`)
    .orderBy('at')
    .orderBy('id')
    .limit(ENTRIES_AT_ONCE);
  let rows = await all.execute();
  for (let reached = rows.at(-1); reached; reached = rows.at(-1)) {
    yield* rows.map(row => shownTo(user, row));
    rows = await all
      .where(sql<boolean>`(at, id) > (${reached.at}, ${reached.id})`)
      .execute();
  }
}

/** What was done to a photo in these shipments or, given null, to the shipments themselves. Newest first. */
export async function entriesAbout(
  { db, user }: MemberContext,
  shipmentIds: readonly string[],
  photoId: string | null,
): Promise<HistoryEntry[]> {
  const rows = await selectEntries(db)
    .where('shipmentId', '=', anyOf(shipmentIds))
    .where('photoId', photoId ? '=' : 'is', photoId)
    .orderBy('at', 'desc')
    .orderBy('id', 'desc')
    .execute();
  return rows.map(row => shownTo(user, row));
}

export async function shipmentsLeftBy(
  db: OrgDatabase,
  photoId: string,
): Promise<string[]> {
  const moves = await db
    .selectFrom('history')
    .select('shipmentId')
    .where('action', '=', sql.lit('photo_moved_out'))
    .where('photoId', '=', photoId)
    .execute();
  return moves.map(move => move.shipmentId);
}

/** For each photo, a number that rises in the order in which they last joined the shipment. */
export async function turnsOfArrival(
  db: OrgDatabase,
  shipmentId: string,
): Promise<Map<string | null, number>> {
  const arrivals = await db
    .selectFrom('history')
    .select('photoId')
    .where('shipmentId', '=', shipmentId)
    .where('action', 'in', [...ARRIVALS, 'photo_retaken'])
    .orderBy('at')
    .orderBy('id')
    .execute();
  return new Map(arrivals.map(({ photoId }, index) => [photoId, index + 1]));
}

/** Even if it has been reopened or deleted since. `submittedAt` covers a submission from before there was a history. */
export async function wasSubmitted(
  db: OrgDatabase,
  shipmentId: string,
  submittedAt: string | null | undefined,
): Promise<boolean> {
  if (submittedAt) return true;
  const submission = await db
    .selectFrom('history')
    .select('id')
    .where('shipmentId', '=', shipmentId)
    .where('action', '=', 'shipment_submitted')
    .executeTakeFirst();
  return !!submission;
}
