// The delay after wrong PINs runs by the stopwatch, since anyone can set the clock.
import type { Thunk } from '@app/redux';

import { leastElapsed } from '../clock/reading';
import { type Delay, triesCounted } from './slice';

/** What is left of a delay is stored this often, so a restart prolongs it by no more than this. */
const NOTE_EVERY_MS = 10_000;

export function delayFromNow(leftMs: number): Thunk<Delay> {
  return (_dispatch, _getState, { clock }) => ({
    leftMs,
    since: clock.read(),
    endsAt: Date.parse(clock.now()) + leftMs,
  });
}

/**
 * How long this person must still wait, in milliseconds. Time that the stopwatch has missed, in a restart or a
 * browser's sleep, counts only once the server has told the time.
 */
export function pinWaitOf(id: string): Thunk<number> {
  return (dispatch, getState, { clock }) => {
    const { wrongTries = 0, delay } = getState().crew.passes[id] ?? {};
    if (!delay) return 0;
    const now = clock.read();
    const byStopwatch = delay.leftMs - leastElapsed(delay.since, now);
    const byServer = delay.endsAt - (clock.sureNow()?.time ?? -Infinity);
    const leftMs = Math.max(0, Math.min(byStopwatch, byServer));

    const isWorthNoting =
      leftMs === 0 ||
      now.run !== delay.since.run ||
      delay.leftMs - leftMs >= NOTE_EVERY_MS;
    if (isWorthNoting) {
      const rest = leftMs > 0 ? { ...delay, leftMs, since: now } : undefined;
      // Only in this window, since each has its own stopwatch.
      dispatch(triesCounted({ id, wrongTries, delay: rest }));
    }
    return leftMs;
  };
}

/** Keeps every delay running while nobody looks at it. */
export function countDelaysDown(): Thunk {
  return (dispatch, getState) => {
    for (const id of Object.keys(getState().crew.passes))
      dispatch(pinWaitOf(id));
  };
}
