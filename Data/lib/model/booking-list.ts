import * as z from 'zod';

import { i18n } from '../language/i18n';
import { openEnum } from '../open-enum';
import { shipmentSchema } from './shipment';

const DATE_ORDERS = ['dayFirst', 'monthFirst'] as const;
export const dateOrderSchema = z.enum(DATE_ORDERS, {
  error: () => i18n.t('DateOrder must be dayFirst or monthFirst'),
});
export type DateOrder = z.infer<typeof dateOrderSchema>;

const identitySchema = shipmentSchema.pick({
  reference: true,
  containerNo: true,
  bookingNo: true,
  sealNo: true,
});

const listChangeSchema = z.object({
  field: z.string(),
  from: z.string().nullable(),
  to: z.string(),
  /** `from` is somebody's work and not the last import's, so only a person may replace it. */
  edited: z.boolean(),
});
export type ListChange = z.infer<typeof listChangeSchema>;

/** What a program's import did or, in a dry run, would do. */
export const importOutcomeSchema = z.object({
  created: z.int(),
  updated: z.int().default(0),
  skipped: z.int(),
  /** The rows that need a person: they fit several drafts, or differ from a field that has been edited. */
  undecided: z.array(z.int()).default([]),
  /** The rows that are hidden, or were taken for headings, totals or footers. */
  leftOut: z.array(z.int()).default([]),
  columnsRead: z.array(z.string()),
  columnsIgnored: z.array(z.string()),
  sheetsIgnored: z.array(z.string()).default([]),
  /** The first rows, as they were understood. */
  rows: z.array(
    identitySchema.extend({
      ...shipmentSchema.pick({ customerId: true, siteId: true, dueAt: true })
        .shape,
      row: z.int(),
      skipped: z.boolean(),
      changes: z.array(listChangeSchema).default([]),
      remarks: z.array(z.string()).default([]),
    }),
  ),
});
export type ImportOutcome = z.infer<typeof importOutcomeSchema>;

/** One thing that a row can be imported as. */
const rowTargetSchema = z.object({
  /** A fingerprint of what was shown. The import does nothing that no longer has it. */
  seen: z.string(),
  /** Null for a new one. */
  shipment: identitySchema
    .extend(
      shipmentSchema.pick({
        id: true,
        status: true,
        photoCount: true,
        customerId: true,
        siteId: true,
        dueAt: true,
      }).shape,
    )
    .nullable(),
  changes: z.array(listChangeSchema),
  remarks: z.array(z.string()),
});
export type RowTarget = z.infer<typeof rowTargetSchema>;

const plannedRowSchema = z.object({
  row: z.int(),
  action: openEnum([
    'new',
    'update',
    // A person must say which of its targets it is.
    'choose',
    'same',
    // It differs from a shipment that is no longer a draft.
    'locked',
    'bad',
    'note',
  ]),
  /** Its reference, or else its first cell. */
  title: z.string(),
  /** By field, as in `Data/lib/booking-list/fields.ts`. */
  values: z.record(z.string(), z.string().optional()),
  faults: z.array(z.string()),
  remarks: z.array(z.string()),
  /** It is imported only if somebody ticks it. */
  leftOut: z.boolean(),
  /** The likeliest first. */
  targets: z.array(rowTargetSchema),
});
export type PlannedRow = z.infer<typeof plannedRowSchema>;

export const listPreviewSchema = z.object({
  /** Empty unless the list is a workbook. */
  sheets: z.array(z.string()),
  sheet: z.string().nullable(),
  /** 0 if there is none. */
  headerRow: z.int(),
  /** The rows that could be the header. */
  topRows: z.array(z.object({ row: z.int(), text: z.string() })),
  columns: z.array(
    z.object({
      heading: z.string(),
      /** Its first cell under the header. */
      sample: z.string(),
      /** Empty if the column is left out. */
      field: z.string(),
    }),
  ),
  /** A due date whose day and month could be swapped, if the other dates do not settle it. */
  ambiguousDate: z
    .object({ text: z.string(), dayFirst: z.string(), monthFirst: z.string() })
    .nullable(),
  dateOrder: openEnum(DATE_ORDERS).nullable(),
  /** Names in the list that the organisation lacks. */
  missing: z.object({
    customers: z.array(z.string()),
    sites: z.array(z.string()),
  }),
  rows: z.array(plannedRowSchema),
});
export type ListPreview = z.infer<typeof listPreviewSchema>;
