import * as z from 'zod';

import { i18n, type Words } from '../language/i18n';
import { LIMITS } from '../limits';
import { countSchema, idSchema, instantSchema } from '../model/fields';
import { locationFieldsSchema } from '../model/location';
import {
  ocrTextSchema,
  photoOriginSchema,
  rejectedTagSchema,
  RETAKE_OBSTACLES,
} from '../model/photo';
import { openEnum } from '../open-enum';
import { byId, chosenId, type Endpoint } from './endpoint';
import { photoReply, signaturesSchema } from './photos';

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

const offsetSchema = bytesSchema(
  () => i18n.t({ id: 'Offset [in bytes]', message: 'Offset' }),
  0,
);

export const uploadEndpoints = {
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
      offset: offsetSchema.default(0).meta({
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
      offset: offsetSchema,
    }),
    reply: z.object({
      received: z.int().meta({
        description: 'The server has the photo up to this byte, without a gap.',
      }),
    }),
  },
} as const satisfies Record<string, Endpoint>;
