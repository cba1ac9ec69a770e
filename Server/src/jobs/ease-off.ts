import { performance } from 'node:perf_hooks';
import { setTimeout } from 'node:timers/promises';

/** Above this share of the time at work, requests are queueing for the server's one thread. */
const BUSY_ABOVE = 0.7;
const JUDGED_OVER_MS = 100;
/** One job still starts this often, so that a rush without end cannot hold them back for ever. */
const WHILE_BUSY_EVERY_MS = 1000;

let mark = performance.eventLoopUtilization();
let wasBusy = false;
let lastStart = -Infinity;

function isBusy(): boolean {
  const { idle, active, utilization } = performance.eventLoopUtilization(mark);
  if (idle + active >= JUDGED_OVER_MS) {
    wasBusy = utilization > BUSY_ABOVE;
    mark = performance.eventLoopUtilization();
  }
  return wasBusy;
}

/** For jobs that would take every core: waits while requests keep the server's thread busy. */
export async function yieldToRequests(): Promise<void> {
  while (isBusy() && performance.now() - lastStart < WHILE_BUSY_EVERY_MS)
    await setTimeout(JUDGED_OVER_MS / 2);
  lastStart = performance.now();
}
