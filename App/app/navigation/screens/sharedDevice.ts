import { i18n } from '@stowshot/data';

import { lazyScreen } from '../lazyScreen';
import type { ScreenTable } from './table';

/** A locked shared device starts on the first of these. */
export const SHARED_DEVICE_SCREENS = {
  WhoIsWorking: {
    path: 'who',
    title: () => i18n.t('Who is working?'),
    audience: 'locked',
    component: lazyScreen(
      async () =>
        (await import('@app/features/whoIsWorking/screens/WhoIsWorkingScreen'))
          .WhoIsWorkingScreen,
    ),
  },
  EnterPin: {
    path: 'who/:workerId/pin',
    title: () => i18n.t('PIN'),
    audience: 'locked',
    parent: 'WhoIsWorking',
    component: lazyScreen(
      async () =>
        (await import('@app/features/whoIsWorking/screens/EnterPinScreen'))
          .EnterPinScreen,
    ),
  },
  AdminVisit: {
    path: 'who/admin',
    title: () => i18n.t('Admin sign-in'),
    audience: 'locked',
    parent: 'WhoIsWorking',
    component: lazyScreen(
      async () =>
        (await import('@app/features/whoIsWorking/screens/AdminVisitScreen'))
          .AdminVisitScreen,
    ),
  },
  Enrol: {
    path: 'enrol',
    title: () => i18n.t('Shared device'),
    audience: 'anyone',
    component: lazyScreen(
      async () =>
        (await import('@app/features/whoIsWorking/screens/EnrolScreen'))
          .EnrolScreen,
    ),
  },
  ChangePin: {
    path: 'settings/pin',
    title: () => i18n.t('Change PIN'),
    audience: 'worker',
    parent: 'Settings',
    component: lazyScreen(
      async () =>
        (await import('@app/features/settings/screens/ChangePinScreen'))
          .ChangePinScreen,
    ),
  },
} satisfies Partial<ScreenTable>;
