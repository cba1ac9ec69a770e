import {
  asTyped,
  correctionsAfter,
  mismatchesOfKind,
  NUMBER_KINDS,
  type NumberKind,
  type ShipmentEdit,
} from '@stowshot/data';

import type { Change } from '../operation/entry';
import type { Operation } from '../operation/operation';
import { found } from '../operation/plan';
import { isCreation } from './createShipment';

interface EditShipment extends Change {
  kind: 'editShipment';
  fields: ShipmentEdit;
  /** The numbers that were mismatches on this device when they were edited. */
  mismatched?: NumberKind[];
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

    const shipment = view.shipments.get(shipmentId);
    const was = only(seen ?? found(shipment), Object.keys(fields));
    const mismatched = NUMBER_KINDS.filter(
      kind => shipment && mismatchesOfKind(shipment, kind).length > 0,
    );
    const add: EditShipment[] = [
      {
        kind: 'editShipment',
        shipmentId,
        fields,
        was,
        ...(mismatched.length > 0 && { mismatched }),
      },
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

  showShipment: ({ fields, owner, authorId, madeAt, mismatched }, shipment) =>
    shipment && {
      ...shipment,
      ...asTyped(shipment, fields),
      corrections: correctionsAfter(
        shipment,
        fields,
        {
          by: authorId ?? owner.userId,
          at: madeAt,
          doneAt: madeAt,
        },
        mismatched,
      ),
    },

  async send({ shipmentId: id, fields, was, mismatched }, { call, once }) {
    await call('updateShipment', { id, ...fields, was, mismatched }, once);
  },

  icon: 'pencil-outline',
  describe({ fields: { masterId, ...typed } }, names) {
    const values = Object.values(typed).map(value => value ?? 'cleared');
    if (masterId) values.push(names.master(masterId) ?? 'another kind of job');
    return `Shipment details: ${values.join(', ')}`;
  },
  whenGone: 'The shipment has been deleted',
};
