import { type SelectQueryBuilder, sql } from 'kysely';

import {
  type Page,
  type ParsedInput,
  type Webhook,
  WEBHOOK_TEST,
  type WebhookDelivery,
  webhookDeliverySchema,
} from '@stowshot/data';

import { readPage } from '../../db/paging';
import { notFound } from '../../db/rows';
import type { OrgDatabase } from '../../db/scope';
import type { OrgTables } from '../../db/tables';

function selectWebhooks(db: OrgDatabase) {
  return db
    .selectFrom('webhooks')
    .select(['id', 'url', 'events', 'createdAt'])
    .select(eb => {
      const count = sql<number>`count(*)::integer`.as('count');
      const theirs = (status: WebhookDelivery['status']) =>
        eb
          .selectFrom('webhookDeliveries')
          .whereRef('webhookId', '=', 'webhooks.id')
          .where('status', '=', status);
      return [
        theirs('waiting')
          .where('lastTriedAt', 'is not', null)
          .select(count)
          .$asScalar()
          .$notNull()
          .as('retryingCount'),
        theirs('failed')
          .where('type', '<>', WEBHOOK_TEST)
          .select(count)
          .$asScalar()
          .$notNull()
          .as('failedCount'),
        theirs('delivered')
          .select(({ fn }) => fn.max('lastTriedAt').as('last'))
          .as('lastDeliveredAt'),
      ];
    });
}

export function allWebhooks(db: OrgDatabase): Promise<Webhook[]> {
  return selectWebhooks(db).orderBy('createdAt').orderBy('id').execute();
}

export function requireWebhook(db: OrgDatabase, id: string): Promise<Webhook> {
  return selectWebhooks(db)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(notFound);
}

export function selectDeliveries(
  db: OrgDatabase,
): SelectQueryBuilder<OrgTables, 'webhookDeliveries', WebhookDelivery> {
  return db
    .selectFrom('webhookDeliveries')
    .select(webhookDeliverySchema.keyof().options);
}

export async function listDeliveries(
  db: OrgDatabase,
  { id, status, ...request }: ParsedInput<'listDeliveries'>,
): Promise<Page<WebhookDelivery>> {
  await requireWebhook(db, id);
  const query = selectDeliveries(db).where(eb =>
    eb.and({ webhookId: id, status }),
  );
  return readPage(query, 'createdAt', request);
}
