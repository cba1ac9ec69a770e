import * as z from 'zod';

import { i18n, type Words } from '../language/i18n';
import { LIMITS } from '../limits';
import { lookUp, spellOut } from '../look-up';
import {
  normaliseNumber,
  NUMBER_KINDS,
  NUMBER_LABELS,
  numberError,
  type NumberKind,
} from '../numbers';
import { openEnum } from '../open-enum';
import {
  correctionSchema,
  expectedValueSchema,
  mismatchSchema,
  sentExpectedSchema,
} from './expectation';
import {
  idSchema,
  instantSchema,
  lineSchema,
  textSchema,
  WAS_NOT_AN_OBJECT,
} from './fields';
import { quantitySchema } from './quantity';

export const SHIPMENT_STATUSES = ['draft', 'submitted', 'closed'] as const;
export const shipmentStatusSchema = z.enum(SHIPMENT_STATUSES, {
  error: () => i18n.t('Status must be draft, submitted or closed'),
});
export type ShipmentStatus = z.infer<typeof shipmentStatusSchema>;

export const STATUS_LABELS: Record<ShipmentStatus, Words> = {
  draft: () => i18n.t({ id: 'Draft [a status]', message: 'Draft' }),
  submitted: () => i18n.t({ id: 'Submitted [a status]', message: 'Submitted' }),
  closed: () => i18n.t({ id: 'Closed [a status]', message: 'Closed' }),
};

export function statusLabel(status: Shipment['status']): string {
  return lookUp(STATUS_LABELS, status)?.() ?? spellOut(status);
}

/** A number as it was typed. Left empty, it becomes null. */
function numberFieldSchema(
  kind: NumberKind,
): z.ZodType<string | null, string | null> {
  return textSchema(NUMBER_LABELS[kind])
    .overwrite(text => normaliseNumber(kind, text))
    .superRefine((value, context) => {
      const error = value && numberError(kind, value);
      if (error) context.addIssue(error);
    })
    .transform(value => value || null)
    .nullable();
}

/** Spelt as it is stored, so that two spellings of one time compare as equal. */
const dueSchema = instantSchema
  .transform(time => new Date(time).toISOString())
  .nullable();

export const shipmentFieldsSchema = z.object({
  reference: lineSchema(() => i18n.t('Reference'), LIMITS.referenceLength),
  containerNo: numberFieldSchema('container').optional(),
  bookingNo: numberFieldSchema('booking').optional(),
  sealNo: numberFieldSchema('seal').optional(),
  expected: sentExpectedSchema.optional(),
  customerId: idSchema.nullable().optional(),
  siteId: idSchema.nullable().optional(),
  dueAt: dueSchema.optional(),
});
export type ShipmentFields = z.infer<typeof shipmentFieldsSchema>;

export const shipmentEditSchema = shipmentFieldsSchema
  .extend({ masterId: idSchema })
  .partial();
export type ShipmentEdit = z.infer<typeof shipmentEditSchema>;

/** A number as a sender saw it. It is only compared, so it need not be valid. */
function seenNumberSchema(
  kind: NumberKind,
): z.ZodType<string | null, string | null> {
  return textSchema(NUMBER_LABELS[kind])
    .transform(text => normaliseNumber(kind, text) || null)
    .nullable();
}

export const seenShipmentSchema = z
  .object(
    {
      reference: textSchema(() => i18n.t('Reference')).nullable(),
      containerNo: seenNumberSchema('container'),
      bookingNo: seenNumberSchema('booking'),
      sealNo: seenNumberSchema('seal'),
      expected: sentExpectedSchema,
      masterId: idSchema,
      customerId: idSchema.nullable(),
      siteId: idSchema.nullable(),
      dueAt: dueSchema,
    },
    WAS_NOT_AN_OBJECT,
  )
  .partial();

/** What a list needs to know of a shipment's photos without loading them. */
const photoSummarySchema = z.object({
  photoCount: z.int(),
  /** By step id. A step without photos is left out. */
  stepPhotoCounts: z.record(z.string(), z.int()),
  /** The photos that are marked as showing damage. */
  damageCount: z.int(),
  failedCheckCount: z.int(),
  /** The first few photos. */
  coverPhotoIds: z.array(idSchema),
  /** For each step that has a photo, the ids of the tag items that hold a valid value there. */
  coverage: z.record(z.string(), z.array(idSchema)),
  /** The distinct valid container, booking and seal tags, sorted. */
  taggedNumbers: z.array(z.string()),
  /** Those numbers by kind, and the plates too. A kind without any is left out. */
  foundNumbers: z.record(z.string(), z.array(z.string())).default({}),
});
export type PhotoSummary = z.infer<typeof photoSummarySchema>;

export const shipmentSchema = z
  .object({
    id: idSchema,
    orgId: idSchema,
    masterId: idSchema,
    customerId: idSchema.nullable().default(null),
    siteId: idSchema.nullable().default(null),
    dueAt: instantSchema.nullable().default(null),
    reference: z.string(),
    /** The number by which another system knows it. Unlike a reference, no two shipments share one. */
    jobNo: z.string().nullable().default(null),
    containerNo: z.string().nullable(),
    bookingNo: z.string().nullable(),
    sealNo: z.string().nullable(),
    /** Which of the three a tag filled. They follow the tags; the others are a person's word, and stay. */
    numbersFromTags: z.array(openEnum(NUMBER_KINDS)),
    status: openEnum(SHIPMENT_STATUSES),
    /** Null in a draft, which follows the master as it changes. */
    stepSnapshotId: idSchema.nullable(),
    createdBy: idSchema,
    /** The admin who sent the creation from its author's outbox, if the author did not. */
    creationSentBy: idSchema.nullable().default(null),
    createdAt: instantSchema,
    /** When it was created on a device, which for work done offline is before `createdAt`. */
    creationDoneAt: instantSchema.nullable().default(null),
    updatedAt: instantSchema,
    submittedBy: idSchema.nullable(),
    submissionSentBy: idSchema.nullable().default(null),
    submittedAt: instantSchema.nullable(),
    submissionDoneAt: instantSchema.nullable().default(null),
    closedAt: instantSchema.nullable(),
    /** While it lasts, neither the shipment nor any of its photos can be removed. Always null to a customer. */
    hold: z
      .object({ by: idSchema, at: instantSchema })
      .nullable()
      .default(null),
    /** Rises with every change to the shipment, its photos or its tags, so that a late reply can be told from news. */
    revision: z.int(),
    ...photoSummarySchema.shape,
    expected: z.array(expectedValueSchema).default([]),
    /** What its expected numbers meant when they were entered, which a later change of unit must not alter. */
    expectedQuantities: z
      .array(expectedValueSchema.extend({ quantity: quantitySchema }))
      .default([]),
    /** The values that are not as `expected`, or are out of their range. */
    tagMismatches: z.array(mismatchSchema).default([]),
    /** Those of its expected values that are plates, by which a waiting draft is found. */
    expectedPlates: z.array(z.string()).default([]),
    /** Of `tagMismatches`, and the mismatches of its three numbers. */
    mismatchCount: z.int().default(0),
    /** Oldest first. */
    corrections: z.array(correctionSchema).default([]),
  })
  .meta({ id: 'Shipment' });
export type Shipment = z.infer<typeof shipmentSchema>;
