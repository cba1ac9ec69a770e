import { expressionBuilder, sql } from 'kysely';

import {
  NUMBER_FIELDS,
  type Page,
  type ParsedInput,
  type Photo,
  toPrintedQuery,
  toSearchKey,
} from '@stowshot/data';

import { newestFirst, type PageRequest, readPage } from '../../db/paging';
import { containing } from '../../db/rows';
import type { OrgDatabase } from '../../db/scope';
import type { OrgTables } from '../../db/tables';
import { currentOrganisation } from '../organisations/queries';
import { findPhotos } from './queries';
import { startOfDay, startOfNextDay } from './wall-clock';

type Filters = ParsedInput<'listPhotos'>;
type Grid = ReturnType<typeof gridOf>;

/** `like` patterns: one for tags and numbers, and perhaps one for printed text. */
interface Wanted {
  pattern: string;
  printed?: string | null;
}

const PROBED_PHOTOS = 2000;
const eb = expressionBuilder<OrgTables>();

/** The photos that pass every filter but the searches. */
function gridOf(db: OrgDatabase, filters: Filters, timeZone: string) {
  const { shipmentId, stepId, takenBy, from, to, flagged } = filters;
  let grid = db.selectFrom('photos').select(['id', 'takenAt', 'shipmentId']);
  if (shipmentId) grid = grid.where('shipmentId', '=', shipmentId);
  if (stepId) grid = grid.where('stepId', '=', stepId);
  if (takenBy) grid = grid.where('takenBy', '=', takenBy);
  if (from) grid = grid.where('takenAt', '>=', startOfDay(from, timeZone));
  if (to) grid = grid.where('takenAt', '<', startOfNextDay(to, timeZone));
  if (flagged) grid = grid.where('flagged', '=', true);
  return grid;
}

function shipmentsNumbered(pattern: string) {
  return (
    eb
      .selectFrom('shipments')
      .select('shipments.id')
      // Implied by what follows, but this column has the index.
      .where('searchText', 'like', pattern)
      .where(shipment =>
        shipment.or(
          Object.values(NUMBER_FIELDS).map(field =>
            shipment(sql`replace(${sql.ref(field)}, '-', '')`, 'like', pattern),
          ),
        ),
      )
  );
}

/** Looks at the next few photos one by one, which fills the page if the value is common among them. */
function probe(
  db: OrgDatabase,
  grid: Grid,
  wanted: Wanted,
  page: PageRequest,
): Promise<Page<{ id: string }>> {
  const { pattern, printed } = wanted;
  const next = newestFirst(grid, 'takenAt', page.cursor).limit(PROBED_PHOTOS);
  const matching = db
    .selectFrom(next.as('next'))
    .select(['id', 'takenAt'])
    .where(photo =>
      photo.or([
        photo('shipmentId', 'in', shipmentsNumbered(pattern)),
        // Unlike `exists`, this cannot be planned as one search through all tags.
        photo
          .selectFrom('photoTags')
          .select(sql<boolean>`bool_or(search_key like ${pattern})`.as('found'))
          .whereRef('photoId', '=', 'next.id'),
        printed
          ? photo
              .selectFrom('photoTexts')
              .select(
                sql<boolean>`bool_or(search_key like ${printed})`.as('found'),
              )
              .whereRef('photoId', '=', 'next.id')
          : photo.lit(false),
      ]),
    );
  return readPage(matching, 'takenAt', page);
}

function allMatches({ pattern, printed }: Wanted) {
  const tagged = eb
    .selectFrom('photoTags')
    .select(['photoId as id', 'takenAt'])
    .where('searchKey', 'like', pattern);
  const numbered = eb
    .selectFrom('photos')
    .select(['id', 'takenAt'])
    .where('shipmentId', 'in', shipmentsNumbered(pattern));
  const read = eb
    .selectFrom('photoTexts')
    .select(['photoId as id', 'takenAt'])
    .where('searchKey', 'like', printed ?? '');
  return tagged.union(printed ? [numbered, read] : numbered);
}

/** Collects every match through the trigram indexes, and sorts those. */
function collect(
  db: OrgDatabase,
  grid: Grid,
  wanted: Wanted,
  page: PageRequest,
): Promise<Page<{ id: string }>> {
  const matching = db
    .with(
      common => common('matches').materialized(),
      () => allMatches(wanted),
    )
    .selectFrom('matches')
    .select(['id', 'takenAt'])
    .where('id', 'in', grid.clearSelect().select('id'));
  return readPage(matching, 'takenAt', page);
}

/**
 * Left to itself, PostgreSQL finds a frequent value by walking the photos newest first, which takes seconds
 * when all the matches are old. So the walk is cut short, and the index takes over.
 */
async function search(
  db: OrgDatabase,
  grid: Grid,
  wanted: Wanted,
  page: PageRequest,
): Promise<Page<{ id: string }>> {
  const nearby = await probe(db, grid, wanted, page);
  return nearby.nextCursor ? nearby : collect(db, grid, wanted, page);
}

function searchesIn({ q = '', tag = '' }: Filters): Wanted[] {
  const printed = toPrintedQuery(q);
  return [
    { key: toSearchKey(q), printed: printed && containing(printed) },
    { key: toSearchKey(tag) },
  ].flatMap(({ key, ...rest }) =>
    key ? { ...rest, pattern: containing(key) } : [],
  );
}

export async function listPhotos(
  db: OrgDatabase,
  filters: Filters,
): Promise<Page<Photo>> {
  const { timeZone } = await currentOrganisation(db);
  const [wanted, alsoWanted] = searchesIn(filters);
  let grid = gridOf(db, filters, timeZone);
  if (alsoWanted) {
    const also = eb.selectFrom(allMatches(alsoWanted).as('also'));
    grid = grid.where('id', 'in', also.select('also.id'));
  }
  const { items, nextCursor } = wanted
    ? await search(db, grid, wanted, filters)
    : await readPage(grid, 'takenAt', filters);
  const ids = items.map(({ id }) => id);
  return { items: (await findPhotos(db, ids)).reverse(), nextCursor };
}
