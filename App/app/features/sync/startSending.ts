import { type Entry, subjectsOf } from '@app/features/outbox/entry';
import { recoverStrayPhotos } from '@app/features/outbox/keepPhoto';
import { selectFirstInLine } from '@app/features/outbox/selectors';
import { everywhere } from '@app/redux';
import type { AppStore } from '@app/redux/openStore';

import { sendEntry } from './sendEntry';
import { senderStarted } from './slice';

const SHIPMENTS_AT_ONCE = 3;

/** Sends whatever is due whenever the store changes. Resolves once stopped, with nothing left under way. */
function drain(store: AppStore, stop: AbortSignal): Promise<void> {
  return new Promise(resolve => {
    const underWay = new Set<Entry>();
    let alarm: ReturnType<typeof setTimeout> | undefined;
    // Not from inside the listener, because sending dispatches too.
    const lookSoon = (): void => queueMicrotask(look);
    const unsubscribe = store.subscribe(lookSoon);

    function send(entry: Entry): void {
      underWay.add(entry);
      void store.dispatch(sendEntry(entry)).finally(() => {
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
      if (!state.sync.online) return;

      let nextDue = Infinity;
      for (const entry of selectFirstInLine(state)) {
        if (underWay.size >= SHIPMENTS_AT_ONCE) return;
        // By subject and not by id: an entry under way may have left the outbox already.
        const busy = [...underWay].flatMap(subjectsOf);
        if (subjectsOf(entry).some(id => busy.includes(id))) continue;
        const dueAt = state.sync.attempts[entry.id]?.setback?.retryAt ?? 0;
        if (dueAt <= Date.now()) send(entry);
        else nextDue = Math.min(nextDue, dueAt);
      }
      if (nextDue < Infinity) alarm = setTimeout(look, nextDue - Date.now());
    }

    stop.addEventListener('abort', lookSoon);
    look();
  });
}

/** Drains the signed-in person's outbox until the returned function is called. One window sends at a time. */
export function startSending(store: AppStore): () => void {
  const stop = new AbortController();
  void store.dispatch((dispatch, _getState, { device }) =>
    device.windows.withLock('send-outbox', async () => {
      if (stop.signal.aborted) return;
      dispatch(everywhere(senderStarted()));
      // A stray file is still there at the next start, and must not hold up the rest now.
      await dispatch(recoverStrayPhotos()).catch(console.error);
      await drain(store, stop.signal);
    }),
  );
  return () => stop.abort();
}
