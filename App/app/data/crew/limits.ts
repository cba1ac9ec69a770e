// The limits that a shared device keeps by its own clock.
import { OFFLINE_DAYS, offlineRefusal, pinWaitMs } from '@stowshot/data';

import { everywhere, type Thunk } from '@app/redux';

import { lock, lockIfIdle } from './lock';
import { listedWorker, timeSeen, triesCounted } from './slice';

const NOTE_EVERY_MS = 60_000;

const OBSTACLES = {
  past_last_day: 'Your last day has passed. An admin can give you a later one.',
  out_of_contact: `This device must reach the server first. It has been out of contact for more than ${OFFLINE_DAYS} days, or its clock is wrong.`,
};

const toInstant = (time: number): string => new Date(time).toISOString();

/** The present as the device reckons it. Unlike `clock.now()`, it shows a clock that has been set back. */
function noteTime(): Thunk<number> {
  return (dispatch, getState, { clock }) => {
    const now = clock.stamp().basis?.time ?? Date.now();
    if (now - getState().crew.seenAt >= NOTE_EVERY_MS)
      dispatch(everywhere(timeSeen(now)));
    return now;
  };
}

/** Why the device may not let this person work on its own authority, in words for them. */
export function obstacleFor(
  workerId: string | null,
): Thunk<string | undefined> {
  return (dispatch, getState) => {
    const now = dispatch(noteTime());
    const { crew } = getState();
    const worker = listedWorker(crew, workerId);
    if (!crew.roster || !worker) return undefined;
    const { timeZone } = crew.roster;
    const known = { worker, timeZone, lastContactAt: toInstant(crew.heardAt) };
    const refusal =
      offlineRefusal({ ...known, now: toInstant(crew.seenAt) }) ??
      offlineRefusal({ ...known, now: toInstant(now) });
    return refusal ? OBSTACLES[refusal] : undefined;
  };
}

/** Locks after the idle time, and when the worker's last day or the days without contact run out. */
export function lockIfDue(): Thunk {
  return (dispatch, getState) => {
    const obstacle = dispatch(obstacleFor(getState().crew.workerId));
    dispatch(obstacle ? lock() : lockIfIdle());
  };
}

/** How long this person must still wait after their wrong PINs, in milliseconds. */
export function pinWaitOf(id: string): Thunk<number> {
  return (dispatch, getState, { clock }) => {
    const pass = getState().crew.passes[id];
    if (!pass) return 0;
    const { wrongTries, lastWrongAt } = pass;
    const now = Date.parse(clock.now());
    // The clock has been set back. The delay starts over, or it would stand still until the clock had caught up.
    if (now < lastWrongAt)
      dispatch(everywhere(triesCounted({ id, wrongTries, lastWrongAt: now })));
    return pinWaitMs(pass, now);
  };
}
