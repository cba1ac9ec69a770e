import { fileURLToPath } from 'node:url';

import { openFileStore } from './files/open-file-store';
import { builtWebsite } from './http/website';
import { createLogger } from './logger';
import { createSmtpMailer } from './mail/mailer';
import { readSettings, SettingError } from './settings';
import { startServer } from './start-server';
import { isOutage } from './utils/outage';

const WEBSITE = fileURLToPath(new URL('../../App/dist', import.meta.url));

try {
  const settings = readSettings(process.env);
  const logger = createLogger(settings.LOG_LEVEL);
  // The job queue does not await its note that a job has ended, so an outage just then would end the process.
  process.on('unhandledRejection', error => {
    if (!isOutage(error)) throw error;
    logger.warn({ err: error }, 'A job lost the database, and will run again');
  });

  const server = await startServer({
    settings,
    logger,
    files: await openFileStore(settings),
    mailer: createSmtpMailer(settings),
    website: builtWebsite(WEBSITE),
  });
  logger.info(`Listening on ${server.url}`);

  // The listeners stay: npm passes on a Ctrl+C that the terminal has already sent, and it must not cut the stop short.
  await new Promise(resolve => {
    process.on('SIGINT', resolve).on('SIGTERM', resolve);
  });
  logger.info('Finishing the work under way');
  await server.stop();
} catch (error) {
  if (!(error instanceof SettingError)) throw error;
  console.error(`Stowshot cannot start.\n${error.message}`);
  process.exitCode = 1;
}
