import type { Lens } from '@app/device';

export interface CameraInfo {
  deviceId: string;
  label: string;
  facesBack: boolean;
}

// A browser gives no focal lengths, so the names are all there is to go by.
const ULTRA_WIDE = /ultra/i;
const TELEPHOTO = /t[eé]l[eé]/i;
/** An iPhone also lists each combination of its lenses as a camera. */
const COMBINED = /dual|triple/i;

/** The back cameras, widest first; on a computer, every camera. */
export function lensesOf(cameras: readonly CameraInfo[]): Lens[] {
  const back = cameras
    .filter(camera => camera.facesBack && !COMBINED.test(camera.label))
    // Android numbers its cameras, and the main one is lowest.
    .sort((a, b) => a.label.localeCompare(b.label));
  if (back.length === 0) {
    return cameras.map(({ deviceId }, index) => ({
      id: deviceId,
      label: `Camera ${index + 1}`,
    }));
  }

  const wide = back.filter(camera => ULTRA_WIDE.test(camera.label));
  const long = back.filter(camera => TELEPHOTO.test(camera.label));
  const plain = back.filter(
    camera => !wide.includes(camera) && !long.includes(camera),
  );
  return [
    ...wide.map(({ deviceId }) => ({ id: deviceId, label: '0.5×' })),
    ...plain.map(({ deviceId }, index) => ({
      id: deviceId,
      label: index === 0 ? '1×' : `Lens ${index + 1}`,
    })),
    ...long.map(({ deviceId }) => ({ id: deviceId, label: 'Tele' })),
  ];
}
