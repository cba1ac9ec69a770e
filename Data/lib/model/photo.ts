import * as z from 'zod';

import { i18n } from '../language/i18n';
import { LIMITS } from '../limits';
import { orElse } from '../open-enum';
import { problemSchema } from '../problems';
import { damageSchema } from './damage';
import { allDiffer, idSchema, instantSchema, textSchema } from './fields';
import { locationSchema } from './location';
import { quantitySchema, unitSchema } from './quantity';

const tagSourceSchema = z.enum(['manual', 'ocr', 'ai', 'qr'], {
  error: () => i18n.t('Source must be manual, ocr, ai or qr'),
});
export type TagSource = z.infer<typeof tagSourceSchema>;

// The value is judged by reviewTags and not here, so that one bad tag cannot refuse a photo.
const tagEditSchema = z.object({
  tagItemId: idSchema,
  /** An empty value clears the tag. */
  value: z.string({ error: () => i18n.t('A tag value must be text') }),
  /** For a number: which of the value's meanings is meant. */
  quantity: quantitySchema.extend({ unit: unitSchema.nullable() }).optional(),
  /** For a choice: the value was among its options when it was chosen. */
  offered: z.boolean().optional(),
  source: tagSourceSchema.default('manual'),
  /** Gives the shipment this number even if another tag has filled it. */
  preferred: z
    .boolean({ error: () => i18n.t('Preferred must be true or false') })
    .optional(),
  /** The value that the sender last saw; empty for none. */
  was: z.string({ error: () => i18n.t('Was must be text') }).optional(),
});
export type TagEdit = z.infer<typeof tagEditSchema>;

export const tagEditsSchema = z
  .array(tagEditSchema, { error: () => i18n.t('Tags must be a list') })
  .max(LIMITS.tagsPerRequest, {
    error: () =>
      i18n.t('At most {most} tags can be sent at once', {
        most: LIMITS.tagsPerRequest,
      }),
  })
  .refine(tags => allDiffer(tags.map(tag => tag.tagItemId)), {
    error: () => i18n.t('A tag is listed twice'),
  });

export const photoTagSchema = z
  .object({
    photoId: idSchema,
    tagItemId: idSchema,
    value: z.string(),
    /** What a valid number was understood to mean when it was entered. Without it, the value is only text. */
    quantity: quantitySchema.optional(),
    source: orElse(tagSourceSchema, 'manual'),
    valid: z.boolean(),
  })
  .meta({ id: 'PhotoTag' });
export type PhotoTag = z.infer<typeof photoTagSchema>;

export const rejectedTagSchema = z
  .object({
    tagItemId: z.string(),
    value: z.string(),
    code: orElse(problemSchema.shape.code, 'invalid'),
    reason: z.string(),
  })
  .meta({ id: 'RejectedTag' });
export type RejectedTag = z.infer<typeof rejectedTagSchema>;

export const ocrTextSchema = textSchema(() => i18n.t('Recognised text')).max(
  LIMITS.ocrTextLength,
  {
    error: () =>
      i18n.t('Recognised text may have at most {most} characters', {
        most: LIMITS.ocrTextLength,
      }),
  },
);

export const photoOriginSchema = z.enum(['camera', 'gallery', 'unknown'], {
  error: () => i18n.t('Origin must be camera, gallery or unknown'),
});
export type PhotoOrigin = z.infer<typeof photoOriginSchema>;

export const photoSchema = z
  .object({
    id: idSchema,
    orgId: idSchema,
    shipmentId: idSchema,
    stepId: idSchema,
    storagePath: z.string(),
    thumbUrl: z.string(),
    previewUrl: z.string(),
    originalUrl: z.string(),
    sha256: z.string(),
    /** As displayed, after EXIF orientation. */
    width: z.int(),
    height: z.int(),
    origin: orElse(photoOriginSchema, 'unknown'),
    takenBy: idSchema,
    takenAt: instantSchema,
    /** A gallery photo with no time of its own: `takenAt` is when it was picked, and must be shown as that. */
    imported: z.boolean(),
    /** The device's time cannot be trusted. `takenAt` is then the time of receipt, and `deviceTime` what was claimed. */
    clockDoubtful: z.boolean().default(false),
    deviceTime: instantSchema.nullable().default(null),
    /** The last time that the device heard from the server before the shot. */
    notBefore: instantSchema.nullable().default(null),
    location: locationSchema.nullable().default(null),
    receivedAt: instantSchema,
    addedAfterSubmission: z.boolean(),
    uploadState: orElse(
      z.enum(['queued', 'uploading', 'uploaded', 'failed']),
      'uploaded',
    ),
    ocrText: z.string().nullable(),
    tags: z.array(photoTagSchema),
    damage: damageSchema.nullable(),
    /** Arrows, rings and lines over the upright photo, for `readDrawing`. */
    drawing: z.string().nullable().default(null),
    /** The photo that this one has replaced, as its retake. */
    replaces: idSchema.nullable().default(null),
    /** For a retake: the first photo of the series, whose place in the step it keeps. */
    inPlaceOf: z
      .object({ id: idSchema, takenAt: instantSchema })
      .nullable()
      .default(null),
    revision: z.int(),
  })
  .meta({ id: 'Photo' });
export type Photo = z.infer<typeof photoSchema>;
export type UploadState = Photo['uploadState'];

export type SeenPhoto = Pick<
  Photo,
  'shipmentId' | 'stepId' | 'tags' | 'damage' | 'drawing'
>;

/**
 * The old photo was deleted or retaken, is elsewhere, is frozen by a Submit, is on hold, is not the sender's to delete, or has a
 * drawing or a signature that the sender did not agree to drop.
 */
export const RETAKE_OBSTACLES = [
  'gone',
  'moved',
  'frozen',
  'forbidden',
  'drawn',
  'signed',
  'held',
] as const;
export type RetakeObstacle = (typeof RETAKE_OBSTACLES)[number];

export type PhotoSize = 'thumb' | 'preview' | 'original';

type Timed = Pick<Photo, 'id' | 'takenAt'>;

/** Sorts oldest first. Stored times are all UTC, so they compare as text. */
export function byTimeTaken(a: Timed, b: Timed): number {
  if (a.takenAt !== b.takenAt) return a.takenAt < b.takenAt ? -1 : 1;
  return a.id < b.id ? -1 : 1;
}

export type Placed = Timed & Partial<Pick<Photo, 'inPlaceOf'>>;

/** The order of a shipment's photos: oldest first, with a retake where the photo that it replaced stood. */
export function byPlace(a: Placed, b: Placed): number {
  return byTimeTaken(a.inPlaceOf ?? a, b.inPlaceOf ?? b);
}
