import { connectionState } from '../system/network';

export default {
  configure() {},
  getCurrentState: async () => connectionState(),
  addListener() {},
  removeListeners() {},
};
