import { type RefObject, useEffect, useEffectEvent, useRef } from 'react';
import { Platform, type View } from 'react-native';

import type { Point } from './pose';

/** How far the wheel turns to double the size. A trackpad's pinch comes as far smaller turns, with Ctrl. */
const DOUBLING = { wheel: 300, pinch: 70 };

/** In a browser, turns the wheel into zoom over the view that is given the returned ref. */
export function useWheelZoom(
  onZoom: (factor: number, focus: Point) => void,
): RefObject<View | null> {
  const view = useRef<View>(null);
  const zoom = useEffectEvent(onZoom);

  useEffect(() => {
    if (Platform.OS !== 'web') return;
    const element = view.current as unknown as HTMLElement;
    const onWheel = (event: WheelEvent): void => {
      // React's own onWheel is passive, so a pinch would enlarge the whole page too.
      event.preventDefault();
      const { left, top } = element.getBoundingClientRect();
      const doubling = event.ctrlKey ? DOUBLING.pinch : DOUBLING.wheel;
      zoom(2 ** (-event.deltaY / doubling), {
        x: event.clientX - left,
        y: event.clientY - top,
      });
    };
    element.addEventListener('wheel', onWheel, { passive: false });
    return () => element.removeEventListener('wheel', onWheel);
  }, []);
  return view;
}
