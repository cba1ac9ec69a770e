import type { Problem } from '@stowshot/data';

import type { Network } from '@app/device';
import type { AsyncThunk } from '@app/redux';
import type { AppStore } from '@app/redux/openStore';
import { problemOf } from '@app/utils/problemOf';

import { logged } from './log';
import { type Reach, reachFound } from './slice';

const ASK_AGAIN_MS = 5000;
/**
 * For so long after an upload's last progress, a silent health check is excused: on a weak link it queues behind the
 * upload.
 */
const UPLOAD_GRACE_MS = 40_000;

/** What is wrong with the server, if anything. A 4xx counts as healthy, since it shows that the server answers. */
function askServer(): AsyncThunk<Problem | undefined> {
  return async (_dispatch, getState, { backend }) => {
    async function faultOf(
      name: 'checkHealth' | 'getMe',
    ): Promise<Problem | undefined> {
      const problem = await backend()
        .call(name, {})
        .then(() => undefined, problemOf);
      return problem && problem.status >= 500 ? problem : undefined;
    }
    const fault = await faultOf('checkHealth');
    // A server whose disk is full is not healthy, but still serves all that needs no new file.
    const mayPartlyWork =
      fault?.code === 'unavailable' && getState().session.user;
    return mayPartlyWork && !(await faultOf('getMe')) ? undefined : fault;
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
  let headway = { attempts: store.getState().sync.attempts, at: 0 };

  const isUploading = (): boolean =>
    Date.now() - headway.at < UPLOAD_GRACE_MS &&
    Object.values(headway.attempts).some(({ progress }) => progress);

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
    if (question !== asking) return;
    const isExcused = problem?.code === 'unreachable' && isUploading();
    if (isExcused) conclude(store.getState().sync.reach, problem);
    else conclude(problem ? 'serverDown' : 'online', problem);
  }

  const unsubscribe = store.subscribe(() => {
    const { attempts, inDoubt } = store.getState().sync;
    if (attempts !== headway.attempts) headway = { attempts, at: Date.now() };
    if (inDoubt && !asking) void check();
  });
  const stopWatching = network.watch(isConnected => {
    connected = isConnected;
    if (connected && store.getState().sync.reach === 'offline') {
      store.dispatch(reachFound('online'));
      store.dispatch(logged({ what: 'connected' }));
    }
    void check();
  });
  return () => {
    unsubscribe();
    stopWatching();
    abandon();
  };
}
