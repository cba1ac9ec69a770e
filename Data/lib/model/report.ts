import * as z from 'zod';

import { i18n } from '../language/i18n';
import { LANGUAGES } from '../language/languages';
import { LIMITS } from '../limits';
import { openEnum } from '../open-enum';
import {
  allDiffer,
  countSchema,
  idSchema,
  instantSchema,
  lineSchema,
  optionalLineSchema,
  WAS_NOT_AN_OBJECT,
} from './fields';
import { languageSchema } from './language';

export const REPORT_LAYOUTS = ['columns', 'checklist'] as const;
export type ReportLayout = (typeof REPORT_LAYOUTS)[number];

export const PAPER_SIZES = ['a4', 'letter'] as const;
export type PaperSize = (typeof PAPER_SIZES)[number];

export const templateFieldsSchema = z.object({
  name: lineSchema(() => i18n.t('Template name'), 80),
  header: optionalLineSchema(() => i18n.t('Header text'), 300),
  layout: z
    .enum(REPORT_LAYOUTS, {
      error: () => i18n.t('Layout must be columns or checklist'),
    })
    .optional(),
  paper: z
    .enum(PAPER_SIZES, { error: () => i18n.t('Paper must be a4 or letter') })
    .optional(),
  language: languageSchema.optional(),
  columns: z
    .array(idSchema, {
      error: () => i18n.t('Columns must be a list of tag item ids'),
    })
    .min(1, { error: () => i18n.t('Choose at least one column') })
    .max(LIMITS.reportColumns, {
      error: () =>
        i18n.t('Choose at most {most} columns', { most: LIMITS.reportColumns }),
    })
    .refine(allDiffer, { error: () => i18n.t('A column is listed twice') }),
  photosPerRow: countSchema(
    () => i18n.t('Photos per row'),
    LIMITS.reportPhotosPerRow,
  ),
  runOnSubmit: z
    .boolean({ error: () => i18n.t('Run on Submit must be true or false') })
    .optional(),
});
export type TemplateFields = z.infer<typeof templateFieldsSchema>;

/** A template as a sender saw it. It is only compared, so it need not be valid. */
export const seenTemplateSchema = z
  .object(
    {
      name: z.string().nullable(),
      header: z.string().nullable(),
      layout: z.string(),
      paper: z.string(),
      language: z.string(),
      columns: z.array(idSchema),
      photosPerRow: z.int(),
      runOnSubmit: z.boolean(),
    },
    WAS_NOT_AN_OBJECT,
  )
  .partial();

export const reportTemplateSchema = z
  .object({
    id: idSchema,
    orgId: idSchema,
    name: z.string(),
    header: z.string(),
    layout: openEnum(REPORT_LAYOUTS).default('columns'),
    paper: openEnum(PAPER_SIZES).default('a4'),
    /** Of its reports, and of the mails that carry them to customers. */
    language: openEnum(LANGUAGES).default('en'),
    columns: z.array(idSchema),
    photosPerRow: z.int(),
    runOnSubmit: z.boolean(),
    createdAt: instantSchema.optional(),
  })
  .meta({ id: 'ReportTemplate' });
export type ReportTemplate = z.infer<typeof reportTemplateSchema>;

export const reportRunSchema = z
  .object({
    id: idSchema,
    /** The run outlives its template, so it carries the name too. */
    templateId: idSchema,
    templateName: z.string(),
    shipmentId: idSchema,
    shipmentReference: z.string(),
    generatedBy: idSchema,
    generatedAt: instantSchema,
    pdfPath: z.string(),
    pdfUrl: z.string(),
    fileName: z.string(),
    pageCount: z.int(),
    sizeBytes: z.int(),
    /** It shows a photo that has since been deleted or moved away. */
    lostPhoto: z.boolean(),
    /** Something that it prints has changed since. */
    outdated: z.boolean().default(false),
    /** It was made by Run on Submit or for a customer, and `generatedBy` is the submitter. */
    automatic: z.boolean().default(false),
    forCustomer: z.boolean().default(false),
  })
  .meta({ id: 'ReportRun' });
export type ReportRun = z.infer<typeof reportRunSchema>;
