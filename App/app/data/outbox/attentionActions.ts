import { hasRole } from '@stowshot/data';

import type { AsyncThunk } from '@app/redux';

import { authorOf, type Entry, type Owner } from '../operation/entry';
import { isUpload } from '../operation/upload';
import { retakeOf, takeOver, withdraw } from '../operations/addPhotoPlans';
import { subjectsOf } from './operationOf';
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

/** Someone's entries, with all that went before them in the same shipments on a shared device, since they may build on it. */
function workOf(person: Owner, entries: readonly Entry[]): Entry[] {
  const builtOn = new Set<string>();
  return [...entries].reverse().filter(entry => {
    const subjects = entry.owner.deviceId ? subjectsOf(entry) : [];
    const isTaken =
      sameOwner(entry.owner, person) || subjects.some(id => builtOn.has(id));
    if (isTaken) for (const id of subjects) builtOn.add(id);
    return isTaken;
  });
}

/** An admin takes over what a colleague left on this device. It stays the colleague's work, "sent by" the admin. */
export function sendOnBehalfOf(colleague: Owner): AsyncThunk {
  return async (dispatch, getState, { actor }) => {
    const user = actor();
    const owner = requireOwner(getState(), user);
    const isAdmin = user && hasRole(user, 'admin');
    if (!isAdmin || !sameOrganisation(colleague, owner)) return;
    const put = workOf(colleague, selectAllEntries(getState())).map(entry => ({
      ...entry,
      authorId: authorOf(entry),
      owner,
    }));
    await dispatch(updateOutbox({ put }));
  };
}
