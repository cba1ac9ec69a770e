import type { Handlers } from '../../http/handler';
import {
  currentOrganisation,
  noteKeepingChoice,
  updateOrganisation,
} from './queries';

export const organisationRoutes: Handlers<
  'getOrganisation' | 'updateOrganisation'
> = {
  getOrganisation: ({ db }) => currentOrganisation(db),
  async updateOrganisation({ db, user, input }) {
    if (input.keepYears !== undefined)
      await noteKeepingChoice(db, input.keepYears, user.id);
    return updateOrganisation(db, input);
  },
};
