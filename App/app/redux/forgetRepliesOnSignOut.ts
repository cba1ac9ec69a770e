import type { Middleware } from '@reduxjs/toolkit';

import { signedIn, signedOut } from '@app/features/session/slice';

import { serverCache } from './serverCache';

/** The next person on a shared device must not see the last one's lists. */
export const forgetRepliesOnSignOut: Middleware = store => next => action => {
  const result = next(action);
  if (signedOut.match(action) || signedIn.match(action))
    store.dispatch(serverCache.util.resetApiState());
  return result;
};
