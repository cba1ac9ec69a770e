import { setTimeout } from 'node:timers/promises';

import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';

import { blameSetting } from '../settings';
import { announceChanges, NOTIFY_LATER, untilAnnounced } from './announcements';
import type { Tables } from './tables';

/**
 * Every organisation's rows. Only account routes and jobs get this; a member's request gets an
 * `OrgDatabase`. `reach` exists in the type alone, so that one cannot be passed for the other.
 */
export type Database = Kysely<Tables> & { reach?: 'all' };

const CONNECT_LIMIT_MS = 20_000;
// Without probes, a query would wait for ever on a database whose machine has vanished.
const PROBE_AFTER_MS = 10_000;
// A server that vanishes in mid-transaction would keep its locks for hours.
const IDLE_TRANSACTION_LIMIT_MS = 60_000;
// A new connection takes several times as long as a request, so one is kept from burst to burst.
const IDLE_CONNECTION_LIMIT_MS = 5 * 60_000;
// The defaults suit spinning disks and long queries, and ours are short walks along an index.
const PLANNER = 'set random_page_cost = 1.1; set jit = off';

/** A connection's first query. PgBouncer refuses these settings as start-up parameters. */
const SET_UP_SESSION = {
  text: `${PLANNER}; ${NOTIFY_LATER}; set idle_in_transaction_session_timeout = ${IDLE_TRANSACTION_LIMIT_MS}`,
  // A pooler accepts a login at once, and then holds back the first query until it has a connection.
  query_timeout: CONNECT_LIMIT_MS,
};

/** For `catch` on a program's first use of the database. */
export const blameDatabaseUrl = blameSetting(
  'DATABASE_URL',
  'end the address with ?sslmode=verify-full&sslrootcert=/path/to/ca.pem',
);

export function openPool(url: string, size: number, logger: Logger): pg.Pool {
  const types = new pg.TypeOverrides();
  const { TIMESTAMPTZ } = pg.types.builtins;
  const parseTime = pg.types.getTypeParser(TIMESTAMPTZ) as (
    text: string,
  ) => Date;
  types.setTypeParser(TIMESTAMPTZ, text => parseTime(text).toISOString());

  // Without an error listener, a lost connection would end the process. The pool replaces it by itself.
  const noteLoss = (error: Error): void =>
    logger.warn(`Lost a database connection: ${error.message}`);
  const pool = new pg.Pool({
    connectionString: url,
    max: size,
    connectionTimeoutMillis: CONNECT_LIMIT_MS,
    idleTimeoutMillis: IDLE_CONNECTION_LIMIT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: PROBE_AFTER_MS,
    // eslint-disable-next-line @typescript-eslint/no-misused-promises -- The pool awaits it, though its types say void.
    onConnect: client => client.query(SET_UP_SESSION),
    types,
  })
    .on('error', noteLoss)
    .on('connect', client => client.on('error', noteLoss));
  announceChanges(pool, logger);
  return pool;
}

/**
 * Lets waiting queries run first, since `pool.end` drops them, and one may be the queue's record that a job is done.
 */
export async function closePool(pool: pg.Pool): Promise<void> {
  await untilAnnounced(pool);
  while (pool.waitingCount > 0) await setTimeout(10);
  await pool.end();
}

export const CAMEL_CASE = new CamelCasePlugin({
  maintainNestedObjectKeys: true,
});

export function createDatabase(pool: pg.Pool): Database {
  return new Kysely({
    dialect: new PostgresDialect({ pool }),
    plugins: [CAMEL_CASE],
  });
}
