import { v7 as newId } from 'uuid';

import { isRetryable, type Problem } from '@stowshot/data';

import { remainderOf } from '@app/features/outbox/corrections';
import { updateOutbox } from '@app/features/outbox/enqueue';
import type { Entry } from '@app/features/outbox/entry';
import {
  sameOwner,
  selectEntries,
  selectOwner,
} from '@app/features/outbox/selectors';
import {
  type AsyncThunk,
  everywhere,
  type RootState,
  type Thunk,
} from '@app/redux';
import { problemOf } from '@app/utils/problemOf';

import { deliver } from './deliver';
import { logged } from './log';
import { sendFailed, sendProgressed } from './slice';

/** Marks an entry as refused. Tags that were not at fault part from it and stay in line. */
function setAside(entry: Entry, refusal: Problem): Entry[] {
  if (entry.kind !== 'tagPhoto') return [{ ...entry, refusal }];
  const atFault = entry.tags.filter(tag => refusal.fields?.[tag.tagItemId]);
  const others = entry.tags.filter(tag => !atFault.includes(tag));
  if (
    atFault.length === 0 ||
    (others.length === 0 && entry.ocrText === undefined)
  )
    return [{ ...entry, refusal }];
  return [
    { ...entry, tags: atFault, ocrText: undefined, refusal },
    { ...entry, id: newId(), tags: others },
  ];
}

/** A value whose correction is already in line needs no attention. */
function unlessCorrected(state: RootState, entries: Entry[]): Entry[] {
  return entries.flatMap(entry => {
    if (!entry.refusal) return entry;
    const later = selectEntries(state).filter(
      ({ position }) => position > entry.position,
    );
    return later.reduce(remainderOf, entry) ?? [];
  });
}

function logOutcome(
  { kind, reference, owner }: Entry,
  what: 'sent' | 'refused' | 'sendFailed',
  problem: Problem | null,
): Thunk {
  return (dispatch, getState) => {
    // After a sign-out, the log is the next person's.
    if (!sameOwner(owner, selectOwner(getState()))) return;
    const fault = problem && { change: kind, problem };
    dispatch(everywhere(logged({ what, reference, ...fault })));
  };
}

/** One attempt at an entry. It ends delivered, set aside for attention, or waiting to be tried again. */
export function sendEntry(entry: Entry): AsyncThunk {
  return async (dispatch, getState, { flushOutbox }) => {
    const { id } = entry;
    // An entry that cannot be stored is taken back and reported as not saved, so it must not have gone out.
    await flushOutbox().catch(() => undefined);
    if (getState().outbox.entries[id] !== entry) return;

    let underWay = true;
    const onProgress = (progress: number): void => {
      // axios throttles its reports, so one can trail the reply.
      if (underWay) dispatch(everywhere(sendProgressed({ id, progress })));
    };

    async function attempt(): Promise<Problem | null> {
      try {
        await dispatch(deliver(entry, onProgress));
        return null;
      } catch (error) {
        const problem = problemOf(error);
        // A Submit goes last, so a photo still due is not coming from here: the server has lost it, as in a restore.
        if (isRetryable(problem) && problem.code !== 'photos_due') throw error;
        return problem;
      } finally {
        underWay = false;
      }
    }

    onProgress(0);
    try {
      const refusal = await attempt();
      // The person may have changed or discarded it meanwhile.
      const current = getState().outbox.entries[id];
      const left = refusal && current ? setAside(current, refusal) : [];
      await dispatch(
        updateOutbox({ remove: [id], put: unlessCorrected(getState(), left) }),
      );
      dispatch(logOutcome(entry, refusal ? 'refused' : 'sent', refusal));
    } catch (error) {
      const problem = problemOf(error);
      dispatch(
        everywhere(sendFailed({ id, reason: problem.detail, at: Date.now() })),
      );
      dispatch(logOutcome(entry, 'sendFailed', problem));
    }
  };
}
