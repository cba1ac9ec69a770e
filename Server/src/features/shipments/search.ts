import { type Expression, expressionBuilder, sql, type SqlBool } from 'kysely';

import {
  type Page,
  type ParsedInput,
  type Shipment,
  type ShipmentOrder,
  toSearchQuery,
  usualOrderOf,
} from '@stowshot/data';

import { type PageRequest, readPage, searchPage } from '../../db/paging';
import { anyOf, contains } from '../../db/rows';
import type { OrgDatabase } from '../../db/scope';
import type { OrgTables } from '../../db/tables';
import { CONDITIONS } from './counts';
import { COLUMNS, selectShipments } from './queries';
import { readSortedPage } from './sorted-page';
import { wasSubmittedOn } from './submitted-on';

type Filter = Omit<
  ParsedInput<'listShipments'>,
  keyof PageRequest | keyof ShipmentOrder
>;

/** What an export needs. The rest of a row is slow to read. */
const OUTLINE = [
  'id',
  'masterId',
  'reference',
  'containerNo',
  'bookingNo',
  'sealNo',
  'status',
  'photoCount',
  'damageCount',
  'failedCheckCount',
  'mismatchCount',
  'createdAt',
  'submittedAt',
  'closedAt',
  'customerId',
  'siteId',
  'dueAt',
  'foundNumbers',
  'expectedPlates',
] as const;
export type ShipmentOutline = Pick<Shipment, (typeof OUTLINE)[number]>;

const ROWS_AT_ONCE = 500;

const eb = expressionBuilder<OrgTables, 'shipments'>();

function carriesSeal(key: string | null): Expression<SqlBool> {
  const tag = eb
    .selectFrom('photoTags')
    .select('photoId')
    .whereRef('shipmentId', '=', 'shipments.id')
    .where('kind', '=', 'seal')
    .where('searchKey', '=', key)
    .limit(1);
  return eb.and([
    // Implied by what follows, but this column has the index.
    contains('searchText', key),
    eb(sql`replace(seal_no, '-', '')`, '=', key).or(tag, 'is not', null),
  ]);
}

/** The shipments that pass every filter but the search. */
async function filtered(
  db: OrgDatabase,
  {
    customerId,
    siteId,
    status,
    stage,
    inProgress,
    flagged,
    reference,
    jobNo,
    seal,
    submittedOn,
  }: Filter,
): Promise<ReturnType<typeof selectShipments>> {
  let query = selectShipments(db);
  if (customerId) query = query.where('customerId', '=', customerId);
  if (siteId) query = query.where('siteId', '=', siteId);
  if (status) query = query.where(CONDITIONS[status]);
  if (stage) query = query.where(CONDITIONS[stage]);
  if (inProgress)
    query = query
      .where('status', '=', 'draft')
      .where('revision', '>', 0)
      .whereRef('updatedAt', '!=', 'createdAt');
  if (flagged) query = query.where(CONDITIONS.flagged);
  if (reference)
    query = query.where(sql`lower(reference)`, '=', sql`lower(${reference})`);
  if (jobNo) query = query.where('jobNo', '=', jobNo);
  if (seal) query = query.where(carriesSeal(toSearchQuery(seal)));
  if (submittedOn) query = query.where(await wasSubmittedOn(db, submittedOn));
  return query;
}

export async function listShipments(
  db: OrgDatabase,
  {
    q = '',
    sort = 'updatedAt',
    order = usualOrderOf(sort),
    limit,
    cursor,
    ...filter
  }: ParsedInput<'listShipments'>,
): Promise<Page<Shipment>> {
  const key = toSearchQuery(q);
  const page = { limit, cursor };
  const query = await filtered(db, filter);
  const isMatch = contains('searchText', key);
  if (sort !== 'updatedAt' || order !== 'desc') {
    const matches = key === '' ? query : query.where(isMatch);
    return readSortedPage(db, matches, { sort, order, ...page });
  }
  if (key === '') return readPage(query, 'updatedAt', page);

  const list = query.select('searchText');
  function pageOf(candidates: typeof list): Promise<Page<Shipment>> {
    const rows = db.selectFrom(candidates.as('candidate')).select(COLUMNS);
    return readPage(rows.where(isMatch), 'updatedAt', page);
  }
  return searchPage(list, 'updatedAt', page, {
    among: pageOf,
    // An offset keeps PostgreSQL from merging this into a walk down the list.
    byIndex: () => pageOf(list.where(isMatch).offset(0)),
  });
}

/** Last created first. In the list's own order, one that is updated meanwhile would be missed. */
export async function* everyShipment(
  db: OrgDatabase,
  { ids, ...filter }: ParsedInput<'exportWorkbook'>,
): AsyncGenerator<ShipmentOutline> {
  const key = toSearchQuery(filter.q ?? '');
  let query = (await filtered(db, filter)).clearSelect().select(OUTLINE);
  if (ids) query = query.where('id', '=', anyOf(ids));
  if (key !== '') query = query.where(contains('searchText', key));

  let cursor: string | undefined;
  do {
    const page = { limit: ROWS_AT_ONCE, cursor };
    const { items, nextCursor } = await readPage(query, 'createdAt', page);
    yield* items;
    cursor = nextCursor ?? undefined;
  } while (cursor);
}
