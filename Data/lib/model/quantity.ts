import * as z from 'zod';

import { i18n, type Words } from '../language/i18n';
import { idSchema, lineSchema } from './fields';

export const unitSchema = lineSchema(
  () => i18n.t({ id: 'Unit [of measurement]', message: 'Unit' }),
  12,
);

/** What a number tag's text was understood to mean. It names its own unit, so a later change to the tag cannot alter it. */
export const quantitySchema = z.object(
  {
    amount: z.number({ error: () => i18n.t('Amount must be a number') }),
    unit: z.string().nullable(),
  },
  { error: () => i18n.t('Quantity must be an amount and a unit') },
);
export type Quantity = z.infer<typeof quantitySchema>;

/** A minimum or maximum: a number in the tag's unit, or whatever another number tag holds on the same shipment. */
export type Bound = number | { tagItemId: string };

export function boundSchema(label: Words): z.ZodType<Bound, Bound> {
  return z.union(
    [
      z.number({
        error: () => i18n.t('{label} must be a number', { label: label() }),
      }),
      z.object({ tagItemId: idSchema }),
    ],
    {
      error: () =>
        i18n.t('{label} must be a number or another tag', { label: label() }),
    },
  );
}
