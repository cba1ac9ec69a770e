import decode from 'heic-decode';

import { serveParent } from '../child-process';

/** Upright RGBA. */
export interface Pixels {
  width: number;
  height: number;
  data: Uint8ClampedArray;
}

const calls = {
  /** Null for a file that cannot be decoded. */
  decode: (buffer: Uint8Array) =>
    new Promise<Pixels | null>(resolve => {
      // The decoder does part of its work in a timer, where no promise hears of a failure.
      process.once('uncaughtException', () => resolve(null));
      decode({ buffer }).then(resolve, () => resolve(null));
    }),
};

export type HeicCalls = typeof calls;

serveParent(calls);
