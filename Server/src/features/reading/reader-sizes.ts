import { availableParallelism, totalmem } from 'node:os';

const cores = availableParallelism();
const memory = Math.min(totalmem(), process.constrainedMemory() || Infinity);

/** Its threads spin while they wait, so one reader gets half the cores. The networks gain nothing from more than four. */
export const THREADS_PER_READER = Math.min(4, Math.ceil(cores / 2));

/** A reader holds about 400 MB, and the rest of the server needs room too. */
const BYTES_PER_READER = 1e9;

/** Enough to fill the cores, and one that is kept for another organisation. */
export const MOST_READERS = Math.min(
  Math.floor(cores / THREADS_PER_READER) + 1,
  Math.max(1, Math.floor(memory / BYTES_PER_READER)),
);
