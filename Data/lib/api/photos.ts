import * as z from 'zod';

import { i18n } from '../language/i18n';
import { changedSchema } from '../model/changes';
import { mismatchSchema } from '../model/expectation';
import {
  daySchema,
  idSchema,
  optionalLineSchema,
  WAS_NOT_AN_OBJECT,
} from '../model/fields';
import {
  ocrTextSchema,
  photoSchema,
  photoTagSchema,
  tagEditsSchema,
} from '../model/photo';
import {
  byId,
  type Endpoint,
  flaggedSchema,
  pageInput,
  pageOf,
  searchSchema,
} from './endpoint';

const tagsReply = z.object({ tags: z.array(photoTagSchema) });

const withChanged = { changed: changedSchema };
export const photoReply = photoSchema.extend(withChanged);

const placeSchema = z
  .object({ shipmentId: idSchema, stepId: idSchema }, WAS_NOT_AN_OBJECT)
  .partial();

const NOT_SIGNATURES = {
  error: () => i18n.t('The signatures to drop must be values by tag item id'),
};
export const signaturesSchema = z.record(
  z.string(),
  z.string(NOT_SIGNATURES),
  NOT_SIGNATURES,
);

export const photoEndpoints = {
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
      q: searchSchema.meta({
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
          WAS_NOT_AN_OBJECT,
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
