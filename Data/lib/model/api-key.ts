import * as z from 'zod';

import { i18n } from '../language/i18n';
import { openEnum } from '../open-enum';
import { idSchema, instantSchema, lineSchema } from './fields';

export const KEY_ROLES = ['viewer', 'operator'] as const;
export type KeyRole = (typeof KEY_ROLES)[number];

export const apiKeyFieldsSchema = z.object({
  name: lineSchema(() => i18n.t('Name'), 40),
  role: z.enum(KEY_ROLES, {
    error: () => i18n.t('A key’s role must be viewer or operator'),
  }),
});

export const apiKeySchema = z
  .object({
    id: idSchema,
    name: z.string(),
    role: openEnum(KEY_ROLES),
    /** The key's last characters, which tell it from a namesake that replaces it. */
    lastFour: z.string(),
    createdBy: idSchema,
    createdAt: instantSchema,
    /** Up to a minute before the very last request. */
    lastUsedAt: instantSchema.nullable(),
    revokedAt: instantSchema.nullable(),
  })
  .meta({ id: 'ApiKey' });
export type ApiKey = z.infer<typeof apiKeySchema>;

export const newApiKeySchema = apiKeySchema
  .extend({ key: z.string() })
  .meta({ id: 'NewApiKey' });
export type NewApiKey = z.infer<typeof newApiKeySchema>;
