import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import { type KeptProblem, toKeep } from '@app/utils/keptProblem';

import { signedIn, signedOut } from '../session/slice';
import type { Reach } from './slice';

interface SyncEvent {
  what:
    | Reach
    | 'connected'
    | 'pullFailed'
    | 'caughtUp'
    | 'sent'
    | 'sendFailed'
    | 'refused';
  /** The kind of the entry. */
  change?: string;
  /** The shipment's. */
  reference?: string;
  problem?: KeptProblem;
}

export interface LogLine {
  event: SyncEvent;
  /** When it last happened. */
  at: string;
  times: number;
}

const LINES_KEPT = 40;
/** Sending and pulling go on side by side, so a repeat need not follow its like directly. */
const REPEATS_WITHIN = 4;
const TURNING_POINTS = [
  'connected',
  'online',
  'offline',
  'serverDown',
  'caughtUp',
];

/** The recent line that this event repeats, unless one of the `TURNING_POINTS` has been logged since. */
function repeatedLine(lines: LogLine[], event: SyncEvent): LogLine | undefined {
  for (const line of lines.slice(0, REPEATS_WITHIN)) {
    if (JSON.stringify(line.event) === JSON.stringify(event)) return line;
    if (TURNING_POINTS.includes(line.event.what)) break;
  }
  return undefined;
}

const initialState: { lines: LogLine[] } = { lines: [] };

/** What syncing has done lately, newest first, for a person to read or to hand to support. */
export const syncLogSlice = createSlice({
  name: 'syncLog',
  initialState,
  reducers: {
    logged: {
      prepare: ({ problem, ...event }: SyncEvent) => ({
        payload: {
          event: {
            ...event,
            problem: problem && toKeep(problem),
          },
          at: new Date().toISOString(),
        },
      }),
      reducer(state, { payload }: PayloadAction<Omit<LogLine, 'times'>>) {
        const repeated = repeatedLine(state.lines, payload.event);
        state.lines = [
          { ...payload, times: (repeated?.times ?? 0) + 1 },
          ...state.lines.filter(line => line !== repeated),
        ].slice(0, LINES_KEPT);
      },
    },
  },
  extraReducers: builder =>
    builder.addMatcher(isAnyOf(signedIn, signedOut), () => initialState),
});

export const { logged } = syncLogSlice.actions;
