import {
  renderReport,
  renderSlips,
  type ReportContent,
  type WantedEdge,
} from '@stowshot/report-pdf';

import { serveParent } from '../../child-process';

export interface ServerCalls {
  loadPhoto(
    reportId: string,
    storagePath: string,
    longEdge: WantedEdge,
  ): Promise<Buffer | null>;
}

interface Report {
  forgotten: AbortController;
  parts?: AsyncIterator<Buffer, undefined>;
}

const underWay = new Map<string, Report>();

const calls = {
  /** Lays a report out, and gives its page count. */
  async begin(id: string, content: ReportContent): Promise<number> {
    const report: Report = { forgotten: new AbortController() };
    underWay.set(id, report);
    const { pdf, pageCount } = await renderReport(
      content,
      (photo, longEdge) => server.loadPhoto(id, photo.storagePath, longEdge),
      report.forgotten.signal,
    );
    report.parts = pdf.iterator();
    return pageCount;
  },
  /** The next part of its PDF, or undefined at the end. */
  async read(id: string): Promise<Buffer | undefined> {
    return (await underWay.get(id)?.parts?.next())?.value;
  },
  forget(id: string): void {
    underWay.get(id)?.forgotten.abort(new Error('Forgotten'));
    underWay.delete(id);
  },
  renderSlips,
};

export type PrinterCalls = typeof calls;

const server = serveParent<ServerCalls>(calls);
