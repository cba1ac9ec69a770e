import { AppState } from 'react-native';

import { type AsyncThunk, everywhere } from '@app/redux';
import type { AppStore } from '@app/redux/openStore';
import { problemOf } from '@app/utils/problemOf';

import { deliverSignOut } from '../session/actions';
import { pullChanges } from './pullChanges';
import { retryRequested } from './slice';

const PULL_EVERY_MS = 4000;
const SIGN_OUT_EVERY_MS = 10_000;

/** Makes a function that starts the work unless it is under way. After a failure, the next round tries again. */
function roundOf({ dispatch }: AppStore, work: AsyncThunk): () => void {
  let underWay: Promise<unknown> | undefined;
  return () => {
    underWay ??= dispatch(work)
      .catch(problemOf)
      .finally(() => (underWay = undefined));
  };
}

/** Pulls now, and then again and again while the app is in view, until the returned function is called. */
export function startPulling(store: AppStore): () => void {
  const pull = roundOf(store, pullChanges());
  pull();
  const timer = setInterval(
    () => AppState.currentState !== 'background' && pull(),
    PULL_EVERY_MS,
  );
  const opening = AppState.addEventListener('change', state => {
    if (state !== 'active') return;
    store.dispatch(everywhere(retryRequested()));
    pull();
  });
  return () => {
    clearInterval(timer);
    opening.remove();
  };
}

/** Tries to tell the server of a sign-out until the returned function is called. */
export function startTellingOfSignOut(store: AppStore): () => void {
  const tell = roundOf(store, deliverSignOut());
  tell();
  const timer = setInterval(tell, SIGN_OUT_EVERY_MS);
  return () => clearInterval(timer);
}
