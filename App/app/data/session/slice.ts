import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { User } from '@stowshot/data';

/**
 * `requested` lasts until the server has been told, which may have to wait for a connection. A shared device is
 * `revoked` by an admin, and has `lapsed` where a person's sign-in would have `expired`.
 */
type Ending = 'requested' | 'expired' | 'revoked' | 'lapsed';

interface SessionState {
  /** Without a trailing slash. Empty on a phone that has never signed in. */
  serverUrl: string;
  /** A person, or a shared device. Screens ask `selectUser` instead. */
  user: User | null;
  ending: Ending | null;
  /** Where a new password leads. It is stored because the mailed link opens a page of its own. */
  addressAfterReset?: string;
}

const initialState: SessionState = { serverUrl: '', user: null, ending: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    serverChosen(state, { payload }: PayloadAction<string>) {
      // A sign-out still owed to one server must not hand its token to another.
      if (payload !== state.serverUrl) state.ending = null;
      state.serverUrl = payload;
    },
    signedIn(state, { payload }: PayloadAction<User>) {
      state.user = payload;
      state.ending = null;
      delete state.addressAfterReset;
    },
    resetBegun(state, { payload }: PayloadAction<string>) {
      state.addressAfterReset = payload;
    },
    userRefreshed(state, { payload }: PayloadAction<User>) {
      // Field by field, so that an unchanged user stays the same object and nothing redraws.
      if (state.user?.id === payload.id) Object.assign(state.user, payload);
    },
    /** The user has left their organisation, or their tie to a customer has changed, so nothing that was loaded can be kept. */
    tieChanged(state, { payload }: PayloadAction<User>) {
      if (state.user?.id === payload.id) state.user = payload;
    },
    signedOut(state, { payload }: PayloadAction<Ending>) {
      const hasLapsed = state.user?.isDevice && payload === 'expired';
      state.user = null;
      state.ending = hasLapsed ? 'lapsed' : payload;
    },
    signOutDelivered(state) {
      if (state.ending === 'requested') state.ending = null;
    },
  },
});

export const {
  serverChosen,
  signedIn,
  resetBegun,
  userRefreshed,
  tieChanged,
  signedOut,
  signOutDelivered,
} = sessionSlice.actions;

/** Who is reading, and whose shipments they may see. What was fetched for one reader is never shown to another. */
export function readerOf(user: User | null): string {
  return [user?.id, user?.customerId].join();
}
