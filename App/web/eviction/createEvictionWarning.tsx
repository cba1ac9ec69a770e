import { type ReactElement, useEffect, useState } from 'react';

import { Banner } from '@app/components/Banner';
import { notifyOfError } from '@app/components/Notice';

import { createWatched } from '../createWatched';
import { watchPersistence } from './persistence';

/** Chromium's offer to install the site, which TypeScript's DOM types leave out. It can be shown once. */
interface InstallOffer extends Event {
  prompt(): Promise<unknown>;
}

/** Only Apple's browsers have `standalone`, which is true in an installed site. A Mac has no touch screen. */
const isTabOnIos = (): boolean =>
  'standalone' in navigator &&
  !navigator.standalone &&
  navigator.maxTouchPoints > 0;

/** Call it as the page starts, because that is when a browser offers to install the site. */
export function createEvictionWarning(): () => ReactElement | null {
  const [useOffer, setOffer] = createWatched<InstallOffer | null>(null);
  addEventListener('beforeinstallprompt', event =>
    setOffer(event as InstallOffer),
  );
  addEventListener('appinstalled', () => setOffer(null));

  function install(offer: InstallOffer): void {
    setOffer(null);
    offer.prompt().catch(notifyOfError);
  }

  return function EvictionWarning() {
    const offer = useOffer();
    const [promised, setPromised] = useState<boolean>();
    useEffect(() => {
      const watching = new AbortController();
      watchPersistence(setPromised, watching.signal);
      return () => watching.abort();
    }, []);

    if (promised !== false) return null;
    return (
      <>
        <Banner
          inset
          tone="waiting"
          icon="alert-outline"
          title="This browser may erase waiting photos"
          message="That can happen when space runs short, after a week without a visit, or when a private window closes. If they cannot be sent soon, save them to the device."
        />
        {offer && (
          <Banner
            inset
            icon="tray-arrow-down"
            message="Waiting photos are safer once Stowshot is installed."
            action={{ label: 'Install', onPress: () => install(offer) }}
          />
        )}
        {isTabOnIos() && (
          <Banner
            inset
            icon="tray-arrow-down"
            title="New photos are safer on the Home Screen"
            message="Tap Share, then Add to Home Screen, and sign in there. The photos that wait here do not move with it, so send them from this browser."
          />
        )}
      </>
    );
  };
}
