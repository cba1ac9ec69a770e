import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import type { Roster, Worker } from '@stowshot/data';

import type { Reading } from '../clock/reading';
import { signedIn, signedOut } from '../session/slice';

/** All that a device stores of a PIN. */
export interface PinHash {
  /** scrypt's N. */
  cost: number;
  salt: string;
  hex: string;
}

/** How long someone must wait before their next PIN. */
export interface Delay {
  /** What was left of it at `since`. */
  leftMs: number;
  since: Reading;
  /** By the server's clock, as the device reckoned it. */
  endsAt: number;
}

interface WrongTries {
  wrongTries: number;
  delay?: Delay;
}

/** What a device remembers of someone who has entered a PIN on it. */
interface Pass extends WrongTries {
  displayName: string;
  /** The PIN that `hash` and the wrong tries are about. */
  pinVersion: string;
  hash?: PinHash;
  /** When they last unlocked it, if ever. From the first time on, the device may send work in their name. */
  usedAt?: number;
}

export interface AcceptedPin {
  worker: Worker;
  hash: PinHash;
  at: number;
  /** False if the device checked the PIN by itself. */
  byServer: boolean;
}

/** Times are the server's as the device reckons it, in milliseconds. */
interface CrewState {
  roster: Roster | null;
  /** When the server last vouched for this device. */
  heardAt: number;
  /** The latest time that the device has seen since. Setting its clock back does not undo that. */
  seenAt: number;
  /** Null while it is locked. */
  workerId: string | null;
  /** When it was last touched. */
  activeAt: number;
  /** By the person's id. */
  passes: Record<string, Pass>;
  /** Those whose work the server takes only from an admin, because they have left. */
  leftIds: string[];
  /** The server has no record of this device, as after the loss of its database. */
  isUnknown?: boolean;
}

const NO_TRIES: WrongTries = { wrongTries: 0, delay: undefined };

const initialState: CrewState = {
  roster: null,
  heardAt: 0,
  seenAt: 0,
  workerId: null,
  activeAt: 0,
  passes: {},
  leftIds: [],
};

export function listedWorker(
  { roster }: CrewState,
  id: string | null,
): Worker | undefined {
  return roster?.workers.find(worker => worker.id === id);
}

/** Shuts out whoever is no longer listed, and forgets each PIN that has been replaced. */
function followRoster(state: CrewState): void {
  if (!listedWorker(state, state.workerId)) state.workerId = null;
  for (const [id, pass] of Object.entries(state.passes)) {
    if (listedWorker(state, id)?.pinVersion === pass.pinVersion) continue;
    delete pass.hash;
    Object.assign(pass, NO_TRIES);
  }
}

/** Who may use a shared device, and who is using it. On any other device it stays empty. */
export const crewSlice = createSlice({
  name: 'crew',
  initialState,
  reducers: {
    rosterReceived(
      state,
      { payload }: PayloadAction<{ roster: Roster; at: number }>,
    ) {
      state.roster = payload.roster;
      state.heardAt = state.seenAt = payload.at;
      state.isUnknown = false;
      state.leftIds = state.leftIds.filter(id => !listedWorker(state, id));
      followRoster(state);
    },
    foundUnknown(state) {
      state.isUnknown = true;
    },
    workerLeft(state, { payload: leftId }: PayloadAction<string>) {
      const { roster, leftIds } = state;
      if (!roster || leftIds.includes(leftId)) return;
      leftIds.push(leftId);
      roster.workers = roster.workers.filter(({ id }) => id !== leftId);
      followRoster(state);
    },
    triesCounted(
      state,
      { payload: { id, ...tries } }: PayloadAction<WrongTries & { id: string }>,
    ) {
      const worker = listedWorker(state, id);
      if (!worker) return;
      const { displayName, pinVersion } = worker;
      const pass = { ...state.passes[id], displayName, pinVersion };
      state.passes[id] = { ...pass, ...tries };
    },
    pinAccepted(state, { payload }: PayloadAction<AcceptedPin>) {
      const { worker, hash, at, byServer } = payload;
      const { id, displayName, pinVersion } = worker;
      const listed = listedWorker(state, id);
      // They may have left, or the device been revoked, while their PIN was being hashed.
      if (!listed) return;
      Object.assign(listed, worker);
      state.passes[id] = {
        ...{ displayName, pinVersion, hash, usedAt: at },
        ...NO_TRIES,
      };
      if (!byServer) return;
      state.heardAt = state.seenAt = at;
      state.isUnknown = false;
    },
    unlocked(state, { payload }: PayloadAction<{ id: string; at: number }>) {
      const { id, at } = payload;
      // Someone may have unlocked it in another window meanwhile.
      if (state.workerId || !listedWorker(state, id)) return;
      state.workerId = id;
      state.activeAt = at;
    },
    locked(state) {
      state.workerId = null;
    },
    touched(state, { payload: at }: PayloadAction<number>) {
      state.activeAt = at;
    },
    timeSeen(state, { payload: at }: PayloadAction<number>) {
      state.seenAt = Math.max(state.seenAt, at);
    },
  },
  extraReducers: builder =>
    builder.addMatcher(isAnyOf(signedIn, signedOut), () => initialState),
});

export const {
  rosterReceived,
  foundUnknown,
  workerLeft,
  triesCounted,
  pinAccepted,
  unlocked,
  locked,
  touched,
  timeSeen,
} = crewSlice.actions;
