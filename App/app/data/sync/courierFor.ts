import {
  photoUrl,
  ProblemError,
  type TimeClaim,
  type User,
} from '@stowshot/data';

import type { AsyncThunk, RootState, Thunk } from '@app/redux';

import { callBackend } from '../callBackend';
import { claimOf, type Stamp } from '../clock/stamp';
import { actingAs } from '../crew/actingAs';
import { asWorker } from '../crew/selectors';
import { type Courier, tolerate } from '../operation/courier';
import type { Entry } from '../operation/entry';
import { selectIsInLine } from '../outbox/selectors';

function checkStamp(stamp: Stamp): AsyncThunk<TimeClaim> {
  return async (dispatch, _getState, { clock }) => {
    const isSure = stamp.basis && !stamp.basis.gap;
    // Any reply tells the time.
    if (!isSure && !clock.sureNow()) await dispatch(callBackend('getMe', {}));
    return claimOf(stamp, clock.sureNow());
  };
}

/** An entry's owner as the server knows them through this device, whoever is using it. Null if it cannot send for them. */
function senderOf({ owner }: Entry, state: RootState): User | null {
  const { user } = state.session;
  const { admin } = state.visit;
  if (!user || !selectIsInLine(state)(owner)) return null;
  if (owner.userId === admin?.id) return admin;
  return user.isDevice ? asWorker(user, owner.userId, owner.displayName) : user;
}

function callFor(entry: Entry): Thunk<Courier['call']> {
  return (dispatch, getState) => async (name, input, options) => {
    const claim = entry.basis && (await dispatch(checkStamp(entry)));
    const doneAt = claim?.clockDoubtful ? undefined : claim?.takenAt;
    const user = senderOf(entry, getState());
    if (!user) throw new ProblemError('not_signed_in');
    // Spares sending megabytes that are sure to be refused.
    const me =
      user.role === 'viewer' ? await dispatch(callBackend('getMe', {})) : user;
    if (me.role === 'viewer') throw new ProblemError('forbidden');
    return dispatch(actingAs(user))(
      callBackend(name, input, {
        ...options,
        onBehalfOf: entry.authorId,
        doneAt,
      }),
    );
  };
}

export function courierFor(
  entry: Entry,
  attempt: Pick<Courier, 'uplink' | 'isRepeat' | 'onProgress' | 'onHeadway'>,
): Thunk<Courier> {
  return (dispatch, getState, { backend, device }) => ({
    call: dispatch(callFor(entry)),
    callOnce: (name, input) =>
      dispatch(callFor(entry))(name, input, { idempotencyKey: entry.id })
        // It has been done, and an erasure has since taken the remembered reply.
        .catch(tolerate('already_deleted')),
    claimOf: stamp => dispatch(checkStamp(stamp)),
    files: device.photoFiles,
    ...attempt,
    failures: getState().sync.attempts[entry.id]?.failures ?? 0,
    requireWanted() {
      if (getState().outbox.entries[entry.id]?.shipmentId !== entry.shipmentId)
        throw new ProblemError('already_deleted');
    },
    storedPhoto: id => getState().records.photos[id],
    cacheThumb: id =>
      device.photoCache.add(backend().locateFile(photoUrl(id, 'thumb'))),
  });
}
