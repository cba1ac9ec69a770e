import { hasRole } from '@stowshot/data';

import type { AsyncThunk } from '@app/redux';

import type { Entry, Owner } from '../operation/entry';
import { isUpload } from '../operation/upload';
import { retakeOf, takeOver, withdraw } from '../operations/addPhotoPlans';
import { carryOut, withFilesLocked } from './perform';
import { insisting } from './refusals';
import {
  requireOwner,
  sameOrganisation,
  sameOwner,
  selectAllEntries,
} from './selectors';
import { updateOutbox } from './updateOutbox';

/**
 * Puts refused entries back in line: because the cause is gone, or to replace a colleague's value. With a `photoId`
 * they go to that photo, which has replaced theirs.
 */
export function sendAgain(
  entries: readonly Entry[],
  to?: { photoId: string },
): AsyncThunk {
  const ids = new Set(entries.map(({ id }) => id));
  // As they are now: after a second tap, they may have been sent already.
  return carryOut(view => ({
    put: view.entries
      .filter(({ id, refusal }) => refusal && ids.has(id))
      .map(entry => ({ ...insisting(entry), ...to })),
  }));
}

/** Gives up an entry on purpose. Only discarding a photo itself loses a photo; the rest of its shipment stays. */
export function discardEntry(entry: Entry): AsyncThunk {
  if (!isUpload(entry)) return carryOut(() => ({ remove: [entry] }));
  return withFilesLocked(
    carryOut(view => {
      const retake = retakeOf(entry, view);
      return retake ? takeOver(entry, retake, view) : withdraw(entry, view);
    }),
  );
}

/** An admin takes over what a colleague left on this device. It stays the colleague's work, "sent by" the admin. */
export function sendOnBehalfOf(colleague: Owner): AsyncThunk {
  return async (dispatch, getState) => {
    const owner = requireOwner(getState());
    const { user } = getState().session;
    const isAdmin = user && hasRole(user, 'admin');
    if (!isAdmin || !sameOrganisation(colleague, owner)) return;
    const put = selectAllEntries(getState())
      .filter(entry => sameOwner(entry.owner, colleague))
      .map(entry => ({ authorId: colleague.userId, ...entry, owner }));
    await dispatch(updateOutbox({ put }));
  };
}
