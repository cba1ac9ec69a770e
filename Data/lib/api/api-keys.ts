import * as z from 'zod';

import {
  apiKeyFieldsSchema,
  apiKeySchema,
  newApiKeySchema,
} from '../model/api-key';
import { byId, type Endpoint, noInput } from './endpoint';

export const apiKeyEndpoints = {
  listApiKeys: {
    method: 'get',
    path: '/api-keys',
    access: 'admin',
    summary: 'The API keys in use, and then those that were lately revoked',
    input: noInput,
    reply: z.object({ items: z.array(apiKeySchema) }),
  },
  createApiKey: {
    method: 'post',
    path: '/api-keys',
    access: 'admin',
    summary: 'Make an API key; only this reply holds it',
    input: apiKeyFieldsSchema,
    reply: newApiKeySchema,
    status: 201,
  },
  revokeApiKey: {
    method: 'delete',
    path: '/api-keys/:id',
    access: 'admin',
    summary: 'Revoke an API key for good; its work keeps its name',
    input: byId,
  },
} as const satisfies Record<string, Endpoint>;
