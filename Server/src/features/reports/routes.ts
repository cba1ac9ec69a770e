import type { Handlers } from '../../http/handler';
import type { Services } from '../../services';
import { listReports, requireReport } from './judge';
import { requireStoredReport } from './queries';
import { generateReport, updateReport } from './service';

export function reportRoutes({
  files,
  printer,
}: Services): Handlers<
  | 'listReports'
  | 'generateReport'
  | 'updateReport'
  | 'getReport'
  | 'getReportPdf'
> {
  return {
    listReports: ({ db, input }) => listReports(db, input),
    generateReport: {
      ownTransaction: context => generateReport(context, { files, printer }),
    },
    updateReport: {
      ownTransaction: context => updateReport(context, { files, printer }),
    },
    getReport: ({ db, input }) => requireReport(db, input.id),
    async getReportPdf({ db, input }) {
      const { pdfPath, fileName } = await requireStoredReport(db, input.id);
      return { key: pdfPath, mediaType: 'application/pdf', fileName };
    },
  };
}
