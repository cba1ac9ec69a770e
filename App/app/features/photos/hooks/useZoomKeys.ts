import { type RefObject, useEffect, useRef } from 'react';
import { useIsFocused } from '@react-navigation/native';

import type { ZoomControls } from '@app/components/ZoomableImage';
import { useDevice } from '@app/device';

const KEYS: Record<string, (zoom: ZoomControls) => void> = {
  ArrowLeft: zoom => zoom.look(-1, 0),
  ArrowRight: zoom => zoom.look(1, 0),
  ArrowUp: zoom => zoom.look(0, -1),
  ArrowDown: zoom => zoom.look(0, 1),
};

/** While its screen is on top, the arrow keys pan the ZoomableImage that is given the returned ref. */
export function useZoomKeys(): RefObject<ZoomControls | null> {
  const device = useDevice();
  const onTop = useIsFocused();
  const zoom = useRef<ZoomControls>(null);
  useEffect(() => {
    if (!onTop) return;
    return device.watchKeys?.(key => zoom.current && KEYS[key]?.(zoom.current));
  }, [device, onTop]);
  return zoom;
}
