import { useEffect, useMemo, useState } from 'react';
import {
  AccessibilityInfo,
  Animated,
  Easing,
  type GestureResponderHandlers,
  PanResponder,
  Platform,
} from 'react-native';

import { duration, size } from '@app/theme';

function settle(offset: Animated.Value): void {
  void AccessibilityInfo.isReduceMotionEnabled().then(reduced => {
    if (reduced) return offset.setValue(0);
    Animated.timing(offset, {
      toValue: 0,
      duration: duration.slide,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== 'web',
    }).start();
  });
}

/** Slides a sheet up as it appears, and lets its handle drag it away. */
export function useSlide(onDismiss: () => void): {
  offset: Animated.Value;
  dragHandlers: GestureResponderHandlers;
} {
  const [offset] = useState(() => new Animated.Value(size.sheet));
  useEffect(() => settle(offset), [offset]);

  const drag = useMemo(
    () =>
      PanResponder.create({
        onStartShouldSetPanResponder: () => true,
        onPanResponderMove: (_, { dy }) => offset.setValue(Math.max(0, dy)),
        onPanResponderRelease: (_, { dy }) =>
          dy > size.primary ? onDismiss() : settle(offset),
        onPanResponderTerminate: () => settle(offset),
      }),
    [offset, onDismiss],
  );
  return { offset, dragHandlers: drag.panHandlers };
}
