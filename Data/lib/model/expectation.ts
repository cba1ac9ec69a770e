import * as z from 'zod';

import { i18n, type Words } from '../language/i18n';
import { LIMITS } from '../limits';
import { openEnum } from '../open-enum';
import { TAG_KINDS } from '../tag-kinds/table';
import {
  allDiffer,
  idSchema,
  instantSchema,
  optionalLineSchema,
} from './fields';
import { quantitySchema } from './quantity';

/** What the order says that a tag should hold. It is only ever compared, and never fills the tag. */
export const expectedValueSchema = z.object({
  tagItemId: idSchema,
  value: z.string(),
});
export type ExpectedValue = z.infer<typeof expectedValueSchema>;

export const TOO_MANY_EXPECTED: Words = () =>
  i18n.t('A shipment may have at most {most} expected values', {
    most: LIMITS.expectedValues,
  });

/** As a sender gives them. An empty value expects nothing. */
export const sentExpectedSchema = z
  .array(
    z.object(
      {
        tagItemId: idSchema,
        value: optionalLineSchema(
          () => i18n.t('An expected value'),
          LIMITS.expectedValueLength,
        ),
      },
      {
        error: () => i18n.t('An expected value needs a tagItemId and a value'),
      },
    ),
    { error: () => i18n.t('Expected must be a list') },
  )
  .max(LIMITS.expectedValues, { error: TOO_MANY_EXPECTED })
  .refine(list => allDiffer(list.map(({ tagItemId }) => tagItemId)), {
    error: () => i18n.t('A tag can have only one expected value'),
  });

const namedTagSchema = z.object({ id: idSchema, label: z.string() });

export const mismatchSchema = z.object({
  kind: openEnum(TAG_KINDS),
  /** Null for a value that is only out of range, and where nothing was expected but the photos contradict each other. */
  expected: z.string().nullable(),
  /** The tagged values that are at fault. */
  found: z.array(z.string()),
  /** Absent for the shipment's own three numbers, which every tag of their kind is held to. */
  tag: namedTagSchema.optional(),
  /** What was compared, for a number. `wanted` is the expected quantity or the limit. */
  quantities: z
    .object({ found: quantitySchema, wanted: quantitySchema })
    .optional(),
  /** The limit that was broken, with the tag that gave it if it is not a fixed one. */
  limit: z
    .object({ side: openEnum(['min', 'max']), tag: namedTagSchema.nullable() })
    .optional(),
});
export type Mismatch = z.infer<typeof mismatchSchema>;

/** An expected number or value that somebody changed or cleared while the photos showed another. */
export const correctionSchema = z.object({
  kind: openEnum(TAG_KINDS),
  /** Absent for the shipment's own three numbers. */
  tag: namedTagSchema.optional(),
  from: z.string(),
  to: z.string().nullable(),
  by: idSchema,
  at: instantSchema,
  /** When the device says that it was done. Offline, that is well before `at`. */
  doneAt: instantSchema.nullable(),
});
export type Correction = z.infer<typeof correctionSchema>;
