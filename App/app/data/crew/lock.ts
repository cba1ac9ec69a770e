import { IDLE_LOCK_MS } from '@stowshot/data';

import { everywhere, type Thunk } from '@app/redux';

import { isSuspect } from '../clock/stamp';
import { locked, touched } from './slice';

/** A touch is recorded no more often than this, since each record is stored and sent to every window. */
const NOTE_EVERY_MS = 10_000;

export function lock(): Thunk {
  return everywhere(locked());
}

/** For how long an unlocked shared device has not been touched. A clock that has been set back counts as time gone by. */
function idleMs(): Thunk<number> {
  return (_dispatch, getState, { clock }) => {
    const { crew, visit } = getState();
    if (!crew.workerId && !visit.isPresent) return 0;
    return Math.abs(Date.parse(clock.now()) - crew.activeAt);
  };
}

export function lockIfIdle(): Thunk {
  return dispatch => {
    if (dispatch(idleMs()) >= IDLE_LOCK_MS) dispatch(lock());
  };
}

/** A restart keeps the worker, unless the idle time is over or the clock cannot tell. */
export function lockAtStart(): Thunk {
  return (dispatch, getState, { clock }) => {
    if (!getState().crew.workerId) return;
    dispatch(isSuspect(clock.stamp().basis) ? lock() : lockIfIdle());
  };
}

/** For each touch or key. The first one after a sleep may come before any timer, and must not prolong a turn that is over. */
export function noteActivity(): Thunk {
  return (dispatch, _getState, { clock }) => {
    dispatch(lockIfIdle());
    if (dispatch(idleMs()) >= NOTE_EVERY_MS)
      dispatch(everywhere(touched(Date.parse(clock.now()))));
  };
}
