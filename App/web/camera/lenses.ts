import { i18n } from '@stowshot/data';

import type { Lens } from '@app/device';

export interface CameraInfo {
  deviceId: string;
  label: string;
  facesBack: boolean;
  /** Only Safari tells this of a camera that is not open. */
  leastZoom?: number;
}

export interface BrowserLens extends Lens {
  deviceId: string;
  /** Where it opens. Without one, all the way out. */
  zoom?: number;
}

function lens(
  { deviceId }: CameraInfo,
  label: string,
  zoom?: number,
): BrowserLens {
  return { id: `${deviceId}@${zoom}`, label, deviceId, zoom };
}

/** Android names a camera "camera2 0, facing back" in every language, and the main one has the lowest number. */
const numberOf = ({ label }: CameraInfo): number =>
  Number(/(\d+),/.exec(label)?.[1] ?? 0);

/** The lenses on the back, widest first. An iPhone's names for them follow its language, and so count for nothing. */
export function backLensesOf(cameras: readonly CameraInfo[]): BrowserLens[] {
  const back = cameras.filter(camera => camera.facesBack);

  // An iPhone joins its lenses in one camera, where a zoom under 1 is the ultra-wide.
  const joined = back.find(({ leastZoom = 1 }) => leastZoom < 1);
  if (joined)
    return [lens(joined, `${i18n.number(0.5)}×`), lens(joined, '1×', 1)];

  return back
    .sort((a, b) => numberOf(a) - numberOf(b))
    .map((camera, index) =>
      lens(
        camera,
        index === 0
          ? '1×'
          : i18n.t(
              { id: 'Lens {number} [of a camera]', message: 'Lens {number}' },
              { number: index + 1 },
            ),
      ),
    );
}

/** The lenses to offer. Where none is known to face back, that is every camera, led by the browser's own choice. */
export function lensesOf(
  cameras: readonly CameraInfo[],
  openedId: string | undefined,
): BrowserLens[] {
  const back = backLensesOf(cameras);
  if (back.length > 0) return back;
  return [
    ...cameras.filter(({ deviceId }) => deviceId === openedId),
    ...cameras.filter(({ deviceId }) => deviceId !== openedId),
  ].map((camera, index) =>
    lens(camera, i18n.t('Camera {number}', { number: index + 1 })),
  );
}
