import {
  type Changes,
  CURSOR_NOW,
  DELETABLE_KINDS,
  type Deletion,
  i18n,
  LIMITS,
  type ParsedInput,
  ProblemError,
} from '@stowshot/data';

import type { OrgDatabase, Scoped } from '../../db/scope';
import type { ChangeKind } from '../../db/tables';
import { customers, sites } from '../directory/directory';
import { findMasters } from '../masters/queries';
import { findSteps } from '../masters/step-queries';
import { currentOrganisation } from '../organisations/queries';
import { findPhotos } from '../photos/queries';
import { findShownReports } from '../reports/shown';
import { findShipments } from '../shipments/queries';
import { findTemplates } from '../templates/queries';
import { findPeople } from '../users/queries';
import {
  advance,
  BEGINNING,
  fromCursor,
  type Position,
  type Snapshot,
  toCursor,
} from './position';
import {
  type Change,
  findLastChange,
  findMentioned,
  findOwed,
  isOwedMoreThan,
  type Log,
  type Named,
  readSnapshot,
} from './queries';

export type Question = Pick<ParsedInput<'listChanges'>, 'cursor' | 'maxBehind'>;

/** A page of the feed, which is the same for all of an audience. */
export interface FeedPage {
  content: Omit<Changes, 'me' | 'canWait'>;
  hasNews: boolean;
}

async function positionOf(
  log: Log,
  cursor: string | undefined,
  epoch: string,
  now: Snapshot,
): Promise<Position> {
  if (!cursor) return BEGINNING;
  if (cursor !== CURSOR_NOW) return fromCursor(cursor, epoch, now);
  return advance(BEGINNING, now, await findLastChange(log, now));
}

function deletionOf({ kind, id, deleted }: Change): Deletion[] {
  const listed = DELETABLE_KINDS.find(each => each === kind);
  return deleted && listed ? [{ kind: listed, id }] : [];
}

async function turnPage(
  log: Log,
  { cursor, maxBehind }: Question,
  epoch: string,
): Promise<Pick<Changes, 'nextCursor' | 'hasMore'> & { changes: Change[] }> {
  const now = await readSnapshot(log.db);
  const start = await positionOf(log, cursor, epoch, now);
  const found = await findOwed(log, start, now, LIMITS.pageRows + 1);
  const changes = found.slice(0, LIMITS.pageRows);
  const hasMore = found.length > changes.length;
  if (
    hasMore &&
    maxBehind &&
    (await isOwedMoreThan(log, start, now, maxBehind))
  ) {
    throw new ProblemError('cursor_expired', {
      detail: i18n.t(
        'This cursor is more than {most} changes behind. Start again from "{cursor}".',
        { most: maxBehind, cursor: CURSOR_NOW },
      ),
    });
  }
  const end = advance(start, now, changes.at(-1), hasMore);
  return { changes, nextCursor: toCursor(end, epoch), hasMore };
}

type Records = Omit<
  FeedPage['content'],
  'deleted' | 'withdrawn' | 'erased' | 'nextCursor' | 'hasMore'
>;

function idsOf(kind: ChangeKind, named: readonly Named[]): string[] {
  return named.filter(each => each.kind === kind).map(({ id }) => id);
}

/** Those of the named records that the reader reaches, as they are now. */
async function loadRecords(
  reader: Scoped,
  named: readonly Named[],
): Promise<Records> {
  async function load<Item>(
    kind: ChangeKind,
    find: (db: OrgDatabase, ids: string[]) => Promise<Item[]>,
  ): Promise<Item[]> {
    const ids = idsOf(kind, named);
    return ids.length > 0 ? find(reader.db, ids) : [];
  }

  return {
    organisation: await currentOrganisation(reader.db),
    people: await load('person', findPeople),
    customers: await load('customer', customers.find),
    sites: await load('site', sites.find),
    masters: await load('master', findMasters),
    steps: await load('step', findSteps),
    templates: await load('template', findTemplates),
    shipments: await load('shipment', findShipments),
    photos: await load('photo', findPhotos),
    reports: await load('report', (_db, ids) => findShownReports(reader, ids)),
  };
}

/** A customer's feed tells what enters and leaves their reach. Its cursors are void for anybody else. */
async function readCustomersFeed(
  reader: Scoped,
  question: Question,
  epoch: string,
): Promise<FeedPage> {
  const { db } = reader;
  const log: Log = { db, table: 'customerChanges' };
  const { changes, ...place } = await turnPage(log, question, epoch);
  const present = changes.filter(change => !change.deleted);
  const mentioned = await findMentioned(db, {
    shipmentIds: idsOf('shipment', present),
    reportIds: idsOf('report', present),
  });
  const records = await loadRecords(reader, [...present, ...mentioned]);
  // A reader without a cursor holds nothing to delete, and must not learn of shipments that were once filed under this
  // customer by mistake.
  const deleted = question.cursor ? changes.flatMap(deletionOf) : [];
  // Every deletion is listed as withdrawn, so that a customer cannot tell a deleted shipment from one that went to
  // another customer.
  const withdrawn = deleted.map(({ id }) => id);
  return {
    content: { ...records, deleted, withdrawn, erased: [], ...place },
    hasNews: changes.length > 0,
  };
}

export async function readFeed(
  reader: Scoped,
  question: Question,
  epoch: string,
): Promise<FeedPage> {
  const { reach } = reader.principal;
  if (reach.of === 'customer')
    return readCustomersFeed(reader, question, `${epoch}/${reach.customerId}`);

  const log: Log = { db: reader.db, table: 'changes' };
  const { changes, ...place } = await turnPage(log, question, epoch);
  const present = changes.filter(change => !change.deleted);
  const records = await loadRecords(reader, present);
  const erased = idsOf('erasure', changes);
  // An erased shipment's own deletion may be on another page.
  const deleted = [
    ...changes.filter(({ id }) => !erased.includes(id)).flatMap(deletionOf),
    ...erased.map(id => ({ kind: 'shipment', id }) as const),
  ];
  return {
    content: { ...records, deleted, withdrawn: [], erased, ...place },
    hasNews: changes.length > 0,
  };
}
