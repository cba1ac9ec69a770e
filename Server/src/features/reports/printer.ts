import { randomUUID } from 'node:crypto';

import pLimit from 'p-limit';

import type { ReportContent } from '@stowshot/report-pdf';

import { createChild } from '../../child-process';
import type { FileStore, StagedFile } from '../../files/file-store';
import { readSmallestCopy } from '../../images/stored-photos';
import type { PrinterCalls, ServerCalls } from './printer.child';

export interface Printer {
  print(
    content: ReportContent,
  ): Promise<{ file: StagedFile; pageCount: number }>;
  stop: () => void;
}

const IDLE_LIMIT_MS = 60_000;
// Each photo is garbage a moment after it arrives. Under these limits it is cleared away before it piles up.
const HEAP_LIMITS = ['--max-semi-space-size=4', '--max-old-space-size=1024'];
// A report holds all its pages in that heap, and one too many would end them all.
const REPORTS_AT_ONCE = 4;
// Short requests get the processor first. No lower than this, because someone is waiting for the report too.
const NICENESS = 5;

async function* partsOf(
  printer: Pick<PrinterCalls, 'read'>,
  id: string,
): AsyncGenerator<Buffer> {
  for (let part; (part = await printer.read(id));) yield part;
}

/**
 * Makes PDFs in a child process, so that no request waits for a page to be drawn. The process starts when it is
 * needed, and gives its memory back after a minute without work.
 */
export function createPrinter(files: FileStore): Printer {
  /** For each report under way, the store's error if there was one. It would lose its code in the other process. */
  const faults = new Map<string, Error | null>();
  let idleTimer: NodeJS.Timeout | undefined;

  const served: ServerCalls = {
    loadPhoto: (id, storagePath, longEdge) =>
      readSmallestCopy(files, storagePath, longEdge).catch((error: Error) => {
        if (faults.has(id)) faults.set(id, error);
        throw error;
      }),
  };
  const child = createChild<PrinterCalls>('printer', {
    served,
    niceness: NICENESS,
    nodeFlags: HEAP_LIMITS,
  });

  const print: Printer['print'] = async content => {
    clearTimeout(idleTimer);
    const printer = child.reach();
    const id = randomUUID();
    faults.set(id, null);
    try {
      const pageCount = await printer.begin(id, content);
      return { pageCount, file: await files.stage(partsOf(printer, id)) };
    } catch (error) {
      throw faults.get(id) ?? error;
    } finally {
      faults.delete(id);
      if (faults.size === 0)
        idleTimer = setTimeout(child.end, IDLE_LIMIT_MS).unref();
      // A process that has ended has forgotten it too.
      await printer.forget(id).catch(() => undefined);
    }
  };

  const inTurn = pLimit(REPORTS_AT_ONCE);
  return { print: content => inTurn(print, content), stop: child.end };
}
