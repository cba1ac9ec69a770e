import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import type { User } from '@stowshot/data';

import { signedIn, signedOut } from '../session/slice';
import { locked, rosterReceived, unlocked } from './slice';

interface VisitState {
  admin: User | null;
  /** False once the device has locked. Their sign-in then serves only to finish sending what they took over. */
  isPresent: boolean;
  /** Someone has given their PIN on a device that is cut off. It stays locked, but its waiting photos can be saved. */
  isRescue: boolean;
}

const initialState: VisitState = {
  admin: null,
  isPresent: false,
  isRescue: false,
};

/** Who is at a shared device without being its worker, as an admin who signs in by e-mail is. It is never stored, and stays in one window. */
export const visitSlice = createSlice({
  name: 'visit',
  initialState,
  reducers: {
    visitBegun: (_state, { payload: admin }: PayloadAction<User>) => ({
      ...initialState,
      admin,
      isPresent: true,
    }),
    visitEnded: () => initialState,
    rescueBegun(state) {
      state.isRescue = true;
    },
    rescueEnded(state) {
      state.isRescue = false;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(rosterReceived, state => {
        state.isRescue = false;
      })
      .addMatcher(isAnyOf(locked, unlocked), state => {
        state.isPresent = state.isRescue = false;
      })
      .addMatcher(isAnyOf(signedIn, signedOut), () => initialState),
});

export const { visitBegun, visitEnded, rescueBegun, rescueEnded } =
  visitSlice.actions;
