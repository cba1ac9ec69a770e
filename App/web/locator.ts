import type { Locator } from '@app/device';

const SILENCE_MS = 30_000;

export const locator: Locator = {
  watch(onFix) {
    const { geolocation } = navigator;
    let watchId: number;
    let silence: ReturnType<typeof setTimeout> | undefined;

    function stop(): void {
      clearTimeout(silence);
      geolocation.clearWatch(watchId);
    }

    function start(): void {
      watchId = geolocation.watchPosition(
        ({ coords: { latitude, longitude, accuracy } }) => {
          onFix({ latitude, longitude, accuracy });
          // A browser reports only changes, so it must be asked anew whether the device still stands there.
          clearTimeout(silence);
          silence = setTimeout(() => {
            stop();
            start();
          }, SILENCE_MS);
        },
        null,
        { enableHighAccuracy: true, maximumAge: 0 },
      );
    }

    start();
    return stop;
  },
};
