// netinfo's native half as on Android, which adds its own verdict on whether the Internet can be reached.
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
