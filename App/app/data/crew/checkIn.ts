import { createSelector } from '@reduxjs/toolkit';

import { isRetryable } from '@stowshot/data';

import { type AsyncThunk, everywhere, type RootState } from '@app/redux';
import { problemOf } from '@app/utils/problemOf';

import { callBackend } from '../callBackend';
import { workerLanguagesSent } from '../language/slice';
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

/** A choice that is refused, because its worker has left, counts as sent. */
function sendLanguages(
  unsent: RootState['language']['unsent'],
  signal?: AbortSignal,
): AsyncThunk {
  return async dispatch => {
    for (const [personId, language] of Object.entries(unsent)) {
      await dispatch(
        callBackend('setWorkerLanguage', { personId, language }, { signal }),
      ).catch((error: unknown) => {
        if (isRetryable(problemOf(error))) throw error;
      });
    }
  };
}

/** Tells the server how many photos wait here and which languages workers have chosen, and learns who may work. */
export function checkIn(signal?: AbortSignal): AsyncThunk {
  return async (dispatch, getState, { clock }) => {
    const { unsent } = getState().language;
    await dispatch(sendLanguages(unsent, signal));
    const { passes } = getState().crew;
    const photosHeld = selectPhotosHeld(getState());
    const roster = await dispatch(
      callBackend('checkIn', { photosHeld }, { signal }),
    );
    // This roster may be older than a PIN that someone has chosen meanwhile.
    if (getState().crew.passes !== passes) return dispatch(checkIn(signal));
    const at = Date.parse(clock.now());
    dispatch(everywhere(rosterReceived({ roster, at })));
    dispatch(everywhere(workerLanguagesSent(unsent)));
  };
}
