import { type SelectQueryBuilder, sql } from 'kysely';
import * as z from 'zod';

import { idSchema, type Page } from '@stowshot/data';

import { fieldProblem } from '../field-problem';

export interface PageRequest {
  limit: number;
  cursor?: string | undefined;
}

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
  throw fieldProblem('cursor', 'This cursor did not come from this list');
}

// PostgreSQL knows no year 0.
const placeSchema = z.tuple([
  z.iso.datetime({ precision: 3 }).regex(/^[1-9]/),
  idSchema,
]);

/** The rows after the cursor, newest first. The query must have one column named `id` and one named `time`. */
export function newestFirst<Tables, From extends keyof Tables, Row>(
  query: SelectQueryBuilder<Tables, From, Row>,
  time: keyof Row & string,
  cursor: string | undefined,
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
  const items = rows.slice(0, limit);
  const last = rows.length > limit ? items.at(-1) : undefined;
  return {
    items,
    nextCursor: last ? writeCursor([last[time], last.id]) : null,
  };
}
