// Runs outside Jest's sandbox, where `fetch` is still Node's. Tests reach what it offers through support/server.ts.
import ReactNativeEnvironment from '@react-native/jest-preset/jest/react-native-env.js';
import { memoize } from 'es-toolkit';
import { tsImport } from 'tsx/esm/api';

const outside = {
  serverUrl: process.env.PHONE_SERVER_URL,
  load: memoize(path => tsImport(`../../${path}`, import.meta.url)),
};

export default class PhoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.outside = outside;
  }
}
