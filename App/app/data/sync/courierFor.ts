import { photoUrl, ProblemError } from '@stowshot/data';

import type { Thunk } from '@app/redux';

import { callBackend } from '../callBackend';
import type { Courier } from '../operation/courier';
import type { Entry } from '../operation/entry';
import { sameOwner, selectOwner } from '../outbox/selectors';

export function courierFor(
  entry: Entry,
  onProgress: Courier['onProgress'],
): Thunk<Courier> {
  return (dispatch, getState, { backend, device }) => ({
    async call(name, input, options) {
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
        callBackend(name, input, { ...options, onBehalfOf: entry.authorId }),
      );
    },
    once: { idempotencyKey: entry.id },
    files: device.photoFiles,
    onProgress,
    storedPhoto: id => getState().records.photos[id],
    cacheThumb: id =>
      device.photoCache.add(backend().locateFile(photoUrl(id, 'thumb'))),
  });
}
