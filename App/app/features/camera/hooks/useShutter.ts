import { type RefObject, useRef, useState } from 'react';
import { useThrottledCallback } from 'use-debounce';

import { notify } from '@app/components/Notice';
import { type CameraControls, type Picture, useDevice } from '@app/device';

/** Quicker than anyone aims again, and slower than a glove bounces. */
const BETWEEN_SHOTS_MS = 300;

interface Shutter {
  press: () => void;
  failed: boolean;
}

/** A double tap takes one picture. Unless `continuous`, so do all taps until that picture has been dealt with. */
export function useShutter(
  controls: RefObject<CameraControls | null>,
  blink: RefObject<(() => void) | null>,
  continuous: boolean,
  onPicture: (picture: Picture) => unknown,
): Shutter {
  const device = useDevice();
  const busy = useRef(false);
  const [failed, setFailed] = useState(false);

  async function shoot(): Promise<void> {
    if (!controls.current || (busy.current && !continuous)) return;
    busy.current = true;
    device.vibrate('shutter');
    blink.current?.();
    setFailed(false);
    try {
      await onPicture(await controls.current.takePicture());
    } catch {
      device.vibrate('error');
      setFailed(true);
      // A phone drops the shot that it is still taking when its camera is closed.
      if (!controls.current)
        notify(
          'The camera closed before the last photo was taken. Take it again.',
          'wrong',
        );
    } finally {
      busy.current = false;
    }
  }

  const shootOnce = useThrottledCallback(shoot, BETWEEN_SHOTS_MS, {
    trailing: false,
  });
  return { press: () => void shootOnce(), failed };
}
