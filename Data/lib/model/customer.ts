import * as z from 'zod';

import { LIMITS } from '../limits';
import { idSchema, instantSchema, lineSchema } from './fields';
import { emailSchema } from './user';

export const customerFieldsSchema = z.object({
  name: lineSchema('Customer name', 80),
  contacts: z
    .array(emailSchema, 'Contacts must be a list of e-mail addresses')
    .max(
      LIMITS.contactsPerCustomer,
      `A customer may have at most ${LIMITS.contactsPerCustomer} contacts`,
    )
    .overwrite(addresses => [...new Set(addresses)])
    .optional(),
  mailOnSubmit: z.boolean('Mail on Submit must be true or false').optional(),
  archived: z.boolean('Archived must be true or false').optional(),
});

/** Whose cargo a shipment is. */
export const customerSchema = z
  .object({
    id: idSchema,
    orgId: idSchema,
    name: z.string(),
    /** E-mail addresses. */
    contacts: z.array(z.string()),
    /** Whether each contact is mailed a link to every shipment that is submitted. */
    mailOnSubmit: z.boolean(),
    /** No longer offered. Its shipments and viewers stay its own. */
    archived: z.boolean(),
    createdAt: instantSchema,
  })
  .meta({ id: 'Customer' });
export type Customer = z.infer<typeof customerSchema>;
