import { fork } from 'node:child_process';

import pLimit from 'p-limit';

import { ProblemError } from '@stowshot/data';

import { childEntry } from '../utils/child-entry';

/** Upright RGBA. */
export interface Pixels {
  width: number;
  height: number;
  data: Uint8ClampedArray;
}

const TIME_LIMIT_MS = 120_000;
const inTurn = pLimit(1);

/**
 * sharp cannot decode HEIC, and the decoder that can blocks its thread for seconds and never returns its
 * memory. So each file gets a process of its own.
 */
export function decodeHeic(bytes: Buffer): Promise<Pixels> {
  const { filename, execArgv } = childEntry(import.meta.url, 'heic');
  return inTurn(
    () =>
      new Promise<Pixels>((resolve, reject) => {
        fork(filename, {
          execArgv,
          serialization: 'advanced',
          stdio: 'ignore',
          timeout: TIME_LIMIT_MS,
        })
          .on('message', pixels => resolve(pixels as Pixels))
          .on('error', reject)
          .on('exit', (code, signal) => {
            if (signal) reject(new Error(`HEIC decoding ended by ${signal}`));
            else if (code !== 0) reject(new ProblemError('damaged_image'));
          })
          .send(bytes);
      }),
  );
}
