import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import type { User } from '@stowshot/data';

import { signedIn, signedOut } from '../session/slice';
import { locked, unlocked } from './slice';

interface VisitState {
  admin: User | null;
  /** False once the device has locked. Their sign-in then serves only to finish sending what they took over. */
  isPresent: boolean;
}

const initialState: VisitState = { admin: null, isPresent: false };

/** An admin's sign-in by e-mail on a shared device, beside the device's own. It is never stored, and stays in one window. */
export const visitSlice = createSlice({
  name: 'visit',
  initialState,
  reducers: {
    visitBegun: (_state, { payload: admin }: PayloadAction<User>) => ({
      admin,
      isPresent: true,
    }),
    visitEnded: () => initialState,
  },
  extraReducers: builder =>
    builder
      .addMatcher(isAnyOf(locked, unlocked), state => {
        state.isPresent = false;
      })
      .addMatcher(isAnyOf(signedIn, signedOut), () => initialState),
});

export const { visitBegun, visitEnded } = visitSlice.actions;
