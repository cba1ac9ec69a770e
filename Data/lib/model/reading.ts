import * as z from 'zod';

import { DOOR_FIELDS } from '../door';
import { NUMBER_KINDS } from '../numbers';
import { openEnum } from '../open-enum';

/** What the reader can be asked for. */
export const READING_KINDS = [...NUMBER_KINDS, 'door'] as const;
export type ReadingKind = (typeof READING_KINDS)[number];

/** A rectangle in the upright photo, in fractions of its width and height. */
const regionSchema = z.object({
  x: z.number(),
  y: z.number(),
  width: z.number(),
  height: z.number(),
});

const findingSchema = z.object({
  kind: openEnum(NUMBER_KINDS),
  value: z.string(),
  region: regionSchema,
  /** Quarter turns clockwise, 0 to 3, that make the region's characters stand upright. */
  turns: z.int(),
});
export type Finding = z.infer<typeof findingSchema>;

/** A value that was not read is null, even if it follows from the others. */
const doorSchema = z.object({
  sizeType: z.string().nullable(),
  maxGrossKg: z.number().nullable(),
  tareKg: z.number().nullable(),
  payloadKg: z.number().nullable(),
});
export type Door = z.infer<typeof doorSchema>;

const doorFindingSchema = findingSchema.extend({ kind: openEnum(DOOR_FIELDS) });

/** What AI fill saw in a photo. */
export const readingSchema = z
  .object({
    containerNo: z.string().nullable(),
    bookingNo: z.string().nullable(),
    sealNo: z.string().nullable(),
    /** Every number read, the most prominent of each kind first. */
    findings: z.array(findingSchema),
    /** The kinds of number that seem to be in the photo, but could not be read with confidence. */
    unsure: z.array(openEnum(NUMBER_KINDS)).optional(),
    /** Only if `door` was asked for. */
    door: doorSchema.optional(),
    /** Where each value of `door` was read. */
    doorFindings: z.array(doorFindingSchema).optional(),
    /** The upright photo's width over its height, for cutting out a region. */
    aspectRatio: z.number(),
  })
  .meta({ id: 'Reading' });
export type Reading = z.infer<typeof readingSchema>;
