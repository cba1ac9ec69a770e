import { retryDelayMs } from '@stowshot/data';

import { everywhere } from '@app/redux';
import type { AppStore } from '@app/redux/openStore';

import type { Entry } from '../operation/entry';
import { subjectsOf } from '../outbox/operationOf';
import { recoverStrayPhotos } from '../outbox/recoverStrayPhotos';
import { insisting } from '../outbox/refusals';
import { selectFirstInLine, selectRefusedForRole } from '../outbox/selectors';
import { outboxUpdated } from '../outbox/slice';
import { openUplink } from './openUplink';
import { sendEntry } from './sendEntry';
import { type Attempt, senderStarted } from './slice';

const SHIPMENTS_AT_ONCE = 3;
const SENDER_SILENCE_MS = 20_000;

function dueTime(attempt: Attempt | undefined): number {
  if (!attempt?.setback) return 0;
  const { retryAt } = attempt.setback;
  // Further off than the whole delay: the clock has been set back.
  return retryAt - Date.now() > retryDelayMs(attempt.failures) ? 0 : retryAt;
}

/** Sends whatever is due whenever the store changes. Resolves once stopped, with nothing left under way. */
function drain(store: AppStore, stop: AbortSignal): Promise<void> {
  return new Promise(resolve => {
    const underWay = new Set<Entry>();
    const uplink = openUplink(store);
    let alarm: ReturnType<typeof setTimeout> | undefined;
    // Not from inside the listener, because sending dispatches too.
    const lookSoon = (): void => queueMicrotask(look);
    const unsubscribe = store.subscribe(lookSoon);

    function send(entry: Entry): void {
      underWay.add(entry);
      void store.dispatch(sendEntry(entry, uplink)).finally(() => {
        underWay.delete(entry);
        look();
      });
    }

    function look(): void {
      clearTimeout(alarm);
      if (stop.aborted) {
        unsubscribe();
        if (underWay.size === 0) resolve();
        return;
      }
      const state = store.getState();
      if (state.sync.reach !== 'online') return;
      const put = selectRefusedForRole(state).map(insisting);
      if (put.length > 0)
        return store.dispatch(everywhere(outboxUpdated({ put })));

      let nextDue = Infinity;
      for (const entry of selectFirstInLine(state)) {
        if (underWay.size >= SHIPMENTS_AT_ONCE) return;
        // By subject and not by id: an entry under way may have left the outbox already.
        const busy = [...underWay].flatMap(subjectsOf);
        if (subjectsOf(entry).some(id => busy.includes(id))) continue;
        const dueAt = dueTime(state.sync.attempts[entry.id]);
        if (dueAt <= Date.now()) send(entry);
        else nextDue = Math.min(nextDue, dueAt);
      }
      if (nextDue < Infinity) alarm = setTimeout(look, nextDue - Date.now());
    }

    stop.addEventListener('abort', lookSoon);
    look();
  });
}

/** Reports when something has been due for a while and no window has made any headway with it. */
function watchForSilence(store: AppStore, onSilence: () => void): () => void {
  let attemptsWhenDue: unknown;
  const timer = setInterval(() => {
    const state = store.getState();
    const { reach, attempts } = state.sync;
    const isDue =
      reach === 'online' &&
      selectFirstInLine(state).some(
        ({ id }) => dueTime(attempts[id]) <= Date.now(),
      );
    if (isDue && attempts === attemptsWhenDue) onSilence();
    attemptsWhenDue = isDue ? attempts : undefined;
  }, SENDER_SILENCE_MS);
  return () => clearInterval(timer);
}

/** Sends the entries in line until the returned function is called. One window sends at a time. */
export function startSending(store: AppStore): () => void {
  let wanted = true;
  /** Present while this window is the one that sends. */
  let turn: AbortController | undefined;

  async function send(): Promise<void> {
    if (!wanted) return;
    const { signal } = (turn = new AbortController());
    store.dispatch(everywhere(senderStarted()));
    // A stray file is still there at the next start, and must not hold up the rest now.
    await store.dispatch(recoverStrayPhotos()).catch(console.error);
    await drain(store, signal);
  }

  function askForTurn(steal: boolean): void {
    void store
      .dispatch((_dispatch, _getState, { device }) =>
        device.windows.withLock('send-outbox', send, { steal }),
      )
      .catch((error: Error) => {
        if (error.name !== 'AbortError') throw error;
        turn?.abort();
        turn = undefined;
        // The lock was taken from this window, so it asks again. If it had stolen the lock, its first request is still
        // waiting.
        if (!steal) askForTurn(false);
      });
  }

  askForTurn(false);
  // A phone's browser freezes a tab in the background, lock and all.
  const stopWatching = watchForSilence(store, () => turn ?? askForTurn(true));
  return () => {
    wanted = false;
    stopWatching();
    turn?.abort();
  };
}
