import type { Problem } from '@stowshot/data';

import type { Network } from '@app/device';
import type { AsyncThunk } from '@app/redux';
import type { AppStore } from '@app/redux/openStore';
import { problemOf } from '@app/utils/problemOf';

import { logged } from './log';
import { type Reach, reachFound } from './slice';

const ASK_AGAIN_MS = 5000;

/** What is wrong with the server, if anything. One that refuses the question is answering. */
function askServer(): AsyncThunk<Problem | undefined> {
  return async (_dispatch, _getState, { backend }) => {
    const problem = await backend()
      .call('checkHealth', {})
      .then(() => undefined, problemOf);
    return problem && problem.status >= 500 ? problem : undefined;
  };
}

/**
 * Keeps track of who is down, the device's connection or the server, until the returned function is called.
 * The server is asked when the network changes, when it is in doubt, and for as long as it is down.
 */
export function watchReach(store: AppStore, network: Network): () => void {
  let connected = true;
  /** The question whose answer counts. A change of network makes an earlier one worthless. */
  let asking: Promise<unknown> | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function abandon(): void {
    clearTimeout(timer);
    asking = undefined;
  }

  function conclude(reach: Reach, problem?: Problem): void {
    const changed = reach !== store.getState().sync.reach;
    abandon();
    store.dispatch(reachFound(reach));
    if (changed) store.dispatch(logged({ what: reach, problem }));
    if (problem) timer = setTimeout(() => void check(), ASK_AGAIN_MS);
  }

  async function check(): Promise<void> {
    if (!connected) return conclude('offline');
    abandon();
    const question = (asking = store.dispatch(askServer()));
    const problem = await question;
    if (question === asking)
      conclude(problem ? 'serverDown' : 'online', problem);
  }

  const unsubscribe = store.subscribe(() => {
    if (store.getState().sync.inDoubt && !asking) void check();
  });
  const stopWatching = network.watch(isConnected => {
    connected = isConnected;
    void check();
  });
  return () => {
    unsubscribe();
    stopWatching();
    abandon();
  };
}
