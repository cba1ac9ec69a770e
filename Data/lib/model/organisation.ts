import * as z from 'zod';

import { i18n } from '../language/i18n';
import { LIMITS } from '../limits';
import { openEnum } from '../open-enum';
import { isTimeZone } from '../time';
import { countSchema, idSchema, instantSchema, lineSchema } from './fields';
import { keepYearsSchema } from './keeping';

export const DEFAULT_QR_SPLIT_LENGTH = 11;

export const CAMERA_SIZES = ['standard', 'full'] as const;
export type CameraSize = (typeof CAMERA_SIZES)[number];

export const organisationFieldsSchema = z.object({
  name: lineSchema(() => i18n.t('Organisation name'), 80),
  qrSplitLength: countSchema(
    () => i18n.t('QR split length'),
    LIMITS.qrSplitLength,
  ),
  timeZone: lineSchema(() => i18n.t('Time zone'), 64).refine(isTimeZone, {
    error: () =>
      i18n.t(
        'Name the time zone by its region and city, such as Europe/Amsterdam',
      ),
  }),
});

export const organisationEditSchema = organisationFieldsSchema
  .extend({
    recordLocation: z.boolean({
      error: () => i18n.t('Record location must be true or false'),
    }),
    photoSize: z.enum(CAMERA_SIZES, {
      error: () => i18n.t('Photo size must be standard or full'),
    }),
    customerTemplateId: idSchema.nullable(),
    keepYears: keepYearsSchema.nullable(),
  })
  .partial();

export const organisationSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    qrSplitLength: z.int(),
    timeZone: z.string(),
    /** Whether photos keep where they were taken. */
    recordLocation: z.boolean().default(false),
    /** What the app's camera gives. Gallery files are never changed. */
    photoSize: openEnum(CAMERA_SIZES).default('full'),
    /** The one template whose reports customers get. */
    customerTemplateId: idSchema.nullable().default(null),
    /** How long closed shipments are kept, as last chosen. Null for ever. A shortening applies a week later. */
    keepYears: z.int().nullable().default(null),
    /** New with each upload, and null without a logo. */
    logoId: idSchema.nullable(),
    createdAt: instantSchema,
  })
  .meta({ id: 'Organisation' });
export type Organisation = z.infer<typeof organisationSchema>;
