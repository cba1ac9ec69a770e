import type { CameraDevice } from 'react-native-vision-camera';

import { i18n } from '@stowshot/data';

import type { Lens } from '@app/device';

/** A lens is reached by opening a device at a zoom. */
export interface PhoneLens extends Lens {
  device: CameraDevice;
  zoom: number;
}

function lens(device: CameraDevice, zoom: number, label: string): PhoneLens {
  return { id: `${device.id}@${zoom}`, label, device, zoom };
}

const times = (factor: number): string =>
  `${i18n.number(factor, { maximumFractionDigits: 1 })}×`;

const isUltraWide = (device: CameraDevice): boolean =>
  device.type === 'ultra-wide-angle';

/**
 * The lenses to offer, widest first. The library's own choice goes by the types of a device's parts,
 * which Android does not tell, and so passes over the device that holds the ultra-wide lens.
 */
export function lensesOf(devices: CameraDevice[]): PhoneLens[] {
  const back = devices.filter(device => device.position === 'back');

  // iOS joins the lenses in one device, and counts its zoom from the ultra-wide.
  const joined = back.find(device => device.physicalDevices.some(isUltraWide));
  if (joined) {
    const [mainZoom = 1] = joined.zoomLensSwitchFactors;
    return [joined.minZoom, ...joined.zoomLensSwitchFactors].map(zoom =>
      lens(joined, zoom, times(zoom / mainZoom)),
    );
  }

  const main =
    back.find(device => !isUltraWide(device) && device.type !== 'telephoto') ??
    devices[0];
  if (!main) return [];
  const mainLens = lens(main, 1, times(1));

  // Android counts from the main lens: the ultra-wide is either a zoom below 1 or a device of its own.
  if (main.minZoom > 0 && main.minZoom < 1)
    return [lens(main, main.minZoom, times(main.minZoom)), mainLens];
  const separate = back.find(isUltraWide);
  return separate
    ? [
        lens(separate, 1, i18n.t({ id: 'Wide [a lens]', message: 'Wide' })),
        mainLens,
      ]
    : [mainLens];
}
