import { i18n, ProblemError, type ReportRun } from '@stowshot/data';

import { widened } from '../../db/scope';
import type { Context } from '../../http/handler';
import { currentOrganisation } from '../organisations/queries';
import { requireShipment } from '../shipments/queries';
import { requireTemplate } from '../templates/queries';
import { requireMember } from '../users/queries';
import { ensureCurrentReport } from './service';
import { findShownReports } from './shown';
import type { Printing } from './store-pdf';

/** Late photos can put a report out of date while it is printed. */
const MOST_TRIES = 3;

/** The report is listed under the submitter. The asker's name would go along if the shipment were filed elsewhere. */
export async function prepareCustomerReport(
  context: Context<'prepareCustomerReport'>,
  services: Printing,
): Promise<ReportRun> {
  const { db, input, signal } = context;
  const server = widened(context);
  for (let tries = 0; tries < MOST_TRIES; tries++) {
    const { id, orgId, submittedBy } = await requireShipment(db, input.id);
    if (!submittedBy) throw new ProblemError('shipment_not_submitted');
    const { customerTemplateId } = await currentOrganisation(db);
    if (!customerTemplateId) {
      throw new ProblemError('not_found', {
        detail: i18n.t('No report has been chosen for customers'),
      });
    }

    const template = await requireTemplate(server, customerTemplateId);
    const user = { ...(await requireMember(server, submittedBy)), orgId };
    const made = await ensureCurrentReport(
      { db: server, user, signal },
      services,
      { shipmentId: id, template, cause: 'customer' },
    );
    const [report] = await findShownReports(context, [made.id]);
    if (report) return report;
  }
  throw new ProblemError('photos_due', {
    detail: i18n.t(
      'Photos of this shipment are still arriving. Try again in a moment.',
    ),
  });
}
