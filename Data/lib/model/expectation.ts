import * as z from 'zod';

import { NUMBER_KINDS } from '../numbers';
import { openEnum } from '../open-enum';
import { idSchema, instantSchema } from './fields';

export const mismatchSchema = z.object({
  kind: openEnum(NUMBER_KINDS),
  /** Null where nothing was expected, and the photos contradict each other. */
  expected: z.string().nullable(),
  /** The tagged values that are at fault. */
  found: z.array(z.string()),
});
export type Mismatch = z.infer<typeof mismatchSchema>;

/** An expected number that somebody changed or cleared while the photos showed another. */
export const correctionSchema = z.object({
  kind: openEnum(NUMBER_KINDS),
  from: z.string(),
  to: z.string().nullable(),
  by: idSchema,
  at: instantSchema,
  /** When the device says that it was done. Offline, that is well before `at`. */
  doneAt: instantSchema.nullable(),
});
export type Correction = z.infer<typeof correctionSchema>;
