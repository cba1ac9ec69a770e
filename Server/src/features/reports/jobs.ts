import type { Shipment } from '@stowshot/data';

import type { Database } from '../../db/database';
import { withLease } from '../../db/lease';
import { asServer } from '../../db/principal';
import { scopeTo } from '../../db/scope';
import type { MemberContext } from '../../http/handler';
import type { JobHandlers } from '../../jobs/jobs';
import { findShipments } from '../shipments/queries';
import { findTemplates } from '../templates/queries';
import { orderRenewal } from '../templates/renewal';
import { findSubmitTemplate } from '../templates/service';
import { requireMember } from '../users/queries';
import { ensureCurrentReport, generateReport } from './service';
import type { Printing } from './store-pdf';

export function reportJobs(
  database: Database,
  services: Printing,
): JobHandlers<'reportSubmission' | 'renewReport'> {
  /** The shipment and its submitter, unless it has been deleted or reopened meanwhile. */
  async function findSubmission(
    orgId: string,
    shipmentId: string,
  ): Promise<(MemberContext & { shipment: Shipment }) | undefined> {
    const db = scopeTo(database, asServer(orgId));
    const [shipment] = await findShipments(db, [shipmentId]);
    if (!shipment?.submittedBy) return undefined;
    const submitter = await requireMember(db, shipment.submittedBy);
    return { db, shipment, user: { ...submitter, orgId } };
  }

  return {
    async reportSubmission({ orgId, submittedAt, order }) {
      const submission = await findSubmission(orgId, order.shipmentId);
      // A later submission has a job of its own.
      if (submission?.shipment.submittedAt !== submittedAt) return;
      const [template] = await findTemplates(submission.db, [order.templateId]);
      if (template)
        await generateReport(
          { ...submission, input: order },
          services,
          'submit',
        );
    },

    async renewReport({ orgId, shipmentId }) {
      const submission = await findSubmission(orgId, shipmentId);
      if (!submission) return;
      const { db, shipment } = submission;
      const template = await findSubmitTemplate(db, shipment.stepSnapshotId);
      if (!template) return;

      // Renewals take turns, or a slow one could replace a later one.
      const renewed = await withLease(db, `renewal ${shipmentId}`, () =>
        ensureCurrentReport(submission, services, {
          shipmentId,
          template,
          cause: 'latePhotos',
        }),
      );
      if (!renewed) await orderRenewal(db, shipment);
    },
  };
}
