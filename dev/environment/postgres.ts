import pg from 'pg';

import { setting } from './checkout';
import { SetupError } from './setup-error';

const DEFAULT_URL = 'postgres://postgres:postgres@127.0.0.1:5432/stowshot_dev';
const SET_THE_URL =
  'set DATABASE_URL in the environment or in .env:\n  DATABASE_URL=postgres://USER:PASSWORD@HOST:5432/stowshot_dev';
const NO_SUCH_DATABASE = '3D000';
const NOT_PERMITTED = '42501';

/** The development database. Tests make theirs beside it, on the same server. */
export function databaseUrl(): string {
  const url = setting('DATABASE_URL') ?? DEFAULT_URL;
  if (!URL.parse(url)?.protocol.startsWith('postgres'))
    throw new SetupError(
      'DATABASE_URL is not a PostgreSQL address.',
      `Leave it out, or ${SET_THE_URL}`,
    );
  return url;
}

function withoutPassword(url: string): string {
  const shown = new URL(url);
  shown.password &&= '***';
  shown.search = '';
  return shown.href;
}

function explainConnectFailure(
  url: string,
  error: NodeJS.ErrnoException,
): SetupError {
  const reason = error.message || error.code;
  // The driver itself reports a missing password, before the server can.
  return error instanceof pg.DatabaseError || error.message.startsWith('SASL')
    ? new SetupError(
        `PostgreSQL at ${withoutPassword(url)} refused the login: ${reason}.`,
        `To give a user who may create databases, ${SET_THE_URL}`,
      )
    : new SetupError(
        `Cannot reach PostgreSQL at ${withoutPassword(url)}: ${reason}.`,
        `Start PostgreSQL 15 or later there, or ${SET_THE_URL}`,
      );
}

async function connect(url: string): Promise<pg.Client> {
  const client = new pg.Client({
    connectionString: url,
    connectionTimeoutMillis: 10_000,
  });
  await client.connect();
  return client;
}

/** Runs `work` in the server's `postgres` database, from which others can be created and dropped. */
export async function withMaintenanceDatabase<Result>(
  work: (client: pg.Client) => Promise<Result>,
  url = databaseUrl(),
): Promise<Result> {
  const maintenance = new URL(url);
  maintenance.pathname = 'postgres';
  const client = await connect(maintenance.href).catch((error: Error) => {
    throw explainConnectFailure(url, error);
  });
  try {
    return await work(client);
  } catch (error) {
    if (!(error instanceof pg.DatabaseError) || error.code !== NOT_PERMITTED)
      throw error;
    throw new SetupError(
      `PostgreSQL at ${withoutPassword(url)} refused: ${error.message}.`,
      `Grant that user CREATEDB, or ${SET_THE_URL}`,
    );
  } finally {
    await client.end();
  }
}

/** Creates the database unless it exists. */
export async function ensureDatabase(url: string): Promise<void> {
  try {
    await (await connect(url)).end();
  } catch (error) {
    const failure = error as NodeJS.ErrnoException;
    if (failure.code !== NO_SUCH_DATABASE)
      throw explainConnectFailure(url, failure);
    const name = pg.escapeIdentifier(new pg.Client(url).database ?? '');
    await withMaintenanceDatabase(
      client => client.query(`create database ${name}`),
      url,
    );
  }
}
