import type { Handlers } from '../../http/handler';
import { transact } from '../../http/transactions';
import type { Services } from '../../services';
import { allWebhooks, listDeliveries, requireWebhook } from './queries';
import {
  createWebhook,
  deleteWebhook,
  replaceSecret,
  resendDelivery,
  testWebhook,
  updateWebhook,
} from './service';

/** The two routes that give a secret have their own transaction, so that no Idempotency-Key can store it. */
export function webhookRoutes({
  settings,
}: Services): Handlers<
  | 'listWebhooks'
  | 'createWebhook'
  | 'getWebhook'
  | 'updateWebhook'
  | 'deleteWebhook'
  | 'replaceWebhookSecret'
  | 'testWebhook'
  | 'listDeliveries'
  | 'resendDelivery'
> {
  return {
    listWebhooks: async ({ db }) => ({
      items: await allWebhooks(db),
      nextCursor: null,
    }),
    createWebhook: {
      ownTransaction: context =>
        transact(context, trx => createWebhook(trx, settings, context.input)),
    },
    getWebhook: ({ db, input }) => requireWebhook(db, input.id),
    updateWebhook,
    deleteWebhook,
    replaceWebhookSecret: {
      ownTransaction: async ({ db, input }) => ({
        secret: await replaceSecret(db, settings, input.id),
      }),
    },
    testWebhook,
    listDeliveries: ({ db, input }) => listDeliveries(db, input),
    resendDelivery,
  };
}
