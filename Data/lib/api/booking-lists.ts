import * as z from 'zod';

import { HEADER_WITHIN_ROWS } from '../booking-list/sheet';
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
  sheet: textSchema('Sheet').optional(),
  dateOrder: dateOrderSchema.optional(),
};

const shownList = z.object({
  text: z.string('Text must be text').optional(),
  file: z
    .string('File must be text')
    .optional()
    .meta({ description: 'In base64. It takes the place of `text`.' }),
  ...reading,
  headerRow: countSchema('HeaderRow', HEADER_WITHIN_ROWS, 0).optional(),
  columns: z
    .array(optionalLineSchema('A column', 500), 'Columns must be a list')
    .max(
      LIMITS.importColumns,
      `A list may have at most ${LIMITS.importColumns} columns`,
    )
    .optional(),
});

const decisionSchema = z.object(
  {
    row: z.int('Row must be a whole number'),
    seen: textSchema('Seen'),
    /** For each edited field that was asked about, whether the list's value replaces it. */
    answers: z
      .record(
        z.string(),
        z.boolean('An answer must be true or false'),
        'Answers must be an object',
      )
      .optional(),
  },
  'Each row needs its number, and what was seen',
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
        .array(decisionSchema, 'Rows must be a list')
        .max(
          LIMITS.importRows,
          `At most ${LIMITS.importRows} rows can be imported at once`,
        ),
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
