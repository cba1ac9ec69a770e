import { ACCOUNT_SCREENS } from './accounts';
import { SETTINGS_SCREENS } from './settings';
import { SHARED_DEVICE_SCREENS } from './sharedDevice';
import type { ScreenName, ScreenTable } from './table';
import { WORK_SCREENS } from './work';

export type { Audience, ScreenName } from './table';

/** Every screen but the tabs. */
export const SCREENS: ScreenTable = {
  ...ACCOUNT_SCREENS,
  ...WORK_SCREENS,
  ...SETTINGS_SCREENS,
  ...SHARED_DEVICE_SCREENS,
};

export const SCREEN_NAMES = Object.keys(SCREENS) as ScreenName[];
