import { randomUUID } from 'node:crypto';

import {
  i18n,
  LIMITS,
  type ParsedInput,
  ProblemError,
  type Reply,
  type Webhook,
  WEBHOOK_TEST,
  type WebhookDelivery,
} from '@stowshot/data';

import { anyOf, notFound, NOW } from '../../db/rows';
import type { OrgDatabase } from '../../db/scope';
import type { Context } from '../../http/handler';
import { addJob } from '../../jobs/jobs';
import type { Settings } from '../../settings';
import { lockOrganisation } from '../organisations/queries';
import { queueDeliveries, type Receiver, selectReceivers } from './announce';
import { allWebhooks, requireWebhook, selectDeliveries } from './queries';
import { putFirst } from './schedule';
import { secretOf } from './secrets';

function requireReceiver(db: OrgDatabase, id: string): Promise<Receiver> {
  return selectReceivers(db)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(notFound);
}

export async function createWebhook(
  db: OrgDatabase,
  settings: Settings,
  { id = randomUUID(), ...fields }: ParsedInput<'createWebhook'>,
): Promise<Reply<'createWebhook'>> {
  await lockOrganisation(db);
  const webhooks = await allWebhooks(db);
  const repeated = webhooks.find(webhook => webhook.id === id);
  if (repeated) return { ...repeated, secret: null };
  if (webhooks.length >= LIMITS.webhooks) {
    throw new ProblemError('limit_reached', {
      detail: i18n.t(
        'An organisation may have at most {most, number} webhooks',
        { most: LIMITS.webhooks },
      ),
    });
  }
  const stored = await db
    .insertInto('webhooks')
    .values({ id, ...fields })
    .returning('secretSeed')
    .executeTakeFirstOrThrow();
  const webhook = await requireWebhook(db, id);
  return { ...webhook, secret: secretOf(settings, stored) };
}

export async function updateWebhook({
  db,
  input: { id, url, events },
}: Context<'updateWebhook'>): Promise<Webhook> {
  const receiver = await requireReceiver(db, id);
  const before = await requireWebhook(db, id);
  if (!url && !events) return before;
  await db
    .updateTable('webhooks')
    .set({ url, events })
    .where('id', '=', id)
    .execute();
  if (url && url !== before.url) {
    await db
      .updateTable('webhookDeliveries')
      // Long past, and in the order in which they were queued.
      .set(eb => ({ nextTryAt: eb.ref('queuedAt') }))
      .where(eb => eb.and({ webhookId: id, status: 'waiting' }))
      .execute();
    await addJob(db, 'sendDeliveries', receiver);
  }
  return requireWebhook(db, id);
}

export async function deleteWebhook({
  db,
  input,
}: Context<'deleteWebhook'>): Promise<void> {
  await db
    .deleteFrom('webhooks')
    .where('id', '=', input.id)
    .returning('id')
    .executeTakeFirstOrThrow(notFound);
}

export async function replaceSecret(
  db: OrgDatabase,
  settings: Settings,
  id: string,
): Promise<string> {
  const stored = await db
    .updateTable('webhooks')
    .set({ secretSeed: randomUUID() })
    .where('id', '=', id)
    .returning('secretSeed')
    .executeTakeFirstOrThrow(notFound);
  return secretOf(settings, stored);
}

export async function testWebhook({
  db,
  input,
}: Context<'testWebhook'>): Promise<WebhookDelivery> {
  const receiver = await requireReceiver(db, input.id);
  const news = { webhookId: input.id };
  const ids = await queueDeliveries(db, [receiver], WEBHOOK_TEST, [news]);
  for (const id of ids) await putFirst(db, receiver, id);
  return selectDeliveries(db)
    .where('id', '=', anyOf(ids))
    .executeTakeFirstOrThrow();
}

/** Its three days of tries start afresh. */
export async function resendDelivery({
  db,
  input,
}: Context<'resendDelivery'>): Promise<void> {
  const receiver = await db
    .updateTable('webhookDeliveries')
    .set({
      status: 'waiting',
      queuedAt: NOW,
      nextTryAt: NOW,
      tries: 0,
      lastTriedAt: null,
      reason: null,
      replyStatus: null,
      expiresAt: null,
    })
    .where('id', '=', input.id)
    .returning(['orgId', 'webhookId'])
    .executeTakeFirstOrThrow(notFound);
  await putFirst(db, receiver, input.id);
  await addJob(db, 'sendDeliveries', receiver);
}
