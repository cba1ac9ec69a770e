import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import { trigger } from 'react-native-haptic-feedback';

import type { Device } from '@app/device';

import { network } from '../common/network';
import { camera } from './camera/camera';
import { documents } from './documents/documents';
import { gallery } from './gallery';
import { languages } from './languages';
import { locator } from './locator';
import { NoticeHost } from './NoticeHost';
import { photoCache } from './photoCache';
import { photoFiles } from './photoFiles';
import { power } from './power';
import { recognition } from './recognition/recognition';
import { secrets } from './secrets';
import { stopwatch } from './stopwatch';
import { windows } from './windows';

const HAPTICS = {
  shutter: 'impactMedium',
  success: 'notificationSuccess',
  error: 'notificationError',
} as const;

export const device: Device = {
  camera,
  documents,
  gallery,
  languages,
  locator,
  network,
  photoCache,
  photoFiles,
  power,
  recognition,
  secrets,
  stopwatch,
  storage: createAsyncStorage('stowshot'),
  windows,
  NoticeHost,
  copyText: text => Promise.resolve(Clipboard.setString(text)),
  vibrate: feel => trigger(HAPTICS[feel]),
};
