import * as z from 'zod';

import { openEnum } from '../open-enum';
import { TAG_KINDS } from '../tag-kinds/table';
import { customerSchema } from './customer';
import { instantSchema } from './fields';
import { organisationSchema } from './organisation';
import { photoSchema, photoTagSchema } from './photo';
import { presentationSchema } from './presentation';
import { reportRunSchema } from './report';
import { shipmentSchema } from './shipment';
import { siteSchema } from './site';
import { stepSchema } from './step';
import { flagSchema, statedNumberSchema, summarySchema } from './summary';

const sharedTagSchema = photoTagSchema
  .pick({ tagItemId: true, value: true, valid: true })
  .extend({
    kind: openEnum(TAG_KINDS),
    label: z.string(),
    shown: presentationSchema,
    /** The title item that it stands under. */
    section: z.string().nullable(),
    /** It is a failed check, or part of a mismatch. */
    flagged: z.boolean(),
  });
export type SharedTag = z.infer<typeof sharedTagSchema>;

const sharedPhotoSchema = photoSchema
  .pick({
    id: true,
    stepId: true,
    thumbUrl: true,
    previewUrl: true,
    width: true,
    height: true,
    takenAt: true,
    origin: true,
    imported: true,
    clockDoubtful: true,
    notBefore: true,
    receivedAt: true,
    addedAfterSubmission: true,
    damage: true,
    drawing: true,
  })
  .extend({
    /** As in the report and the export. */
    number: z.int(),
    mediumUrl: z.string(),
    tags: z.array(sharedTagSchema),
    flags: z.array(flagSchema),
  });
export type SharedPhoto = z.infer<typeof sharedPhotoSchema>;

/** All that a link shows. Each field is picked by name, so one that a record gains later stays private. */
export const sharedShipmentSchema = z
  .object({
    organisation: organisationSchema
      .pick({ name: true, timeZone: true })
      .extend({ logoUrl: z.string().nullable() }),
    customer: customerSchema.pick({ name: true }).nullable().default(null),
    site: siteSchema
      .pick({ name: true, timeZone: true })
      .nullable()
      .default(null),
    shipment: shipmentSchema.pick({
      id: true,
      reference: true,
      containerNo: true,
      bookingNo: true,
      sealNo: true,
      status: true,
      submittedAt: true,
      submissionDoneAt: true,
      photoCount: true,
      damageCount: true,
      failedCheckCount: true,
      mismatchCount: true,
      numbersFromTags: true,
      foundNumbers: true,
    }),
    numbers: z.array(statedNumberSchema),
    summary: summarySchema,
    steps: z.array(stepSchema.pick({ id: true, name: true })),
    /** By step and then by time taken, as in a report. */
    photos: z.array(sharedPhotoSchema),
    report: reportRunSchema
      .pick({
        pdfUrl: true,
        fileName: true,
        generatedAt: true,
        pageCount: true,
        sizeBytes: true,
      })
      .extend({
        /** If not, downloading it makes it, and its page count and size are 0 until then. */
        ready: z.boolean().default(true),
      })
      .nullable(),
    expiresAt: instantSchema,
  })
  .meta({ id: 'SharedShipment' });
export type SharedShipment = z.infer<typeof sharedShipmentSchema>;
