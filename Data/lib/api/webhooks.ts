import * as z from 'zod';

import { i18n } from '../language/i18n';
import {
  DELIVERY_STATUSES,
  webhookDeliverySchema,
  webhookFieldsSchema,
  webhookSchema,
} from '../model/webhook';
import {
  byId,
  chosenId,
  type Endpoint,
  noInput,
  pageInput,
  pageOf,
} from './endpoint';

export const webhookEndpoints = {
  listWebhooks: {
    method: 'get',
    path: '/webhooks',
    access: 'admin',
    summary: 'All webhooks, oldest first',
    input: noInput,
    reply: pageOf(webhookSchema),
  },
  createWebhook: {
    method: 'post',
    path: '/webhooks',
    access: 'admin',
    summary:
      'Add a webhook. Its secret is given only this once, and is null in the reply to a repeat.',
    input: webhookFieldsSchema.extend(chosenId),
    reply: z.object({ ...webhookSchema.shape, secret: z.string().nullable() }),
    status: 201,
  },
  getWebhook: {
    method: 'get',
    path: '/webhooks/:id',
    access: 'admin',
    summary: 'One webhook',
    input: byId,
    reply: webhookSchema,
  },
  updateWebhook: {
    method: 'patch',
    path: '/webhooks/:id',
    access: 'admin',
    summary:
      'Change a webhook. Its waiting deliveries go to a new address at once.',
    input: webhookFieldsSchema.partial().extend(byId.shape),
    reply: webhookSchema,
  },
  deleteWebhook: {
    method: 'delete',
    path: '/webhooks/:id',
    access: 'admin',
    summary: 'Delete a webhook with its deliveries, waiting ones included',
    input: byId,
  },
  replaceWebhookSecret: {
    method: 'post',
    path: '/webhooks/:id/secret',
    access: 'admin',
    summary: 'Make a new secret, with which every later try is signed',
    input: byId,
    reply: z.object({ secret: z.string() }),
  },
  testWebhook: {
    method: 'post',
    path: '/webhooks/:id/test',
    access: 'admin',
    summary: 'Queue a delivery of the type webhook.test, which is tried once',
    input: byId,
    reply: webhookDeliverySchema,
    status: 202,
  },
  listDeliveries: {
    method: 'get',
    path: '/webhooks/:id/deliveries',
    access: 'admin',
    summary: "A webhook's recent deliveries, newest first",
    input: pageInput.extend({
      ...byId.shape,
      status: z
        .enum(DELIVERY_STATUSES, {
          error: () =>
            i18n.t('Status must be one of these: {names}', {
              names: DELIVERY_STATUSES.join(', '),
            }),
        })
        .optional(),
    }),
    reply: pageOf(webhookDeliverySchema),
  },
  resendDelivery: {
    method: 'post',
    path: '/webhook-deliveries/:id/resend',
    access: 'admin',
    summary: 'Queue a delivery again, with the same id and body',
    input: byId,
    status: 202,
  },
} as const satisfies Record<string, Endpoint>;
