import { notFound } from '../../db/rows';
import type { Handlers } from '../../http/handler';
import { currentOrganisation } from '../organisations/queries';
import { replaceLogo } from './queries';
import { serveLogo, setLogo } from './service';

export const logoRoutes: Handlers<'setLogo' | 'removeLogo' | 'getLogo'> = {
  setLogo: { ownTransaction: setLogo },
  removeLogo: ({ db }) => replaceLogo(db, null),
  async getLogo({ db, input }) {
    const { logoId } = await currentOrganisation(db);
    if (logoId !== input.id) throw notFound();
    return serveLogo(db);
  },
};
