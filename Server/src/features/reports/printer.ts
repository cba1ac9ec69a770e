import { randomUUID } from 'node:crypto';

import { i18n } from '@stowshot/data';
import type { ReportContent, SlipsContent } from '@stowshot/report-pdf';

import { type Child, createChild } from '../../child-process';
import type { FileStore, StagedFile } from '../../files/file-store';
import { readSmallestCopy } from '../../images/stored-photos';
import { createLane, type Lane, type Turn } from '../../jobs/turns';
import { aheadOfUploads } from '../../jobs/upload-pace';
import type { PrinterCalls, ServerCalls } from './printer.child';

export interface Printer {
  /** A turn begins before the content is read, so an order that waits holds no photos, and prints nothing stale. */
  inTurn: Lane['take'];
  print(
    content: ReportContent,
    turn: Turn,
  ): Promise<{ file: StagedFile; pageCount: number }>;
  printSlips(content: SlipsContent): Promise<Buffer>;
  stop: () => void;
}

const IDLE_LIMIT_MS = 60_000;
// Each photo is garbage a moment after it arrives. A small heap makes V8 collect them before they pile up.
const HEAP_LIMITS = ['--max-semi-space-size=4', '--max-old-space-size=1024'];
// Each report holds all its pages in its process's heap. One too many would crash the process, and with it the others.
const REPORTS_AT_ONCE = 4;
const MOST_WAITING = 100;
// A report whose asker has hung up goes on for this long, in case the connection was only cut and they ask again.
const GRACE_MS = 60_000;
// Short requests get the processor first. No lower than this, because someone is waiting for the report too.
const NICENESS = 5;
// A report with more photos keeps its process's one thread busy for seconds, so the others have a process apart.
const LONG_ABOVE_PHOTOS = 200;

async function* partsOf(
  printer: Pick<PrinterCalls, 'read'>,
  id: string,
  signal: AbortSignal,
): AsyncGenerator<Buffer> {
  for (let part; (part = await printer.read(id));) yield part;
  // A cancelled report ends early, and must not pass for a whole PDF.
  signal.throwIfAborted();
}

/**
 * Makes PDFs in child processes, so that no request waits for a page to be drawn. Each starts when it is
 * needed, and gives its memory back after a minute without work.
 */
export function createPrinter(files: FileStore): Printer {
  /**
   * An error in loading a photo is kept here, since it would lose its problem code on the way through the child
   * process.
   */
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
  const createProcess = (): Child<PrinterCalls> =>
    createChild('printer', {
      served,
      niceness: NICENESS,
      nodeFlags: HEAP_LIMITS,
      idleMs: IDLE_LIMIT_MS,
    });
  const [short, long] = [createProcess(), createProcess()];

  const print: Printer['print'] = (content, turn) =>
    (content.photos.length > LONG_ABOVE_PHOTOS ? long : short).use(
      async printer => {
        turn.signal.throwIfAborted();
        const id = randomUUID();
        underWay.set(id, { turn });
        // A process that has ended has forgotten it too.
        const forget = (): Promise<void> =>
          printer.forget(id).catch(() => undefined);
        turn.signal.addEventListener('abort', () => void forget());
        try {
          const pageCount = await printer.begin(id, content);
          const file = await files.stage(partsOf(printer, id, turn.signal));
          return { pageCount, file };
        } catch (error) {
          turn.signal.throwIfAborted();
          throw underWay.get(id)?.fault ?? error;
        } finally {
          underWay.delete(id);
          await forget();
        }
      },
    );

  const lane = createLane({
    slots: REPORTS_AT_ONCE,
    mostWaiting: MOST_WAITING,
    graceMs: GRACE_MS,
  });
  return {
    inTurn(asker, work, key) {
      const report = lane.take(asker, work, key);
      return asker.urgency === 'awaited' ? aheadOfUploads(report) : report;
    },
    print,
    printSlips: content =>
      short.use(printer => printer.renderSlips(content, i18n.language)),
    stop() {
      short.end();
      long.end();
    },
  };
}
