import {
  i18n,
  type ParsedInput,
  refuseIf,
  reportFileName,
  type ReportRun,
  templateColumnsRefusal,
  urlOf,
} from '@stowshot/data';

import type { Handlers, MemberContext } from '../handlers';
import { onePagePdf } from '../one-page-pdf';
import { pageOf } from '../table';
import type { StoredReport } from '../world';
import { signEdit } from './authors';
import { photosOf } from './shipments';

const FIXED_PDF = onePagePdf(
  'A report from the stand-in backend. For a real one: npm run dev',
);

function photoIdsOf(context: MemberContext, shipmentId: string): string[] {
  return photosOf(context, shipmentId).map(({ id }) => id);
}

export function toReportRun(
  context: MemberContext,
  { photoIds, revision, ...report }: StoredReport,
): ReportRun {
  const present = photoIdsOf(context, report.shipmentId);
  return {
    ...report,
    lostPhoto: photoIds.some(id => !present.includes(id)),
    outdated: context.shipments.get(report.shipmentId).revision !== revision,
  };
}

function generateReport(
  input: ParsedInput<'generateReport'>,
  context: MemberContext,
): ReportRun {
  const { reports, templates, shipments, world, me, organisation } = context;
  const report = reports.create(input.id, id => {
    const { name } = templates.get(input.templateId);
    const { reference, revision } = shipments.get(input.shipmentId);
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
      fileName: reportFileName(
        { ...organisation, id, reference, generatedAt },
        name,
      ),
      automatic: false,
      forCustomer: false,
      revision,
      pageCount: 1,
      sizeBytes: FIXED_PDF.size,
      photoIds: photoIdsOf(context, input.shipmentId),
    };
  });
  return toReportRun(context, report);
}

export const reportCalls: Handlers = {
  listTemplates: (page, { templates }) => pageOf(templates.all(), page),
  createTemplate(input, { templates, steps, organisation, me }) {
    refuseIf(templateColumnsRefusal(input.columns, steps.all()));
    return templates.create(input.id, id => ({
      layout: 'columns',
      paper: 'a4',
      language: me.language ?? i18n.language,
      runOnSubmit: false,
      ...input,
      id,
      orgId: organisation.id,
      createdAt: new Date().toISOString(),
    }));
  },
  updateTemplate(input, context) {
    const { templates, steps } = context;
    const { id, was, ...fields } = input;
    refuseIf(templateColumnsRefusal(fields.columns ?? [], steps.all()));
    signEdit(context, templates.get(id), input);
    return templates.put({ ...templates.get(id), ...fields });
  },
  deleteTemplate: ({ id }, { templates }) => templates.remove(id),

  listReports: ({ shipmentId, ...page }, context) =>
    pageOf(
      context.reports
        .all()
        .filter(report => !shipmentId || report.shipmentId === shipmentId)
        .map(report => toReportRun(context, report)),
      page,
    ),
  getReport: ({ id }, context) => toReportRun(context, context.reports.get(id)),

  generateReport,
  updateReport({ id }, context) {
    const { templateId, shipmentId } = context.reports.get(id);
    return generateReport({ templateId, shipmentId }, context);
  },
};
