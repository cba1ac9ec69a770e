import * as z from 'zod';

import { i18n, type Words } from '../language/i18n';
import { LIMITS } from '../limits';
import { changedSchema } from '../model/changes';
import { mismatchSchema } from '../model/expectation';
import {
  countSchema,
  daySchema,
  idSchema,
  instantSchema,
  optionalLineSchema,
} from '../model/fields';
import { locationFieldsSchema } from '../model/location';
import {
  ocrTextSchema,
  photoOriginSchema,
  photoSchema,
  photoTagSchema,
  rejectedTagSchema,
  RETAKE_OBSTACLES,
  tagEditsSchema,
} from '../model/photo';
import { openEnum } from '../open-enum';
import {
  byId,
  chosenId,
  type Endpoint,
  flaggedSchema,
  pageInput,
  pageOf,
} from './endpoint';

const tagsReply = z.object({ tags: z.array(photoTagSchema) });

const withChanged = { changed: changedSchema };
export const photoReply = photoSchema.extend(withChanged);

const placeSchema = z
  .object(
    { shipmentId: idSchema, stepId: idSchema },
    { error: () => i18n.t('Was must be an object') },
  )
  .partial();

const NOT_SIGNATURES = {
  error: () => i18n.t('The signatures to drop must be values by tag item id'),
};
const signaturesSchema = z.record(
  z.string(),
  z.string(NOT_SIGNATURES),
  NOT_SIGNATURES,
);

/** What is not JSON stays text, for the next schema to refuse. */
const jsonSchema = z.string().transform((text): unknown => {
  try {
    return JSON.parse(text);
  } catch {
    return text;
  }
});

const sha256Schema = z
  .string()
  .toLowerCase()
  .regex(/^[\da-f]{64}$/, {
    error: () => i18n.t('The SHA-256 must be 64 hexadecimal digits'),
  });

const bytesSchema = (label: Words, least: number): z.ZodType<number, number> =>
  z.coerce
    .number<number>({
      error: () =>
        i18n.t('{label} must be a number of bytes', { label: label() }),
    })
    .pipe(countSchema(label, LIMITS.photoBytes, least));

