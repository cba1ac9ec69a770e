// Runs outside Jest's sandbox, where `fetch` is still Node's. Tests reach what it offers through support/server.ts.
import { fork } from 'node:child_process';

import ReactNativeEnvironment from '@react-native/jest-preset/jest/react-native-env.js';
import { memoize, once } from 'es-toolkit';
import { tsImport } from 'tsx/esm/api';

/** One server for every test file on both platforms. It stops when Jest has gone. */
function startServer() {
  const child = fork(new URL('support/serve.ts', import.meta.url), {
    execArgv: ['--import', 'tsx'],
  });
  return new Promise((resolve, reject) => {
    child.once('exit', () => reject(new Error('The server did not start')));
    child.once('message', url => {
      child.unref();
      child.channel.unref();
      resolve(url);
    });
  });
}

const outside = {
  serverUrl: once(startServer),
  load: memoize(path => tsImport(`../../${path}`, import.meta.url)),
};

export default class PhoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.outside = outside;
  }
}
