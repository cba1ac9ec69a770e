import pLimit from 'p-limit';
import type { Logger } from 'pino';

import { type NumberKind, ProblemError, type Reading } from '@stowshot/data';

import { createChild } from '../../child-process';
import type { ReaderCalls } from './reader.child';

interface ReadingRequest {
  /** A path or the bytes. Called when its turn comes, so that waiting requests hold no photos. */
  openFile: () => Promise<string | Buffer>;
  kinds: NumberKind[] | undefined;
  signal: AbortSignal;
}

interface ReaderProcess {
  readNumbers(request: ReadingRequest): Promise<Reading>;
  stop: () => void;
}

const READER_LIMITS = {
  /** More would wait longer than an operator does. */
  queued: 64,
  /** After this the reader answers with what it has. */
  readingMs: 15_000,
  /** After this it is taken to hang, and its process is ended. */
  answerMs: 25_000,
};

/**
 * Reads photos one at a time in a child process, so that a crash in native code costs one request.
 * The process starts on first use, and again after it has died.
 */
export function createReaderProcess(
  logger: Logger,
  limits = READER_LIMITS,
): ReaderProcess {
  const child = createChild<ReaderCalls>('reader', {
    answerMs: limits.answerMs,
  });
  const inTurn = pLimit(1);

  async function read({
    openFile,
    kinds,
    signal,
  }: ReadingRequest): Promise<Reading> {
    if (signal.aborted) throw new ProblemError('reading_failed');
    const file = await openFile();
    let reading: Reading | null;
    try {
      reading = await child.reach().readNumbers(file, kinds, limits.readingMs);
    } catch (error) {
      logger.error({ err: error }, 'A photo could not be read');
      throw new ProblemError('reading_failed');
    }
    if (!reading) throw new ProblemError('damaged_image');
    return reading;
  }

  return {
    async readNumbers(request) {
      if (inTurn.activeCount + inTurn.pendingCount >= limits.queued)
        throw new ProblemError('reading_failed');
      return inTurn(read, request);
    },
    stop: child.end,
  };
}
