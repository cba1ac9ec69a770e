import * as z from 'zod';

import { i18n } from '../language/i18n';
import { archivedSchema, idSchema, instantSchema, lineSchema } from './fields';
import { organisationFieldsSchema } from './organisation';

export const siteFieldsSchema = z.object({
  name: lineSchema(() => i18n.t('Site name'), 80),
  timeZone: organisationFieldsSchema.shape.timeZone,
  archived: archivedSchema,
});

/** Where a shipment is worked. */
export const siteSchema = z
  .object({
    id: idSchema,
    orgId: idSchema,
    name: z.string(),
    /** In which its shipments' times are shown. */
    timeZone: z.string(),
    /** No longer offered. Its shipments stay there. */
    archived: z.boolean(),
    createdAt: instantSchema,
  })
  .meta({ id: 'Site' });
export type Site = z.infer<typeof siteSchema>;
