import * as z from 'zod';

import { LIMITS } from '../limits';
import { NUMBER_KINDS } from '../numbers';
import {
  allDiffer,
  countSchema,
  idSchema,
  lineSchema,
  optionalLineSchema,
} from './fields';

export const TAG_KINDS = [
  'title',
  'text',
  'number',
  ...NUMBER_KINDS,
  'qr',
  'check',
] as const;
const tagKindSchema = z.enum(
  TAG_KINDS,
  `Kind must be one of ${TAG_KINDS.join(', ')}`,
);
export type TagKind = z.infer<typeof tagKindSchema>;

const tagItemSchema = z
  .object({
    id: idSchema,
    kind: tagKindSchema,
    label: z.string(),
    required: z.boolean(),
    order: z.int(),
  })
  .meta({ id: 'TagItem' });
export type TagItem = z.infer<typeof tagItemSchema>;

export const stepSchema = z
  .object({
    id: idSchema,
    orgId: idSchema,
    masterId: idSchema,
    name: z.string(),
    /** Tells the operator what to photograph. It may be empty. */
    hint: z.string(),
    /** The photos that Submit asks of this step. With 0, only a required tag calls for one. */
    minPhotos: z.int(),
    order: z.int(),
    items: z.array(tagItemSchema),
    /** Deleted from the master, and kept so that what was recorded under them stays readable. */
    archived: z.boolean(),
    archivedItems: z.array(tagItemSchema),
  })
  .meta({ id: 'Step' });
export type Step = z.infer<typeof stepSchema>;

/** The steps as they stood when a shipment was submitted. It never changes, and shipments share it. */
export const stepSnapshotSchema = z
  .object({ id: idSchema, steps: z.array(stepSchema) })
  .meta({ id: 'StepSnapshot' });
export type StepSnapshot = z.infer<typeof stepSnapshotSchema>;

export const tagItemFieldsSchema = z
  .object({
    id: idSchema.optional(),
    kind: tagKindSchema,
    label: lineSchema('Label', 80),
    required: z.boolean('Required must be true or false').default(false),
  })
  .overwrite(item => ({
    ...item,
    required: item.required && item.kind !== 'title',
  }));

export const stepFieldsSchema = z.object({
  name: lineSchema('Step name', 80),
  hint: optionalLineSchema('Hint', 200).optional(),
  minPhotos: countSchema(
    'Minimum photos',
    LIMITS.minPhotosPerStep,
    0,
  ).optional(),
  items: z
    .array(tagItemFieldsSchema, 'Items must be a list')
    .max(
      LIMITS.itemsPerStep,
      `A step may have at most ${LIMITS.itemsPerStep} items`,
    )
    .refine(
      items => allDiffer(items.flatMap(item => item.id ?? [])),
      'An item is listed twice',
    ),
});
export type StepFields = z.infer<typeof stepFieldsSchema>;
