// Each step of a request waits for a round of the event loop, and a report has very many steps. Uploads on a fast
// network fill each round with megabytes to parse and hash. So while a person waits for a report, they get less of it.

import { setImmediate } from 'node:timers/promises';

const BYTES_PER_ROUND = 256 * 1024;

let peopleWaiting = 0;
let taken = 0;
let nextRound: Promise<unknown> | undefined;

/** Holds uploads to that pace until the work has settled. */
export function aheadOfUploads<Result>(work: Promise<Result>): Promise<Result> {
  peopleWaiting++;
  return work.finally(() => peopleWaiting--);
}

/** Waits for a round that has room for these bytes. */
export async function keepUploadPace(bytes: number): Promise<void> {
  if (peopleWaiting === 0) return;
  while (taken >= BYTES_PER_ROUND) await nextRound;
  if (taken === 0) nextRound = setImmediate().then(() => (taken = 0));
  taken += bytes;
}
