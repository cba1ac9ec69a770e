import * as z from 'zod';

import { LIMITS } from '../limits';
import { countSchema, idSchema, instantSchema, textSchema } from './fields';
import { emailSchema } from './user';

export const DEFAULT_LINK_DAYS = 30;

export const linkFieldsSchema = z.object({
  expiresInDays: countSchema('The number of days', LIMITS.linkDays).default(
    DEFAULT_LINK_DAYS,
  ),
  /** Left empty, the link is mailed to nobody. */
  email: textSchema('E-mail address')
    .transform(text => text.trim() || null)
    .pipe(emailSchema.nullable())
    .nullish(),
});

/** Lets whoever holds it see one shipment, without an account. */
export const linkSchema = z
  .object({
    id: idSchema,
    shipmentId: idSchema,
    url: z.string(),
    token: z.string(),
    /** To whom it was mailed. It works for anyone. */
    email: z.string().nullable(),
    createdBy: idSchema,
    createdAt: instantSchema,
    expiresAt: instantSchema,
    revokedAt: instantSchema.nullable(),
    /** How often its page was opened. */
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
