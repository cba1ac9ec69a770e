import type { Handlers } from '../../http/handler';
import { allMasters } from './queries';
import { createMaster, updateMaster } from './service';

export const masterRoutes: Handlers<
  'listMasters' | 'createMaster' | 'updateMaster'
> = {
  listMasters: async ({ db }) => ({
    items: await allMasters(db),
    nextCursor: null,
  }),
  createMaster: ({ db, input }) => createMaster(db, input),
  updateMaster: ({ db, input }) => updateMaster(db, input),
};
