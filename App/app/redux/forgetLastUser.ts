import { isAnyOf, type Middleware } from '@reduxjs/toolkit';

import { signedIn, signedOut } from '@app/data/session/slice';

import { serverCache } from './serverCache';
import type { Services } from './services';

// Signing in counts too, since a download can end after the sign-out.
const changesUser = isAnyOf(signedOut, signedIn);

/** The next person on a shared device must not find the last one's tokens, lists, photos or reports. */
export function forgetLastUser({ device, disconnect }: Services): Middleware {
  const { windows, photoCache } = device;
  return store => next => action => {
    if (signedOut.match(action)) disconnect();
    const result = next(action);
    if (changesUser(action)) {
      store.dispatch(serverCache.util.resetApiState());
      // A shot that is being saved is still a temporary picture.
      windows
        .withLock('photo-files', () => photoCache.clear())
        .catch(console.error);
    }
    return result;
  };
}
