import { draftsForBox, type Shipment } from '@stowshot/data';

import { type LocalShipment, selectShipments } from '@app/data';
import type { AsyncThunk } from '@app/redux';

/** The operator is standing at the door, and the device's own answer is better than none. */
const PATIENCE_MS = 8000;

export interface FoundDrafts {
  drafts: LocalShipment[];
  /** The server could not be asked. */
  onlyHere: boolean;
}

function draftsOnServer(q: string): AsyncThunk<Shipment[] | null> {
  return async (_dispatch, getState, { backend }) => {
    if (getState().sync.reach !== 'online') return null;
    const patience = new AbortController();
    const timer = setTimeout(() => patience.abort(), PATIENCE_MS);
    return backend()
      .call(
        'listShipments',
        { q, status: 'draft' },
        { signal: patience.signal },
      )
      .then(
        ({ items }) => items,
        () => null,
      )
      .finally(() => clearTimeout(timer));
  };
}

export function findDrafts(containerNo: string): AsyncThunk<FoundDrafts> {
  return async (dispatch, getState) => {
    const onServer = await dispatch(draftsOnServer(containerNo));
    // The device's copy wins, since it includes work that has yet to be sent.
    const here = selectShipments(getState());
    const beyond = onServer?.filter(({ id }) => !here.has(id)) ?? [];
    return {
      drafts: draftsForBox(containerNo, [...here.values(), ...beyond]),
      onlyHere: onServer === null,
    };
  };
}
