import { getPriority, setPriority } from 'node:os';

import { createBirpc } from 'birpc';

import { renderReport, type ReportContent } from '@stowshot/report-pdf';

export interface ServerCalls {
  loadPhoto(
    reportId: string,
    storagePath: string,
    longEdge: number,
  ): Promise<Buffer | null>;
}

// Short requests get the processor first. No lower than this, because someone is waiting for the report too.
const NICENESS = 5;
setPriority(Math.max(getPriority(), NICENESS));

const underWay = new Map<string, AsyncIterator<Buffer, undefined>>();

const calls = {
  /** Lays a report out, and gives its page count. */
  async begin(id: string, content: ReportContent): Promise<number> {
    const { pdf, pageCount } = await renderReport(content, (photo, longEdge) =>
      server.loadPhoto(id, photo.storagePath, longEdge),
    );
    underWay.set(id, pdf.iterator());
    return pageCount;
  },
  /** The next part of its PDF, or undefined at the end. */
  async read(id: string): Promise<Buffer | undefined> {
    return (await underWay.get(id)?.next())?.value;
  },
  forget(id: string): void {
    underWay.delete(id);
  },
};

export type PrinterCalls = typeof calls;

const server = createBirpc<ServerCalls, PrinterCalls>(calls, {
  post: message => process.send?.(message),
  on: listener => process.on('message', listener),
  timeout: -1,
});

// A signal to stop may be sent to all of the server's processes, and the server still finishes its reports.
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => undefined);
process.on('disconnect', () => process.exit());
