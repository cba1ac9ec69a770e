import { randomUUID } from 'node:crypto';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Readable } from 'node:stream';

import pg from 'pg';

import { openFileStore, readSettings } from '@stowshot/server';

import { setting } from '../../dev/environment/checkout';
import { startMailbox } from '../../dev/mailbox/mailbox';
import { createTestDatabase } from './database';

/** vitest.config.ts runs some test files a second time with this set. */
export const onObjectStore = setting('TEST_STORE') === 's3';

/** All that a server needs around it: a database, a file store and an SMTP mailbox that nobody else uses. */
export async function createInstallation(environment = {}) {
  const database = await createTestDatabase();
  const mailbox = await startMailbox();
  const settings = readSettings({
    DATABASE_URL: database.url,
    AUTH_SECRET: 'a secret that only the tests use.',
    PUBLIC_URL: 'http://stowshot.test',
    SMTP_URL: mailbox.smtpUrl,
    MAIL_FROM: 'Stowshot <photos@stowshot.test>',
    MEDIA_DIR: await mkdtemp(join(tmpdir(), 'stowshot-media-')),
    ...(onObjectStore && {
      S3_URL: `${setting('S3_URL')}/test-${randomUUID()}`,
      S3_ACCESS_KEY: setting('S3_ACCESS_KEY'),
      S3_SECRET_KEY: setting('S3_SECRET_KEY'),
      S3_REGION: setting('S3_REGION'),
    }),
    PORT: '0',
    SIGN_UP: 'open',
    READ_PHOTO_TEXT: 'off',
    ...environment,
  });
  const files = await openFileStore(settings);
  const keys = (): Promise<string[]> => Readable.from(files.list()).toArray();
  const pool = new pg.Pool({ connectionString: database.url });
  pool.on('error', () => undefined);

  return {
    settings,
    mailbox,
    files,
    /** For what no route can do, such as letting time pass. */
    pool,
    /** The paths, stored or still in `staging`, that hold this text. */
    async storedFiles(text: string) {
      const staged = await readdir(join(settings.MEDIA_DIR, 'staging'));
      return [
        ...(await keys()),
        ...staged.map(name => `staging/${name}`),
      ].filter(path => path.includes(text));
    },
    async remove() {
      await Promise.all([pool.end(), mailbox.stop()]);
      await database.drop();
      await files.remove(await keys());
      await rm(settings.MEDIA_DIR, { recursive: true });
    },
  };
}
