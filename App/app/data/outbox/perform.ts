import { v7 as newId } from 'uuid';

import { ProblemError, type User } from '@stowshot/data';

import type { AsyncThunk, RootState } from '@app/redux';

import type { Stamp } from '../clock/stamp';
import { selectPhotos, selectPhotosOf } from '../local/photos';
import { selectShipments, selectStepsOf } from '../local/shipments';
import type { Entry } from '../operation/entry';
import { isOwn, type Plan, type View } from '../operation/plan';
import { isUpload } from '../operation/upload';
import { selectAllSteps, selectDefaultMasterId } from '../records/selectors';
import { operationOf, type Operations, subjectsOf } from './operationOf';
import { insisting, remainderOf } from './refusals';
import {
  requireOwner,
  selectAllEntries,
  selectEntries,
  selectStuckIds,
} from './selectors';
import { updateOutbox } from './updateOutbox';

function viewOf(
  state: RootState,
  user: User | null,
  restored: View['restored'],
): View {
  if (!user) throw new ProblemError('not_signed_in');
  return {
    user,
    entries: selectEntries(state),
    stuck: selectStuckIds(state),
    restored,
    shipments: selectShipments(state),
    photos: selectPhotos(state),
    allSteps: selectAllSteps(state),
    defaultMasterId: selectDefaultMasterId(state),
    stepsOf: shipmentId => selectStepsOf(state, shipmentId),
    photosOf: shipmentId => selectPhotosOf(state, shipmentId),
  };
}

/** The entries that a plan writes, and those that it takes out, with what follows for the others. */
function settle(
  state: RootState,
  view: View,
  { add = [], put = [], remove = [] }: Plan,
  now: Stamp,
): Record<'put' | 'remove', Entry[]> {
  const untouched = ({ id }: Entry): boolean =>
    ![...add, ...remove].some(entry => entry.id === id);
  const stuck = view.entries
    .filter(entry => view.stuck.has(entry.id) && untouched(entry))
    .map(entry => put.find(({ id }) => id === entry.id) ?? entry);

  const corrected: Entry[] = [];
  const superseded: Entry[] = [];
  // A colleague's refused value was never shown to this person, so it stays for its author to decide on.
  for (const entry of stuck.filter(each => each.refusal && isOwn(each, view))) {
    const remainder = remainderOf(entry, add);
    if (!remainder) superseded.push(entry);
    else if (remainder !== entry) corrected.push(remainder);
  }

  // A move that was refused for a duplicate is tried again, behind the change that may have cured that.
  const moves = stuck
    .filter(
      entry =>
        entry.refusal?.code === 'duplicate_tag' &&
        'brings' in operationOf(entry),
    )
    .filter(
      entry =>
        !superseded.includes(entry) &&
        add.some(({ photoId }) => photoId === entry.photoId),
    )
    .map(insisting);
  // A Submit that waits for a correction must not overtake it.
  const touched = [...add, ...moves].flatMap(subjectsOf);
  const submits = stuck.filter(
    entry =>
      operationOf(entry).waitsFor === 'everything' &&
      touched.includes(entry.shipmentId),
  );
  const back = Math.max(
    Date.now(),
    (selectAllEntries(state).at(-1)?.position ?? 0) + 1,
  );
  const added = [...add, ...moves, ...submits].map((change, index) => ({
    id: newId(),
    owner: requireOwner(state, view.user),
    ...now,
    // A change that brings its own `madeAt` must not get the basis of the present time.
    ...('madeAt' in change && { basis: undefined }),
    reference: view.shipments.get(change.shipmentId)?.reference ?? '',
    ...change,
    position: back + index,
  }));
  return {
    put: [...put, ...corrected, ...added],
    remove: [...remove, ...superseded],
  };
}

/** Changes the outbox by a plan that is made on the spot, and resolves once that is stored. */
export function carryOut(makePlan: (view: View) => Plan): AsyncThunk {
  return async (
    dispatch,
    getState,
    { actor, device, clock, restoredEntryIds },
  ) => {
    const view = viewOf(getState(), actor(), restoredEntryIds());
    const { put, remove } = settle(
      getState(),
      view,
      makePlan(view),
      clock.stamp(),
    );
    await dispatch(updateOutbox({ put, remove: remove.map(({ id }) => id) }));

    // Last, so that a crash in between brings a photo back rather than losing one.
    const kept = put.filter(isUpload).map(upload => upload.fileName);
    for (const { fileName } of remove.filter(isUpload)) {
      if (!kept.includes(fileName))
        await device.photoFiles.remove(fileName).catch(console.error);
    }
  };
}

/** For work that removes an entry and then its file. In between, `recoverStrayPhotos` would queue that file again. */
export function withFilesLocked(work: AsyncThunk): AsyncThunk {
  return (dispatch, _getState, { device }) =>
    device.windows.withLock('photo-files', () => dispatch(work));
}

/** Does something that works offline. It shows at once, and is sent when it can be. */
export function perform<Kind extends keyof Operations>(
  kind: Kind,
  input: Parameters<Operations[Kind]['plan']>[0],
): AsyncThunk {
  const operation = operationOf({ kind });
  const work = carryOut(view => operation.plan(input as never, view));
  return operation.erases ? withFilesLocked(work) : work;
}
