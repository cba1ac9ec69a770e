import type { Photo } from '@stowshot/data';

import { type AsyncThunk, everywhere } from '@app/redux';
import { problemOf } from '@app/utils/problemOf';

import { callBackend } from '../callBackend';
import { selectEntries } from '../outbox/selectors';
import { evicted, received } from '../records/slice';
import { allPages } from './allPages';
import { trimRecords } from './trimRecords';

export function fetchPhotos(
  shipmentId: string,
  onPage?: (photos: Photo[]) => void,
): AsyncThunk<Photo[]> {
  return dispatch =>
    allPages(async paging => {
      const page = await dispatch(
        callBackend('listPhotos', { shipmentId, ...paging }),
      );
      onPage?.(page.items);
      return page;
    });
}

// Every window hears of what is stored: one that did not would leave it behind at a deletion or a sign-out.
export function pullPhotos(shipmentId: string): AsyncThunk {
  return async (dispatch, getState) => {
    const before = Object.values(getState().records.photos).filter(
      photo => photo.shipmentId === shipmentId,
    );
    // Page by page, so that a long shipment shows its latest photos at once.
    const photos = await dispatch(
      fetchPhotos(shipmentId, page =>
        dispatch(everywhere(received({ photos: page }))),
      ),
    );

    // One that has changed since the request went out may simply be newer than the list.
    const listed = new Set(photos.map(photo => photo.id));
    const isGone = (photo: Photo): boolean =>
      !listed.has(photo.id) && getState().records.photos[photo.id] === photo;
    const goneIds = before.filter(isGone).map(photo => photo.id);
    dispatch(everywhere(evicted({ photos: goneIds })));
  };
}

/** Brings one shipment into the local store, whole. One that the server does not have is taken out. */
export function pullShipment(id: string): AsyncThunk {
  return async (dispatch, getState) => {
    if (
      selectEntries(getState()).some(
        entry => entry.kind === 'createShipment' && entry.shipmentId === id,
      )
    )
      return;
    try {
      await Promise.all([
        dispatch(callBackend('getShipment', { id })),
        dispatch(pullPhotos(id)),
      ]);
      dispatch(trimRecords());
    } catch (error) {
      if (problemOf(error).code !== 'not_found') throw error;
      dispatch(everywhere(evicted({ shipments: [id] })));
    }
  };
}
