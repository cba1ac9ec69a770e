import {
  Logger as WorkerLogger,
  run,
  type Runner,
  type TaskList,
} from 'graphile-worker';
import type { Pool } from 'pg';
import type { Logger } from 'pino';

import type { JobHandlers } from './jobs';

const JOBS_AT_ONCE = 3;

const CRONTAB = `
* * * * * freeAbandonedJobs
17 * * * * tidyUp
`;

// The worker reports each finished job as "info".
const LEVELS = {
  error: 'error',
  warning: 'warn',
  info: 'debug',
  debug: 'debug',
} as const;

export function startJobRunner(
  pool: Pool,
  handlers: JobHandlers,
  logger: Logger,
): Promise<Runner> {
  return run({
    pgPool: pool,
    taskList: handlers as TaskList,
    crontab: CRONTAB,
    concurrency: JOBS_AT_ONCE,
    noHandleSignals: true,
    logger: new WorkerLogger(
      () => (level, message) => logger[LEVELS[level]](message),
    ),
  });
}
