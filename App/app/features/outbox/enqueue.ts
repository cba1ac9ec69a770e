import { v7 as newId } from 'uuid';

import { ProblemError } from '@stowshot/data';

import { selectShipments } from '@app/features/records/localShipments';
import type { AsyncThunk, RootState } from '@app/redux';

import type { Change, Entry, Owner } from './entry';
import { notSaved } from './notSaved';
import {
  selectAllEntries,
  selectEntries,
  selectOwner,
  selectStuckIds,
} from './selectors';
import { type OutboxUpdate, outboxUpdated } from './slice';

export function requireOwner(state: RootState): Owner {
  const owner = selectOwner(state);
  if (!owner) throw new ProblemError('not_signed_in');
  return owner;
}

/** Changes the outbox and resolves once that is stored. If it cannot be stored, it is undone. */
export function updateOutbox(update: OutboxUpdate): AsyncThunk {
  return async (dispatch, getState, { device, flushOutbox }) => {
    const before = getState().outbox.entries;
    const action = dispatch(outboxUpdated(update));
    try {
      await flushOutbox();
    } catch (error) {
      const ids = [
        ...(update.put ?? []).map(entry => entry.id),
        ...(update.remove ?? []),
      ];
      dispatch(
        outboxUpdated({
          remove: ids,
          put: ids.flatMap(id => before[id] ?? []),
        }),
      );
      throw notSaved(error);
    }
    // Only now, so that a window that is just opening either reads it or hears of it.
    device.windows.channel?.post(action);
  };
}

/** Puts entries, in this order, behind all others. */
export function atTheBack(
  state: RootState,
  entries: readonly Entry[],
): Entry[] {
  const first = Math.max(
    Date.now(),
    (selectAllEntries(state).at(-1)?.position ?? 0) + 1,
  );
  return entries.map((entry, index) => ({ ...entry, position: first + index }));
}

export function toEntry(state: RootState, change: Change, madeAt: Date): Entry {
  const named =
    change.kind === 'createShipment'
      ? change.fields
      : selectShipments(state).get(change.shipmentId);
  return {
    ...change,
    id: change.kind === 'addPhoto' ? change.photoId : newId(),
    owner: requireOwner(state),
    position: 0,
    madeAt: madeAt.toISOString(),
    reference: named?.reference ?? '',
  };
}

/** Adds a change to the outbox, together with whatever it makes obsolete there. */
export function enqueue(
  change: Change,
  { put = [], remove = [] }: OutboxUpdate = {},
  madeAt = new Date(),
): AsyncThunk {
  return (dispatch, getState) => {
    const state = getState();
    const stuck = selectStuckIds(state);
    // A Submit that waits for a correction must not overtake it.
    const waitingSubmits = selectEntries(state)
      .filter(
        entry =>
          entry.kind === 'submitShipment' &&
          entry.shipmentId === change.shipmentId,
      )
      .filter(entry => stuck.has(entry.id) && !remove.includes(entry.id))
      .map(entry => put.find(({ id }) => id === entry.id) ?? entry);
    const added = atTheBack(state, [
      toEntry(state, change, madeAt),
      ...waitingSubmits,
    ]);
    return dispatch(updateOutbox({ put: [...put, ...added], remove }));
  };
}
