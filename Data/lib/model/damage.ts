import * as z from 'zod';

import { i18n, type Words } from '../language/i18n';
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

const NO_SUCH_TYPE: Words = () =>
  i18n.t('Type must be crushed, wet, torn, missing or other');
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
  note: optionalLineSchema(
    () => i18n.t('Damage note'),
    LIMITS.damageNoteLength,
  ).default(''),
  type: typeSchema
    .refine(type => DAMAGE_TYPES.some(known => known === type), {
      error: NO_SUCH_TYPE,
    })
    .meta({ enum: DAMAGE_TYPES })
    .nullish(),
  count: countSchema(
    () => i18n.t({ id: 'Count [how many]', message: 'Count' }),
    LIMITS.damageCount,
  ).nullish(),
});
export type DamageEdit = z.infer<typeof damageEditSchema>;
