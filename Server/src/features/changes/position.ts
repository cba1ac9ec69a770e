// Transactions commit out of order, so a time or a counter as cursor would skip the slow ones, and waiting for them
// would hide the quick ones. A cursor therefore also lists the transactions that its reader has passed over.

import * as z from 'zod';

import { idSchema, ProblemError } from '@stowshot/data';

import { readCursor, writeCursor } from '../../db/paging';

/** A change's place in the feed: a transaction id, then a kind and id within it. */
export interface Place {
  xid: string;
  kind: string;
  id: string;
}

/** Every transaction before `next` has ended, but for those `running`. */
export interface Snapshot {
  next: bigint;
  running: bigint[];
}

/** The changes that a reader has yet to get, in the order in which the feed gives them. */
export interface Position {
  /** The rest of the transaction in which the last page ended. */
  within?: Place;
  /** These earlier transactions, which were still open. */
  passed: bigint[];
  /** Every transaction from this one on. */
  next: bigint;
}

export const BEGINNING: Position = { passed: [], next: 0n };

/**
 * The position after a page that ends at `last`. Without `hasMore`, the reader has every transaction that had ended.
 */
export function advance(
  from: Position,
  { running }: Snapshot,
  last: Place | undefined,
  hasMore = false,
): Position {
  // No further than the last change, so that all who are up to date have one cursor, and can share a read.
  const reached = last ? BigInt(last.xid) + 1n : 0n;
  const next = reached > from.next ? reached : from.next;
  const open = running.filter(xid => xid < next);
  if (!hasMore) return { passed: open, next };

  const isStillWithin = last?.xid === from.within?.xid;
  const unreached = from.passed.filter(xid => isStillWithin || xid >= reached);
  return { within: last, passed: [...new Set([...unreached, ...open])], next };
}

const NO_ID = '00000000-0000-0000-0000-000000000000';
const RADIX = 36;

/** The epoch, then a place. After the epoch may stand `next` and `passed`, as distances from that place. */
const cursorSchema = z.tuple([
  z.string().regex(/^[^.]*(\.-?[0-9a-z]{1,10})*$/),
  z.string().regex(/^\d{1,19}$/),
  z.string().regex(/^[a-z]*$/),
  idSchema,
]);

export function toCursor(
  { within, passed, next }: Position,
  epoch: string,
): string {
  const { xid, kind, id } = within ?? {
    xid: String(next),
    kind: '',
    id: NO_ID,
  };
  const distances = [next, ...passed].map(each =>
    (each - BigInt(xid)).toString(RADIX),
  );
  return writeCursor([[epoch, ...distances].join('.'), xid, kind, id]);
}

export function fromCursor(
  cursor: string,
  epoch: string,
  now: Snapshot,
): Position {
  const [head, xid, kind, id] = readCursor(cursorSchema, cursor);
  const [issuedIn, ...distances] = head.split('.');
  const within = kind ? { xid, kind, id } : undefined;
  const [next = BigInt(xid) + (within ? 1n : 0n), ...passed] = distances.map(
    distance => BigInt(xid) + BigInt(parseInt(distance, RADIX)),
  );
  // Transaction ids go back only when the database does, as with a snapshot of its disk.
  const isPossible = [next, ...passed].every(
    each => each >= 0n && each <= now.next,
  );
  if (issuedIn !== epoch || !isPossible)
    throw new ProblemError('cursor_expired');
  return { within, passed, next };
}
