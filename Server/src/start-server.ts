import type { Server } from 'node:http';

import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

import {
  blameDatabaseUrl,
  closePool,
  createDatabase,
  openPool,
} from './db/database';
import { migrate } from './db/migrate';
import { identify } from './features/accounts/identify';
import { accountJobs } from './features/accounts/jobs';
import {
  createPasswords,
  type PasswordCost,
} from './features/accounts/passwords';
import { createTokens } from './features/accounts/tokens';
import { startFeed } from './features/changes/feed';
import { exceptionMailJobs } from './features/exception-mail/jobs';
import { keepingJobs } from './features/keeping/jobs';
import { linkJobs } from './features/links/jobs';
import { photoJobs } from './features/photos/jobs';
import { orderMeasuring } from './features/photos/sizes';
import { startReadingText } from './features/reading/text-backlog';
import { reportJobs } from './features/reports/jobs';
import { versionOldReports } from './features/reports/old-reports';
import { createPrinter } from './features/reports/printer';
import { shipmentJobs } from './features/shipments/jobs';
import { createWebhookSender } from './features/webhooks/sender';
import type { FileStore } from './files/file-store';
import { createApp } from './http/app';
import { listen, type Listener } from './http/listen';
import { serveOpenApi } from './http/openapi';
import { createRateLimits } from './http/rate-limits';
import { createRouter } from './http/router';
import { REQUEST_CONNECTIONS } from './http/transactions';
import { startJobRunner } from './jobs/job-runner';
import { upkeepJobs } from './jobs/upkeep';
import { loadLanguages } from './language';
import type { Mailer } from './mail/mailer';
import { createHandlers } from './routes';
import type { Services } from './services';
import { blameSetting, type Settings } from './settings';

export interface ServerParts {
  settings: Settings;
  files: FileStore;
  mailer: Mailer;
  logger: Logger;
  /** Answers everything outside /api. */
  website?: RequestHandler;
  /** Left out, it is Argon2's default: 19 MB and two passes. */
  passwordCost?: PasswordCost;
}

export interface RunningServer {
  url: string;
  http: Server;
  /** Finishes the requests and jobs under way, then lets go of everything. */
  stop: () => Promise<void>;
}

const SIDE_CONNECTIONS = 4;

/** A full disk does not stop the start, since people must get in to make room. */
async function requireWriteAccess(files: FileStore): Promise<void> {
  await files.check().catch((error: NodeJS.ErrnoException) => {
    if (error.code === 'EACCES' || error.code === 'EROFS')
      blameSetting('MEDIA_DIR')(error);
  });
}

async function assemble(
  { settings, files, mailer, logger, website, passwordCost }: ServerParts,
  onClose: Services['onClose'],
): Promise<Listener> {
  await requireWriteAccess(files);
  await loadLanguages();

  const pool = openPool(settings.DATABASE_URL, REQUEST_CONNECTIONS, logger);
  // Jobs and rate limits have a pool of their own. Otherwise a request that holds a connection could wait for a second
  // one for ever.
  const sidePool = openPool(settings.DATABASE_URL, SIDE_CONNECTIONS, logger);
  const limits = createRateLimits(sidePool);
  onClose(() => closePool(pool));
  onClose(() => closePool(sidePool));

  const db = createDatabase(pool);
  await migrate(db).catch(blameDatabaseUrl);
  await versionOldReports(db);
  const feed = await startFeed(db, settings.DATABASE_URL, logger);
  onClose(feed.stop);

  const printer = createPrinter(files);
  onClose(printer.stop);

  if (settings.READ_PHOTO_TEXT === 'on')
    onClose(startReadingText(db, files, logger));

  const webhooks = createWebhookSender(db, settings, logger);
  onClose(webhooks.stop);

  const jobs = await startJobRunner(
    sidePool,
    {
      ...accountJobs(db, mailer, settings),
      ...linkJobs(db, mailer, settings, limits),
      ...exceptionMailJobs(db, mailer, settings),
      ...shipmentJobs(db),
      ...photoJobs(db, files),
      ...reportJobs(db, { files, printer }),
      ...keepingJobs(db, files),
      ...webhooks.jobs,
      ...upkeepJobs(db, files),
    },
    logger,
  );
  onClose(() => jobs.stop());
  await orderMeasuring(db);

  const services: Services = {
    settings,
    files,
    mailer,
    passwords: createPasswords(passwordCost),
    printer,
    logger,
    limits,
    onClose,
  };
  const tokens = createTokens(settings.AUTH_SECRET);
  const handlers = createHandlers(services, tokens, feed);
  const api = createRouter({
    db,
    files,
    handlers,
    identify: (request, endpoint) =>
      identify({ db, tokens, limits }, request, endpoint),
  }).get('/openapi.json', serveOpenApi(handlers));
  const listener = await listen(createApp(services, api, website), settings);
  onClose(() => {
    // Answers the feed's held requests first, or draining would wait for them.
    feed.stop();
    return listener.drain();
  });
  return listener;
}

/** Migrates the database, then runs the jobs and serves the API and the website. */
export async function startServer(parts: ServerParts): Promise<RunningServer> {
  const releases: (() => void | Promise<void>)[] = [];
  async function stop(): Promise<void> {
    for (const release of releases.splice(0).reverse()) await release();
  }

  try {
    const { url, http } = await assemble(parts, release => {
      releases.push(release);
    });
    return { url, http, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
