import { isAnyOf, type Middleware } from '@reduxjs/toolkit';

import { received, reloaded } from '@app/data/records/slice';
import { signedIn, signedOut, tieChanged } from '@app/data/session/slice';

import { serverCache } from './serverCache';
import type { Services } from './services';
import type { RootState } from './slices';

// Signing in counts too, since a download can end after the sign-out.
const changesReader = isAnyOf(signedOut, signedIn, tieChanged);

/** A device that reloads all its records is not told what has left the customer's reach meanwhile. */
function takesFromCustomer(
  action: unknown,
  { session, records }: RootState,
): boolean {
  if (!session.user?.customerId) return false;
  if (reloaded.match(action)) return records.cursor !== null;
  return received.match(action) && !!action.payload.deleted?.length;
}

/**
 * The next person to sign in must not find the last one's tokens, lists, photos or reports. Nor may a
 * customer's viewer keep those of a shipment that has left their reach.
 */
export function forgetUnreachable({
  device,
  disconnect,
  visitor,
}: Services): Middleware<object, RootState> {
  const { windows, photoCache } = device;
  // A shot that is being saved is still a temporary picture.
  const dropFiles = (): Promise<void> =>
    windows
      .withLock('photo-files', () => photoCache.clear())
      .catch(console.error);

  return store => next => action => {
    const dropReplies = (): unknown =>
      store.dispatch(serverCache.util.resetApiState());
    if (signedOut.match(action)) disconnect();
    const isTaken = takesFromCustomer(action, store.getState());
    const { admin } = store.getState().visit;
    const result = next(action);
    if (admin && !store.getState().visit.admin) visitor.dismiss();
    if (changesReader(action)) {
      dropReplies();
      void dropFiles();
    }
    // In this order, a report that is open and still theirs is downloaded again.
    if (isTaken) void dropFiles().then(dropReplies);
    return result;
  };
}
