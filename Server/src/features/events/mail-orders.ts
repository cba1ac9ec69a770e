import {
  contactsToMail,
  type Shipment,
  wantsExceptionMail,
} from '@stowshot/data';

import type { OrgDatabase } from '../../db/scope';
import { addJob, QUIET_SECONDS } from '../../jobs/jobs';
import { customers } from '../directory/directory';
import { findActiveMembers } from '../users/queries';

export async function findContactsToMail(
  db: OrgDatabase,
  shipment: Shipment,
): Promise<string[]> {
  if (!shipment.customerId) return [];
  const [customer] = await customers.find(db, [shipment.customerId]);
  return contactsToMail(shipment, customer);
}

export async function orderContactLinks(
  db: OrgDatabase,
  shipment: Shipment,
): Promise<void> {
  const { orgId, id: shipmentId, customerId, submittedAt } = shipment;
  const contacts = await findContactsToMail(db, shipment);
  if (!customerId || !submittedAt || contacts.length === 0) return;
  await addJob(
    db,
    'linkContacts',
    { orgId, shipmentId, customerId, submittedAt },
    { afterSeconds: QUIET_SECONDS },
  );
}

/** An admin who has had this shipment's mail, or is about to, has a row already and gets no second job. */
export async function orderExceptionMails(
  db: OrgDatabase,
  shipment: Shipment,
): Promise<void> {
  const { orgId, id: shipmentId } = shipment;
  const rows = (await findActiveMembers(db, { role: 'admin' }))
    .filter(admin => wantsExceptionMail(admin, shipment))
    .map(admin => ({ shipmentId, memberId: admin.id }));
  if (rows.length === 0) return;
  const added = await db
    .insertInto('exceptionMails')
    .values(rows)
    .onConflict(conflict => conflict.doNothing())
    .returning('memberId')
    .execute();
  for (const { memberId } of added)
    await addJob(
      db,
      'mailException',
      { orgId, shipmentId, memberId },
      { afterSeconds: QUIET_SECONDS },
    );
}
