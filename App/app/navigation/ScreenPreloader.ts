import { useEffect } from 'react';

import { useIsShared, useRecordsLoaded } from '@app/data';
import { useStoreSelector } from '@app/redux';

import { accessOf, type Standing } from './access';
import { SCREENS } from './screens';
import { TABS } from './tabs';

/** Leaves the connection to the screen's own fonts and photos. */
const HEAD_START_MS = 500;

/** Fetches a role's screens while there is signal; one at a time, so that the screen being opened never waits long. */
async function preloadScreens(
  member: Standing,
  isShared: boolean,
): Promise<void> {
  const open = Object.values(SCREENS).filter(
    ({ audience }) => accessOf(member, isShared, audience) === 'open',
  );
  const locks = Object.values(SCREENS).filter(
    ({ audience }) => isShared && audience === 'locked',
  );
  const entries = [...locks, ...Object.values(TABS), ...open, SCREENS.SignIn];
  for (const { component } of entries) await component.preload();
}

/** Goes beside a screen. Fetches the other screens once that one is drawn and the device has its records. */
export function ScreenPreloader(): null {
  const isShared = useIsShared();
  const loaded = useRecordsLoaded();
  // A shared device has its workers' role, and so is ready for them while it is still locked.
  const { orgId, role } = useStoreSelector(state => state.session.user) ?? {};

  useEffect(() => {
    if (!orgId || !role || !loaded) return;
    // A screen that cannot be fetched says so when it is opened.
    const timer = setTimeout(
      () => void preloadScreens({ orgId, role }, isShared).catch(() => {}),
      HEAD_START_MS,
    );
    return () => clearTimeout(timer);
  }, [orgId, role, isShared, loaded]);

  return null;
}
