import * as z from 'zod';

import { NUMBER_KINDS } from '../numbers';
import { openEnum } from '../open-enum';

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

/** What AI fill saw in a photo. */
export const readingSchema = z
  .object({
    containerNo: z.string().nullable(),
    bookingNo: z.string().nullable(),
    sealNo: z.string().nullable(),
    /** Every number read, the most prominent of each kind first. */
    findings: z.array(findingSchema),
    /** The upright photo's width over its height, for cutting out a region. */
    aspectRatio: z.number(),
  })
  .meta({ id: 'Reading' });
export type Reading = z.infer<typeof readingSchema>;
