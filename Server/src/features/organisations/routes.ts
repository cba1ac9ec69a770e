import type { Handlers } from '../../http/handler';
import { currentOrganisation, updateOrganisation } from './queries';

export const organisationRoutes: Handlers<
  'getOrganisation' | 'updateOrganisation'
> = {
  getOrganisation: ({ db }) => currentOrganisation(db),
  updateOrganisation: ({ db, input }) => updateOrganisation(db, input),
};
