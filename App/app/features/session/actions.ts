import type { CallInput } from '@stowshot/data';

import { callBackend } from '@app/data/callBackend';
import { type AsyncThunk, everywhere, type Thunk } from '@app/redux';

import { signedIn, signedOut, signOutDelivered } from './slice';

type SessionCall = 'signIn' | 'confirmSignUp' | 'confirmReset';

/** Signs in by any of the calls that return a session. On a phone, dispatch `serverChosen` first. */
export function startSession<Name extends SessionCall>(
  name: Name,
  input: CallInput<Name>,
): AsyncThunk {
  return async (dispatch, _getState, { backend, storeNow }) => {
    const { user } = await backend().call<SessionCall>(name, input);
    dispatch(everywhere(signedIn(user)));
    storeNow();
  };
}

export function enterOrganisation(
  input: CallInput<'enterOrganisation'>,
): AsyncThunk {
  return async dispatch => {
    await dispatch(callBackend('enterOrganisation', input));
    await dispatch(callBackend('getMe', {}));
  };
}

/** Signs out at once, with or without a connection. The outbox stays; the sync manager tells the server. */
export function signOut(): Thunk {
  return (dispatch, _getState, { device, storeNow }) => {
    device.spoilCookies?.();
    dispatch(everywhere(signedOut('requested')));
    // The tab may be closed next, and must not open signed in.
    storeNow();
  };
}

export function deliverSignOut(): AsyncThunk {
  return async (dispatch, _getState, { backend }) => {
    await backend().call('signOut', {});
    dispatch(signOutDelivered());
  };
}
