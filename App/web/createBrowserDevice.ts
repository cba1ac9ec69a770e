import { SESSION_COOKIES } from '@stowshot/data';

import type { Device } from '@app/device';

import { network } from '../common/network';
import { createCamera } from './camera';
import { copyComingText } from './clipboard';
import { documents } from './documents';
import { createEvictionWarning } from './eviction/createEvictionWarning';
import { gallery } from './gallery';
import { languages } from './languages';
import { locator } from './locator';
import { NoticeHost } from './NoticeHost';
import { photoCache } from './photoCache';
import { photoFiles } from './photoFiles';
import { power } from './power';
import { recognition } from './recognition';
import { createScreenFocus } from './screenFocus';
import { stopwatch } from './stopwatch';
import { createBrowserStorage } from './storage';
import { watchActivity } from './watchActivity';
import { watchKeys } from './watchKeys';
import { createBrowserWindows } from './windows';

/** Milliseconds on, off and on again. */
const VIBRATIONS = {
  shutter: [20],
  success: [15, 60, 15],
  error: [60, 60, 60],
};

export function createBrowserDevice(): Device {
  return {
    camera: createCamera(),
    documents,
    gallery,
    languages,
    locator,
    network,
    photoCache,
    photoFiles,
    power,
    recognition,
    stopwatch,
    storage: createBrowserStorage(),
    windows: createBrowserWindows(),
    NoticeHost,
    EvictionWarning: createEvictionWarning(),
    fixedServerUrl: location.origin,
    spoilCookies() {
      const { tail, path } = SESSION_COOKIES;
      // eslint-disable-next-line lingui/no-unlocalized-strings -- a cookie
      document.cookie = `${tail}=; path=${path}; max-age=0`;
    },
    askBeforeClosing() {
      const ask = (event: Event): void => event.preventDefault();
      addEventListener('beforeunload', ask);
      return () => removeEventListener('beforeunload', ask);
    },
    watchKeys,
    watchActivity,
    focusScreen: createScreenFocus(),
    copyText: text => navigator.clipboard.writeText(text),
    copyComingText,
    // Safari and Firefox cannot vibrate.
    vibrate: feel => navigator.vibrate?.(VIBRATIONS[feel]),
  };
}
