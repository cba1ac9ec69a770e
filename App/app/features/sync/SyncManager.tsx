import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'react-redux';

import { problemOf } from '@app/data/problemOf';
import { useDevice } from '@app/device';
import { deliverSignOut } from '@app/features/session/actions';
import { everywhere, useStoreSelector } from '@app/redux';
import type { AppStore } from '@app/redux/openStore';

import { pullChanges } from './pull';
import { connectionChanged, retryRequested } from './slice';
import { startSending } from './startSending';

const PULL_EVERY_MS = 4000;
const SIGN_OUT_EVERY_MS = 10_000;

/** Pulls now, and then again and again while the app is in view, until the returned function is called. */
function startPulling({ dispatch }: AppStore): () => void {
  let pulling = false;
  function pull(): void {
    if (pulling) return;
    pulling = true;
    // A failure needs no notice: the next round tries again.
    void dispatch(pullChanges())
      .catch(problemOf)
      .finally(() => (pulling = false));
  }

  pull();
  const timer = setInterval(
    () => AppState.currentState !== 'background' && pull(),
    PULL_EVERY_MS,
  );
  const opening = AppState.addEventListener('change', state => {
    if (state !== 'active') return;
    dispatch(everywhere(retryRequested()));
    pull();
  });
  return () => {
    clearInterval(timer);
    opening.remove();
  };
}

/** Draws nothing. Keeps the device and the server in step for as long as it is mounted. */
export function SyncManager(): null {
  const store = useStore() as AppStore;
  const { network } = useDevice();
  const { serverUrl, user, ending } = useStoreSelector(state => state.session);
  const online = useStoreSelector(state => state.sync.online);
  const memberId = user?.orgId ? user.id : null;

  useEffect(() => {
    if (serverUrl)
      return network.watch(serverUrl, reachable =>
        store.dispatch(connectionChanged(reachable)),
      );
  }, [network, serverUrl, store]);

  useEffect(() => {
    if (memberId) return startSending(store);
  }, [memberId, store]);

  useEffect(() => {
    if (memberId && online) return startPulling(store);
  }, [memberId, online, store]);

  useEffect(() => {
    if (ending !== 'requested' || !online) return;
    const tell = (): void =>
      void store.dispatch(deliverSignOut()).catch(problemOf);
    tell();
    const timer = setInterval(tell, SIGN_OUT_EVERY_MS);
    return () => clearInterval(timer);
  }, [ending, online, store]);

  return null;
}
