import { randomUUID } from 'node:crypto';

import { reportFileName, type ReportRun } from '@stowshot/data';

import { noteNewFile } from '../../files/new-files';
import type { Services } from '../../services';
import { recordHistory } from '../history/record';
import { readContent, type ReportOrder } from './content';
import { findReports, insertReport, requireReport } from './queries';

/** A caller who hangs up does not stop it, so that asking again with the same id finds the report done. */
export async function generateReport(
  context: ReportOrder,
  { files, printer }: Pick<Services, 'files' | 'printer'>,
): Promise<ReportRun> {
  const { db, user, input } = context;
  const { id = randomUUID() } = input;
  const [repeated] = await findReports(db, [id]);
  if (repeated) return repeated;

  const content = await readContent(context);
  const { organisation, template, shipment, generatedAt } = content;
  // Each attempt has a file of its own, so one that loses to its twin removes only what it stored.
  const pdfPath = `${user.orgId}/reports/${randomUUID()}.pdf`;
  await noteNewFile(db, id, pdfPath);
  const { file, pageCount } = await printer.print(content);
  await file.keep(pdfPath).finally(() => file.discard());

  const report = {
    id,
    templateId: template.id,
    templateName: template.name,
    shipmentId: shipment.id,
    shipmentReference: shipment.reference,
    generatedBy: user.id,
    generatedAt,
    pdfPath,
    fileName: reportFileName(
      shipment.reference,
      generatedAt,
      organisation.timeZone,
    ),
    photoIds: content.photos.map(photo => photo.id),
    outdated: false,
    automatic: false,
    pageCount,
    sizeBytes: file.sizeBytes,
  };
  try {
    await db.transaction().execute(async trx => {
      if (!(await insertReport(trx, report))) return;
      await recordHistory({ db: trx, user }, [
        {
          shipmentId: shipment.id,
          action: 'report_generated',
          subject: template.name,
        },
      ]);
    });
    return await requireReport(db, id);
  } finally {
    // The shipment may have been deleted meanwhile, or a twin may have come first.
    const [stored] = await findReports(db, [id]);
    if (stored?.pdfPath !== pdfPath) await files.remove([pdfPath]);
  }
}