export const photoEndpoints = {
  uploadPhoto: {
    method: 'post',
    path: '/photos',
    access: 'operator',
    forColleagues: true,
    workerOptional: true,
    summary: 'Store a photo. A tag that is refused never refuses the photo.',
    takesImage: true,
    input: z.object({
      ...chosenId,
      shipmentId: idSchema,
      stepId: idSchema,
      takenAt: instantSchema,
      notBefore: instantSchema.optional().meta({
        description:
          'The last time that the device heard from the server before the shot.',
      }),
      clockDoubtful: z
        .stringbool({
          error: () => i18n.t('Clock doubtful must be true or false'),
        })
        .optional()
        .meta({ description: 'The device itself does not trust takenAt.' }),
      ...locationFieldsSchema.partial().shape,
      origin: photoOriginSchema.default('unknown').meta({
        description:
          'For "gallery", the EXIF time replaces takenAt; without one the photo is marked as imported.',
      }),
      takenBy: idSchema.optional().meta({
        description:
          "For a shared device, and an admin who sends a colleague's waiting photos.",
      }),
      tags: z
        .string()
        .optional()
        .meta({ description: 'JSON: [{ tagItemId, value, source }]' }),
      sha256: sha256Schema.optional(),
      offset: bytesSchema(
        () => i18n.t({ id: 'Offset [in bytes]', message: 'Offset' }),
        0,
      )
        .default(0)
        .meta({
          description:
            'The photo up to this byte has been sent in pieces, and `image` is the rest. It needs `id` and `sha256`.',
        }),
      ocrText: ocrTextSchema.optional(),
      replaces: idSchema.optional().meta({
        description:
          'The photo that this one retakes. It takes over its place, tags and damage mark.',
      }),
      dropsDrawing: z.string().optional().meta({
        description:
          'The drawing of the photo that is retaken, which goes with it. A photo with any other drawing is not replaced.',
      }),
      dropsSignatures: jsonSchema.pipe(signaturesSchema).optional().meta({
        description:
          'JSON: { tagItemId: value }. The signatures of the photo that is retaken, which go with it. A photo with any other is not replaced.',
      }),
      placeAt: instantSchema.optional().meta({
        description:
          'For the retake of a photo that was never sent: when that one was taken, which gives the place in the step.',
      }),
    }),
    reply: photoReply.extend({
      rejectedTags: z.array(rejectedTagSchema),
      /** Why a retake was added beside the photo that it was to replace. */
      notReplaced: openEnum(RETAKE_OBSTACLES).nullable().default(null),
    }),
    status: 201,
  },
  uploadPiece: {
    method: 'post',
    path: '/photos/:id/pieces',
    access: 'operator',
    workerOptional: true,
    summary:
      'Send a piece of a new photo ahead of POST /photos. Pieces may repeat, overlap and come in any order.',
    takesImage: true,
    input: byId.extend({
      shipmentId: idSchema,
      sha256: sha256Schema.meta({ description: 'Of the whole photo.' }),
      sizeBytes: bytesSchema(
        () => i18n.t({ id: 'Size [in bytes]', message: 'Size' }),
        1,
      ).meta({
        description: 'Of the whole photo.',
      }),
      offset: bytesSchema(
        () => i18n.t({ id: 'Offset [in bytes]', message: 'Offset' }),
        0,
      ),
    }),
    reply: z.object({
      received: z.int().meta({
        description: 'The server has the photo up to this byte, without a gap.',
      }),
    }),
  },
  listPhotos: {
    method: 'get',
    path: '/photos',
    access: 'viewer',
    summary: 'Photos with their tags, last taken first',
    input: pageInput.extend({
      customerId: idSchema.optional(),
      siteId: idSchema.optional(),
      shipmentId: idSchema.optional(),
      stepId: idSchema.optional(),
      tag: optionalLineSchema(() => i18n.t('Tag value'), 100)
        .optional()
        .meta({
          description:
            "Part of a tag's value, or of any container, booking or seal number of the photo's shipment, typed or tagged.",
        }),
      q: optionalLineSchema(
        () =>
          i18n.t({ id: 'Search [the text to search for]', message: 'Search' }),
        LIMITS.searchLength,
      )
        .optional()
        .meta({
          description:
            'Finds all that `tag` does, the photos of a shipment by its reference and, given three letters or digits, text printed in the photo.',
        }),
      takenBy: idSchema.optional(),
      from: daySchema.optional(),
      to: daySchema.optional(),
      flagged: flaggedSchema,
    }),
    reply: pageOf(
      photoSchema.extend({
        shipmentReference: z.string(),
        shipmentMismatches: z.array(mismatchSchema).default([]),
        stepSnapshotId: idSchema.nullable().default(null).meta({
          description: 'The steps that its shipment was submitted with.',
        }),
        foundInPrint: z.boolean().optional().meta({
          description: 'With `q`, whether text printed in the photo matches.',
        }),
      }),
    ),
  },
  getPhoto: {
    method: 'get',
    path: '/photos/:id',
    access: 'viewer',
    summary: 'One photo',
    input: byId,
    reply: photoSchema,
  },
  movePhoto: {
    method: 'patch',
    path: '/photos/:id',
    access: 'operator',
    forColleagues: true,
    summary:
      'Move a photo, with its tags, to another step or draft; for its taker or an admin',
    input: byId.extend({
      ...placeSchema.shape,
      was: placeSchema.optional(),
      dropsSignatures: signaturesSchema.optional().meta({
        description:
          "The photo's signatures by tag item id. A move to another shipment drops them, and is refused if there is any other.",
      }),
    }),
    reply: photoReply,
  },
  deletePhoto: {
    method: 'delete',
    path: '/photos/:id',
    access: 'operator',
    forColleagues: true,
    summary: 'Delete a photo from a draft; for its taker or an admin',
    input: byId.extend({
      was: z
        .record(
          z.string(),
          z
            .string({ error: () => i18n.t('Each value must be text or null') })
            .nullish(),
          { error: () => i18n.t('Was must be an object') },
        )
        .optional()
        .meta({
          description:
            'All that the sender saw: shipmentId, stepId, damage (its note, or null), drawing, and each tag by its item id. damageType and damageCount are compared if they are given.',
        }),
      cancelsUpload: z
        .boolean({
          error: () => i18n.t('Cancels upload must be true or false'),
        })
        .optional()
        .meta({
          description:
            'If the photo has not arrived, it is refused when it does.',
        }),
    }),
    reply: z.object(withChanged),
    repliesOnRequest: true,
  },
  getTags: {
    method: 'get',
    path: '/photos/:id/tags',
    access: 'viewer',
    summary: "A photo's tags",
    input: byId,
    reply: tagsReply,
  },
  updateTags: {
    method: 'patch',
    path: '/photos/:id/tags',
    access: 'operator',
    forColleagues: true,
    summary:
      'Set or clear the given tags. A refusal changes nothing, and names each tag at fault in `fields`.',
    input: byId.extend({
      tags: tagEditsSchema,
      ocrText: ocrTextSchema.optional(),
    }),
    reply: tagsReply.extend(withChanged),
  },
  getPrintedText: {
    method: 'get',
    path: '/photos/:id/text',
    access: 'viewer',
    summary:
      'The text printed in a photo: as the server read it, if it has yet, and as a device did, if one sent it',
    input: byId,
    reply: z.object({ texts: z.array(z.string()) }),
  },
  getPhotoThumb: {
    method: 'get',
    path: '/photos/:id/thumb',
    access: 'viewer',
    summary: 'A small upright copy, without metadata',
    input: byId,
    fileType: 'image/jpeg',
  },
  getPhotoPreview: {
    method: 'get',
    path: '/photos/:id/preview',
    access: 'viewer',
    summary: 'A screen-sized upright copy, without metadata',
    input: byId,
    fileType: 'image/jpeg',
  },
  getPhotoOriginal: {
    method: 'get',
    path: '/photos/:id/original',
    access: 'viewer',
    summary: 'The original, byte for byte',
    input: byId,
    fileType: 'image/*',
  },
} as const satisfies Record<string, Endpoint>;
