import { randomUUID } from 'node:crypto';

import { DEFAULT_LINK_DAYS } from '@stowshot/data';

import { secondsFromNow } from '../../db/rows';
import type { OrgDatabase } from '../../db/scope';
import type { MemberContext } from '../../http/handler';
import { QUIET_SECONDS } from '../../jobs/jobs';
import { MINUTE } from '../../utils/seconds';
import { findContactsToMail, orderContactLinks } from '../events/mail-orders';
import { recordHistory } from '../history/record';
import { currentOrganisation } from '../organisations/queries';
import { hasRecentPiece } from '../photos/piece-queries';
import { lockShipments } from '../shipments/queries';
import { revokeAutomaticLinks } from '../shipments/revoke-links';
import { findTemplates } from '../templates/queries';
import { requireMember } from '../users/queries';
import { insertLink, type StoredLink } from './queries';
import { queueMail } from './service';
import { newSelector } from './tokens';

interface Submission {
  shipmentId: string;
  customerId: string;
  submittedAt: string;
}

const LONGEST_WAIT_MS = 15 * MINUTE * 1000;

async function onBehalfOf(
  db: OrgDatabase,
  { orgId, createdBy }: StoredLink,
): Promise<MemberContext> {
  return { db, user: { ...(await requireMember(db, createdBy)), orgId } };
}

/** Submit waits for the photos that its own device knows of. A colleague's may still be coming in. */
async function arePhotosArriving(
  db: OrgDatabase,
  shipmentId: string,
): Promise<boolean> {
  const late = await db
    .selectFrom('photos')
    .select('id')
    .where('shipmentId', '=', shipmentId)
    .where('addedAfterSubmission', '=', true)
    .where('receivedAt', '>', secondsFromNow(-QUIET_SECONDS))
    .executeTakeFirst();
  return !!late || hasRecentPiece(db, shipmentId);
}

/** A link that was revoked by hand counts too, as does the address to which one was corrected. */
async function alreadyLinked(
  db: OrgDatabase,
  shipmentId: string,
): Promise<Set<string | null>> {
  const links = await db
    .selectFrom('links')
    .select(['contact', 'email'])
    .where('shipmentId', '=', shipmentId)
    .where('contact', 'is not', null)
    .execute();
  return new Set(links.flatMap(({ contact, email }) => [contact, email]));
}

/** Mails a link to each contact who has had none. `db` must be a transaction. */
export async function linkContacts(
  db: OrgDatabase,
  { shipmentId, customerId, submittedAt }: Submission,
): Promise<void> {
  const [shipment] = await lockShipments(db, [shipmentId]);
  // A later submission has a job of its own, and filing sends no mail.
  const stands =
    shipment?.submittedAt === submittedAt && shipment.customerId === customerId;
  if (!stands || !shipment.submittedBy) return;
  const mayWait = Date.now() - Date.parse(submittedAt) < LONGEST_WAIT_MS;
  if (mayWait && (await arePhotosArriving(db, shipmentId)))
    return orderContactLinks(db, shipment);

  const { customerTemplateId } = await currentOrganisation(db);
  const [template = null] = customerTemplateId
    ? await findTemplates(db, [customerTemplateId])
    : [];
  const linked = await alreadyLinked(db, shipmentId);
  for (const contact of await findContactsToMail(db, shipment)) {
    if (linked.has(contact)) continue;
    const link = await insertLink(
      db,
      {
        id: randomUUID(),
        shipmentId,
        customerId,
        email: contact,
        message: null,
        selector: newSelector(),
        createdBy: shipment.submittedBy,
        template,
        awaitsTemplate: false,
        automatic: true,
        contact,
      },
      DEFAULT_LINK_DAYS,
    );
    await recordHistory(await onBehalfOf(db, link), [
      { shipmentId, action: 'automatic_link_created', subject: contact },
    ]);
    await queueMail(db, link);
  }
}

/** Revokes an automatic link whose reason has gone while its mail waited. `db` must be a transaction. */
export async function revokeUnlessDue(
  db: OrgDatabase,
  link: StoredLink,
): Promise<void> {
  // Under the lock, or a new Submit could count on a link that is about to go.
  const [shipment] = await lockShipments(db, [link.shipmentId]);
  if (!shipment || !link.contact) return;
  // A mail that a person has asked for goes whatever the customer's settings are.
  const isDue = link.resent
    ? shipment.status !== 'draft'
    : (await findContactsToMail(db, shipment)).includes(link.contact);
  if (!isDue)
    await revokeAutomaticLinks(await onBehalfOf(db, link), 'id', [link.id]);
}
