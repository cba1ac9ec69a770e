import { PermissionsAndroid, Platform } from 'react-native';
import Geolocation, {
  type GeolocationResponse,
} from '@react-native-community/geolocation';

import type { Locator } from '@app/device';

type Watch = (
  onPosition: (position: GeolocationResponse) => void,
) => () => void;

const FRESH_MS = 10_000;
const INDOOR_INTERVAL_MS = 20_000;

/** A refusal, or no reception, only means photos without a location. */
const ignore = (): void => undefined;

const watchPrecisely: Watch = onPosition => {
  const watchId = Geolocation.watchPosition(onPosition, ignore, {
    enableHighAccuracy: true,
    // Otherwise a phone that stays within 100 m is never heard from again.
    distanceFilter: 0,
  });
  return () => Geolocation.clearWatch(watchId);
};

/** iOS starts with the last position that it knows, however old, and gives an invalid one a negative accuracy. */
const watchOnIos: Watch = onPosition =>
  watchPrecisely(position => {
    const age = Math.abs(Date.now() - position.timestamp);
    if (age < FRESH_MS && position.coords.accuracy >= 0) onPosition(position);
  });

/** On Android the precise watch is GPS alone, which is silent under a roof. Wi-Fi and masts then stand in. */
const watchGpsAndNetwork: Watch = onPosition => {
  let hasGps = false;
  const stopGps = watchPrecisely(position => {
    hasGps = true;
    onPosition(position);
  });

  function askNetworkIfIndoors(): void {
    if (!hasGps)
      Geolocation.getCurrentPosition(
        position => {
          if (!hasGps) onPosition(position);
        },
        ignore,
        // Not 0, because on a phone whose clock is slow, a remembered position has a negative age and would be
        // accepted.
        { maximumAge: Number.MIN_SAFE_INTEGER, timeout: INDOOR_INTERVAL_MS },
      );
    hasGps = false;
  }

  askNetworkIfIndoors();
  const timer = setInterval(askNetworkIfIndoors, INDOOR_INTERVAL_MS);
  return () => {
    clearInterval(timer);
    stopGps();
  };
};

async function askAndroid(): Promise<void> {
  Geolocation.setRNConfiguration({
    // The system's own, so that a phone needs no Google Play services.
    locationProvider: 'android',
    // The library would ask again at every request.
    skipPermissionRequests: true,
  });
  await PermissionsAndroid.requestMultiple([
    'android.permission.ACCESS_FINE_LOCATION',
    'android.permission.ACCESS_COARSE_LOCATION',
  ]);
}

let androidAnswer: Promise<void> | undefined;

const watchOnAndroid: Watch = onPosition => {
  androidAnswer ??= askAndroid().catch(ignore);
  let isWanted = true;
  let stop = ignore;
  void androidAnswer.then(() => {
    if (isWanted) stop = watchGpsAndNetwork(onPosition);
  });
  return () => {
    isWanted = false;
    stop();
  };
};

export const locator: Locator = {
  watch(onFix) {
    const watch = Platform.OS === 'android' ? watchOnAndroid : watchOnIos;
    return watch(({ coords: { latitude, longitude, accuracy } }) =>
      onFix({ latitude, longitude, accuracy }),
    );
  },
};
