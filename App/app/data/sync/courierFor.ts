import { photoUrl, ProblemError, type TimeClaim } from '@stowshot/data';

import type { AsyncThunk, Thunk } from '@app/redux';

import { callBackend } from '../callBackend';
import { claimOf, type Stamp } from '../clock/stamp';
import type { Courier } from '../operation/courier';
import type { Entry } from '../operation/entry';
import { sameOwner, selectOwner } from '../outbox/selectors';

function checkStamp(stamp: Stamp): AsyncThunk<TimeClaim> {
  return async (dispatch, _getState, { clock }) => {
    const isSure = stamp.basis && !stamp.basis.gap;
    // Any reply tells the time.
    if (!isSure && !clock.sureNow()) await dispatch(callBackend('getMe', {}));
    return claimOf(stamp, clock.sureNow());
  };
}

export function courierFor(
  entry: Entry,
  attempt: Pick<Courier, 'uplink' | 'isRepeat' | 'onProgress' | 'onHeadway'>,
): Thunk<Courier> {
  return (dispatch, getState, { backend, device }) => ({
    async call(name, input, options) {
      const claim = entry.basis && (await dispatch(checkStamp(entry)));
      const doneAt = claim?.clockDoubtful ? undefined : claim?.takenAt;
      const { user } = getState().session;
      if (!user || !sameOwner(entry.owner, selectOwner(getState())))
        throw new ProblemError('not_signed_in');
      // Spares sending megabytes that are sure to be refused.
      const me =
        user.role === 'viewer'
          ? await dispatch(callBackend('getMe', {}))
          : user;
      if (me.role === 'viewer') throw new ProblemError('forbidden');
      return dispatch(
        callBackend(name, input, {
          ...options,
          onBehalfOf: entry.authorId,
          doneAt,
        }),
      );
    },
    once: { idempotencyKey: entry.id },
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
