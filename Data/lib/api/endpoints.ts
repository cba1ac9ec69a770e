import * as z from 'zod';

import { changesSchema } from '../model/changes';
import { openEnum } from '../open-enum';
import { accountEndpoints } from './accounts';
import { cursorSchema, type Endpoint, noInput } from './endpoint';
import { historyEndpoints } from './history';
import { linkEndpoints } from './links';
import { masterEndpoints } from './masters';
import { organisationEndpoints } from './organisations';
import { photoEndpoints } from './photos';
import { reportEndpoints } from './reports';
import { shipmentEndpoints } from './shipments';
import { stepEndpoints } from './steps';

/** Every route. Order matters: a fixed path such as /users/me must precede /users/:id. */
export const endpoints = {
  checkHealth: {
    method: 'get',
    path: '/health',
    access: 'anyone',
    summary: 'Whether the database and the file store answer',
    input: noInput,
    reply: z.object({ status: openEnum(['ok']) }),
  },
  ...accountEndpoints,
  ...organisationEndpoints,
  ...masterEndpoints,
  ...stepEndpoints,
  ...shipmentEndpoints,
  ...historyEndpoints,
  ...photoEndpoints,
  ...reportEndpoints,
  ...linkEndpoints,
  listChanges: {
    method: 'get',
    path: '/changes',
    access: 'viewer',
    summary:
      'What changed since a cursor. No cursor starts at the beginning; "now" skips the past.',
    input: z.object({ cursor: cursorSchema }),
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
