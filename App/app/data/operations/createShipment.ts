import {
  i18n,
  newShipment,
  ProblemError,
  type ShipmentFields,
} from '@stowshot/data';

import type { Change, Entry } from '../operation/entry';
import type { Operation } from '../operation/operation';

interface CreateShipment extends Change {
  kind: 'createShipment';
  masterId: string;
  fields: ShipmentFields;
}

export const isCreation = (entry: Entry): entry is Entry<CreateShipment> =>
  entry.kind === 'createShipment';

/** Unless a master is chosen, the shipment follows the first in use. */
export const createShipment: Operation<
  CreateShipment,
  { shipmentId: string; fields: ShipmentFields; masterId?: string }
> = {
  plan({ shipmentId, fields, ...chosen }, view) {
    const masterId = chosen.masterId ?? view.defaultMasterId;
    // Only before the first sync after a sign-in.
    if (!masterId) {
      throw new ProblemError('unavailable', {
        detail: i18n.t(
          'This device has not loaded your organisation’s steps yet. Save again once it has, which takes a connection.',
        ),
      });
    }
    const { reference } = fields;
    return {
      add: [
        { kind: 'createShipment', shipmentId, masterId, fields, reference },
      ],
    };
  },

  touches: ({ shipmentId }) => [shipmentId],
  brings: ({ shipmentId }) => shipmentId,
  sets: () => ({}),

  showsWhenRefused: true,
  showShipment: (
    { shipmentId, masterId, owner, authorId, madeAt, fields },
    stored,
  ) =>
    stored ??
    newShipment(
      {
        id: shipmentId,
        masterId,
        orgId: owner.orgId,
        createdBy: authorId ?? owner.userId,
        createdAt: madeAt,
      },
      fields,
    ),

  async send({ shipmentId: id, masterId, fields }, { call }) {
    await call('createShipment', { id, masterId, ...fields });
  },

  icon: 'truck-outline',
  describe: () => i18n.t('New shipment'),
  whenGone: () => i18n.t('Its kind of job no longer exists'),
};
