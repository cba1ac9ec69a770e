import type { Handlers } from '../../http/handler';
import { createKey, listKeys, revokeKey } from './keys';

export const apiKeyRoutes: Handlers<
  'listApiKeys' | 'createApiKey' | 'revokeApiKey'
> = {
  listApiKeys: async ({ db }) => ({ items: await listKeys(db) }),
  // It takes no Idempotency-Key, which would store the reply, key and all.
  createApiKey: {
    ownTransaction: ({ db, user, input }) =>
      db.transaction().execute(trx => createKey({ db: trx, user }, input)),
  },
  revokeApiKey: ({ db, input }) => revokeKey(db, input.id),
};
