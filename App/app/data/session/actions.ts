import type { UnknownAction } from '@reduxjs/toolkit';

import type { CallInput } from '@stowshot/data';

import { type AsyncThunk, everywhere, type Thunk } from '@app/redux';

import { callBackend } from '../callBackend';
import { signedIn, signedOut, signOutDelivered } from './slice';

type SessionCall = 'signIn' | 'confirmSignUp' | 'confirmReset' | 'enrolDevice';

/** Shows a sign-in, a sign-out or a PIN's outcome only once it is stored, since the page may be reloaded or closed the next moment. */
export function changeSession(action: UnknownAction): AsyncThunk {
  return async (dispatch, _getState, { storeAhead }) => {
    // A full device must still let people in: sending its photos is what makes room.
    await storeAhead(action).catch(console.error);
    dispatch(everywhere(action));
  };
}

/** Signs in by any of the calls that return a session. On a phone, dispatch `serverChosen` first. */
export function startSession<Name extends SessionCall>(
  name: Name,
  input: CallInput<Name>,
): AsyncThunk {
  return (dispatch, _getState, { backend, device }) =>
    device.windows.withLock('sign-in', async () => {
      const { user } = await backend().call<SessionCall>(name, input);
      await dispatch(changeSession(signedIn(user)));
    });
}

export function enterOrganisation(
  input: CallInput<'enterOrganisation'>,
): AsyncThunk {
  return async dispatch => {
    await dispatch(callBackend('enterOrganisation', input));
    await dispatch(callBackend('getMe', {}));
  };
}

/** Signs out with or without a connection. The outbox stays; the sync manager tells the server. */
export function signOut(): Thunk {
  return (dispatch, _getState, { device }) => {
    device.spoilCookies?.();
    void dispatch(changeSession(signedOut('requested')));
  };
}

export function deliverSignOut(): AsyncThunk {
  return (dispatch, getState, { backend, device, isSignInStored }) =>
    device.windows.withLock('sign-in', async () => {
      // The token that all windows share may be a later sign-in's by now. If that cannot be told, the sign-out wins.
      const overtaken = await isSignInStored().catch(() => false);
      if (overtaken || getState().session.ending !== 'requested') return;
      await backend().call('signOut', {});
      dispatch(signOutDelivered());
    });
}
