import {
  refuseIf,
  reportFileName,
  templateColumnsRefusal,
  urlOf,
} from '@stowshot/data';

import type { Handlers } from '../handlers';
import { onePagePdf } from '../one-page-pdf';
import { pageOf } from '../table';

const FIXED_PDF = onePagePdf(
  'A report from the stand-in backend. For a real one: npm run dev',
);

export const reportCalls: Handlers = {
  listTemplates: (page, { templates }) => pageOf(templates.all(), page),
  createTemplate(input, { templates, steps, organisation }) {
    refuseIf(templateColumnsRefusal(input.columns, steps.all()));
    return templates.create(input.id, id => ({
      runOnSubmit: false,
      ...input,
      id,
      orgId: organisation.id,
    }));
  },
  updateTemplate({ id, ...fields }, { templates, steps }) {
    refuseIf(templateColumnsRefusal(fields.columns ?? [], steps.all()));
    return templates.put({ ...templates.get(id), ...fields });
  },
  deleteTemplate: ({ id }, { templates }) => templates.remove(id),

  listReports: ({ shipmentId, ...page }, { reports }) =>
    pageOf(
      reports
        .all()
        .filter(report => !shipmentId || report.shipmentId === shipmentId),
      page,
    ),
  getReport: ({ id }, { reports }) => reports.get(id),

  generateReport: (
    input,
    { reports, templates, shipments, world, me, organisation },
  ) =>
    reports.create(input.id, id => {
      const { name } = templates.get(input.templateId);
      const { reference } = shipments.get(input.shipmentId);
      const pdfUrl = urlOf('getReportPdf', { id });
      const generatedAt = new Date().toISOString();
      world.files.set(pdfUrl, FIXED_PDF);
      return {
        ...input,
        id,
        templateName: name,
        shipmentReference: reference,
        generatedBy: me.id,
        generatedAt,
        pdfPath: `memory/${id}`,
        pdfUrl,
        fileName: reportFileName(reference, generatedAt, organisation.timeZone),
        pageCount: 1,
        sizeBytes: FIXED_PDF.size,
      };
    }),
};
