import {
  type ReactElement,
  type RefObject,
  useEffect,
  useMemo,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Gesture,
  GestureDetector,
  GestureHandlerRootView,
} from 'react-native-gesture-handler';

import type { CameraAbilities, CameraControls } from '@app/device';
import { memo } from '@app/language';
import { makeStyles, radius, size } from '@app/theme';

const FOCUS_MARK_MS = 900;

interface CameraGesturesProps {
  controls: RefObject<CameraControls | null>;
  abilities: CameraAbilities;
}

/** Lies over the viewfinder: pinch to zoom, tap to focus. */
export const CameraGestures = memo(function CameraGestures({
  controls,
  abilities: { canZoom, canFocus },
}: CameraGesturesProps): ReactElement {
  const styles = useStyles();
  const [focus, setFocus] = useState<{ x: number; y: number } | null>(null);

  useEffect(() => {
    if (!focus) return;
    const timer = setTimeout(() => setFocus(null), FOCUS_MARK_MS);
    return () => clearTimeout(timer);
  }, [focus]);

  const gesture = useMemo(() => {
    const pinch = Gesture.Pinch()
      .enabled(canZoom)
      .runOnJS(true)
      .onChange(({ scaleChange }) => controls.current?.zoomBy(scaleChange));
    const tap = Gesture.Tap()
      .enabled(canFocus)
      .runOnJS(true)
      .onStart(({ x, y }) => {
        controls.current?.focusAt({ x, y });
        setFocus({ x, y });
      });
    return Gesture.Race(pinch, tap);
  }, [controls, canZoom, canFocus]);

  // A root of its own, because Android's gestures do not reach into a Modal.
  return (
    <GestureHandlerRootView style={StyleSheet.absoluteFill}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          {focus && (
            <View style={[styles.mark, { left: focus.x, top: focus.y }]} />
          )}
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
});

const useStyles = makeStyles(({ colors }) => ({
  mark: {
    position: 'absolute',
    width: size.emblem,
    height: size.emblem,
    margin: -size.emblem / 2,
    borderWidth: size.ring,
    borderRadius: radius.md,
    borderColor: colors.onPhoto,
  },
}));
