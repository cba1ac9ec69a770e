import { availableParallelism } from 'node:os';

import type { NumberKind, Reading } from '@stowshot/data';

import { serveParent } from '../../child-process';
import { decodePhoto, loadReader } from './node-reader';

/** The networks are too small to gain from more. */
const MOST_THREADS = 4;

// Its threads spin while they wait, so with one on each core, every other request would queue behind them.
const cores = Math.ceil(availableParallelism() / 2);
const reader = await loadReader(Math.min(MOST_THREADS, cores));

const calls = {
  /** Null for a file that cannot be decoded. */
  async readNumbers(
    file: string | Buffer,
    kinds: NumberKind[] | undefined,
    timeLimitMs: number,
  ): Promise<Reading | null> {
    const pixels = await decodePhoto(file).catch(() => null);
    return pixels && reader.readNumbers(pixels, { kinds, timeLimitMs });
  },
};

export type ReaderCalls = typeof calls;

serveParent(calls);
