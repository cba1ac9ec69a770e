// Pages of shipments in the order that `inOrder` of Data gives. Each order is read in a few parts, because every part
// can then follow one index, and the last page costs what the first does.
import { type RawBuilder, sql } from 'kysely';
import * as z from 'zod';

import {
  type GROUPING_SORTS,
  groupKeyOf,
  idSchema,
  isStorable,
  type NamedChoice,
  type Page,
  type Shipment,
  SHIPMENT_STATUSES,
  type ShipmentOrder,
  type ShipmentSort,
} from '@stowshot/data';

import {
  newestFirst,
  type PageRequest,
  readCursor,
  timeSchema,
  toPage,
  writeCursor,
} from '../../db/paging';
import type { OrgDatabase } from '../../db/scope';
import { customers, sites } from '../directory/directory';
import { allMasters } from '../masters/queries';
import type { selectShipments } from './queries';

type Shipments = ReturnType<typeof selectShipments>;
type Row = Shipment & { sortValue: string | number | null };

interface Sort {
  value: RawBuilder<Row['sortValue']>;
  /** What that value may be in a cursor. */
  schema: z.ZodType;
  /** Some shipments have no value. */
  optional?: true;
  /** Where the values do not sort by themselves: all of them, in ascending order. */
  groups?: (db: OrgDatabase) => Promise<readonly string[]>;
}

const text = z.string().refine(isStorable);
const count = z.string().regex(/^\d{1,9}$/);

const byNumber = (column: string): Sort => ({
  value: sql`${sql.ref(column)} collate "C"`,
  schema: text,
  optional: true,
});

const byName = (
  column: string,
  all: (db: OrgDatabase) => Promise<NamedChoice[]>,
): Required<Omit<Sort, 'optional'>> => ({
  value: sql.ref(column),
  schema: idSchema,
  groups: async db =>
    (await all(db))
      .map(group => ({ id: group.id, key: groupKeyOf(group) }))
      .sort((a, b) => (a.key < b.key ? -1 : 1))
      .map(({ id }) => id),
});

const SORTS: Record<ShipmentSort, Sort> &
  Record<(typeof GROUPING_SORTS)[number], Required<Pick<Sort, 'groups'>>> = {
  updatedAt: { value: sql`updated_at`, schema: timeSchema },
  reference: { value: sql`sort_key(reference) collate "C"`, schema: text },
  containerNo: byNumber('containerNo'),
  bookingNo: byNumber('bookingNo'),
  sealNo: byNumber('sealNo'),
  status: {
    value: sql`status`,
    schema: z.enum(SHIPMENT_STATUSES),
    groups: () => Promise.resolve(SHIPMENT_STATUSES),
  },
  customer: { ...byName('customerId', customers.all), optional: true },
  site: { ...byName('siteId', sites.all), optional: true },
  master: byName('masterId', allMasters),
  dueAt: { value: sql`due_at`, schema: timeSchema, optional: true },
  photoCount: { value: sql`photo_count`, schema: count },
  exceptions: {
    value: sql`(damage_count + failed_check_count + mismatch_count)`,
    schema: count,
  },
};

/** The last row of the page before. */
interface Place {
  /** Empty if it has none. */
  value: string;
  updatedAtAndId: [string, string];
}

function readPlace(cursor: string, { sort, order }: ShipmentOrder): Place {
  const place = z
    .tuple([z.literal(sort + order), timeSchema, idSchema], z.string())
    .transform(([, updatedAt, id, ...words]): Place => ({
      updatedAtAndId: [updatedAt, id],
      value: words.join(' '),
    }))
    .refine(
      ({ value }) => !value || SORTS[sort].schema.safeParse(value).success,
    );
  return readCursor(place, cursor);
}

interface Part {
  limit: (rows: number) => { execute: () => Promise<Row[]> };
}

async function* partsAfter(
  db: OrgDatabase,
  shipments: Shipments,
  { sort, order, limit }: ShipmentOrder & PageRequest,
  place: Place | undefined,
): AsyncGenerator<Part> {
  const { value, optional, groups } = SORTS[sort];
  const rows = shipments.select(value.as('sortValue'));
  const cursor = place && writeCursor(place.updatedAtAndId);
  const withoutValue = rows.where(value, 'is', null);
  if (place?.value === '') {
    yield newestFirst(withoutValue, 'updatedAt', cursor);
    return;
  }

  if (groups) {
    const ascending = await groups(db);
    const all = order === 'asc' ? ascending : ascending.toReversed();
    if (place)
      yield newestFirst(
        rows.where(value, '=', place.value),
        'updatedAt',
        cursor,
      );

    const later = all.slice(place ? all.indexOf(place.value) + 1 : 0);
    const type = sql.raw(sort === 'status' ? 'text' : 'uuid');
    // Given "=", PostgreSQL may look for a group that has no shipments by walking all of them, newest first.
    const inGroup = rows
      .where(sql<boolean>`${value} between groups.value and groups.value`)
      .orderBy(value, 'desc');
    yield newestFirst(
      db
        .selectFrom(
          sql`unnest(${later}::${type}[]) with ordinality`.as<'groups'>(
            sql`groups (value, rank)`,
          ),
        )
        .crossJoinLateral(
          newestFirst(inGroup, 'updatedAt')
            .limit(limit + 1)
            .as('member'),
        )
        .selectAll('member')
        .orderBy(sql`rank`),
      'updatedAt',
    );
  } else {
    const beyond = sql.raw(order === 'asc' ? '>' : '<');
    yield rows
      .where(
        place
          ? sql<boolean>`(${value}, updated_at, id) ${beyond} (${sql.join([place.value, ...place.updatedAtAndId])})`
          : sql.lit(true),
      )
      .where(value, 'is not', null)
      .orderBy(value, order)
      .orderBy('updatedAt', order)
      .orderBy('id', order);
  }
  if (optional) yield newestFirst(withoutValue, 'updatedAt');
}

export async function readSortedPage(
  db: OrgDatabase,
  shipments: Shipments,
  request: ShipmentOrder & PageRequest,
): Promise<Page<Shipment>> {
  const { sort, order, limit, cursor } = request;
  const place = cursor ? readPlace(cursor, request) : undefined;
  const rows: Row[] = [];
  for await (const part of partsAfter(db, shipments, request, place)) {
    rows.push(...(await part.limit(limit + 1 - rows.length).execute()));
    if (rows.length > limit) break;
  }
  const { items, nextCursor } = toPage(rows, limit, last => [
    sort + order,
    last.updatedAt,
    last.id,
    String(last.sortValue ?? ''),
  ]);
  return { items: items.map(({ sortValue, ...row }) => row), nextCursor };
}
