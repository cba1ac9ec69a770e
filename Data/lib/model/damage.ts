import * as z from 'zod';

import { LIMITS } from '../limits';
import { openEnum } from '../open-enum';
import { countSchema, optionalLineSchema } from './fields';

export const DAMAGE_TYPES = [
  'crushed',
  'wet',
  'torn',
  'missing',
  'other',
] as const;

const NO_SUCH_TYPE = 'Type must be crushed, wet, torn, missing or other';
const typeSchema = openEnum(DAMAGE_TYPES, NO_SUCH_TYPE);

/** A person's word that a photo shows damage. */
export const damageSchema = z.object({
  note: z.string(),
  type: typeSchema.optional(),
  /** How many packages or pieces are affected. */
  count: z.int().optional(),
});
export type Damage = z.infer<typeof damageSchema>;

/** A mark as it is sent. A type or count that is left out stays as it is, and null takes it away. */
export const damageEditSchema = z.object({
  note: optionalLineSchema('Damage note', LIMITS.damageNoteLength).default(''),
  type: typeSchema
    .refine(type => DAMAGE_TYPES.some(known => known === type), NO_SUCH_TYPE)
    .meta({ enum: DAMAGE_TYPES })
    .nullish(),
  count: countSchema('Count', LIMITS.damageCount).nullish(),
});
export type DamageEdit = z.infer<typeof damageEditSchema>;
