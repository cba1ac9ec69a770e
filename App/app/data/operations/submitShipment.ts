import { i18n, refuseIf, submitRefusal } from '@stowshot/data';

import { tolerate } from '../operation/courier';
import type { Change, Entry } from '../operation/entry';
import type { Operation } from '../operation/operation';
import { found, type View } from '../operation/plan';

interface SubmitShipment extends Change {
  kind: 'submitShipment';
  /** The server refuses it until all of these have arrived. */
  photoIds: string[];
}

export const isSubmit = (entry: Entry): entry is Entry<SubmitShipment> =>
  entry.kind === 'submitShipment';

/** The waiting Submits that name a photo which will never arrive, naming its successor instead, or none. */
export function submitsWithout(
  view: View,
  photoId: string,
  successorId?: string,
): Entry[] {
  return view.entries
    .filter(isSubmit)
    .filter(({ photoIds }) => photoIds.includes(photoId))
    .map(entry => ({
      ...entry,
      photoIds: entry.photoIds.flatMap(id =>
        id === photoId ? (successorId ?? []) : id,
      ),
    }));
}

export const submitShipment: Operation<SubmitShipment, { shipmentId: string }> =
  {
    plan({ shipmentId }, view) {
      const shipment = found(view.shipments.get(shipmentId));
      refuseIf(submitRefusal(view.stepsOf(shipmentId), shipment));
      const photoIds = view.photosOf(shipmentId).map(photo => photo.id);
      return {
        add: [{ kind: 'submitShipment', shipmentId, photoIds }],
        remove: view.entries.filter(
          entry => isSubmit(entry) && entry.shipmentId === shipmentId,
        ),
      };
    },

    touches: ({ shipmentId }) => [shipmentId],
    waitsFor: 'everything',
    sets: () => ({}),

    // While something needs correcting, the shipment must stay open to corrections.
    showShipment: (_entry, shipment, isStuck) =>
      shipment?.status === 'draft' && !isStuck
        ? { ...shipment, status: 'submitted' }
        : shipment,

    async send({ shipmentId: id, photoIds }, { call, callOnce }) {
      await callOnce('submitShipment', { id, photoIds }).catch(
        tolerate('shipment_submitted'),
      );
      // A repeat gets the first reply, although the shipment may have been reopened since.
      await call('getShipment', { id }).catch(tolerate('not_found'));
    },

    icon: 'send-outline',
    describe: () => i18n.t('Submit'),
    whenGone: () => i18n.t('The shipment has been deleted'),
  };
