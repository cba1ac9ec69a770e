import { availableParallelism, totalmem } from 'node:os';

const cores = availableParallelism();
const memory = Math.min(totalmem(), process.constrainedMemory() || Infinity);

/** One reader gets half the cores, so that two can work at once. The networks gain nothing from more than four. */
export const THREADS_PER_READER = Math.min(4, Math.ceil(cores / 2));

const BYTES_PER_READER = 500e6;
/** What the rest of the server takes at most, for the largest photos. */
const OTHER_BYTES = 3e9;

/** Enough to fill the cores, and one that is kept for another organisation. */
export const MOST_READERS = Math.min(
  Math.floor(cores / THREADS_PER_READER) + 1,
  Math.max(1, Math.floor((memory - OTHER_BYTES) / BYTES_PER_READER)),
);
