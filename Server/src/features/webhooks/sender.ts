// The queue's workers are few, and shared with mails and thumbnails, so none of them waits for a receiver. A job only
// starts a round, which sends one webhook's due deliveries in turn and holds no database connection while it waits.
import type { Logger } from 'pino';

import type { Database } from '../../db/database';
import { asServer } from '../../db/principal';
import { type OrgDatabase, scopeTo } from '../../db/scope';
import type { JobHandlers } from '../../jobs/jobs';
import type { Settings } from '../../settings';
import type { Receiver } from './announce';
import { post } from './post';
import { claimDelivery, noteOutcome, planTakeover } from './schedule';
import { secretOf } from './secrets';

interface WebhookSender {
  jobs: JobHandlers<'sendDeliveries'>;
  /** Finishes the tries under way, and starts no more. */
  stop: () => Promise<void>;
}

export function createWebhookSender(
  database: Database,
  settings: Settings,
  logger: Logger,
): WebhookSender {
  /** Each webhook's last round, which may still wait for the one before it. */
  const rounds = new Map<string, Promise<void>>();
  const unstarted = new Set<string>();
  let isStopping = false;

  async function sendDue(db: OrgDatabase, receiver: Receiver): Promise<void> {
    while (!isStopping) {
      const claim = await claimDelivery(db, receiver);
      if (!claim) return;
      const secret = secretOf(settings, claim);
      const message = { ...claim, orgId: receiver.orgId, secret };
      await noteOutcome(db, claim, await post(message, settings.WEBHOOK_ALLOW));
    }
  }

  /** A round that is under way may just have missed the new delivery, so one more follows it. */
  function orderRound(db: OrgDatabase, receiver: Receiver): void {
    const key = `${receiver.orgId} ${receiver.webhookId}`;
    if (unstarted.has(key)) return;
    unstarted.add(key);
    const round = Promise.resolve(rounds.get(key))
      .then(() => {
        unstarted.delete(key);
        return sendDue(db, receiver);
      })
      .catch((err: unknown) =>
        logger.warn({ err, ...receiver }, 'A webhook will be tried again'),
      )
      .finally(() => {
        if (rounds.get(key) === round) rounds.delete(key);
      });
    rounds.set(key, round);
  }

  return {
    jobs: {
      async sendDeliveries({ orgId, webhookId }) {
        const db = scopeTo(database, asServer(orgId));
        await planTakeover(db, { orgId, webhookId });
        orderRound(db, { orgId, webhookId });
      },
    },
    async stop() {
      isStopping = true;
      await Promise.all(rounds.values());
    },
  };
}
