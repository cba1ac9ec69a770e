import { availableParallelism } from 'node:os';

import { createLane } from '../jobs/turns';

// Decoding shares Node's 16 threads with file work, which must not wait for it.
const CORES = Math.min(availableParallelism(), 10);
// A grid asks for hundreds of thumbnails at once.
const mostWaiting = 1000;

/** Where each kind of file waits to be decoded, so that a slow kind holds up only its own. */
export const DECODING = {
  /** A tenth of a second and a few megabytes each. One organisation gets every core, and a slot to cover waits for the store. */
  light: createLane({ slots: CORES + 2, mostWaiting }),
  /** A phone's usual HEIC: seconds, and a process of its own. */
  heic: createLane({ slots: 2, mostWaiting }),
  /** Each may hold gigabytes of pixels, so this is what bounds the server's memory. */
  huge: createLane({ slots: 1, mostWaiting }),
};

export type Weight = keyof typeof DECODING;
