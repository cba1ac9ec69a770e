import {
  AppRegistry,
  Linking,
  PermissionsAndroid,
  Platform,
} from 'react-native';
import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';

import type { Power } from '@app/device';

import Background from './specs/NativeBackground';

const ANDROID_13 = 33;

// SendingService.kt starts and ends this task. It has no work: Android runs the app's timers for as long as it lasts.
AppRegistry.registerHeadlessTask(
  'KeepTimersRunning',
  () => () => new Promise(() => undefined),
);

async function askToShowNotice(): Promise<void> {
  if (Platform.OS !== 'android' || Platform.Version < ANDROID_13) return;
  // A link may open the camera, and Android refuses one question while it shows another.
  if (await Linking.getInitialURL()) return;
  await PermissionsAndroid.request('android.permission.POST_NOTIFICATIONS');
}

/** The library has one switch for the whole app. */
let screenHolders = 0;

export const power: Power = {
  keepScreenOn() {
    screenHolders += 1;
    activateKeepAwake();
    return () => {
      screenHolders -= 1;
      if (screenHolders === 0) deactivateKeepAwake();
    };
  },

  // After a refusal the outbox still goes out while the app is open.
  background: {
    keepRunning: notice =>
      void Background.keepRunning(notice).catch(() => undefined),
    letSleep: () => Background.letSleep(),
    askToShowNotice: () => void askToShowNotice().catch(() => undefined),
  },
};
