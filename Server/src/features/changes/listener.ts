import { setTimeout } from 'node:timers/promises';

import type { Logger } from 'pino';

import { CHANGES_CHANNEL } from '../../db/announcements';
import { openPool } from '../../db/database';

const RECONNECT_MS = 1000;
// A connection that only listens would not notice that it has died, and a pooler might close it as idle.
const CHECK_EVERY_MS = 10_000;
const LISTEN = {
  text: `listen ${CHANGES_CHANNEL}`,
  query_timeout: CHECK_EVERY_MS,
};

interface Reactions {
  onChange: (audience: string) => void;
  /** What is announced while this is false is never heard. */
  onListening: (isListening: boolean) => void;
}

/**
 * Hears of every server's changes, on a connection of its own that it replaces when it is lost. Resolves after the
 * first attempt to listen, to the function that stops it.
 */
export async function listenForChanges(
  databaseUrl: string,
  logger: Logger,
  { onChange, onListening }: Reactions,
): Promise<() => void> {
  const pool = openPool(databaseUrl, 1, logger);
  let isStopped = false;
  let interruption = new AbortController();

  async function listenUntilLost(onHeard: () => void): Promise<void> {
    const client = await pool.connect();
    const lost = (interruption = new AbortController());
    client
      .on('notification', ({ payload = '' }) => onChange(payload))
      .on('error', () => lost.abort());
    try {
      await client.query(LISTEN);
      while (!isStopped) {
        onHeard();
        await setTimeout(CHECK_EVERY_MS, null, { signal: lost.signal });
        await client.query(LISTEN);
      }
    } finally {
      client.release(true);
    }
  }

  async function keepListening(onAttempt: () => void): Promise<void> {
    let wasListening = true;
    function report(isListening: boolean): void {
      if (isStopped) return;
      if (isListening !== wasListening)
        logger.warn(
          `The change feed is ${isListening ? 'live again' : 'lagging'}`,
        );
      wasListening = isListening;
      onListening(isListening);
      onAttempt();
    }
    while (!isStopped) {
      await listenUntilLost(() => report(true)).catch(() => report(false));
      if (!isStopped) await setTimeout(RECONNECT_MS);
    }
    await pool.end();
  }

  await new Promise<void>(resolve => void keepListening(resolve));
  return () => {
    isStopped = true;
    interruption.abort();
    onListening(false);
  };
}
