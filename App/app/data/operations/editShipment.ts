import { asTyped, correctionsAfter, type ShipmentEdit } from '@stowshot/data';

import type { Change } from '../operation/entry';
import type { Operation } from '../operation/operation';
import { found } from '../operation/plan';
import { isCreation } from './createShipment';

interface EditShipment extends Change {
  kind: 'editShipment';
  fields: ShipmentEdit;
}

function only(values: ShipmentEdit, fields: string[]): ShipmentEdit {
  return Object.fromEntries(
    Object.entries(values).filter(([field]) => fields.includes(field)),
  );
}

/** Takes only the fields that the person changed. `seen` is the shipment as their form showed it. */
export const editShipment: Operation<
  EditShipment,
  { shipmentId: string; fields: ShipmentEdit; seen?: ShipmentEdit }
> = {
  plan({ shipmentId, fields, seen }, view) {
    if (Object.keys(fields).length === 0) return {};

    const was = only(
      seen ?? found(view.shipments.get(shipmentId)),
      Object.keys(fields),
    );
    const add: EditShipment[] = [
      { kind: 'editShipment', shipmentId, fields, was },
    ];

    // Behind a refused creation the edit would wait for ever, so it corrects the creation too.
    const refused = view.entries
      .filter(isCreation)
      .find(entry => entry.refusal && entry.shipmentId === shipmentId);
    if (refused) {
      const { masterId = refused.masterId, ...typed } = fields;
      const corrected = {
        ...refused,
        masterId,
        fields: { ...refused.fields, ...typed },
        refusal: undefined,
      };
      return { put: [corrected], add };
    }

    return { add };
  },

  touches: ({ shipmentId }) => [shipmentId],
  sets: ({ fields }) => fields,
  narrow: (entry, fields) => ({ ...entry, fields: only(entry.fields, fields) }),

  showShipment: ({ fields, owner, authorId, madeAt }, shipment) =>
    shipment && {
      ...shipment,
      ...asTyped(shipment, fields),
      corrections: correctionsAfter(shipment, fields, {
        by: authorId ?? owner.userId,
        at: madeAt,
        doneAt: madeAt,
      }),
    },

  async send({ shipmentId: id, fields, was }, { call, once }) {
    await call('updateShipment', { id, ...fields, was }, once);
  },

  icon: 'pencil-outline',
  describe({ fields: { masterId, ...typed } }, names) {
    const values = Object.values(typed).map(value => value ?? 'cleared');
    if (masterId) values.push(names.master(masterId) ?? 'another kind of job');
    return `Shipment details: ${values.join(', ')}`;
  },
  whenGone: 'The shipment has been deleted',
};
