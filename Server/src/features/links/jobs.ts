import { formatInZone, groupContainerNumber, isLinkLive } from '@stowshot/data';

import type { Database } from '../../db/database';
import { type OrgDatabase, scopeTo } from '../../db/scope';
import type { JobHandlers } from '../../jobs/jobs';
import { composeMail, type Letter } from '../../mail/letter';
import type { Mailer } from '../../mail/mailer';
import type { Settings } from '../../settings';
import { currentOrganisation } from '../organisations/queries';
import { requireShipment } from '../shipments/queries';
import { requireMember } from '../users/queries';
import { findLink, type StoredLink } from './queries';
import { addressOf } from './tokens';

async function writeLetter(
  db: OrgDatabase,
  link: StoredLink,
  url: string,
): Promise<Letter> {
  const { name, timeZone } = await currentOrganisation(db);
  const { reference, containerNo } = await requireShipment(db, link.shipmentId);
  const author = await requireMember(db, link.createdBy);
  const sender = author.active ? `${author.displayName} of ${name}` : name;
  const cargo = containerNo
    ? `container ${groupContainerNumber(containerNo)}`
    : 'this shipment';
  const lastDay = formatInZone(link.expiresAt, timeZone, 'D MMMM YYYY');
  return {
    subject: `Photos of shipment ${reference} from ${name}`,
    heading: `Shipment ${reference}`,
    body: `${sender} has shared the photos of ${cargo} with you. You need no account to see them.`,
    action: { label: 'See the photos', url },
    footnote: `The link expires on ${lastDay}. Anyone to whom you forward it can open it too.`,
  };
}

export function linkJobs(
  database: Database,
  mailer: Mailer,
  settings: Settings,
): JobHandlers<'mailLink'> {
  return {
    async mailLink({ orgId, linkId }) {
      const db = scopeTo(database, orgId);
      const link = await findLink(db, linkId);
      if (!link?.email || !isLinkLive(link)) return;
      const { url } = addressOf(settings, link.selector);
      const letter = await writeLetter(db, link, url);
      await mailer.send(composeMail(link.email, letter));
    },
  };
}
