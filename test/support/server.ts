import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import pg from 'pg';

import {
  createLogger,
  createSmtpMailer,
  openFolderStore,
  readSettings,
  type ServerParts,
  startServer,
} from '@stowshot/server';

import { startMailbox } from '../../dev/mailbox/mailbox';
import { createTestDatabase } from './database';

/** The real server on loopback, with a database, a folder and an SMTP mailbox of its own. */
export async function startTestServer(
  environment: Record<string, string> = {},
  replaceParts: (parts: ServerParts) => Partial<ServerParts> = () => ({}),
) {
  const database = await createTestDatabase();
  const mailbox = await startMailbox();
  const settings = readSettings({
    DATABASE_URL: database.url,
    AUTH_SECRET: 'a secret that only the tests use.',
    PUBLIC_URL: 'http://stowshot.test',
    SMTP_URL: mailbox.smtpUrl,
    MAIL_FROM: 'Stowshot <photos@stowshot.test>',
    MEDIA_DIR: await mkdtemp(join(tmpdir(), 'stowshot-media-')),
    PORT: '0',
    SIGN_UP: 'open',
    ...environment,
  });
  const log: string[] = [];
  const parts: ServerParts = {
    settings,
    files: await openFolderStore(settings.MEDIA_DIR),
    mailer: createSmtpMailer(settings),
    logger: createLogger('info', { write: line => log.push(line) }),
  };
  const server = await startServer({ ...parts, ...replaceParts(parts) });
  const pool = new pg.Pool({ connectionString: database.url });
  pool.on('error', () => undefined);

  return {
    url: server.url,
    mailbox,
    /** For starting a second server beside this one. */
    parts,
    /** Every line logged so far; the cause of a 500 is here. */
    log,
    /** For what no route can do, such as letting time pass. */
    pool,
    /** The names of the stored files whose path holds this text. */
    async storedFiles(text: string) {
      const entries = await readdir(settings.MEDIA_DIR, {
        recursive: true,
        withFileTypes: true,
      });
      return entries
        .filter(entry => entry.isFile())
        .filter(entry => join(entry.parentPath, entry.name).includes(text))
        .map(entry => entry.name);
    },
    async stop() {
      await server.stop();
      await Promise.all([pool.end(), mailbox.stop()]);
      await database.drop();
      await rm(settings.MEDIA_DIR, { recursive: true });
    },
  };
}
