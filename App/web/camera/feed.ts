import type { CameraAbilities } from '@app/device';

import type { BrowserLens } from './lenses';

/** From MediaStream Image Capture, which TypeScript's DOM types leave out. */
export interface Capabilities extends MediaTrackCapabilities {
  zoom?: { min: number; max: number };
  torch?: boolean;
  focusMode?: string[];
}

interface Adjustments extends MediaTrackConstraintSet {
  zoom?: number;
  torch?: boolean;
  focusMode?: string;
  pointsOfInterest?: Fractions[];
}

/** A point in the frame, in fractions of its width and height. */
export interface Fractions {
  x: number;
  y: number;
}

/** One open camera. What it cannot do, it ignores. */
export interface Feed {
  stream: MediaStream;
  deviceId: string | undefined;
  abilities: Omit<CameraAbilities, 'lenses'>;
  setTorch(on: boolean): void;
  zoomBy(factor: number): void;
  focusAt(point: Fractions): void;
  close(): void;
}

// The browser picks the camera's nearest size, which for nearly all is its largest. Standard photos are shrunk from
// that too, because the size nearest to theirs may be far smaller, or cropped.
const FULL_SIZE = {
  width: { ideal: 4096 },
  height: { ideal: 3072 },
  resizeMode: 'none',
};

/** Opens a lens, or else the browser's choice of back camera. `onLost` is called if it is unplugged or taken away. */
export async function openFeed(
  lens: BrowserLens | undefined,
  onLost: () => void,
): Promise<Feed> {
  const camera = lens
    ? { deviceId: { exact: lens.deviceId } }
    : { facingMode: 'environment' };
  const stream = await navigator.mediaDevices.getUserMedia({
    video: { ...camera, ...FULL_SIZE },
  });
  const [track] = stream.getVideoTracks();
  if (!track) throw new Error('The camera gives no picture');
  track.addEventListener('ended', onLost);

  // Firefox before 132 does not tell.
  const {
    zoom: range,
    torch: hasTorch = false,
    focusMode = [],
  }: Capabilities = track.getCapabilities?.() ?? {};
  const canFocus = focusMode.includes('single-shot');
  let adjustments: Adjustments = {};

  // Each call replaces the last, so all adjustments go every time: that keeps the torch on.
  const adjust = (change: Adjustments): void => {
    adjustments = { ...adjustments, ...change };
    // A refused adjustment leaves the picture as it was, which the operator can see.
    track.applyConstraints({ advanced: [adjustments] }).catch(() => undefined);
  };
  if (range) adjust({ zoom: lens?.zoom ?? range.min });

  return {
    stream,
    deviceId: track.getSettings().deviceId,
    abilities: { canZoom: range !== undefined, canFocus, hasTorch },
    setTorch(torch) {
      if (hasTorch) adjust({ torch });
    },
    zoomBy(factor) {
      if (!range) return;
      const wanted = (adjustments.zoom ?? range.min) * factor;
      adjust({ zoom: Math.min(range.max, Math.max(range.min, wanted)) });
    },
    focusAt(point) {
      if (canFocus)
        adjust({ focusMode: 'single-shot', pointsOfInterest: [point] });
    },
    close: () => track.stop(),
  };
}
