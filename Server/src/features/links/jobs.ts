import {
  formatInZone,
  groupContainerNumber,
  isLinkLive,
  MAIL_REASONS,
  type MailOutcome,
} from '@stowshot/data';

import type { Database } from '../../db/database';
import { asServer } from '../../db/principal';
import { type OrgDatabase, scopeTo } from '../../db/scope';
import type { JobHandlers } from '../../jobs/jobs';
import { deliver } from '../../mail/deliver';
import { composeMail, type Letter } from '../../mail/letter';
import type { Mailer } from '../../mail/mailer';
import type { Settings } from '../../settings';
import { currentOrganisation } from '../organisations/queries';
import { requireShipment } from '../shipments/queries';
import { requireMember } from '../users/queries';
import { findLink, noteLinkMail, type StoredLink } from './queries';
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
    quote: link.message,
    replyTo: author.active
      ? { name: author.displayName, address: author.email }
      : undefined,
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
    async mailLink({ orgId, linkId }, { job }) {
      const db = scopeTo(database, asServer(orgId));
      const link = await findLink(db, linkId);
      if (!link?.email) return;
      const { email } = link;
      const note = (outcome: MailOutcome): Promise<void> =>
        noteLinkMail(db, { id: linkId, email }, outcome);
      if (!isLinkLive(link)) {
        if (link.mailStatus === 'waiting')
          await note({ mailStatus: 'failed', mailReason: MAIL_REASONS.ended });
        return;
      }
      const { url } = addressOf(settings, link.selector);
      const letter = await writeLetter(db, link, url);
      await deliver(mailer, composeMail(email, letter), job, note);
    },
  };
}
