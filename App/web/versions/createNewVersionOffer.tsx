import { type ReactElement, useEffect, useRef, useTransition } from 'react';
import { registerSW } from 'virtual:pwa-register';

import { notifyOfError } from '@app/components/Notice';

import { createWatched } from '../createWatched';
import { NewVersionBar } from './NewVersionBar';
import { countThisTab } from './openTabs';
import { photosSaved } from './photosSaved';
import { dropEarlierFiles, switchVersion } from './switchVersion';

const LOOK_EVERY_MS = 60 * 60_000;

/** A browser looks for a new version only when a page loads, and a tab can stay open for weeks. */
function keepLooking(registration: ServiceWorkerRegistration): void {
  function look(): void {
    // Without a connection, the next look will do.
    if (!document.hidden) registration.update().catch(() => undefined);
  }
  setInterval(look, LOOK_EVERY_MS);
  document.addEventListener('visibilitychange', look);
}

/** Installs the service worker, and gives the bar that offers each later version. Only its button reloads the page. */
export function createNewVersionOffer(): () => ReactElement | null {
  const [useIsReady, setIsReady] = createWatched(false);
  const skipWaiting = registerSW({
    onNeedRefresh: () => setIsReady(true),
    // Without this, the plugin reloads every tab as soon as one of them switches.
    onNeedReload: () => setIsReady(true),
    onRegisteredSW: (_url, registration) =>
      registration && keepLooking(registration),
  });
  countThisTab().then(dropEarlierFiles).catch(console.warn);

  return function NewVersionOffer() {
    const [busy, start] = useTransition();
    const onShow = useRef(false);
    useEffect(() => {
      onShow.current = true;
      return () => void (onShow.current = false);
    }, []);

    async function reload(): Promise<void> {
      await switchVersion(skipWaiting);
      await photosSaved();
      // Meanwhile the person may have opened a form or the camera.
      if (onShow.current) location.reload();
    }

    return useIsReady() ? (
      <NewVersionBar
        busy={busy}
        onReload={() => start(() => reload().catch(notifyOfError))}
      />
    ) : null;
  };
}
