import * as z from 'zod';

import { LIMITS } from '../limits';
import {
  erasureReasonSchema,
  erasureSchema,
  keepingSchema,
  stakesSchema,
  storageSchema,
} from '../model/keeping';
import { shipmentSchema } from '../model/shipment';
import { YEARS_LABEL } from '../rules/field-labels';
import { byId, type Endpoint, noInput, queryCountSchema } from './endpoint';

export const keepingEndpoints = {
  getStakes: {
    method: 'get',
    path: '/shipments/:id/stakes',
    access: 'operator',
    summary: 'What deleting or erasing a shipment would take',
    input: byId,
    reply: stakesSchema,
  },
  eraseShipment: {
    method: 'post',
    path: '/shipments/:id/erase',
    access: 'admin',
    summary:
      'Erase a shipment in any status, or what is left of a deleted one. A repeat gives the first erasure.',
    input: byId.extend({ reason: erasureReasonSchema }),
    reply: erasureSchema,
  },
  getErasure: {
    method: 'get',
    path: '/shipments/:id/erasure',
    access: 'admin',
    summary: 'Who erased a shipment, and whether its files are gone',
    input: byId,
    reply: erasureSchema,
  },
  holdShipment: {
    method: 'put',
    path: '/shipments/:id/hold',
    access: 'admin',
    summary: 'Stop erasure, expiry, deletion and the removal of photos',
    input: byId,
    reply: shipmentSchema,
  },
  liftHold: {
    method: 'delete',
    path: '/shipments/:id/hold',
    access: 'admin',
    summary: "Lift a shipment's hold",
    input: byId,
    reply: shipmentSchema,
  },
  getKeeping: {
    method: 'get',
    path: '/orgs/current/keeping',
    access: 'admin',
    summary: 'When `keepYears` takes effect, and how many shipments it erases',
    input: z.object({
      years: queryCountSchema(YEARS_LABEL, LIMITS.keepYears)
        .optional()
        .meta({ description: 'Answer as if this were saved now.' }),
    }),
    reply: keepingSchema,
  },
  getStorage: {
    method: 'get',
    path: '/orgs/current/storage',
    access: 'admin',
    summary: 'The storage that photos and reports use, and its growth',
    input: noInput,
    reply: storageSchema,
  },
} as const satisfies Record<string, Endpoint>;
