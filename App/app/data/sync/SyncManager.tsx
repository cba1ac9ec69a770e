import { useEffect } from 'react';
import { useStore } from 'react-redux';

import { useDevice } from '@app/device';
import { useStoreSelector } from '@app/redux';
import type { AppStore } from '@app/redux/openStore';

import { startPulling, startTellingOfSignOut } from './polling';
import { startSending } from './startSending';
import { watchReach } from './watchReach';

/** Draws nothing. Keeps the device and the server in step for as long as it is mounted. */
export function SyncManager(): null {
  const store = useStore() as AppStore;
  const { network } = useDevice();
  const { serverUrl, user, ending } = useStoreSelector(state => state.session);
  const online = useStoreSelector(state => state.sync.reach === 'online');
  const memberId = user?.orgId ? user.id : null;

  useEffect(() => {
    if (serverUrl) return watchReach(store, network);
  }, [network, serverUrl, store]);

  useEffect(() => {
    if (memberId) return startSending(store);
  }, [memberId, store]);

  useEffect(() => {
    if (memberId && online) return startPulling(store);
  }, [memberId, online, store]);

  useEffect(() => {
    if (ending === 'requested' && online) return startTellingOfSignOut(store);
  }, [ending, online, store]);

  return null;
}
