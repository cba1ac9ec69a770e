import { isErasure } from '@stowshot/data';

import type { Handlers } from '../../http/handler';
import { listDeletions } from '../history/queries';
import { eraseShipment, requireErasure } from './erase';
import { readKeeping } from './expiry';
import { readStakes, readStorage } from './figures';
import { statesOfFiles } from './files';
import { setHold } from './hold';

export const keepingRoutes: Handlers<
  | 'getStakes'
  | 'eraseShipment'
  | 'getErasure'
  | 'listDeletedShipments'
  | 'holdShipment'
  | 'liftHold'
  | 'getKeeping'
  | 'getStorage'
> = {
  getStakes: context => readStakes(context, context.input.id),
  eraseShipment: { ownTransaction: eraseShipment },
  getErasure: context => requireErasure(context, context.input.id),
  async listDeletedShipments(context) {
    const { items, nextCursor } = await listDeletions(context, context.input);
    const stateOf = await statesOfFiles(
      context.db,
      items.map(({ shipmentId }) => shipmentId),
    );
    return {
      items: items.map(entry => ({
        ...entry,
        files: isErasure(entry) ? stateOf(entry.shipmentId) : null,
      })),
      nextCursor,
    };
  },
  holdShipment: context => setHold(context, true),
  liftHold: context => setHold(context, false),
  getKeeping: ({ db, input }) => readKeeping(db, input.years),
  getStorage: ({ db }) => readStorage(db),
};
