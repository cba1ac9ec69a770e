import * as z from 'zod';

import { i18n } from '../language/i18n';
import { LIMITS } from '../limits';
import { charactersOf, toPlainLine } from '../text';
import { countSchema, idSchema, instantSchema, textSchema } from './fields';
import { mailOutcomeSchema } from './mail';
import type { Shipment } from './shipment';
import { emailSchema } from './user';

export const DEFAULT_LINK_DAYS = 30;

export const linkFieldsSchema = z.object({
  expiresInDays: countSchema(
    () => i18n.t('The number of days'),
    LIMITS.linkDays,
  ).default(DEFAULT_LINK_DAYS),
  /** Left empty, the link is mailed to nobody. */
  email: textSchema(() => i18n.t('E-mail address'))
    .transform(text => text.trim() || null)
    .pipe(emailSchema.nullable())
    .nullish(),
  /** The sender's words for the mail. Of control characters, only line breaks stay. */
  message: textSchema(() => i18n.t('Message'))
    .overwrite(text => text.split('\n').map(toPlainLine).join('\n').trim())
    .refine(text => charactersOf(text).length <= LIMITS.linkMessageLength, {
      error: () =>
        i18n.t('Message may have at most {most} characters', {
          most: LIMITS.linkMessageLength,
        }),
    })
    .meta({ maxLength: LIMITS.linkMessageLength })
    .nullish(),
  /** Null for no report. Left out, it is the latest report's template, or else the next one's. */
  templateId: idSchema.nullish(),
});

/** Lets whoever holds it see one shipment, without an account. */
export const linkSchema = z
  .object({
    id: idSchema,
    shipmentId: idSchema,
    url: z.string(),
    /** For members: a look through it is not counted, even where nobody is signed in. */
    ownUrl: z.string().optional(),
    token: z.string(),
    /** To whom it was mailed. It works for anyone. */
    email: z.string().nullable(),
    message: z.string().nullable().default(null),
    ...mailOutcomeSchema.shape,
    /** The template whose layout it has copied, which may since have changed or gone. Null for no report. */
    templateId: idSchema.nullable().default(null),
    templateName: z.string().nullable().default(null),
    /** The link has no template yet, and will take that of its shipment's next report. */
    awaitsTemplate: z.boolean().default(false),
    /** Mail on Submit made it, and `createdBy` is the submitter. */
    automatic: z.boolean().default(false),
    createdBy: idSchema,
    createdAt: instantSchema,
    expiresAt: instantSchema,
    revokedAt: instantSchema.nullable(),
    /** How often its page was opened by people outside the organisation. */
    viewCount: z.int(),
    lastViewedAt: instantSchema.nullable(),
  })
  .meta({ id: 'Link' });
export type Link = z.infer<typeof linkSchema>;

export function isLinkLive(
  link: Pick<Link, 'expiresAt' | 'revokedAt'>,
): boolean {
  return !link.revokedAt && Date.parse(link.expiresAt) > Date.now();
}

/** Nobody chose to show the customer a draft, so an automatic link rests while its shipment is one. */
export function isLinkPaused(
  { automatic }: Pick<Link, 'automatic'>,
  { status }: Pick<Shipment, 'status'>,
): boolean {
  return automatic && status === 'draft';
}

/** Only then may its address be corrected: once a mail may have arrived, the link must go on saying who has it. */
export function isMailUnsent({
  mailStatus,
}: Pick<Link, 'mailStatus'>): boolean {
  return mailStatus === 'waiting' || mailStatus === 'failed';
}
