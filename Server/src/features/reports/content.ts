import type { ReportContent } from '@stowshot/report-pdf';

import type { Context } from '../../http/handler';
import { readEvidence } from '../evidence/queries';
import { findLogo } from '../logos/queries';
import { formerLabels } from '../masters/step-queries';
import { currentOrganisation } from '../organisations/queries';
import { requireTemplate } from '../templates/queries';
import { findPeople } from '../users/queries';

/** Who asks for which report: a request, or a job on a submitter's behalf. */
export type ReportOrder = Omit<Context<'generateReport'>, 'signal'>;

/** All that a report says, as of one moment, whatever operators do meanwhile. */
export function readContent({
  db,
  user,
  input,
}: ReportOrder): Promise<ReportContent> {
  return db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async trx => {
      const template = await requireTemplate(trx, input.templateId);
      const evidence = await readEvidence(trx, input.shipmentId);
      const { shipment } = evidence;
      const named = new Set([
        user.id,
        shipment.createdBy,
        shipment.creationSentBy,
        shipment.submittedBy,
        shipment.submissionSentBy,
        ...shipment.corrections.map(({ by }) => by),
        ...evidence.photos.map(photo => photo.takenBy),
      ]);
      return {
        ...evidence,
        organisation: await currentOrganisation(trx),
        logo: await findLogo(trx),
        formerLabels: await formerLabels(trx),
        template,
        people: await findPeople(
          trx,
          [...named].filter(userId => userId !== null),
        ),
        generatedBy: user.id,
        generatedAt: new Date().toISOString(),
      };
    });
}
