import type { RequestHandler } from 'express';

import {
  createLogger,
  createSmtpMailer,
  openFolderStore,
  readSettings,
  type RunningServer,
  startServer,
} from '@stowshot/server';

import { setting } from './environment/checkout';
import { ensureServerBuild } from './environment/server-build';
import { type Mailbox, startMailbox } from './mailbox/mailbox';

export const LOOPBACK = '127.0.0.1';

interface Place {
  port: number;
  databaseUrl: string;
  mediaDir: string;
}

export interface LocalSite extends RunningServer, Place {
  mailbox: Mailbox;
  files: Awaited<ReturnType<typeof openFolderStore>>;
}

/** The real server, on loopback only, open to sign-up, with its mail caught. */
export async function startLocalSite(
  place: Place,
  website?: RequestHandler,
): Promise<LocalSite> {
  await ensureServerBuild();
  const mailbox = await startMailbox();
  const settings = readSettings({
    DATABASE_URL: place.databaseUrl,
    MEDIA_DIR: place.mediaDir,
    HOST: LOOPBACK,
    PORT: String(place.port),
    PUBLIC_URL: `http://${LOOPBACK}:${place.port}`,
    AUTH_SECRET: 'no secret: for development and tests only',
    SMTP_URL: mailbox.smtpUrl,
    MAIL_FROM: 'Stowshot <stowshot@demo.test>',
    SIGN_UP: 'open',
    READ_PHOTO_TEXT: setting('READ_PHOTO_TEXT'),
    WEBHOOK_ALLOW: LOOPBACK,
  });
  const files = await openFolderStore(place.mediaDir);
  const server = await startServer({
    settings,
    files,
    website,
    mailer: createSmtpMailer(settings),
    logger: createLogger('warn'),
  });
  return {
    ...place,
    ...server,
    mailbox,
    files,
    async stop() {
      await server.stop();
      await mailbox.stop();
    },
  };
}
