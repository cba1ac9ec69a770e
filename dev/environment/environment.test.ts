import getPort from 'get-port';
import { afterEach, expect, test, vi } from 'vitest';

import { createTestDatabase } from '../../test/support/database';
import { findChromium } from './chromium';
import { databaseUrl, ensureDatabase } from './postgres';

afterEach(() => vi.unstubAllEnvs());

test('a stopped PostgreSQL is reported with its address, but not its password', async () => {
  const where = `127.0.0.1:${await getPort()}/stowshot`;
  await expect(
    ensureDatabase(`postgres://postgres:hush@${where}`),
  ).rejects.toThrow(
    `Cannot reach PostgreSQL at postgres://postgres:***@${where}`,
  );
});

test('a refused login says which setting to change', async () => {
  const url = new URL(databaseUrl());
  url.username = 'no_such_user';
  await expect(ensureDatabase(url.href)).rejects.toThrow(
    /refused the login.*set DATABASE_URL/s,
  );
});

test('a database that is missing is created', async () => {
  const { url, drop } = await createTestDatabase();
  await drop();
  await ensureDatabase(url);
  await expect(drop()).resolves.toBeUndefined();
});

test('a missing Chromium is reported with the path that was tried', () => {
  vi.stubEnv('CHROMIUM_PATH', '/no/such/chromium');
  expect(findChromium).toThrow(
    'Cannot find Chromium. Tried: /no/such/chromium.',
  );
});
