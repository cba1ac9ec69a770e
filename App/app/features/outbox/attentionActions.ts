import { hasRole } from '@stowshot/data';

import type { AsyncThunk } from '@app/redux';

import { requireOwner, updateOutbox } from './enqueue';
import type { Entry, Owner } from './entry';
import { sameOrganisation, sameOwner, selectAllEntries } from './selectors';

/** Puts refused entries back in line, for when the cause is gone: a reopened shipment, restored rights. */
export function sendAgain(entries: readonly Entry[]): AsyncThunk {
  return updateOutbox({
    put: entries.map(entry => ({ ...entry, refusal: undefined })),
  });
}

/** An admin takes over what a colleague left on this device. Each photo keeps its taker. */
export function sendOnBehalfOf(colleague: Owner): AsyncThunk {
  return async (dispatch, getState) => {
    const owner = requireOwner(getState());
    const { user } = getState().session;
    const isAdmin = user && hasRole(user, 'admin');
    if (!isAdmin || !sameOrganisation(colleague, owner)) return;
    const theirs = selectAllEntries(getState()).filter(entry =>
      sameOwner(entry.owner, colleague),
    );
    await dispatch(
      updateOutbox({ put: theirs.map(entry => ({ ...entry, owner })) }),
    );
  };
}
