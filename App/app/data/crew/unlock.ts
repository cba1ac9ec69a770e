import { delay } from 'es-toolkit';

import {
  i18n,
  pinDelayMs,
  pinRefusal,
  type Problem,
  ProblemError,
  refuseIf,
  type Words,
  type Worker,
} from '@stowshot/data';

import { type AsyncThunk, everywhere } from '@app/redux';
import { problemOf } from '@app/utils/problemOf';

import { callBackend } from '../callBackend';
import { changeSession } from '../session/actions';
import { selectPhotosHeld } from './checkIn';
import { isCutOff, obstacleFor, UNKNOWN_DEVICE } from './limits';
import { delayFromNow, pinWaitOf } from './pinDelay';
import { fitsHash, hashPin } from './pinHash';
import {
  type AcceptedPin,
  listedWorker,
  pinAccepted,
  type PinHash,
  triesCounted,
  unlocked,
  workerLeft,
} from './slice';
import { rescueBegun } from './visitSlice';

/**
 * If the server has not answered by then, as on a connection that is up but carries nothing, the device checks the PIN
 * itself.
 */
const SERVER_PATIENCE_MS = 4000;

const NEEDS_SERVER: Words = () =>
  i18n.t(
    'The server cannot be reached. This device needs it the first time that you enter a PIN here, and to change one.',
  );

interface Attempt {
  personId: string;
  pin: string;
  /** Replaces `pin`. */
  newPin?: string;
}

function accept(pin: Omit<AcceptedPin, 'at'>): AsyncThunk {
  return (dispatch, _getState, { clock }) =>
    dispatch(
      changeSession(pinAccepted({ ...pin, at: Date.parse(clock.now()) })),
    );
}

/**
 * Counts a refused PIN, and rejects only once the count is stored, so that a restart cannot undo it. The higher count
 * wins, since the server's lacks the tries made offline.
 */
function refuseTry(
  id: string,
  told: Pick<Problem, 'code' | 'wrongTries' | 'waitSeconds'>,
): AsyncThunk {
  return async (dispatch, getState) => {
    const own = getState().crew.passes[id]?.wrongTries ?? 0;
    const { wrongTries: counted = 0, waitSeconds = 0 } = told;
    const isWrong = told.code === 'wrong_pin';
    const wrongTries = Math.max(counted, isWrong ? own + 1 : own);
    const waitMs = isWrong ? pinDelayMs(wrongTries) : waitSeconds * 1000;
    const wait = waitMs > 0 ? dispatch(delayFromNow(waitMs)) : undefined;
    await dispatch(
      changeSession(triesCounted({ id, wrongTries, delay: wait })),
    );
    refuseIf(
      pinRefusal(isWrong ? 'wrong_pin' : 'pin_delayed', wrongTries, waitMs),
    );
  };
}

/** Undefined if the server gives no verdict. */
function askServer(
  attempt: Attempt,
  canDoWithout: boolean,
): AsyncThunk<Worker | void> {
  return async (dispatch, getState) => {
    const { reach } = getState().sync;
    if (reach === 'offline' || (canDoWithout && reach !== 'online')) return;
    try {
      const asking = dispatch(callBackend('unlockDevice', attempt));
      return await (canDoWithout
        ? Promise.race([asking, delay(SERVER_PATIENCE_MS)])
        : asking);
    } catch (error) {
      const problem = problemOf(error);
      if (problem.code === 'wrong_pin' || problem.code === 'pin_delayed')
        return dispatch(refuseTry(attempt.personId, problem));
      if (problem.code === 'worker_left')
        dispatch(everywhere(workerLeft(attempt.personId)));
      // Wrong PINs under other names must not keep out someone whom the device knows.
      if (problem.code === 'too_often' && canDoWithout) return;
      if (problem.unknownSession) return;
      if (problem.status < 500) throw error;
    }
  };
}

function checkAlone({ personId, pin }: Attempt, hash: PinHash): AsyncThunk {
  return async (dispatch, getState) => {
    const fits = await fitsHash(pin, hash);
    const { crew } = getState();
    const worker = listedWorker(crew, personId);
    if (!worker) throw new ProblemError('worker_left');
    // News of a reset may have come meanwhile.
    return fits && crew.passes[personId]?.hash?.hex === hash.hex
      ? dispatch(accept({ worker, hash, byServer: false }))
      : dispatch(refuseTry(personId, { code: 'wrong_pin' }));
  };
}

/**
 * Makes this person the worker, if the server or else the device's own hash accepts their PIN. A first PIN only lets
 * them choose another. On a device that is cut off, a PIN only lets them save its waiting photos.
 */
export function unlock(
  attempt: Attempt,
  /** False once they have left the pad. A slow answer must not open the device for whoever holds it by then. */
  isAwaited: () => boolean,
): AsyncThunk<'accepted' | 'mustChangePin' | 'mayOnlySave'> {
  return async (dispatch, getState, { clock }) => {
    const { personId, pin, newPin } = attempt;
    const waitMs = dispatch(pinWaitOf(personId));
    const pass = getState().crew.passes[personId];
    if (pass && waitMs > 0)
      refuseIf(pinRefusal('pin_delayed', pass.wrongTries, waitMs));

    const hash = newPin ? undefined : pass?.hash;
    const worker = await dispatch(askServer(attempt, !!hash));
    if (worker) {
      if (worker.mustChangePin) return 'mustChangePin';
      const kept = worker.pinVersion === pass?.pinVersion ? hash : undefined;
      const current = kept ?? (await hashPin(newPin ?? pin));
      await dispatch(accept({ worker, hash: current, byServer: true }));
    } else {
      if (!hash) {
        const why = getState().crew.isUnknown ? UNKNOWN_DEVICE : NEEDS_SERVER;
        throw new ProblemError('unreachable', { detail: why() });
      }
      const isRescue = dispatch(isCutOff()) && selectPhotosHeld(getState()) > 0;
      const detail = !isRescue && dispatch(obstacleFor(personId));
      if (detail) throw new ProblemError('forbidden', { detail });
      await dispatch(checkAlone(attempt, hash));
      if (isRescue) {
        if (isAwaited()) dispatch(rescueBegun());
        return 'mayOnlySave';
      }
    }

    const at = Date.parse(clock.now());
    if (isAwaited())
      await dispatch(changeSession(unlocked({ id: personId, at })));
    return 'accepted';
  };
}
