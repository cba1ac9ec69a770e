import { type ChildProcess, fork } from 'node:child_process';
import { randomUUID } from 'node:crypto';

import { type BirpcReturn, createBirpc } from 'birpc';

import type { ReportContent } from '@stowshot/report-pdf';

import type { FileStore, StagedFile } from '../../files/file-store';
import { readSmallestCopy } from '../../images/stored-photos';
import { childEntry } from '../../utils/child-entry';
import type { PrinterCalls, ServerCalls } from './printer.child';

export interface Printer {
  print(
    content: ReportContent,
  ): Promise<{ file: StagedFile; pageCount: number }>;
  stop: () => Promise<void>;
}

interface PrinterProcess {
  child: ChildProcess;
  calls: BirpcReturn<PrinterCalls, ServerCalls>;
}

const IDLE_LIMIT_MS = 60_000;
// Each photo is garbage a moment after it arrives. Under these limits it is cleared away before it piles up.
const HEAP_LIMITS = ['--max-semi-space-size=4', '--max-old-space-size=1024'];

function startProcess(served: ServerCalls): PrinterProcess {
  const { filename, execArgv } = childEntry(import.meta.url, 'printer');
  const child = fork(filename, {
    execArgv: [...execArgv, ...HEAP_LIMITS],
    serialization: 'advanced',
  });
  const calls = createBirpc<PrinterCalls, ServerCalls>(served, {
    post: (message: object) => child.send(message),
    on: listener => child.on('message', listener),
    timeout: -1,
  });
  const giveUp = (cause?: Error): void =>
    calls.$close(new Error(`The printer has ended. ${cause?.message ?? ''}`));
  child.on('error', giveUp).on('disconnect', giveUp);
  return { child, calls };
}

async function* partsOf(
  { calls }: PrinterProcess,
  id: string,
): AsyncGenerator<Buffer> {
  for (let part; (part = await calls.read(id));) yield part;
}

/**
 * Makes PDFs in a child process, so that no request waits for a page to be drawn. The process starts when it is
 * needed, and gives its memory back after a minute without work.
 */
export function createPrinter(files: FileStore): Printer {
  /** For each report under way, the store's error if there was one. It would lose its code in the other process. */
  const faults = new Map<string, Error | null>();
  let running: PrinterProcess | undefined;
  let idleTimer: NodeJS.Timeout | undefined;

  const served: ServerCalls = {
    loadPhoto: (id, storagePath, longEdge) =>
      readSmallestCopy(files, storagePath, longEdge).catch((error: Error) => {
        if (faults.has(id)) faults.set(id, error);
        throw error;
      }),
  };

  function endProcess(): void {
    clearTimeout(idleTimer);
    if (running?.child.connected) running.child.disconnect();
  }

  return {
    async print(content) {
      clearTimeout(idleTimer);
      if (!running?.child.connected) running = startProcess(served);
      const printer = running;
      const id = randomUUID();
      faults.set(id, null);
      try {
        const pageCount = await printer.calls.begin(id, content);
        return { pageCount, file: await files.stage(partsOf(printer, id)) };
      } catch (error) {
        throw faults.get(id) ?? error;
      } finally {
        faults.delete(id);
        if (faults.size === 0)
          idleTimer = setTimeout(endProcess, IDLE_LIMIT_MS).unref();
        // A process that has ended has forgotten it too.
        await printer.calls.forget(id).catch(() => undefined);
      }
    },
    stop: () => Promise.resolve(endProcess()),
  };
}
