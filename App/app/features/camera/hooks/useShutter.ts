import { type RefObject, useRef, useState } from 'react';
import { useThrottledCallback } from 'use-debounce';

import { i18n } from '@stowshot/data';

import { notify } from '@app/components/Notice';
import { type CameraControls, type Picture, useDevice } from '@app/device';

import type { Answer } from '../intake';

/** A second press within this time is a glove's double tap, since nobody aims again so quickly. */
const BETWEEN_SHOTS_MS = 300;

interface Shutter {
  press: (answer?: Answer) => void;
  failed: boolean;
}

/**
 * A double tap takes one picture. So do all taps until that picture has been dealt with, unless the camera is
 * `continuous` and the shot answers no check.
 */
export function useShutter(
  controls: RefObject<CameraControls | null>,
  blink: RefObject<(() => void) | null>,
  continuous: boolean,
  onPicture: (picture: Picture, answer?: Answer) => unknown,
): Shutter {
  const device = useDevice();
  const busy = useRef(false);
  const [failed, setFailed] = useState(false);

  async function shoot(answer?: Answer): Promise<void> {
    if (!controls.current || busy.current) return;
    const alone = !continuous || !!answer;
    busy.current = alone;
    device.vibrate('shutter');
    blink.current?.();
    setFailed(false);
    try {
      await onPicture(await controls.current.takePicture(), answer);
    } catch {
      device.vibrate('error');
      setFailed(true);
      // A phone drops the shot that it is still taking when its camera is closed.
      if (!controls.current)
        notify(
          i18n.t(
            'The camera closed before the last photo was taken. Take it again.',
          ),
          'wrong',
        );
    } finally {
      if (alone) busy.current = false;
    }
  }

  const shootOnce = useThrottledCallback(shoot, BETWEEN_SHOTS_MS, {
    trailing: false,
  });
  return { press: answer => void shootOnce(answer), failed };
}
