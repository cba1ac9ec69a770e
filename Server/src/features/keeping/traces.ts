// Finds all that tells of a shipment. A photo that was moved into it has left values and pictures where it came from.

import { type Selectable, sql } from 'kysely';

import type { Shipment } from '@stowshot/data';

import { anyOf } from '../../db/rows';
import type { OrgDatabase } from '../../db/scope';
import type { OrgTables } from '../../db/tables';

const COLUMNS = [
  'id',
  'shipmentId',
  'at',
  'action',
  'subject',
  'photoId',
  'sha256',
  'replaced',
  'changes',
] as const;
export type Entry = Pick<
  Selectable<OrgTables['history']>,
  (typeof COLUMNS)[number]
>;

export interface Traces {
  orgId: string;
  shipmentId: string;
  /** Its own history, oldest first. */
  entries: Entry[];
  /** Its photos, with those that were deleted or retaken in it, and without those that were moved away. */
  photoIds: string[];
  /** What other shipments' histories say of those photos, and of any that those have retaken. */
  quotes: Entry[];
  /** The other shipments' entries that name it as where a photo came from or went. */
  namings: Entry[];
  /** The shipments of `quotes` and `namings`, less those that have been deleted. They are locked. */
  neighbours: Shipment[];
}

const selectEntries = (db: OrgDatabase) =>
  db.selectFrom('history').select(COLUMNS).orderBy('at').orderBy('id');

const isMove = ({ action }: Entry): boolean =>
  action === 'photo_moved_in' || action === 'photo_moved_out';

const photosIn = (entries: readonly Entry[]): string[] => [
  ...new Set(entries.flatMap(({ photoId }) => photoId ?? [])),
];

export const shipmentsIn = (entries: readonly Entry[]): string[] => [
  ...new Set(entries.map(({ shipmentId }) => shipmentId)),
];

/** Oldest first. */
function movesOf(db: OrgDatabase, photoIds: string[]): Promise<Entry[]> {
  return (
    selectEntries(db)
      .where('photoId', '=', anyOf(photoIds))
      // Spelt out, since each action has an index of its own.
      .where(
        sql<boolean>`(action = 'photo_moved_in' or action = 'photo_moved_out')`,
      )
      .execute()
  );
}

async function findQuotes(
  db: OrgDatabase,
  photoIds: string[],
  known: string[] = [],
): Promise<Entry[]> {
  if (photoIds.length === 0) return [];
  const places = [...known, ...shipmentsIn(await movesOf(db, photoIds))];
  const found = await selectEntries(db)
    .where('shipmentId', '=', anyOf(places))
    .where('photoId', '=', anyOf(photoIds))
    .execute();
  // A retake has inherited the old photo's tags.
  const retaken = found.flatMap(({ replaced }) => replaced?.id ?? []);
  return [...found, ...(await findQuotes(db, retaken, places))];
}

/** A move is told in two entries, one after the other. This gives the other half of each that is the shipment's. */
function otherHalves(moves: readonly Entry[], shipmentId: string): Entry[] {
  return photosIn(moves).flatMap(photoId => {
    const way = moves.filter(move => move.photoId === photoId);
    return way.flatMap((move, index) => {
      if (move.shipmentId !== shipmentId) return [];
      return (
        way[move.action === 'photo_moved_in' ? index - 1 : index + 1] ?? []
      );
    });
  });
}

type Found = Omit<Traces, 'orgId' | 'neighbours'>;

/** Without what other shipments hold. */
export async function findOwnTraces(
  db: OrgDatabase,
  shipmentId: string,
): Promise<Found> {
  const entries = await selectEntries(db)
    .where('shipmentId', '=', shipmentId)
    .execute();
  const lastMoves = new Map(
    entries.filter(isMove).map(move => [move.photoId, move.action]),
  );
  const photoIds = photosIn(entries).filter(
    id => lastMoves.get(id) !== 'photo_moved_out',
  );
  return { shipmentId, entries, photoIds, quotes: [], namings: [] };
}

/** Before an erasure, call it with the organisation and the shipment locked, so that no photo moves meanwhile. */
export async function findTraces(
  db: OrgDatabase,
  shipmentId: string,
): Promise<Found> {
  const own = await findOwnTraces(db, shipmentId);
  const movedIds = photosIn(own.entries.filter(isMove));
  const quotes = await findQuotes(
    db,
    own.photoIds.filter(id => movedIds.includes(id)),
  );
  const moves = await movesOf(db, movedIds);

  const isForeign = (entry: Entry): boolean => entry.shipmentId !== shipmentId;
  // An earlier erasure may have blanked some already.
  return {
    ...own,
    quotes: quotes.filter(isForeign).filter(({ sha256 }) => sha256),
    namings: otherHalves(moves, shipmentId)
      .filter(isForeign)
      .filter(({ subject }) => subject),
  };
}

/** The other shipments' reports that show its photos where they were before. They are all out of date. */
export function findQuotingReports(
  db: OrgDatabase,
  quotes: readonly Entry[],
): Promise<{ id: string; shipmentId: string }[]> {
  return db
    .selectFrom('reportRuns')
    .select(['id', 'shipmentId'])
    .where('shipmentId', '=', anyOf(shipmentsIn(quotes)))
    .where('photoIds', '&&', eb => eb.val(photosIn(quotes)))
    .execute();
}
