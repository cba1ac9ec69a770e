import { chunk } from 'es-toolkit';
import { type Expression, type RawBuilder, sql } from 'kysely';

import { ProblemError } from '@stowshot/data';

/** For `executeTakeFirstOrThrow`. */
export function notFound(): ProblemError {
  return new ProblemError('not_found');
}

/** For `where(column, '=', anyOf(values))`. Unlike `in`, it takes an empty list. */
export function anyOf<Value extends string>(
  values: readonly Value[],
): RawBuilder<Value> {
  return sql`any(${values})`;
}

/** Whether this very text stands anywhere in a column. Null, a query that can find nothing, never does. */
export function contains(
  column: string | Expression<unknown>,
  text: string | null,
): RawBuilder<boolean> {
  if (text === null) return sql`false`;
  const value = typeof column === 'string' ? sql.ref(column) : column;
  const pattern = `%${text.replace(/[\\%_]/g, '\\$&')}%`;
  const hasTrigram = [...text].length >= 3 && /[\p{L}\p{N}]/u.test(text);
  // Without a trigram, the index is several times slower than reading the table. Naming a collation stops PostgreSQL
  // from using it.
  return hasTrigram
    ? sql`${value} like ${pattern}`
    : sql`${value} collate "C" like ${pattern}`;
}

/** By the database's clock, which all servers share. */
export function secondsFromNow(seconds: number): RawBuilder<string> {
  return sql`now() + make_interval(secs => ${seconds})`;
}

export const NOW = sql<string>`now()`;

/** For the `revision` column of a row that is being changed. */
export const NEXT_REVISION = sql<number>`revision + 1`;

// PostgreSQL takes 65,535 values in one statement.
const ROWS_AT_ONCE = 1000;

/** As many rows at a time as one insert can take. */
export function inBatches<Row>(rows: readonly Row[]): Row[][] {
  return chunk(rows, ROWS_AT_ONCE);
}
