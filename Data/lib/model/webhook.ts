import * as z from 'zod';

import { i18n } from '../language/i18n';
import { LIMITS } from '../limits';
import { openEnum } from '../open-enum';
import { isStorable } from '../text';
import { idSchema, instantSchema } from './fields';

export const WEBHOOK_EVENTS = [
  'shipment.submitted',
  'shipment.reopened',
  'shipment.closed',
  'shipment.deleted',
  'shipment.exception',
  'report.ready',
] as const;
export type WebhookEvent = (typeof WEBHOOK_EVENTS)[number];

/** The type of the delivery that Send a test makes. */
export const WEBHOOK_TEST = 'webhook.test';

export const DELIVERY_STATUSES = ['waiting', 'delivered', 'failed'] as const;

const DELIVERY_REASONS = [
  /** The address is not public, and `WEBHOOK_ALLOW` does not name it. Nothing was sent. */
  'private_address',
  'unknown_host',
  'bad_certificate',
  /** The connection was refused or cut, or what answered does not speak HTTP. */
  'unreachable',
  'timeout',
  'redirected',
  /** Any other status but 2xx. */
  'refused',
] as const;
export type DeliveryReason = (typeof DELIVERY_REASONS)[number];

const notAnAddress = {
  error: () => i18n.t('Enter an address that starts with https:// or http://'),
};

const urlSchema = z
  .string(notAnAddress)
  .trim()
  .max(LIMITS.webhookUrlLength, {
    error: () =>
      i18n.t('An address may have at most {most, number} characters', {
        most: LIMITS.webhookUrlLength,
      }),
  })
  .regex(/^https?:\/\/[^\s/\\]\S*$/i, notAnAddress)
  .refine(url => isStorable(url) && z.url().safeParse(url).success, {
    error: () => i18n.t('This is not a valid address'),
  })
  .refine(url => !/^[^/]*\/\/[^/?#]*@/.test(url), {
    error: () =>
      i18n.t(
        'Leave out the user name and password. Deliveries are signed instead.',
      ),
  });

const noEvent = { error: () => i18n.t('Choose at least one event') };

export const webhookFieldsSchema = z.object({
  url: urlSchema,
  events: z
    .array(
      z.enum(WEBHOOK_EVENTS, {
        error: () =>
          i18n.t('An event must be one of these: {names}', {
            names: WEBHOOK_EVENTS.join(', '),
          }),
      }),
      noEvent,
    )
    .min(1, noEvent)
    .overwrite(events => WEBHOOK_EVENTS.filter(each => events.includes(each))),
});

export const webhookSchema = z
  .object({
    id: idSchema,
    url: z.string(),
    events: z.array(openEnum(WEBHOOK_EVENTS)),
    createdAt: instantSchema,
    /** Deliveries that have been tried in vain, and will be tried again. */
    retryingCount: z.int(),
    /** Stored deliveries that have been given up, less the tests. */
    failedCount: z.int(),
    /** Null if no stored delivery has arrived. */
    lastDeliveredAt: instantSchema.nullable(),
  })
  .meta({ id: 'Webhook' });
export type Webhook = z.infer<typeof webhookSchema>;

export const webhookDeliverySchema = z
  .object({
    /** The receiver gets it in the header `webhook-id`, on every try. */
    id: idSchema,
    webhookId: idSchema,
    type: openEnum([...WEBHOOK_EVENTS, WEBHOOK_TEST]),
    shipmentId: idSchema.nullable(),
    /** Null for a test, and for an erased shipment. */
    shipmentReference: z.string().nullable(),
    createdAt: instantSchema,
    /** `delivered` means that the receiver answered with 2xx. */
    status: openEnum(DELIVERY_STATUSES),
    /** The tries that have ended since it was made, or last sent again. */
    tries: z.int(),
    lastTriedAt: instantSchema.nullable(),
    /** Null unless it waits. */
    nextTryAt: instantSchema.nullable(),
    /** Why the last try failed. */
    reason: openEnum(DELIVERY_REASONS).nullable(),
    /** The HTTP status with which the last try was answered. */
    replyStatus: z.int().nullable(),
  })
  .meta({ id: 'WebhookDelivery' });
export type WebhookDelivery = z.infer<typeof webhookDeliverySchema>;
