import { type Expression, expressionBuilder, type SqlBool, sql } from 'kysely';

import {
  type Page,
  type ParsedInput,
  type Shipment,
  toSearchKey,
} from '@stowshot/data';

import { type PageRequest, readPage, searchPage } from '../../db/paging';
import { contains } from '../../db/rows';
import type { OrgDatabase } from '../../db/scope';
import type { OrgTables } from '../../db/tables';
import { currentOrganisation } from '../organisations/queries';
import { startOfDay, startOfNextDay } from '../photos/wall-clock';
import { COLUMNS, selectShipments } from './queries';

type Filter = Omit<ParsedInput<'listShipments'>, keyof PageRequest>;

const ROWS_AT_ONCE = 500;

const eb = expressionBuilder<OrgTables, 'shipments'>();

function carriesSeal(key: string): Expression<SqlBool> {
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

async function readShipments(
  db: OrgDatabase,
  { q = '', status, flagged, seal, submittedOn, ...page }: Filter & PageRequest,
  order: 'createdAt' | 'updatedAt',
): Promise<Page<Shipment>> {
  const key = toSearchKey(q);
  let query = selectShipments(db);
  if (status) query = query.where('status', '=', status);
  if (flagged) query = query.where('flagged', '=', true);
  if (seal) query = query.where(carriesSeal(toSearchKey(seal)));
  if (submittedOn) {
    const { timeZone } = await currentOrganisation(db);
    query = query
      .where('submittedAt', '>=', startOfDay(submittedOn, timeZone))
      .where('submittedAt', '<', startOfNextDay(submittedOn, timeZone));
  }
  if (!key) return readPage(query, order, page);

  const list = query.select('searchText');
  const isMatch = contains('searchText', key);
  function pageOf(candidates: typeof list): Promise<Page<Shipment>> {
    const rows = db.selectFrom(candidates.as('candidate')).select(COLUMNS);
    return readPage(rows.where(isMatch), order, page);
  }
  return searchPage(list, order, page, {
    among: pageOf,
    // An offset keeps PostgreSQL from merging this into a walk down the list.
    byIndex: () => pageOf(list.where(isMatch).offset(0)),
  });
}

export function listShipments(
  db: OrgDatabase,
  input: ParsedInput<'listShipments'>,
): Promise<Page<Shipment>> {
  return readShipments(db, input, 'updatedAt');
}

/** Last created first. In the list's own order, one that is updated meanwhile would be missed. */
export async function* everyShipment(
  db: OrgDatabase,
  filter: Filter,
): AsyncGenerator<Shipment> {
  let cursor: string | undefined;
  do {
    const wanted = { ...filter, limit: ROWS_AT_ONCE, cursor };
    const { items, nextCursor } = await readShipments(db, wanted, 'createdAt');
    yield* items;
    cursor = nextCursor ?? undefined;
  } while (cursor);
}
