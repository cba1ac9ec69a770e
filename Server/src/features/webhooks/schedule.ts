// When deliveries are tried. While a webhook has one waiting, the queue holds a job that will look at it, so a server
// can be killed at any point.
import { sql } from 'kysely';

import { LIMITS, WEBHOOK_TEST } from '@stowshot/data';

import { NOW, secondsFromNow } from '../../db/rows';
import type { OrgDatabase } from '../../db/scope';
import { addJob } from '../../jobs/jobs';
import { DAY, HOUR, MINUTE } from '../../utils/seconds';
import type { Receiver } from './announce';
import type { Outcome } from './post';

const FIRST_PAUSES = [5, 30, 2 * MINUTE, 10 * MINUTE, 30 * MINUTE];
const LATER_PAUSE = HOUR;

/** A try that has no outcome by then has died with its server, and is made again. */
const CLAIM_SECONDS = LIMITS.webhookReplySeconds + 5;

export interface Claim {
  id: string;
  type: string;
  body: string;
  tries: number;
  nextTryAt: string | null;
  isOverdue: boolean;
  url: string;
  secretSeed: string;
}

/** Servers take turns at planning for a webhook, so that none overwrites a newer plan. Changes are not held up. */
function lockWebhook(db: OrgDatabase, { webhookId }: Receiver) {
  return db
    .selectFrom('webhooks')
    .select(['url', 'secretSeed'])
    .where('id', '=', webhookId)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

function firstWaiting(db: OrgDatabase, { webhookId }: Receiver) {
  return db
    .selectFrom('webhookDeliveries')
    .where('webhookId', '=', webhookId)
    .where('nextTryAt', 'is not', null)
    .orderBy('nextTryAt')
    .orderBy('id')
    .limit(1);
}

/** For a delivery that an admin is watching. Behind a receiver that hangs, the others can take hours. */
export async function putFirst(
  db: OrgDatabase,
  receiver: Receiver,
  id: string,
): Promise<void> {
  const earliest = firstWaiting(db, receiver).select('nextTryAt');
  await db
    .updateTable('webhookDeliveries')
    .set({ nextTryAt: sql`${earliest} - interval '1 millisecond'` })
    .where('id', '=', id)
    .execute();
}

/** Moves the webhook's one standing job to when its next delivery is due. */
async function planLook(
  db: OrgDatabase,
  receiver: Receiver,
  leastSeconds: number,
): Promise<void> {
  const next = await firstWaiting(db, receiver)
    .select(sql<number>`date_part('epoch', next_try_at - now())`.as('seconds'))
    .executeTakeFirst();
  if (!next) return;
  await addJob(db, 'sendDeliveries', receiver, {
    replacesTwin: true,
    afterSeconds: Math.max(next.seconds, leastSeconds),
  });
}

/** Leaves a job behind, in case this server dies before it has sent what is due. */
export function planTakeover(
  db: OrgDatabase,
  receiver: Receiver,
): Promise<void> {
  return db.transaction().execute(async trx => {
    if (await lockWebhook(trx, receiver))
      await planLook(trx, receiver, CLAIM_SECONDS);
  });
}

/** Takes the delivery that has been due for longest, if any is. No other server tries it meanwhile. */
export function claimDelivery(
  db: OrgDatabase,
  receiver: Receiver,
): Promise<Claim | undefined> {
  return db.transaction().execute(async trx => {
    const webhook = await lockWebhook(trx, receiver);
    if (!webhook) return undefined;
    const oldest = secondsFromNow(-LIMITS.webhookRetryDays * DAY);
    const delivery = await trx
      .updateTable('webhookDeliveries')
      .set({ nextTryAt: secondsFromNow(CLAIM_SECONDS) })
      .where('id', '=', firstWaiting(trx, receiver).select('id'))
      .where('nextTryAt', '<=', NOW)
      .returning(['id', 'type', 'body', 'tries', 'nextTryAt'])
      .returning(sql<boolean>`queued_at < ${oldest}`.as('isOverdue'))
      .executeTakeFirst();
    await planLook(trx, receiver, delivery ? CLAIM_SECONDS : 0);
    return delivery && { ...delivery, ...webhook };
  });
}

/** Nothing is noted if the claim has lapsed, as it does when someone chooses Send again. */
export async function noteOutcome(
  db: OrgDatabase,
  { id, type, tries, nextTryAt, isOverdue }: Claim,
  outcome: Outcome,
): Promise<void> {
  const isLast = !outcome.reason || isOverdue || type === WEBHOOK_TEST;
  const sequel = isLast
    ? {
        status: outcome.reason ? ('failed' as const) : ('delivered' as const),
        nextTryAt: null,
        expiresAt: secondsFromNow(LIMITS.webhookKeptDays * DAY),
      }
    : { nextTryAt: secondsFromNow(FIRST_PAUSES[tries] ?? LATER_PAUSE) };
  await db
    .updateTable('webhookDeliveries')
    .set({ ...outcome, ...sequel, tries: tries + 1, lastTriedAt: NOW })
    .where(eb => eb.and({ id, nextTryAt }))
    .execute();
}
