import { expressionBuilder, sql } from 'kysely';

import {
  type Page,
  type ParsedInput,
  type Reply,
  startOfDay,
  startOfNextDay,
  toPrintedQuery,
  toSearchQuery,
} from '@stowshot/data';

import { newestFirst, readPage, searchPage } from '../../db/paging';
import { contains } from '../../db/rows';
import type { OrgDatabase } from '../../db/scope';
import type { OrgTables } from '../../db/tables';
import { zoneAt } from '../directory/zones';
import { factsForPhotos } from '../shipments/queries';
import { findPhotos } from './queries';

type Filters = ParsedInput<'listPhotos'>;
type Grid = ReturnType<typeof gridOf>;
type Searched = 'photoTags' | 'photoTexts';

/** Search keys: one for tags and numbers, and perhaps one for printed text. */
interface Wanted {
  key: string | null;
  printed?: string | null;
  byReference?: boolean;
}

const eb = expressionBuilder<OrgTables>();

/** The photos that pass every filter but the searches. */
function gridOf(db: OrgDatabase, filters: Filters, timeZone: string) {
  const { customerId, siteId, shipmentId, stepId, takenBy, from, to, flagged } =
    filters;
  let grid = db.selectFrom('photos').select(['id', 'takenAt', 'shipmentId']);
  if (customerId) grid = grid.where('customerId', '=', customerId);
  if (siteId) grid = grid.where('siteId', '=', siteId);
  if (shipmentId) grid = grid.where('shipmentId', '=', shipmentId);
  if (stepId) grid = grid.where('stepId', '=', stepId);
  if (takenBy) grid = grid.where('takenBy', '=', takenBy);
  if (from) grid = grid.where('takenAt', '>=', startOfDay(from, timeZone));
  if (to) grid = grid.where('takenAt', '<', startOfNextDay(to, timeZone));
  if (flagged) grid = grid.where('flagged', '=', true);
  return grid;
}

/** These are all valid numbers, so only their dashes set them apart from search keys. */
const NUMBER_KEYS = sql`replace(array_to_string(array[container_no, booking_no, seal_no] || tagged_numbers, ' '), '-', '')`;

/** The shipments of which every photo is found. */
function shipmentsFound({ key, byReference }: Wanted) {
  const found = eb
    .selectFrom('shipments')
    .select('shipments.id')
    .where(contains('searchText', key));
  return byReference ? found : found.where(contains(NUMBER_KEYS, key));
}

/** True or null, for the outer query's photo, which it must call `photo`. Unlike `exists` and a bare condition, this cannot be planned as a search through the whole table. */
function hasRowWith(table: Searched, key: string | null) {
  return eb
    .selectFrom(table)
    .select(sql<boolean>`true`.as('found'))
    .where('photoId', '=', sql.ref<string>('photo.id'))
    .where(sql<boolean>`coalesce(${contains('searchKey', key)}, false)`)
    .limit(1);
}

/** Whether the photo's printed text matches. A device cannot tell, since it lacks what the server has read. */
function inPrint({ printed = null }: Wanted) {
  return hasRowWith('photoTexts', printed).as('inPrint');
}

/** Looks at a few photos one by one, which fills the page if the value is common among them. */
function matchesAmong(db: OrgDatabase, next: Grid, wanted: Wanted) {
  const { key, printed } = wanted;
  const theirShipments = eb
    .selectFrom(next.as('next'))
    .select('next.shipmentId');
  const numbered = shipmentsFound(wanted).where(
    'shipments.id',
    '=',
    // Unlike `in`, this always starts from the few photos.
    sql<string>`any(array${theirShipments.distinct()})`,
  );
  return db
    .selectFrom(next.as('photo'))
    .select(['id', 'takenAt', inPrint(wanted)])
    .where(photo =>
      photo.or([
        photo('shipmentId', 'in', numbered),
        hasRowWith('photoTags', key),
        ...(printed ? [hasRowWith('photoTexts', printed)] : []),
      ]),
    );
}

/** Through the trigram indexes. A photo may be listed more than once. */
function allMatches(wanted: Wanted) {
  const { key, printed } = wanted;
  const inTable = (table: Searched, text: string | null) =>
    eb
      .selectFrom(table)
      .select(['photoId as id', 'takenAt'])
      .where(contains('searchKey', text));
  const numbered = eb
    .selectFrom('photos')
    .select(['id', 'takenAt'])
    .where('shipmentId', 'in', shipmentsFound(wanted));
  return inTable('photoTags', key)
    .unionAll(printed ? [numbered, inTable('photoTexts', printed)] : numbered)
    .as('found');
}

/** The matches are sorted first, so that only those that the page needs are looked up in the grid. */
function matchesIn(db: OrgDatabase, grid: Grid, wanted: Wanted) {
  const found = eb
    .selectFrom(allMatches(wanted))
    .select(['found.id', 'found.takenAt']);
  return db
    .selectFrom(
      newestFirst(found.distinctOn(['takenAt', 'id']), 'takenAt').as('photo'),
    )
    .select(['id', 'takenAt', inPrint(wanted)])
    .where(
      grid
        .clearSelect()
        .select(sql<boolean>`true`.as('listed'))
        .where('id', '=', sql.ref<string>('photo.id')),
    );
}

function searchesIn({ q = '', tag = '' }: Filters): Wanted[] {
  return [
    { key: toSearchQuery(q), printed: toPrintedQuery(q), byReference: true },
    { key: toSearchQuery(tag) },
  ].filter(({ key }) => key !== '');
}

export async function listPhotos(
  db: OrgDatabase,
  filters: Filters,
): Promise<Reply<'listPhotos'>> {
  const timeZone = await zoneAt(db, filters.siteId);
  const [wanted, alsoWanted] = searchesIn(filters);
  let grid = gridOf(db, filters, timeZone);
  if (alsoWanted) {
    const also = eb.selectFrom(allMatches(alsoWanted)).select('found.id');
    grid = grid.where('id', 'in', also);
  }
  const { items, nextCursor }: Page<{ id: string; inPrint?: boolean | null }> =
    wanted
      ? await searchPage(grid, 'takenAt', filters, {
          among: next =>
            readPage(matchesAmong(db, next, wanted), 'takenAt', filters),
          byIndex: () =>
            readPage(matchesIn(db, grid, wanted), 'takenAt', filters),
        })
      : await readPage(grid, 'takenAt', filters);
  const ids = items.map(({ id }) => id);
  const photos = (await findPhotos(db, ids)).reverse();
  const shipments = await factsForPhotos(
    db,
    photos.map(photo => photo.shipmentId),
  );
  const printMatches = new Set(
    items.flatMap(item => (item.inPrint ? item.id : [])),
  );
  return {
    items: photos.flatMap(photo => {
      // Missing if the shipment has just been deleted.
      const facts = shipments.get(photo.shipmentId);
      const foundInPrint = filters.q ? printMatches.has(photo.id) : undefined;
      return facts ? { ...photo, ...facts, foundInPrint } : [];
    }),
    nextCursor,
  };
}
