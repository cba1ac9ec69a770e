import { randomUUID } from 'node:crypto';

import type { ReportRun, Shipment } from '@stowshot/data';
import type { ReportContent } from '@stowshot/report-pdf';

import type { OrgDatabase } from '../../db/scope';
import { dropNewFile, noteNewFile } from '../../files/new-files';
import { recordedFiles } from '../../files/recorded-files';
import type { Turn } from '../../jobs/turns';
import type { Services } from '../../services';
import { lockShipment, requireShipment } from '../shipments/queries';

export type Printing = Pick<Services, 'files' | 'printer'>;
export type PrintingTurn = Printing & { turn: Turn };

type StoredPdf = Pick<
  ReportRun,
  'id' | 'shipmentId' | 'generatedAt' | 'pdfPath' | 'pageCount' | 'sizeBytes'
>;

/** Prints and stores a PDF, and has `record` write its row with the shipment locked. Without that row, no file stays. */
export async function storePdf(
  db: OrgDatabase,
  { files, printer, turn }: PrintingTurn,
  { id, ...content }: Omit<ReportContent, 'generatedAt'> & { id: string },
  record: (trx: OrgDatabase, pdf: StoredPdf, locked: Shipment) => Promise<void>,
): Promise<void> {
  const { orgId, id: shipmentId } = content.shipment;
  const generatedAt = new Date().toISOString();
  // Each attempt has a file of its own, so one that loses to another with the same id removes only what it stored.
  const pdfPath = `${orgId}/reports/${randomUUID()}.pdf`;
  const note = { id, shipmentId, key: pdfPath };
  await noteNewFile(db, note);
  try {
    const { file, pageCount } = await printer.print(
      { ...content, generatedAt },
      turn,
    );
    // A shipment that was erased during the print must not get a file that the store may refuse to delete.
    await file
      .keep(pdfPath, requireShipment(db, shipmentId))
      .finally(() => file.discard());

    const { sizeBytes } = file;
    await db.transaction().execute(async trx => {
      const pdf = {
        id,
        shipmentId,
        generatedAt,
        pdfPath,
        pageCount,
        sizeBytes,
      };
      await record(trx, pdf, await lockShipment(trx, shipmentId));
    });
  } finally {
    // No row names the file if the shipment was deleted meanwhile, or another request with the same id came first.
    const recorded = await db
      .selectFrom(recordedFiles)
      .select('id')
      .where(eb => eb.and({ id, key: pdfPath }))
      .executeTakeFirst();
    if (!recorded) await dropNewFile(db, files, note);
  }
}
