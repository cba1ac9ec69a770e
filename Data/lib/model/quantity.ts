import * as z from 'zod';

import { idSchema, lineSchema } from './fields';

export const unitSchema = lineSchema('Unit', 12);

/** What a number tag's text was understood to mean. It names its own unit, so a later change to the tag cannot alter it. */
export const quantitySchema = z.object(
  {
    amount: z.number('Amount must be a number'),
    unit: z.string().nullable(),
  },
  'Quantity must be an amount and a unit',
);
export type Quantity = z.infer<typeof quantitySchema>;

/** A minimum or maximum: a number in the tag's unit, or whatever another number tag holds on the same shipment. */
export type Bound = number | { tagItemId: string };

export function boundSchema(label: string): z.ZodType<Bound, Bound> {
  return z.union(
    [z.number(`${label} must be a number`), z.object({ tagItemId: idSchema })],
    `${label} must be a number or another tag`,
  );
}
