import * as z from 'zod';

import { i18n } from '../language/i18n';
import { LIMITS } from '../limits';
import { openEnum } from '../open-enum';
import { YEARS_LABEL } from '../rules/field-labels';
import { countSchema, idSchema, instantSchema, lineSchema } from './fields';

export const keepYearsSchema = countSchema(YEARS_LABEL, LIMITS.keepYears);

export const erasureReasonSchema = lineSchema(
  () => i18n.t('Reason'),
  LIMITS.erasureReasonLength,
);

/** What has become of an erased shipment's files. They are `gone` only once the store has deleted every one. */
export const ERASED_FILES = ['removing', 'refused', 'gone'] as const;
export type ErasedFiles = (typeof ERASED_FILES)[number];

export const erasureSchema = z
  .object({
    shipmentId: idSchema,
    reference: z.string(),
    /** Null if its keeping time had ended. `by` is then the admin who chose that time. */
    reason: z.string().nullable(),
    by: idSchema,
    byName: z.string(),
    at: instantSchema,
    files: openEnum(ERASED_FILES),
  })
  .meta({ id: 'Erasure' });
export type Erasure = z.infer<typeof erasureSchema>;

/** What deleting or erasing a shipment would take. */
export const stakesSchema = z.object({
  /** Even if it has been reopened since. */
  wasSubmitted: z.boolean(),
  photoCount: z.int(),
  /** Those that are neither revoked nor expired. */
  liveLinkCount: z.int(),
  /** Where its photos were before. An erasure takes their values from those histories, and so many reports that show them. */
  neighbours: z
    .array(z.object({ reference: z.string(), reportCount: z.int() }))
    .default([]),
});
export type Stakes = z.infer<typeof stakesSchema>;

export const keepingSchema = z.object({
  /** The years that apply today. Null for ever. */
  inForce: z.int().nullable(),
  /** The shortenings that have yet to start, soonest first. */
  coming: z.array(z.object({ years: z.int(), from: instantSchema })),
  /** The closed shipments that will be past their time when the last shortening starts, or that are so now. */
  dueCount: z.int(),
  /** Further ones, which a hold keeps. */
  heldCount: z.int(),
});
export type Keeping = z.infer<typeof keepingSchema>;

export const storageSchema = z.object({
  photoCount: z.int(),
  /** Originals and their smaller copies. */
  photoBytes: z.int(),
  /** Reports, and the PDFs of links. */
  reportBytes: z.int(),
  /** Photos from before the upgrade whose files are not in these sums yet. */
  unmeasuredCount: z.int(),
  /** Bytes added less bytes removed. */
  growth: z.object({ last30Days: z.int(), last365Days: z.int() }),
  /** Erased shipments whose files the store refuses to delete. Those files are not in these sums. */
  refusedCount: z.int(),
});
export type StorageUse = z.infer<typeof storageSchema>;
