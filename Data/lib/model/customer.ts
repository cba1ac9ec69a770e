import * as z from 'zod';

import { i18n } from '../language/i18n';
import { LIMITS } from '../limits';
import { archivedSchema, idSchema, instantSchema, lineSchema } from './fields';
import { emailSchema } from './user';

export const customerFieldsSchema = z.object({
  name: lineSchema(() => i18n.t('Customer name'), 80),
  contacts: z
    .array(emailSchema, {
      error: () => i18n.t('Contacts must be a list of e-mail addresses'),
    })
    .max(LIMITS.contactsPerCustomer, {
      error: () =>
        i18n.t('A customer may have at most {most} contacts', {
          most: LIMITS.contactsPerCustomer,
        }),
    })
    .overwrite(addresses => [...new Set(addresses)])
    .optional(),
  mailOnSubmit: z
    .boolean({ error: () => i18n.t('Mail on Submit must be true or false') })
    .optional(),
  archived: archivedSchema,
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
