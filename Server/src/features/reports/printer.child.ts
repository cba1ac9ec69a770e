import type { Language } from '@stowshot/data';
import {
  renderReport,
  renderSlips,
  type ReportContent,
  type SlipsContent,
  type WantedEdge,
} from '@stowshot/report-pdf';

import { serveParent } from '../../child-process';
import {
  inLanguage,
  inLanguageOf,
  keepLanguageOfItems,
  loadLanguages,
} from '../../language';

export interface ServerCalls {
  loadPhoto(
    reportId: string,
    storagePath: string,
    longEdge: WantedEdge,
  ): Promise<Buffer | null>;
}

interface Report {
  forgotten: AbortController;
  parts?: AsyncIterator<Buffer, void>;
}

const underWay = new Map<string, Report>();

const calls = {
  /** Lays a report out, and gives its page count. */
  begin(id: string, content: ReportContent): Promise<number> {
    const report: Report = { forgotten: new AbortController() };
    underWay.set(id, report);
    return inLanguageOf(content.template, async () => {
      const { pdf, pageCount } = await renderReport(
        content,
        (photo, longEdge) => server.loadPhoto(id, photo.storagePath, longEdge),
        report.forgotten.signal,
      );
      report.parts = keepLanguageOfItems<Buffer>(pdf)[Symbol.asyncIterator]();
      return pageCount;
    });
  },
  /** The next part of its PDF, or undefined at the end. */
  async read(id: string): Promise<Buffer | undefined> {
    const part = await underWay.get(id)?.parts?.next();
    return part?.done ? undefined : part?.value;
  },
  forget(id: string): void {
    underWay.get(id)?.forgotten.abort(new Error('Forgotten'));
    underWay.delete(id);
  },
  renderSlips: (content: SlipsContent, language: Language): Promise<Buffer> =>
    inLanguage(language, () => renderSlips(content, inLanguage)),
};

export type PrinterCalls = typeof calls;

await loadLanguages();
const server = serveParent<ServerCalls>(calls);
