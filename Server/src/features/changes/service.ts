import {
  type Changes,
  CURSOR_NOW,
  DELETABLE_KINDS,
  type Deletion,
  LIMITS,
  type ParsedInput,
  ProblemError,
} from '@stowshot/data';

import type { OrgDatabase } from '../../db/scope';
import type { ChangeKind } from '../../db/tables';
import { customers, sites } from '../directory/directory';
import { findMasters } from '../masters/queries';
import { findSteps } from '../masters/step-queries';
import { currentOrganisation } from '../organisations/queries';
import { findPhotos } from '../photos/queries';
import { findReports } from '../reports/judge';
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
  findOwed,
  isOwedMoreThan,
  readSnapshot,
} from './queries';

export type Question = Pick<ParsedInput<'listChanges'>, 'cursor' | 'maxBehind'>;

/** A page of the feed, which is the same for every member. */
export interface FeedPage {
  content: Omit<Changes, 'me' | 'canWait'>;
  hasNews: boolean;
}

async function positionOf(
  db: OrgDatabase,
  cursor: string | undefined,
  epoch: string,
  now: Snapshot,
): Promise<Position> {
  if (!cursor) return BEGINNING;
  if (cursor !== CURSOR_NOW) return fromCursor(cursor, epoch, now);
  return advance(BEGINNING, now, await findLastChange(db, now));
}

function deletionOf({ kind, id, deleted }: Change): Deletion[] {
  const listed = DELETABLE_KINDS.find(each => each === kind);
  return deleted && listed ? [{ kind: listed, id }] : [];
}

export async function readFeed(
  db: OrgDatabase,
  { cursor, maxBehind }: Question,
  epoch: string,
): Promise<FeedPage> {
  const now = await readSnapshot(db);
  const start = await positionOf(db, cursor, epoch, now);
  const found = await findOwed(db, start, now, LIMITS.pageRows + 1);
  const changes = found.slice(0, LIMITS.pageRows);
  const hasMore = found.length > changes.length;
  if (
    hasMore &&
    maxBehind &&
    (await isOwedMoreThan(db, start, now, maxBehind))
  ) {
    throw new ProblemError('cursor_expired', {
      detail: `This cursor is more than ${maxBehind} changes behind. Start again from "${CURSOR_NOW}".`,
    });
  }

  async function load<Item>(
    kind: ChangeKind,
    find: (db: OrgDatabase, ids: string[]) => Promise<Item[]>,
  ): Promise<Item[]> {
    const ids = changes
      .filter(change => change.kind === kind && !change.deleted)
      .map(change => change.id);
    return ids.length > 0 ? find(db, ids) : [];
  }

  const content = {
    organisation: await currentOrganisation(db),
    people: await load('person', findPeople),
    customers: await load('customer', customers.find),
    sites: await load('site', sites.find),
    masters: await load('master', findMasters),
    steps: await load('step', findSteps),
    templates: await load('template', findTemplates),
    shipments: await load('shipment', findShipments),
    photos: await load('photo', findPhotos),
    reports: await load('report', findReports),
    deleted: changes.flatMap(deletionOf),
    nextCursor: toCursor(advance(start, now, changes.at(-1), hasMore), epoch),
    hasMore,
  };
  return { content, hasNews: changes.length > 0 };
}
