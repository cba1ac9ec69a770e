import * as z from 'zod';

import { openEnum } from '../open-enum';
import { customerSchema } from './customer';
import { idSchema } from './fields';
import { masterSchema } from './master';
import { organisationSchema } from './organisation';
import { photoSchema } from './photo';
import { reportRunSchema, reportTemplateSchema } from './report';
import { shipmentSchema } from './shipment';
import { siteSchema } from './site';
import { stepSchema } from './step';
import { personSchema, userSchema } from './user';

/** Asks the feed for no history, only for the cursor from which to follow it. */
export const CURSOR_NOW = 'now';

export const DELETABLE_KINDS = [
  'shipment',
  'photo',
  'template',
  'customer',
  'site',
] as const;

/** A deleted shipment takes its photos and reports with it, whether or not they are listed. */
const deletionSchema = z.object({
  kind: openEnum(DELETABLE_KINDS),
  id: idSchema,
});
export type Deletion = z.infer<typeof deletionSchema>;

/** Every record that one request has changed, as it left them. */
export const changedSchema = z
  .object({
    shipments: z.array(shipmentSchema),
    photos: z.array(photoSchema),
    deleted: z.array(deletionSchema),
  })
  .meta({ id: 'Changed' })
  // A reply that an earlier release remembered for an Idempotency-Key lacks this field.
  .default({ shipments: [], photos: [], deleted: [] });
export type Changed = z.infer<typeof changedSchema>;

/** One page of the change feed: each record as it is now. */
export const changesSchema = z
  .object({
    /** These two are always present, so that a new role or time zone holds at once. */
    me: userSchema,
    organisation: organisationSchema,
    people: z.array(personSchema),
    customers: z.array(customerSchema).default([]),
    sites: z.array(siteSchema).default([]),
    masters: z.array(masterSchema),
    steps: z.array(stepSchema),
    templates: z.array(reportTemplateSchema),
    shipments: z.array(shipmentSchema),
    photos: z.array(photoSchema),
    reports: z.array(reportRunSchema),
    deleted: z.array(deletionSchema),
    withdrawn: z.array(idSchema).default([]).meta({
      description:
        "Those ids in `deleted` that have only left a customer's reach, and may come back.",
    }),
    erased: z.array(idSchema).default([]).meta({
      description:
        'Those shipments in `deleted` that have been erased. Drop every copy of their values and pictures.',
    }),
    nextCursor: z.string(),
    hasMore: z.boolean(),
    canWait: z.boolean().default(false).meta({
      description:
        'Whether the server honours `wait` just now. If not, pause before asking again.',
    }),
  })
  .meta({ id: 'Changes' });
export type Changes = z.infer<typeof changesSchema>;
