import { type RefObject, useEffect, useRef, useState } from 'react';

import { type CameraControls, type Picture, useDevice } from '@app/device';

const BLINK_MS = 120;

interface Shutter {
  press: () => void;
  /** True for a moment after each press, for those who cannot feel the vibration. */
  blinking: boolean;
  failed: boolean;
}

/** Unless `continuous`, a press is ignored until the last picture has been dealt with: gloves tap twice. */
export function useShutter(
  controls: RefObject<CameraControls | null>,
  continuous: boolean,
  onPicture: (picture: Picture) => unknown,
): Shutter {
  const device = useDevice();
  const busy = useRef(false);
  const [blinking, setBlinking] = useState(false);
  const [failed, setFailed] = useState(false);

  useEffect(() => {
    if (!blinking) return;
    const timer = setTimeout(() => setBlinking(false), BLINK_MS);
    return () => clearTimeout(timer);
  }, [blinking]);

  async function shoot(): Promise<void> {
    if (!controls.current || (busy.current && !continuous)) return;
    busy.current = true;
    device.vibrate('shutter');
    setBlinking(true);
    setFailed(false);
    try {
      await onPicture(await controls.current.takePicture());
    } catch {
      device.vibrate('error');
      setFailed(true);
    } finally {
      busy.current = false;
    }
  }

  return { press: () => void shoot(), blinking, failed };
}
