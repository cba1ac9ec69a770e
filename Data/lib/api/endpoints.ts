import * as z from 'zod';

import { i18n } from '../language/i18n';
import { LIMITS } from '../limits';
import { changesSchema } from '../model/changes';
import { optionalLineSchema } from '../model/fields';
import { openEnum } from '../open-enum';
import { accountEndpoints } from './accounts';
import { apiKeyEndpoints } from './api-keys';
import { bookingListEndpoints } from './booking-lists';
import { customerEndpoints } from './customers';
import { type Endpoint, noInput, queryCountSchema } from './endpoint';
import { historyEndpoints } from './history';
import { jobEndpoints } from './jobs';
import { keepingEndpoints } from './keeping';
import { linkEndpoints } from './links';
import { markEndpoints } from './marks';
import { masterEndpoints } from './masters';
import { organisationEndpoints } from './organisations';
import { photoEndpoints } from './photos';
import { readingEndpoints } from './reading';
import { reportEndpoints } from './reports';
import { sharedDeviceEndpoints } from './shared-devices';
import { shipmentEndpoints } from './shipments';
import { siteEndpoints } from './sites';
import { stepEndpoints } from './steps';
import { uploadEndpoints } from './uploads';
import { webhookEndpoints } from './webhooks';

/** Every route. Order matters: a fixed path such as /users/me must precede /users/:id. */
export const endpoints = {
  checkHealth: {
    method: 'get',
    path: '/health',
    access: 'anyone',
    summary: 'Whether the database and the file store answer',
    input: noInput,
    reply: z.object({
      status: openEnum(['ok']),
      feed: openEnum(['live', 'lagging']).optional(),
    }),
  },
  ...accountEndpoints,
  ...organisationEndpoints,
  ...sharedDeviceEndpoints,
  ...apiKeyEndpoints,
  ...customerEndpoints,
  ...siteEndpoints,
  ...masterEndpoints,
  ...stepEndpoints,
  ...bookingListEndpoints,
  ...shipmentEndpoints,
  ...jobEndpoints,
  ...historyEndpoints,
  ...keepingEndpoints,
  ...uploadEndpoints,
  ...photoEndpoints,
  ...markEndpoints,
  ...readingEndpoints,
  ...reportEndpoints,
  ...linkEndpoints,
  ...webhookEndpoints,
  listChanges: {
    method: 'get',
    path: '/changes',
    access: 'viewer',
    summary:
      'What changed since a cursor. No cursor starts at the beginning; "now" skips the past.',
    input: z.object({
      // It grows by a few characters for each transaction that is open in the database.
      cursor: optionalLineSchema(
        () => i18n.t({ id: 'Cursor [a place in a list]', message: 'Cursor' }),
        6000,
      ).optional(),
      wait: queryCountSchema(
        () => i18n.t({ id: 'Wait [seconds to wait]', message: 'Wait' }),
        LIMITS.feedWaitSeconds,
        0,
      )
        .optional()
        .meta({
          description:
            'Seconds for which to hold the request until something changes.',
        }),
      maxBehind: queryCountSchema(
        () => 'MaxBehind',
        LIMITS.feedBehind,
        LIMITS.pageRows,
      )
        .optional()
        .meta({
          description: 'Answer 410 if more changes than this are waiting.',
        }),
    }),
    reply: changesSchema,
  },
} as const satisfies Record<string, Endpoint>;

export type Endpoints = typeof endpoints;
export type EndpointName = keyof Endpoints;

/** A route's input once it is checked and normalised. */
export type ParsedInput<Name extends EndpointName> = z.output<
  Endpoints[Name]['input']
>;

export type Reply<Name extends EndpointName> = Endpoints[Name] extends {
  reply: infer Schema;
}
  ? z.output<Schema>
  : undefined;
