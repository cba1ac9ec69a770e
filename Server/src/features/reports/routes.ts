import type { Handlers } from '../../http/handler';
import type { Services } from '../../services';
import { prepareCustomerReport } from './for-customers';
import { generateReport, updateReport } from './service';
import { listShownReports, requireShownPdf, requireShownReport } from './shown';

export function reportRoutes({
  files,
  printer,
}: Services): Handlers<
  | 'listReports'
  | 'generateReport'
  | 'updateReport'
  | 'prepareCustomerReport'
  | 'getReport'
  | 'getReportPdf'
> {
  return {
    listReports: context => listShownReports(context, context.input),
    generateReport: {
      ownTransaction: context => generateReport(context, { files, printer }),
    },
    updateReport: {
      ownTransaction: context => updateReport(context, { files, printer }),
    },
    prepareCustomerReport: {
      ownTransaction: context =>
        prepareCustomerReport(context, { files, printer }),
    },
    getReport: context => requireShownReport(context, context.input.id),
    async getReportPdf(context) {
      const { pdfPath, fileName } = await requireShownPdf(
        context,
        context.input.id,
      );
      return { key: pdfPath, mediaType: 'application/pdf', fileName };
    },
  };
}
