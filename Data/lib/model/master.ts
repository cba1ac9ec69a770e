import * as z from 'zod';

import { i18n } from '../language/i18n';
import { idSchema, instantSchema, lineSchema } from './fields';

export const masterFieldsSchema = z.object({
  name: lineSchema(() => i18n.t('Master name'), 80),
});

/** The procedure for one kind of job. Each step belongs to a master, and each shipment follows one. */
export const masterSchema = z
  .object({
    id: idSchema,
    orgId: idSchema,
    name: z.string(),
    /** No longer offered for new shipments. Those that follow it go on doing so. */
    archived: z.boolean(),
    createdAt: instantSchema,
  })
  .meta({ id: 'Master' });
export type Master = z.infer<typeof masterSchema>;
