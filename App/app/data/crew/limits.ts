// The limits that a shared device keeps by its own clock.
import {
  i18n,
  OFFLINE_DAYS,
  offlineRefusal,
  type Words,
  type Worker,
} from '@stowshot/data';

import { everywhere, type Thunk } from '@app/redux';

import { toInstant } from '../clock/stamp';
import { lock, lockIfIdle } from './lock';
import { listedWorker, timeSeen } from './slice';

const NOTE_EVERY_MS = 60_000;

export const UNKNOWN_DEVICE: Words = () =>
  i18n.t('The server no longer knows this device');

const OBSTACLES = {
  unknown: UNKNOWN_DEVICE,
  past_last_day: () =>
    i18n.t('Your last day has passed. An admin can give you a later one.'),
  out_of_contact: () =>
    i18n.t(
      'This device must reach the server first. It has been out of contact for more than {days, plural, one {# day} other {# days}}, or its clock is wrong.',
      { days: OFFLINE_DAYS },
    ),
} satisfies Record<string, Words>;

/** The present as the device reckons it. Unlike `clock.now()`, it shows a clock that has been set back. */
function noteTime(): Thunk<number> {
  return (dispatch, getState, { clock }) => {
    const now = clock.stamp().basis?.time ?? Date.now();
    if (now - getState().crew.seenAt >= NOTE_EVERY_MS)
      dispatch(everywhere(timeSeen(now)));
    return now;
  };
}

function refusalOf(
  worker: Pick<Worker, 'lastDay'>,
): Thunk<keyof typeof OBSTACLES | null> {
  return (dispatch, getState) => {
    const now = dispatch(noteTime());
    const { roster, heardAt, seenAt, isUnknown } = getState().crew;
    if (!roster) return null;
    if (isUnknown) return 'unknown';
    const { timeZone } = roster;
    const known = { worker, timeZone, lastContactAt: toInstant(heardAt) };
    return (
      offlineRefusal({ ...known, now: toInstant(seenAt) }) ??
      offlineRefusal({ ...known, now: toInstant(now) })
    );
  };
}

/** Whether the device may let nobody work: it has been out of contact for too long, or its server no longer knows it. */
export function isCutOff(): Thunk<boolean> {
  return dispatch => !!dispatch(refusalOf({ lastDay: null }));
}

/** Why the device may not let this person work on its own authority, in words for them. */
export function obstacleFor(
  workerId: string | null,
): Thunk<string | undefined> {
  return (dispatch, getState) => {
    const worker = listedWorker(getState().crew, workerId);
    // Asked even while the device is locked, because `refusalOf` also records the time, by which a clock that is set
    // back shows.
    const refusal = dispatch(refusalOf(worker ?? { lastDay: null }));
    return worker && refusal ? OBSTACLES[refusal]() : undefined;
  };
}

/** Locks after the idle time, when the worker's last day is over, and when the device is cut off. */
export function lockIfDue(): Thunk {
  return (dispatch, getState) => {
    const obstacle = dispatch(obstacleFor(getState().crew.workerId));
    dispatch(obstacle ? lock() : lockIfIdle());
  };
}
