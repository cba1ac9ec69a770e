import type { Logger } from 'pino';

export interface SpareTime {
  /** From now on, runs the work again and again whenever it is quiet. Its signal fires when its turn is over. */
  fillWith(work: (signal: AbortSignal) => Promise<void>): void;
  /** Ends the present turn at once. No other begins until a while after this has settled. */
  giveWayTo<Result>(urgent: Promise<Result>): Promise<Result>;
  stop: () => Promise<void>;
}

/** Longer than the gap between two uploads from a phone's queue. */
const QUIET_MS = 3000;

export function createSpareTime(logger: Logger): SpareTime {
  let work: ((signal: AbortSignal) => Promise<void>) | undefined;
  let urgentCount = 0;
  let timer: NodeJS.Timeout | undefined;
  let turn = new AbortController();
  let running = Promise.resolve();

  function endTurn(): void {
    turn.abort();
    clearTimeout(timer);
    if (work && urgentCount === 0) timer = setTimeout(beginTurn, QUIET_MS);
  }

  function beginTurn(): void {
    turn = new AbortController();
    const { signal } = turn;
    running = running
      .then(() => work?.(signal))
      .catch((err: unknown) => logger.warn({ err }, 'Spare-time work failed'))
      .finally(endTurn);
  }

  function count(change: 1 | -1): void {
    urgentCount += change;
    endTurn();
  }

  return {
    fillWith(given) {
      work = given;
      endTurn();
    },
    giveWayTo(urgent) {
      count(1);
      void Promise.allSettled([urgent]).then(() => count(-1));
      return urgent;
    },
    async stop() {
      work = undefined;
      endTurn();
      await running;
    },
  };
}
