import { hasRole } from '@stowshot/data';

import type { Handlers } from '../../http/handler';
import { listHistory } from '../history/queries';
import { requireShipment } from './queries';

export const historyRoutes: Handlers<'listHistory'> = {
  async listHistory({ db, user, input }) {
    const page = await listHistory({ db, user }, input);
    const evenIfDeleted = hasRole(user, 'admin') && page.items.length > 0;
    if (!evenIfDeleted) await requireShipment(db, input.id);
    return page;
  },
};
