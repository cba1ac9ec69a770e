import type { Middleware } from '@reduxjs/toolkit';

import { received, reloaded } from '@app/data/records/slice';
import { wrongBoxesKeptFor } from '@app/features/reading/slice';

import { serverCache } from './serverCache';
import type { Services } from './services';
import type { RootState } from './slices';

function hasRepliesAbout(state: RootState, ids: readonly string[]): boolean {
  const replies = JSON.stringify(state.serverCache.queries);
  return ids.some(id => replies.includes(id));
}

/**
 * An erased shipment's records leave the local store like a deleted one's. This drops what else a device has of it:
 * pictures, downloads, fetched lists and warnings. Unsent work stays, and comes to "Needs attention" once it is refused.
 */
export function forgetErased({
  device,
}: Services): Middleware<object, RootState> {
  return store => next => action => {
    const wasLoaded = store.getState().records.cursor !== null;
    const result = next(action);
    const erased = (received.match(action) && action.payload.erased) || [];
    // A device that reloads all its records is not told what has been erased meanwhile.
    const isAfresh = reloaded.match(action);
    if (erased.length === 0 && !isAfresh) return result;

    const state = store.getState();
    const { records, outbox } = state;
    store.dispatch(
      wrongBoxesKeptFor([
        ...Object.keys(records.shipments),
        ...Object.values(outbox.entries).map(({ shipmentId }) => shipmentId),
      ]),
    );
    // Signing out has dropped the rest.
    if (isAfresh && !wasLoaded) return result;

    // Not for every erasure, since it takes each open list back to its start.
    if (isAfresh || hasRepliesAbout(state, erased))
      store.dispatch(serverCache.util.resetApiState());
    const photoIds = new Set([
      ...Object.keys(records.photos),
      ...Object.values(records.shipments).flatMap(each => each.coverPhotoIds),
    ]);
    device.photoCache.keepOnly(photoIds).catch(console.error);
    return result;
  };
}
