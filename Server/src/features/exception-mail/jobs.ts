import { type MailOutcome, wantsExceptionMail } from '@stowshot/data';

import type { Database } from '../../db/database';
import { asServer } from '../../db/principal';
import { type OrgDatabase, scopeTo } from '../../db/scope';
import type { JobHandlers } from '../../jobs/jobs';
import { inLanguageOf } from '../../language';
import { deliver } from '../../mail/deliver';
import { composeMail } from '../../mail/letter';
import type { Mailer } from '../../mail/mailer';
import type { Settings } from '../../settings';
import { readFacts } from '../reports/content';
import { lockShipments } from '../shipments/queries';
import { requireMember } from '../users/queries';
import { exceptionLetter } from './letter';

type Order = Record<'shipmentId' | 'memberId', string>;

/**
 * Whether the mail is unsent and its shipment still has an exception for this admin. If it has none, the order is
 * deleted, so that the next exception is mailed. The lock keeps that exception from slipping in between.
 */
async function reviewOrder(db: OrgDatabase, order: Order): Promise<boolean> {
  const [shipment] = await lockShipments(db, [order.shipmentId]);
  const waiting = await db
    .selectFrom('exceptionMails')
    .select('memberId')
    .where(eb => eb.and({ ...order, mailStatus: 'waiting' }))
    .executeTakeFirst();
  if (!shipment || !waiting) return false;
  if (wantsExceptionMail(await requireMember(db, order.memberId), shipment))
    return true;
  await db
    .deleteFrom('exceptionMails')
    .where(eb => eb.and(order))
    .execute();
  return false;
}

async function noteOutcome(
  db: OrgDatabase,
  order: Order,
  outcome: MailOutcome,
): Promise<void> {
  await db
    .updateTable('exceptionMails')
    .set(outcome)
    .where(eb => eb.and(order))
    .execute();
}

export function exceptionMailJobs(
  database: Database,
  mailer: Mailer,
  settings: Settings,
): JobHandlers<'mailException'> {
  return {
    async mailException({ orgId, ...order }, { job }) {
      const db = scopeTo(database, asServer(orgId));
      if (!(await db.transaction().execute(trx => reviewOrder(trx, order))))
        return;
      // Outside the lock, so that no upload waits while the photos are read.
      const facts = await readFacts(db, order.shipmentId, null);
      const admin = await requireMember(db, order.memberId);
      // The job is tried again, and then reviews the order anew.
      if (!wantsExceptionMail(admin, facts.shipment))
        throw new Error('The shipment changed while its mail was written');

      const mail = inLanguageOf(admin, () => ({
        ...composeMail(
          admin.email,
          exceptionLetter(facts, settings.PUBLIC_URL),
        ),
        identity: [order],
      }));
      await deliver(mailer, mail, job, outcome =>
        noteOutcome(db, order, outcome),
      );
    },
  };
}
