import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { type Problem, retryDelayMs } from '@stowshot/data';

import type { KeptProblem } from '@app/utils/keptProblem';

import { outboxUpdated } from '../outbox/slice';
import { signedOut } from '../session/slice';

export interface Attempt {
  /** From 0 to 1 while the entry is being sent, and otherwise null. */
  progress: number | null;
  failures: number;
  /** Present while the entry waits to be tried again. */
  setback?: {
    reason: KeptProblem;
    retryAt: number;
    /** When it failed, if that was for want of an answer and no request has had one since. */
    cutAt?: number;
  };
}

interface Failure {
  id: string;
  reason: KeptProblem;
  at: number;
  /** No answer came. */
  wasCut?: boolean;
  /** The attempt got somewhere, so the earlier failures no longer count. */
  gainedGround?: boolean;
}

/** `offline`: the device is on no network. `serverDown`: it is on one, but the server gives no healthy answer. */
export type Reach = 'online' | 'offline' | 'serverDown';

interface SyncState {
  reach: Reach;
  /** Something has failed, or the person has asked, so the server is to be checked. */
  inDoubt: boolean;
  /** When the device last caught up with the server. */
  pulledAt: string | null;
  /** Present while pulls fail, with how many have in a row. */
  pullFailure: { problem: Problem; times: number } | null;
  tokenRenewals: number;
  quickestReplyMs: number | null;
  /** Names the latest request that a person is waiting for. No photo is sent meanwhile. */
  linkClaim: string | null;
  /** By outbox entry id. */
  attempts: Record<string, Attempt>;
}

const initialState: SyncState = {
  reach: 'online',
  inDoubt: false,
  pulledAt: null,
  pullFailure: null,
  tokenRenewals: 0,
  quickestReplyMs: null,
  linkClaim: null,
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
    reachFound(state, { payload: reach }: PayloadAction<Reach>) {
      if (reach !== state.reach) {
        endWaits(state);
        state.pullFailure = null;
      }
      state.reach = reach;
      state.inDoubt = false;
    },
    serverDoubted(state) {
      state.inDoubt = true;
    },
    pulled(state, { payload: at }: PayloadAction<string>) {
      state.pulledAt = at;
      state.pullFailure = null;
    },
    pullFailed(state, { payload: problem }: PayloadAction<Problem>) {
      const times = (state.pullFailure?.times ?? 0) + 1;
      state.pullFailure = { problem, times };
      state.inDoubt = true;
    },
    tokenRenewed(state) {
      state.tokenRenewals += 1;
    },
    retryRequested(state) {
      endWaits(state);
      state.inDoubt = true;
    },
    quickerReplySeen(state, { payload: tookMs }: PayloadAction<number>) {
      state.quickestReplyMs = tookMs;
    },
    /**
     * A request has succeeded, so entries that got no answer wait only the shortest delay. Those that got an error keep
     * their backoff.
     */
    linkWorked(state) {
      if (state.reach === 'serverDown') state.inDoubt = true;
      for (const { setback } of Object.values(state.attempts)) {
        if (!setback?.cutAt) continue;
        setback.retryAt = setback.cutAt + retryDelayMs(1);
        delete setback.cutAt;
      }
    },
    linkClaimed(state, { payload: claim }: PayloadAction<string>) {
      state.linkClaim = claim;
    },
    linkReleased(state, { payload: claim }: PayloadAction<string>) {
      if (state.linkClaim === claim) state.linkClaim = null;
    },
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
    sendAbandoned(state, { payload: id }: PayloadAction<string>) {
      delete state.attempts[id];
    },
    sendFailed(state, { payload }: PayloadAction<Failure>) {
      const { id, reason, at, wasCut, gainedGround } = payload;
      const earlier = gainedGround ? 0 : state.attempts[id]?.failures;
      const failures = (earlier ?? 0) + 1;
      const retryAt = at + retryDelayMs(failures);
      const setback = { reason, retryAt, cutAt: wasCut ? at : undefined };
      state.attempts[id] = { progress: null, failures, setback };
      state.inDoubt = true;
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
        state.pulledAt = null;
        state.pullFailure = null;
        state.attempts = {};
      }),
});

export const {
  reachFound,
  serverDoubted,
  pulled,
  pullFailed,
  tokenRenewed,
  retryRequested,
  quickerReplySeen,
  linkWorked,
  linkClaimed,
  linkReleased,
  senderStarted,
  sendProgressed,
  sendAbandoned,
  sendFailed,
} = syncSlice.actions;
