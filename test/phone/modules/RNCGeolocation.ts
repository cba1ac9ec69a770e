// @react-native-community/geolocation, with the system's location service behind it.
import { emit } from '../system/modules';
import { isAndroid } from '../system/platform';

/** What the phone can know of where it is. Each of the positions may be missing. */
export const surroundings = {
  isAllowed: true,
  gps: null,
  network: null,
  remembered: null,
};
export let isObserving = false;

export function reset() {
  Object.assign(surroundings, {
    isAllowed: true,
    gps: null,
    network: null,
    remembered: null,
  });
  isObserving = false;
}

const HOUR = 3_600_000;
const REFUSAL = { code: 1, message: 'Location permission was not granted.' };
const positionAt = (coords, age = 0) => ({
  coords,
  timestamp: Date.now() - age,
});

function observe() {
  const { isAllowed, gps, network, remembered } = surroundings;
  if (!isAllowed) return emit('geolocationError', REFUSAL);
  if (remembered && !isAndroid)
    emit('geolocationDidChange', positionAt(remembered, HOUR));
  const found = isAndroid ? gps : (gps ?? network);
  if (found) emit('geolocationDidChange', positionAt(found));
}

export default {
  setConfiguration() {},
  startObserving() {
    isObserving = true;
    // The library listens only after this call.
    queueMicrotask(observe);
  },
  stopObserving() {
    isObserving = false;
  },
  getCurrentPosition({ maximumAge = Infinity }, succeed, fail) {
    const { isAllowed, network, remembered } = surroundings;
    if (!isAllowed) fail(REFUSAL);
    // The library takes the age by the phone's own clock, which may be days slow.
    else if (remembered && -72 * HOUR < maximumAge)
      succeed(positionAt(remembered, -72 * HOUR));
    else if (network) succeed(positionAt(network));
  },
  addListener() {},
  removeListeners() {},
};
