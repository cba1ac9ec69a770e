import { EventEmitter } from 'node:events';

import {
  type Job,
  Logger as WorkerLogger,
  run,
  type Runner,
  type Task,
  type WorkerEvents,
} from 'graphile-worker';
import type { Pool } from 'pg';
import type { Logger } from 'pino';

import { knownLanguage } from '@stowshot/data';

import { inLanguage } from '../language';
import { type JobHandlers, type JobName, SHARES } from './jobs';

// Workers beyond the sum of `SHARES`, which stay free for other jobs when one organisation has used up all its shares.
const FURTHER_WORKERS = 4;
const WORKERS = Object.values(SHARES).reduce((a, b) => a + b, FURTHER_WORKERS);

// A new job is announced, but one that falls due later is found only by looking.
const LOOK_EVERY_MS = 2000;
const EACH_WORKER_LOOKS_EVERY_MS = 60_000;

// eslint-disable-next-line lingui/no-unlocalized-strings -- a schedule
const CRONTAB = `
* * * * * freeAbandonedJobs
17 * * * * tidyUp
43 2 * * * orderExpiry ?fill=1d
`;

// The worker reports each finished job as "info".
const LEVELS = {
  error: 'error',
  warning: 'warn',
  info: 'debug',
  debug: 'debug',
} as const;

// The worker expects each job to hold one of its pool's connections. These jobs use the other pool, and this one only
// to take and finish a job, so a few connections serve all workers.
const POOL_SIZE_ADVICE = /maxPoolSize .* smaller than concurrency/;

function usedUpShares(running: readonly Job[]): string[] {
  return running.flatMap(({ flags, task_identifier: name }) =>
    Object.keys(flags ?? {}).filter(
      flag =>
        running.filter(job => job.flags?.[flag]).length >=
        (SHARES[name as JobName] ?? Infinity),
    ),
  );
}

function inOrderedLanguage(task: Task): Task {
  return (stored, helpers) => {
    const { language, ...payload } = stored as { language?: string };
    return inLanguage(knownLanguage(language) ?? 'en', () =>
      task(payload, helpers),
    );
  };
}

export function startJobRunner(
  pool: Pool,
  handlers: JobHandlers,
  logger: Logger,
): Promise<Runner> {
  const running = new Set<Job>();
  const events: WorkerEvents = new EventEmitter();
  events.on('job:start', ({ job }) => running.add(job));
  events.on('job:complete', ({ job }) => running.delete(job));
  events.on('pool:create', ({ workerPool }) => {
    // While there is nothing to do, one worker looks for all.
    const timer = setInterval(
      () => workerPool.nudge(running.size > 0 ? WORKERS : 1),
      LOOK_EVERY_MS,
    );
    events.once('pool:gracefulShutdown', () => clearInterval(timer));
  });

  return run({
    pgPool: pool,
    taskList: Object.fromEntries(
      Object.entries(handlers).map(([name, task]) => [
        name,
        inOrderedLanguage(task as Task),
      ]),
    ),
    crontab: CRONTAB,
    concurrency: WORKERS,
    pollInterval: EACH_WORKER_LOOKS_EVERY_MS,
    events,
    forbiddenFlags: () => usedUpShares([...running]),
    noHandleSignals: true,
    logger: new WorkerLogger(
      () => (level, message) =>
        logger[POOL_SIZE_ADVICE.test(message) ? 'debug' : LEVELS[level]](
          message,
        ),
    ),
  });
}
