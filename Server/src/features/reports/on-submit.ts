import { randomUUID } from 'node:crypto';

import { type Shipment, type Step, templateForSubmit } from '@stowshot/data';

import type { Database } from '../../db/database';
import { type OrgDatabase, scopeTo } from '../../db/scope';
import { addJob, type JobHandlers } from '../../jobs/jobs';
import type { Services } from '../../services';
import { findShipments } from '../shipments/queries';
import { findTemplates, templatesRunOnSubmit } from '../templates/queries';
import { requireMember } from '../users/queries';
import { generateReport } from './service';

/** The job commits with the submission and names the report's id, so however often it runs, there is one report. */
export async function orderReportOnSubmit(
  db: OrgDatabase,
  { orgId, id: shipmentId, submittedAt }: Shipment,
  steps: readonly Step[],
): Promise<void> {
  const template = templateForSubmit(await templatesRunOnSubmit(db), steps);
  if (!template) return;
  await addJob(db, 'reportSubmission', {
    orgId,
    submittedAt,
    order: { id: randomUUID(), shipmentId, templateId: template.id },
  });
}

export function reportJobs(
  database: Database,
  services: Pick<Services, 'files' | 'printer'>,
): JobHandlers<'reportSubmission'> {
  return {
    async reportSubmission({ orgId, submittedAt, order }) {
      const db = scopeTo(database, orgId);
      const [template] = await findTemplates(db, [order.templateId]);
      const [shipment] = await findShipments(db, [order.shipmentId]);
      // Deleted or reopened meanwhile. A later submission has a job of its own.
      if (!template || !shipment?.submittedBy) return;
      if (shipment.submittedAt !== submittedAt) return;

      const user = {
        ...(await requireMember(db, shipment.submittedBy)),
        orgId,
      };
      await generateReport({ db, user, input: order }, services);
    },
  };
}
