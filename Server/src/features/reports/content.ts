import type { ReportContent } from '@stowshot/report-pdf';

import type { Context } from '../../http/handler';
import { currentOrganisation } from '../organisations/queries';
import { photosOfShipment } from '../photos/queries';
import { requireShipment } from '../shipments/queries';
import { allSteps, requireSnapshot } from '../steps/queries';
import { requireTemplate } from '../templates/queries';
import { findPeople } from '../users/queries';

/** All that a report says, as of one moment, whatever operators do meanwhile. */
export function readContent({
  db,
  user,
  input,
}: Context<'generateReport'>): Promise<ReportContent> {
  return db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async trx => {
      const template = await requireTemplate(trx, input.templateId);
      const shipment = await requireShipment(trx, input.shipmentId);
      const { id, createdBy, submittedBy, stepSnapshotId } = shipment;
      const photos = await photosOfShipment(trx, id);
      const snapshot = stepSnapshotId
        ? await requireSnapshot(trx, stepSnapshotId)
        : undefined;
      const named = new Set([
        user.id,
        createdBy,
        submittedBy,
        ...photos.map(photo => photo.takenBy),
      ]);
      return {
        organisation: await currentOrganisation(trx),
        template,
        shipment,
        allSteps: await allSteps(trx),
        frozenSteps: snapshot?.steps,
        photos,
        people: await findPeople(
          trx,
          [...named].filter(userId => userId !== null),
        ),
        generatedBy: user.id,
        generatedAt: new Date().toISOString(),
      };
    });
}
