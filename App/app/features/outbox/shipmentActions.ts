import { v7 as newId } from 'uuid';

import {
  ProblemError,
  refuseIf,
  type ShipmentEdit,
  type ShipmentFields,
  submitRefusal,
} from '@stowshot/data';

import { selectPhotosOf } from '@app/features/records/localPhotos';
import {
  selectShipments,
  selectStepsOf,
} from '@app/features/records/localShipments';
import { selectDefaultMasterId } from '@app/features/records/selectors';
import type { AsyncThunk } from '@app/redux';

import { correctionsBy } from './corrections';
import { enqueue, updateOutbox } from './enqueue';
import type { Change, Entry } from './entry';
import { selectEntries } from './selectors';

/** Resolves to the new shipment's id. Unless a master is chosen, it follows the first in use. */
export function createShipment(
  fields: ShipmentFields,
  chosenMasterId?: string,
): AsyncThunk<string> {
  return async (dispatch, getState) => {
    const masterId = chosenMasterId ?? selectDefaultMasterId(getState());
    // Only before the very first sync.
    if (!masterId) throw new ProblemError('unreachable');
    const shipmentId = newId();
    await dispatch(
      enqueue({ kind: 'createShipment', shipmentId, masterId, fields }),
    );
    return shipmentId;
  };
}

/** Pass only the fields that the person changed, so that a colleague's edit to another field survives. */
export function editShipment(
  shipmentId: string,
  fields: ShipmentEdit,
): AsyncThunk {
  return async (dispatch, getState) => {
    if (Object.keys(fields).length === 0) return;
    const refused = selectEntries(getState()).filter(
      entry => entry.refusal && entry.shipmentId === shipmentId,
    );

    // Behind a refused create the edit would wait for ever, so it corrects the create itself.
    const create = refused.find(entry => entry.kind === 'createShipment');
    if (create) {
      const { masterId = create.masterId, ...typed } = fields;
      const corrected: Entry = {
        ...create,
        masterId,
        fields: { ...create.fields, ...typed },
        refusal: undefined,
      };
      return dispatch(updateOutbox({ put: [corrected] }));
    }

    const change: Change = { kind: 'editShipment', shipmentId, fields };
    return dispatch(enqueue(change, correctionsBy(getState(), change)));
  };
}

/** Refuses at once, with `missing`, what the server would refuse. Otherwise the Submit waits behind the photos. */
export function submitShipment(shipmentId: string): AsyncThunk {
  return async (dispatch, getState) => {
    const state = getState();
    const shipment = selectShipments(state).get(shipmentId);
    if (!shipment) throw new ProblemError('not_found');
    refuseIf(submitRefusal(selectStepsOf(state, shipmentId), shipment));

    const photoIds = selectPhotosOf(state, shipmentId).map(photo => photo.id);
    const earlier = selectEntries(state).filter(
      entry =>
        entry.kind === 'submitShipment' && entry.shipmentId === shipmentId,
    );
    await dispatch(
      enqueue(
        { kind: 'submitShipment', shipmentId, photoIds },
        { remove: earlier.map(({ id }) => id) },
      ),
    );
  };
}

/** Has the server make a link and mail it, once all that was recorded before has arrived. */
export function mailLink(mail: Omit<Change<'mailLink'>, 'kind'>): AsyncThunk {
  return enqueue({ kind: 'mailLink', ...mail });
}
