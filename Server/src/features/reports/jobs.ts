import type { Database } from '../../db/database';
import { scopeTo } from '../../db/scope';
import type { JobHandlers } from '../../jobs/jobs';
import type { Services } from '../../services';
import { findShipments } from '../shipments/queries';
import { findTemplates } from '../templates/queries';
import { requireMember } from '../users/queries';
import { generateReport } from './service';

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
