import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { retryDelayMs } from '@stowshot/data';

import { outboxUpdated } from '@app/features/outbox/slice';
import { signedOut } from '@app/features/session/slice';

export interface Attempt {
  /** From 0 to 1 while the entry is being sent, and otherwise null. */
  progress: number | null;
  failures: number;
  /** Present while the entry waits to be tried again. */
  setback?: { reason: string; retryAt: number };
}

interface SyncState {
  online: boolean;
  tokenRenewals: number;
  /** By outbox entry id. */
  attempts: Record<string, Attempt>;
}

const initialState: SyncState = {
  online: true,
  tokenRenewals: 0,
  attempts: {},
};

function endWaits(state: SyncState): void {
  for (const attempt of Object.values(state.attempts)) delete attempt.setback;
}

/** Never stored: at the next start, "uploading" is "queued" again and nothing waits out a backoff. */
export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    connectionChanged(state, { payload: online }: PayloadAction<boolean>) {
      if (online !== state.online) endWaits(state);
      state.online = online;
    },
    tokenRenewed(state) {
      state.tokenRenewals += 1;
    },
    retryRequested: endWaits,
    /** The window that was sending before may have closed in mid-upload. */
    senderStarted(state) {
      state.attempts = {};
    },
    sendProgressed(
      state,
      { payload }: PayloadAction<{ id: string; progress: number }>,
    ) {
      state.attempts[payload.id] = {
        progress: payload.progress,
        failures: state.attempts[payload.id]?.failures ?? 0,
      };
    },
    sendFailed(
      state,
      { payload }: PayloadAction<{ id: string; reason: string; at: number }>,
    ) {
      const failures = (state.attempts[payload.id]?.failures ?? 0) + 1;
      const setback = {
        reason: payload.reason,
        retryAt: payload.at + retryDelayMs(failures),
      };
      state.attempts[payload.id] = { progress: null, failures, setback };
    },
  },
  extraReducers: builder =>
    builder
      .addCase(outboxUpdated, (state, { payload }) => {
        for (const id of payload.remove ?? []) delete state.attempts[id];
        for (const entry of payload.put ?? []) {
          if (entry.refusal) delete state.attempts[entry.id];
        }
      })
      .addCase(signedOut, state => {
        state.attempts = {};
      }),
});

export const {
  connectionChanged,
  tokenRenewed,
  retryRequested,
  senderStarted,
  sendProgressed,
  sendFailed,
} = syncSlice.actions;
