import type { Reading, ReadingKind } from '@stowshot/data';

import { serveParent } from '../../child-process';
import { decodePhoto, loadReader } from './node-reader';
import { THREADS_PER_READER } from './reader-sizes';

const reader = await loadReader(THREADS_PER_READER);
let reading: AbortController | undefined;

const calls = {
  /** Null for a file that cannot be decoded. */
  async readNumbers(
    file: string | Buffer,
    kinds: ReadingKind[] | undefined,
    timeLimitMs: number,
  ): Promise<Reading | null> {
    reading = new AbortController();
    const { signal } = reading;
    const pixels = await decodePhoto(file).catch(() => null);
    return pixels && reader.readNumbers(pixels, { kinds, timeLimitMs, signal });
  },
  /** Makes the reading under way fail at its next step. */
  giveUp: (): void => reading?.abort(),
};

export type ReaderCalls = typeof calls;

serveParent(calls);
