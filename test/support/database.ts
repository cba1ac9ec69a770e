import { randomBytes } from 'node:crypto';

import {
  databaseUrl,
  withMaintenanceDatabase,
} from '../../dev/environment/postgres';

/** An empty database of its own, beside the development one. */
export async function createTestDatabase() {
  const name = `stowshot_test_${randomBytes(6).toString('hex')}`;
  const url = new URL(databaseUrl());
  url.pathname = name;
  const run = async (statement: string) => {
    await withMaintenanceDatabase(client => client.query(statement));
  };
  await run(`create database ${name}`);
  return {
    url: url.href,
    drop: () => run(`drop database ${name} with (force)`),
  };
}
