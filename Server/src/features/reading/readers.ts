import type { Logger } from 'pino';

import { ProblemError, type Reading, type ReadingKind } from '@stowshot/data';

import { type Child, createChild } from '../../child-process';
import { type Asker, createLane, type Turn } from '../../jobs/turns';
import type { ReaderCalls } from './reader.child';
import { MOST_READERS } from './reader-sizes';

interface ReadingRequest {
  /** The same for requests about the same picture. */
  picture: string;
  /** A path or the bytes. Called when its turn comes, so that waiting requests hold no photos. */
  openFile: (turn: Turn) => Promise<string | Buffer>;
  kinds: ReadingKind[] | undefined;
}

interface Readers {
  readNumbers(asker: Asker, request: ReadingRequest): Promise<Reading>;
  stop: () => void;
}

const READER_LIMITS = {
  slots: MOST_READERS,
  /** More would wait longer than an operator does. */
  mostWaiting: 64,
  /** After this a reader answers with what it has. */
  readingMs: 15_000,
  /** After this it is taken to hang, and its process is ended. */
  answerMs: 25_000,
  idleMs: 60_000,
};

/**
 * Each reader is a child process that reads one photo at a time, so that a crash in native code costs one request.
 * It starts when all those before it are in use. The first then stays, since it takes a second or two to start.
 */
export function createReaders(logger: Logger, limits = READER_LIMITS): Readers {
  const { slots, mostWaiting, readingMs, answerMs, idleMs } = limits;
  const lane = createLane({ slots, mostWaiting, refusal: 'reading_failed' });
  const readers = [createChild<ReaderCalls>('reader', { answerMs })];
  const inUse = new Set<Child<ReaderCalls>>();

  function takeReader(): Child<ReaderCalls> {
    let reader = readers.find(each => !inUse.has(each));
    if (!reader) {
      reader = createChild<ReaderCalls>('reader', { answerMs, idleMs });
      readers.push(reader);
    }
    inUse.add(reader);
    return reader;
  }

  async function read(
    { openFile, kinds }: ReadingRequest,
    turn: Turn,
  ): Promise<Reading> {
    const { signal } = turn;
    const file = await openFile(turn);
    signal.throwIfAborted();
    const reader = takeReader();
    let reading: Reading | null;
    try {
      reading = await reader.use(calls => {
        // `giveUp` fails only if the process has died, and the reading then reports that.
        signal.onabort = () => void calls.giveUp().catch(() => undefined);
        return calls.readNumbers(file, kinds, readingMs);
      });
    } catch (error) {
      signal.throwIfAborted();
      logger.error({ err: error }, 'A photo could not be read');
      throw new ProblemError('reading_failed');
    } finally {
      signal.onabort = null;
      inUse.delete(reader);
    }
    if (!reading) throw new ProblemError('damaged_image');
    return reading;
  }

  return {
    readNumbers: (asker, request) =>
      lane.take(
        asker,
        turn => read(request, turn),
        JSON.stringify([request.picture, request.kinds]),
      ),
    stop() {
      for (const reader of readers) reader.end();
    },
  };
}
