import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import type { Language } from '@stowshot/data';

import { signedIn, signedOut } from '../session/slice';

/** By the worker's id. Null is the device's language. */
type Choices = Record<string, Language | null>;

interface LanguageState {
  /** Chosen on Sign-in or "Who is working?". Null follows the device's own settings. */
  ofDevice: Language | null;
  /** What workers have chosen on this shared device, until the server has it. */
  unsent: Choices;
}

const initialState: LanguageState = { ofDevice: null, unsent: {} };

export const languageSlice = createSlice({
  name: 'language',
  initialState,
  reducers: {
    deviceLanguageChosen(state, { payload }: PayloadAction<Language | null>) {
      state.ofDevice = payload;
    },
    workerLanguagesChosen(state, { payload }: PayloadAction<Choices>) {
      Object.assign(state.unsent, payload);
    },
    workerLanguagesSent({ unsent }, { payload }: PayloadAction<Choices>) {
      for (const [id, language] of Object.entries(payload))
        if (unsent[id] === language) delete unsent[id];
    },
  },
  extraReducers: builder =>
    builder.addMatcher(isAnyOf(signedIn, signedOut), state => {
      state.unsent = {};
    }),
});

export const {
  deviceLanguageChosen,
  workerLanguagesChosen,
  workerLanguagesSent,
} = languageSlice.actions;

/** The worker whom this window is asking for their PIN. */
export const pinAskedSlice = createSlice({
  name: 'pinAsked',
  initialState: { workerId: null as string | null },
  reducers: {
    pinAsked(state, { payload }: PayloadAction<string | null>) {
      state.workerId = payload;
    },
  },
});

export const { pinAsked } = pinAskedSlice.actions;
