import { isRetryable, type Problem, type ProblemCode } from '@stowshot/data';

import { type AsyncThunk, everywhere, type Thunk } from '@app/redux';
import { toKeep } from '@app/utils/keptProblem';
import { problemOf } from '@app/utils/problemOf';

import { callBackend } from '../callBackend';
import { actingAs } from '../crew/actingAs';
import { workerLeft } from '../crew/slice';
import type { Courier } from '../operation/courier';
import { authorOf, type Entry } from '../operation/entry';
import type { Plan, Sequel, View } from '../operation/plan';
import { isCut, type Uplink } from '../operation/uplink';
import { isUpload } from '../operation/upload';
import { isSubmit } from '../operations/submitShipment';
import { operationOf, subjectsOf } from '../outbox/operationOf';
import { carryOut } from '../outbox/perform';
import { inViewOf, setAside } from '../outbox/refusals';
import { selectEntries, selectIsInLine } from '../outbox/selectors';
import { outboxUpdated } from '../outbox/slice';
import { courierFor } from './courierFor';
import { logged } from './log';
import { sendAbandoned, sendFailed, sendProgressed } from './slice';

/** The server gives these refusals before it looks for the photo, so they do not prove that it lacks it. */
const REFUSED_UNSEEN: ProblemCode[] = [
  'forbidden',
  'worker_unknown',
  'app_outdated',
];

interface Outcome {
  refusal?: Problem;
  sequel?: Sequel | void;
}

/** Rejects if trying again can help. */
function attempt(
  entry: Entry,
  means: Pick<Courier, 'uplink' | 'isRepeat' | 'onHeadway'>,
): AsyncThunk<Outcome> {
  return async (dispatch, getState) => {
    let underWay = true;
    const onProgress = (progress: number): void => {
      // axios throttles its reports, so one can trail the reply.
      if (underWay)
        dispatch(everywhere(sendProgressed({ id: entry.id, progress })));
    };
    onProgress(0);
    try {
      const courier = dispatch(courierFor(entry, { ...means, onProgress }));
      return { sequel: await operationOf(entry).send(entry, courier) };
    } catch (error) {
      const refusal = problemOf(error);
      // `photos_due` is final here. A Submit is sent after this device's photos, so the server has lost one, as in a
      // restore, and waiting cannot help.
      if (isRetryable(refusal) && refusal.code !== 'photos_due') throw error;
      // The role may have changed since the last pull. The entry must name the one that was refused.
      if (
        refusal.code === 'forbidden' &&
        getState().session.user?.role !== 'viewer'
      )
        await dispatch(callBackend('getMe', {}));
      return { refusal };
    } finally {
      underWay = false;
    }
  };
}

const behind = (entry: Entry, entries: readonly Entry[]): Entry[] =>
  entries.filter(({ position }) => position > entry.position);

function afterDelivery(entry: Entry, sequel: Sequel | void, view: View): Plan {
  const { put = [], remove = [] } = sequel ? sequel(view) : {};
  return {
    remove: [entry, ...remove, ...put],
    put: inViewOf(behind(entry, view.entries), put),
  };
}

function afterRefusal(entry: Entry, refusal: Problem, view: View): Plan {
  const later = behind(entry, view.entries);
  const refused = {
    ...entry,
    refusedAs: view.user.role,
    reliedOnBy: later
      .filter(isSubmit)
      .filter(({ shipmentId }) => subjectsOf(entry).includes(shipmentId))
      .map(({ id }) => id),
    ...(isUpload(entry) &&
      !REFUSED_UNSEEN.includes(refusal.code) && { untried: true }),
  };
  return (
    operationOf(entry).whenRefused?.(refused, view) ?? {
      remove: [entry],
      put: setAside(refused, refusal, later),
    }
  );
}

function logOutcome(
  { kind, reference, owner }: Entry,
  what: 'sent' | 'refused' | 'sendFailed',
  problem: Problem | undefined,
): Thunk {
  return (dispatch, getState) => {
    // After a sign-out, the log is the next person's.
    if (!selectIsInLine(getState())(owner)) return;
    const fault = problem && { change: kind, problem };
    dispatch(everywhere(logged({ what, reference, ...fault })));
  };
}

/** One attempt at an entry. It ends delivered, set aside for attention, or waiting to be tried again. */
export function sendEntry(entry: Entry, uplink: Uplink): AsyncThunk {
  return async (dispatch, getState, { flushOutbox }) => {
    const { id } = entry;
    const current = (): Entry | undefined => getState().outbox.entries[id];
    /** A full device must still send, since that is what makes room. */
    const isStillWanted = async (expected: Entry): Promise<boolean> => {
      await flushOutbox().catch(() => undefined);
      return current() === expected;
    };

    // An entry that cannot be stored is taken back and reported as not saved, so it must not have gone out.
    if (!(await isStillWanted(entry))) return;
    const next = behind(entry, selectEntries(getState())).find(other =>
      subjectsOf(other).includes(entry.shipmentId),
    );
    const tried = operationOf(entry).beforeSending?.(entry, next) ?? entry;
    if (tried !== entry) {
      dispatch(everywhere(outboxUpdated({ put: [tried] })));
      if (!(await isStillWanted(tried))) return;
    }

    let madeHeadway = false;
    const means = {
      uplink,
      isRepeat: isUpload(entry) && !entry.untried,
      onHeadway: () => (madeHeadway = true),
    };
    try {
      const { refusal, sequel } = await dispatch(attempt(tried, means));
      // What follows is planned among the owner's entries, so after a sign-out it waits for the next attempt.
      const holder = getState().session.user;
      if (!holder || !selectIsInLine(getState())(entry.owner)) return;
      // Nothing is wrong with the entry. It is held as it is, with all of its author's, until an admin sends them.
      if (refusal?.code === 'worker_left') {
        dispatch(everywhere(workerLeft(authorOf(entry))));
        dispatch(logOutcome(entry, 'refused', refusal));
        return dispatch(everywhere(sendAbandoned(id)));
      }
      // A refusal says nothing of an entry that the person has readdressed or discarded meanwhile.
      if (refusal && current() !== tried)
        return dispatch(everywhere(sendAbandoned(id)));
      // A shared device goes on while it is locked, with nobody to act as but itself.
      await dispatch(actingAs(holder))(
        carryOut(view =>
          refusal
            ? afterRefusal(entry, refusal, view)
            : afterDelivery(entry, sequel, view),
        ),
      );
      dispatch(logOutcome(entry, refusal ? 'refused' : 'sent', refusal));
    } catch (error) {
      const problem = problemOf(error);
      const failure = {
        id,
        reason: toKeep(problem),
        at: Date.now(),
        wasCut: isCut(error),
        // A refusal may mean that the server has dropped the pieces.
        gainedGround: madeHeadway && problem.status >= 500,
      };
      dispatch(everywhere(sendFailed(failure)));
      dispatch(logOutcome(entry, 'sendFailed', problem));
    }
  };
}
