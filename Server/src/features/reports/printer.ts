import { randomUUID } from 'node:crypto';

import type { ReportContent } from '@stowshot/report-pdf';

import { createChild } from '../../child-process';
import type { FileStore, StagedFile } from '../../files/file-store';
import { readSmallestCopy } from '../../images/stored-photos';
import { createLane, type Lane, type Turn } from '../../jobs/turns';
import type { PrinterCalls, ServerCalls } from './printer.child';

export interface Printer {
  /** A turn begins before the content is read, so an order that waits holds no photos, and prints nothing stale. */
  inTurn: Lane['take'];
  print(
    content: ReportContent,
    turn: Turn,
  ): Promise<{ file: StagedFile; pageCount: number }>;
  stop: () => void;
}

const IDLE_LIMIT_MS = 60_000;
// Each photo is garbage a moment after it arrives. Under these limits it is cleared away before it piles up.
const HEAP_LIMITS = ['--max-semi-space-size=4', '--max-old-space-size=1024'];
// A report holds all its pages in that heap, and one too many would end them all.
const REPORTS_AT_ONCE = 4;
const MOST_WAITING = 100;
// Short requests get the processor first. No lower than this, because someone is waiting for the report too.
const NICENESS = 5;

async function* partsOf(
  printer: Pick<PrinterCalls, 'read'>,
  id: string,
  signal: AbortSignal,
): AsyncGenerator<Buffer> {
  for (let part; (part = await printer.read(id));) {
    signal.throwIfAborted();
    yield part;
  }
}

/**
 * Makes PDFs in a child process, so that no request waits for a page to be drawn. The process starts when it is
 * needed, and gives its memory back after a minute without work.
 */
export function createPrinter(files: FileStore): Printer {
  /** A photo's fault is kept here, since it would lose its code in the other process. */
  const underWay = new Map<string, { turn: Turn; fault?: Error }>();

  const served: ServerCalls = {
    async loadPhoto(id, storagePath, longEdge) {
      const report = underWay.get(id);
      if (!report) return null;
      return readSmallestCopy(files, storagePath, longEdge, report.turn).catch(
        (error: Error) => {
          report.fault = error;
          throw error;
        },
      );
    },
  };
  const child = createChild<PrinterCalls>('printer', {
    served,
    niceness: NICENESS,
    nodeFlags: HEAP_LIMITS,
    idleMs: IDLE_LIMIT_MS,
  });

  const print: Printer['print'] = (content, turn) =>
    child.use(async printer => {
      turn.signal.throwIfAborted();
      const id = randomUUID();
      underWay.set(id, { turn });
      try {
        const pageCount = await printer.begin(id, content);
        const file = await files.stage(partsOf(printer, id, turn.signal));
        return { pageCount, file };
      } catch (error) {
        throw underWay.get(id)?.fault ?? error;
      } finally {
        underWay.delete(id);
        // A process that has ended has forgotten it too.
        await printer.forget(id).catch(() => undefined);
      }
    });

  const lane = createLane({
    slots: REPORTS_AT_ONCE,
    mostWaiting: MOST_WAITING,
  });
  return { inTurn: lane.take, print, stop: child.end };
}
