import { performance } from 'node:perf_hooks';
import { setTimeout } from 'node:timers/promises';

/** Above this share of the time at work, requests are queueing for the server's one thread. */
const BUSY_ABOVE = 0.4;
const JUDGED_OVER_MS = 250;
const STALE_AFTER_MS = 1000;
// Under load that never lets up, background work still creeps on, and jobs behind it get their turn.
const LONGEST_WAIT_MS = 3000;

let mark = performance.eventLoopUtilization();
let wasBusy = false;

function isBusy(): boolean {
  const { idle, active, utilization } = performance.eventLoopUtilization(mark);
  if (idle + active >= JUDGED_OVER_MS) {
    // An average over a long time would hide a burst that has just begun.
    wasBusy = utilization > BUSY_ABOVE || idle + active > STALE_AFTER_MS;
    mark = performance.eventLoopUtilization();
  }
  return wasBusy;
}

/** Holds back work that nobody is waiting for while the server has its hands full. */
export async function untilLull(): Promise<void> {
  const deadline = performance.now() + LONGEST_WAIT_MS;
  while (isBusy() && performance.now() < deadline)
    await setTimeout(JUDGED_OVER_MS);
}
