import { AppState } from 'react-native';

import { type AsyncThunk, everywhere } from '@app/redux';
import type { AppStore } from '@app/redux/openStore';
import { problemOf } from '@app/utils/problemOf';

import { deliverSignOut } from '../session/actions';
import { awaitChanges, pullChanges } from './pullChanges';
import { retryRequested } from './slice';

/** The pause between pulls, when the server holds no request open for news. */
const PULL_EVERY_MS = 4000;
/** Lets the server answer the other devices first, and a stream of changes come in batches. */
const HOLD_AGAIN_AFTER_MS = 250;
const SIGN_OUT_EVERY_MS = 10_000;

/** Makes a function that starts the work, or joins it if it is under way. */
function roundOf<Result>(
  { dispatch }: AppStore,
  work: AsyncThunk<Result>,
): () => Promise<Result> {
  let underWay: Promise<Result> | undefined;
  return () =>
    (underWay ??= dispatch(work).finally(() => (underWay = undefined)));
}

function pause(milliseconds: number, signal: AbortSignal): Promise<void> {
  return new Promise(resolve => {
    const timer = setTimeout(end, milliseconds);
    function end(): void {
      clearTimeout(timer);
      signal.removeEventListener('abort', end);
      resolve();
    }
    signal.addEventListener('abort', end);
  });
}

/**
 * Pulls, and then waits for news for as long as that works. Links and proxies cut a silent connection, so only the
 * pull that follows tells whether anything is wrong.
 */
async function follow(
  { dispatch }: AppStore,
  pull: () => Promise<boolean>,
  signal: AbortSignal,
): Promise<void> {
  // A browser's windows share six connections, so one of them waits. It passes the news on, and the others poll.
  let hasTurn = false;
  const stopped = new Promise(resolve =>
    signal.addEventListener('abort', resolve),
  );
  void dispatch((_dispatch, _getState, { device }) =>
    device.windows.withLock('await-changes', () => {
      hasTurn = true;
      return stopped;
    }),
  );

  while (!signal.aborted) {
    const nextPull = pause(PULL_EVERY_MS, signal);
    let canWait = await pull();
    while (canWait && hasTurn && !signal.aborted) {
      canWait = await dispatch(awaitChanges(signal));
      if (canWait) await pause(HOLD_AGAIN_AFTER_MS, signal);
    }
    await nextPull;
  }
}

/** Pulls now, and follows the feed while the app is in view, until the returned function is called. */
export function startPulling(store: AppStore): () => void {
  const pull = roundOf(store, pullChanges());
  let following: AbortController | undefined;
  function followAfresh(): void {
    following?.abort();
    following = new AbortController();
    void follow(store, pull, following.signal);
  }

  if (AppState.currentState === 'background') void pull();
  else followAfresh();
  const watch = AppState.addEventListener('change', state => {
    if (state === 'background') following?.abort();
    if (state !== 'active') return;
    store.dispatch(everywhere(retryRequested()));
    followAfresh();
  });
  return () => {
    following?.abort();
    watch.remove();
  };
}

/** Tries to tell the server of a sign-out until the returned function is called. */
export function startTellingOfSignOut(store: AppStore): () => void {
  const deliver = roundOf(store, deliverSignOut());
  const tell = (): void => void deliver().catch(problemOf);
  tell();
  const timer = setInterval(tell, SIGN_OUT_EVERY_MS);
  return () => clearInterval(timer);
}
