import { createSelector } from '@reduxjs/toolkit';

import { type AsyncThunk, everywhere } from '@app/redux';

import { callBackend } from '../callBackend';
import { isUpload } from '../operation/upload';
import {
  sameOrganisation,
  selectAllEntries,
  selectSessionOwner,
} from '../outbox/selectors';
import { rosterReceived } from './slice';

export const selectPhotosHeld = createSelector(
  [selectAllEntries, selectSessionOwner],
  (entries, device) =>
    entries.filter(
      entry => isUpload(entry) && sameOrganisation(entry.owner, device),
    ).length,
);

/** Tells the server how many photos wait here, and learns who may work. */
export function checkIn(signal?: AbortSignal): AsyncThunk {
  return async (dispatch, getState, { clock }) => {
    const { passes } = getState().crew;
    const photosHeld = selectPhotosHeld(getState());
    const roster = await dispatch(
      callBackend('checkIn', { photosHeld }, { signal }),
    );
    // This roster may be older than a PIN that someone has chosen meanwhile.
    if (getState().crew.passes !== passes) return dispatch(checkIn(signal));
    const at = Date.parse(clock.now());
    dispatch(everywhere(rosterReceived({ roster, at })));
  };
}
