import { transfer } from 'comlink';

import {
  type CameraSize,
  type PictureSize,
  type ScannedCode,
  STANDARD_PHOTO,
} from '@stowshot/data';

import { codesIn } from '../recognition/readers';
import { RemoteWorker } from '../RemoteWorker';
import type { Encoder } from './encoder.worker';
import type { Fractions } from './feed';

const SCAN_PAUSE_MS = 150;

const SIZES: Record<CameraSize, PictureSize> = {
  standard: STANDARD_PHOTO,
  full: { longestSide: Infinity, quality: 0.92 },
};

/** On the page's own thread, a browser encodes only when it has nothing else to do. */
export const createEncoder = (): RemoteWorker<Encoder> =>
  new RemoteWorker(
    () =>
      new Worker(new URL('./encoder.worker.ts', import.meta.url), {
        type: 'module',
      }),
  );

export const encoder = createEncoder();

let encoding: Promise<void> = Promise.resolve();

/** Resolves once every shot so far has become a JPEG, or failed to. */
export const shotsEncoded = (): Promise<void> => encoding;

/**
 * The frame on show, as a JPEG. ImageCapture.takePhoto is not used: it takes a second, and many phones
 * put the torch out for it.
 */
export function photograph(
  video: HTMLVideoElement,
  size: CameraSize,
): Promise<Blob> {
  const jpeg = createImageBitmap(video).then(frame =>
    encoder.call(remote =>
      remote.encode(transfer(frame, [frame]), SIZES[size]),
    ),
  );
  encoding = Promise.allSettled([encoding, jpeg]).then(() => undefined);
  return jpeg;
}

/** Where a point of the element lies in the frame, which is shown whole and centred. */
export function placeInFrame(
  video: HTMLVideoElement,
  point: { x: number; y: number },
): Fractions {
  const { clientWidth, clientHeight, videoWidth, videoHeight } = video;
  const scale = Math.min(clientWidth / videoWidth, clientHeight / videoHeight);
  const fraction = (offset: number, room: number, side: number): number =>
    Math.min(1, Math.max(0, 0.5 + (offset - room / 2) / (side * scale)));
  return {
    x: fraction(point.x, clientWidth, videoWidth),
    y: fraction(point.y, clientHeight, videoHeight),
  };
}

/** Reports codes in the picture, one frame at a time, until the signal stops it. */
export async function scanFrames(
  video: HTMLVideoElement,
  onCode: (code: ScannedCode) => void,
  signal: AbortSignal,
): Promise<void> {
  while (!signal.aborted) {
    const [code] = await codesIn(await createImageBitmap(video));
    if (code !== undefined && !signal.aborted) onCode(code);
    await new Promise(resolve => setTimeout(resolve, SCAN_PAUSE_MS));
  }
}
