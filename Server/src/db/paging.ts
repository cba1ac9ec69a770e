import { type SelectQueryBuilder, sql } from 'kysely';
import * as z from 'zod';

import { fieldProblem, i18n, idSchema, type Page } from '@stowshot/data';

export interface PageRequest {
  limit: number;
  cursor?: string | undefined;
}

const WALKED_ROWS = 1500;

export function writeCursor(place: readonly string[]): string {
  return Buffer.from(place.join(' ')).toString('base64url');
}

export function readCursor<Place>(
  schema: z.ZodType<Place>,
  cursor: string,
): Place {
  const parts = Buffer.from(cursor, 'base64url').toString().split(' ');
  const result = schema.safeParse(parts);
  if (result.success) return result.data;
  throw fieldProblem(
    'cursor',
    i18n.t('This cursor did not come from this list'),
  );
}

// PostgreSQL knows no year 0.
export const timeSchema = z.iso.datetime({ precision: 3 }).regex(/^[1-9]/);
const placeSchema = z.tuple([timeSchema, idSchema]);

/** Takes one row more than the limit, which tells that there is another page. */
export function toPage<Row>(
  rows: readonly Row[],
  limit: number,
  placeOf: (last: Row) => string[],
): Page<Row> {
  const items = rows.slice(0, limit);
  const last = rows.length > limit ? items.at(-1) : undefined;
  return { items, nextCursor: last ? writeCursor(placeOf(last)) : null };
}

/** The rows after the cursor, newest first. The query must have one column named `id` and one named `time`. */
export function newestFirst<Tables, From extends keyof Tables, Row>(
  query: SelectQueryBuilder<Tables, From, Row>,
  time: keyof Row & string,
  cursor?: string,
): SelectQueryBuilder<Tables, From, Row> {
  const ordered = query
    .orderBy(sql.ref(time), 'desc')
    .orderBy(sql.ref('id'), 'desc');
  if (!cursor) return ordered;
  const place = sql.join(readCursor(placeSchema, cursor));
  return ordered.where(sql<boolean>`(${sql.ref(time)}, id) < (${place})`);
}

/** One page by keyset, so that the last page costs what the first does. */
export async function readPage<
  Tables,
  From extends keyof Tables,
  Time extends string,
  Row extends Record<Time | 'id', string>,
>(
  query: SelectQueryBuilder<Tables, From, Row>,
  time: Time,
  { limit, cursor }: PageRequest,
): Promise<Page<Row>> {
  const rows = (await newestFirst(query, time, cursor)
    .limit(limit + 1)
    .execute()) as Row[];
  return toPage(rows, limit, last => [last[time], last.id]);
}

/**
 * One page of the rows that match a text. Left to itself, PostgreSQL finds a frequent value by walking the list
 * newest first, which takes seconds when all the matches are old. So the walk is cut short, and an index takes over.
 */
export async function searchPage<
  Tables,
  From extends keyof Tables,
  Time extends string,
  Row extends Record<Time | 'id', string>,
  Found,
>(
  list: SelectQueryBuilder<Tables, From, Row>,
  time: Time,
  { cursor }: PageRequest,
  ways: {
    among: (
      next: SelectQueryBuilder<Tables, From, Row>,
    ) => Promise<Page<Found>>;
    byIndex: () => Promise<Page<Found>>;
  },
): Promise<Page<Found>> {
  const rest = newestFirst(list, time, cursor);
  const nearby = await ways.among(rest.limit(WALKED_ROWS));
  if (nearby.nextCursor) return nearby;
  const beyond = await rest.offset(WALKED_ROWS).limit(1).execute();
  return beyond.length > 0 ? ways.byIndex() : nearby;
}
