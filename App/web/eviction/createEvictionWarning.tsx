import { type ReactElement, useEffect, useState } from 'react';

import { i18n } from '@stowshot/data';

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
          title={i18n.t('This browser may erase waiting photos')}
          message={i18n.t(
            'That can happen when space runs short, after a week without a visit, or when a private window closes. If they cannot be sent soon, save them to the device.',
          )}
        />
        {offer && (
          <Banner
            inset
            icon="tray-arrow-down"
            message={i18n.t(
              'Waiting photos are safer once Stowshot is installed.',
            )}
            action={{ label: i18n.t('Install'), onPress: () => install(offer) }}
          />
        )}
        {isTabOnIos() && (
          <Banner
            inset
            icon="tray-arrow-down"
            title={i18n.t('New photos are safer on the Home Screen')}
            message={i18n.t(
              'Tap Share, then Add to Home Screen, and sign in there. The photos that wait here do not move with it, so send them from this browser.',
            )}
          />
        )}
      </>
    );
  };
}
