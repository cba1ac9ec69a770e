import * as z from 'zod';

import { HEADER_WITHIN_ROWS } from '../booking-list/sheet';
import { i18n } from '../language/i18n';
import { LIMITS } from '../limits';
import {
  dateOrderSchema,
  importOutcomeSchema,
  listPreviewSchema,
} from '../model/booking-list';
import {
  countSchema,
  idSchema,
  optionalLineSchema,
  textSchema,
} from '../model/fields';
import { type Endpoint, switchSchema } from './endpoint';

const reading = {
  masterId: idSchema.optional(),
  sheet: textSchema(() =>
    i18n.t({ id: 'Sheet [of a workbook]', message: 'Sheet' }),
  ).optional(),
  dateOrder: dateOrderSchema.optional(),
};

const shownList = z.object({
  text: z.string({ error: () => i18n.t('Text must be text') }).optional(),
  file: z
    .string({ error: () => i18n.t('File must be text') })
    .optional()
    .meta({ description: 'In base64. It takes the place of `text`.' }),
  ...reading,
  headerRow: countSchema(() => 'HeaderRow', HEADER_WITHIN_ROWS, 0).optional(),
  columns: z
    .array(
      optionalLineSchema(() => i18n.t('A column'), 500),
      { error: () => i18n.t('Columns must be a list') },
    )
    .max(LIMITS.importColumns, {
      error: () =>
        i18n.t('A list may have at most {most} columns', {
          most: LIMITS.importColumns,
        }),
    })
    .optional(),
});

const decisionSchema = z.object(
  {
    row: z.int({ error: () => i18n.t('Row must be a whole number') }),
    seen: textSchema(() =>
      i18n.t({ id: 'Seen [what a preview showed]', message: 'Seen' }),
    ),
    /** For each edited field that was asked about, whether the list's value replaces it. */
    answers: z
      .record(
        z.string(),
        z.boolean({ error: () => i18n.t('An answer must be true or false') }),
        { error: () => i18n.t('Answers must be an object') },
      )
      .optional(),
  },
  { error: () => i18n.t('Each row needs its number, and what was seen') },
);
export type RowDecision = z.infer<typeof decisionSchema>;

// A file grows by a third in base64, and the decisions come on top.
const bodyBytes = LIMITS.importBytes * 1.5;

export const bookingListEndpoints = {
  importShipments: {
    method: 'post',
    path: '/shipments/import',
    access: 'operator',
    summary:
      'Create a draft for each new row of a booking list, and with `update` change the drafts of the others; all or none',
    input: z.object({
      dryRun: switchSchema('dryRun'),
      // Without a default, so that it does not change the fingerprint of a repeated request that lacks it.
      update: switchSchema('update').unwrap().optional(),
      ...reading,
    }),
    takesCsv: true,
    reply: importOutcomeSchema,
  },
  previewList: {
    method: 'post',
    path: '/booking-lists/preview',
    access: 'operator',
    summary: 'What each row of a booking list would do, for a person to decide',
    input: shownList,
    bodyBytes,
    reply: listPreviewSchema,
  },
  importList: {
    method: 'post',
    path: '/booking-lists/import',
    access: 'operator',
    summary: 'Import the chosen rows of a preview, where it is still true',
    input: shownList.extend({
      rows: z
        .array(decisionSchema, { error: () => i18n.t('Rows must be a list') })
        .max(LIMITS.importRows, {
          error: () =>
            i18n.t('At most {most} rows can be imported at once', {
              most: LIMITS.importRows,
            }),
        }),
    }),
    bodyBytes,
    reply: z.object({
      created: z.int(),
      updated: z.int(),
      /** The rows that were left, because they would no longer do what was shown. */
      overtaken: z.array(z.int()),
      /** The rows past the updates that one request makes. Send them again. */
      remaining: z.array(z.int()),
    }),
  },
} as const satisfies Record<string, Endpoint>;
