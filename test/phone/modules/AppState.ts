import { appState } from '../system/life-cycle';

export default {
  getConstants: () => ({ initialAppState: appState }),
  getCurrentAppState: answer => answer({ app_state: appState }),
  addListener() {},
  removeListeners() {},
};
