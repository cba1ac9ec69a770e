import * as z from 'zod';

import {
  type Changes,
  CURSOR_NOW,
  type Deletion,
  idSchema,
  LIMITS,
  ProblemError,
} from '@stowshot/data';

import { readCursor, writeCursor } from '../../db/paging';
import type { OrgDatabase } from '../../db/scope';
import type { ChangeKind } from '../../db/tables';
import type { Context } from '../../http/handler';
import { findMasters } from '../masters/queries';
import { findSteps } from '../masters/step-queries';
import { currentOrganisation } from '../organisations/queries';
import { findPhotos } from '../photos/queries';
import { findReports } from '../reports/judge';
import { findShipments } from '../shipments/queries';
import { findTemplates } from '../templates/queries';
import { findPeople } from '../users/queries';
import { type Change, changesAfter, type Place, readHorizon } from './queries';

const cursorSchema = z.tuple([
  z.string(),
  z.string().regex(/^\d{1,19}$/),
  z.string().regex(/^[a-z]*$/),
  idSchema,
]);

function placeBefore(xid: string): Place {
  return [xid, '', '00000000-0000-0000-0000-000000000000'];
}

function placeOf(
  cursor: string | undefined,
  epoch: string,
  horizon: string,
): Place {
  if (!cursor) return placeBefore('0');
  const [issuedIn, ...place] = readCursor(cursorSchema, cursor);
  // The horizon goes back only when the database does, as with a snapshot of its disk.
  const isAhead = BigInt(place[0]) > BigInt(horizon);
  if (issuedIn !== epoch || isAhead) throw new ProblemError('cursor_expired');
  return place;
}

function deletionOf({ kind, id, deleted }: Change): Deletion[] {
  const listed = kind === 'shipment' || kind === 'photo' || kind === 'template';
  return deleted && listed ? [{ kind, id }] : [];
}

export async function listChanges(
  { db, user, input: { cursor } }: Context<'listChanges'>,
  epoch: string,
): Promise<Changes> {
  const horizon = await readHorizon(db);
  const present = placeBefore(horizon);
  const start =
    cursor === CURSOR_NOW ? present : placeOf(cursor, epoch, horizon);
  const found = await changesAfter(db, start, horizon, LIMITS.pageRows + 1);
  const changes = found.slice(0, LIMITS.pageRows);
  const last = found.length > changes.length ? changes.at(-1) : undefined;
  const end = last ? [last.xid, last.kind, last.id] : present;

  async function load<Item>(
    kind: ChangeKind,
    find: (db: OrgDatabase, ids: string[]) => Promise<Item[]>,
  ): Promise<Item[]> {
    const ids = changes
      .filter(change => change.kind === kind && !change.deleted)
      .map(change => change.id);
    return ids.length > 0 ? find(db, ids) : [];
  }

  return {
    me: user,
    organisation: await currentOrganisation(db),
    people: await load('person', findPeople),
    masters: await load('master', findMasters),
    steps: await load('step', findSteps),
    templates: await load('template', findTemplates),
    shipments: await load('shipment', findShipments),
    photos: await load('photo', findPhotos),
    reports: await load('report', findReports),
    deleted: changes.flatMap(deletionOf),
    nextCursor: writeCursor([epoch, ...end]),
    hasMore: last !== undefined,
  };
}
