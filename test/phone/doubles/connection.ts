// netinfo's native half as on Android, which adds its own verdict on whether the Internet can be reached.
import { setImmediate } from 'node:timers/promises';

import { DeviceEventEmitter } from 'react-native';

let state = { type: 'wifi', isConnected: true, isInternetReachable: true };

export const netInfoModule = {
  configure() {},
  addListener() {},
  removeListeners() {},
  getCurrentState: async () => state,
};

export function changeConnection(change) {
  state = { ...state, ...change };
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);
}

/** Answers netinfo's probe. Like a real reply it takes a moment, or netinfo could not cancel a probe. */
export function answerProbes(body = '{"status":"ok"}') {
  return jest
    .spyOn(globalThis, 'fetch')
    .mockImplementation(() => setImmediate(new Response(body)));
}
