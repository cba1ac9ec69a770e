import { performance } from 'node:perf_hooks';
import { setTimeout } from 'node:timers/promises';

/** Above this share of the time at work, requests are queueing for the server's one thread. */
const BUSY_ABOVE = 0.7;
const JUDGED_OVER_MS = 100;

let mark = performance.eventLoopUtilization();
let wasBusy = false;
let underWay = 0;

function isBusy(): boolean {
  const { idle, active, utilization } = performance.eventLoopUtilization(mark);
  if (idle + active >= JUDGED_OVER_MS) {
    wasBusy = utilization > BUSY_ABOVE;
    mark = performance.eventLoopUtilization();
  }
  return wasBusy;
}

/** For jobs that would take every core. While requests keep the server's thread busy, they go one at a time. */
export async function easingOff(work: () => Promise<void>): Promise<void> {
  while (isBusy() && underWay > 0) await setTimeout(JUDGED_OVER_MS / 2);
  underWay++;
  await work().finally(() => underWay--);
}
