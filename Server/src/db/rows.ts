import { type RawBuilder, sql } from 'kysely';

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

/** A `like` pattern that finds this very text anywhere. */
export function containing(text: string): string {
  return `%${text.replace(/[\\%_]/g, '\\$&')}%`;
}

/** By the database's clock, which all servers share. */
export function secondsFromNow(seconds: number): RawBuilder<string> {
  return sql`now() + make_interval(secs => ${seconds})`;
}

export const NOW = sql<string>`now()`;

/** For the `revision` column of a row that is being changed. */
export const NEXT_REVISION = sql<number>`revision + 1`;
