// The app's own native module, with the system behind it: Android's foreground service, or iOS's background time.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { AppRegistry } from 'react-native';

import { appState, keepRunning } from '../system/life-cycle';
import { dropRequests } from '../system/network';
import { isAndroid } from '../system/platform';

const SERVICE = join(
  __dirname,
  '../../../App/android/app/src/main/java/com/stowshot/app/SendingService.kt',
);
const [, TASK] = /TASK = "(\w+)"/.exec(readFileSync(SERVICE, 'utf8'));

/** Present while the app may run out of view. Only Android shows the notice. */
export let grant;

export function reset() {
  grant?.end();
  grant = undefined;
}

/** As iOS does after half a minute, and Android 15 after six hours. JavaScript is not told. */
export function runOutOfTime() {
  reset();
  dropRequests();
}

export default {
  async keepRunning(notice) {
    if (!grant) {
      if (appState === 'background') throw new Error('refused');
      // React Native warns if the app has not registered the task.
      if (isAndroid) AppRegistry.startHeadlessTask(1, TASK, {});
      grant = { end: keepRunning() };
    }
    grant.notice = notice;
  },
  letSleep: reset,
};
