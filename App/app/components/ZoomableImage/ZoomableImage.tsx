import {
  Fragment,
  type ReactElement,
  type ReactNode,
  type Ref,
  useImperativeHandle,
  useLayoutEffect,
  useState,
} from 'react';
import { type ImageStyle, PixelRatio, StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { type FileLocation, i18n } from '@stowshot/data';

import { Image } from '@app/components/Image';
import type { KeyPress } from '@app/components/Touchable';

import { CornerButtons } from './CornerButtons';
import { type Fit, fitInto, moved, type Size, WHOLE, zoomed } from './pose';
import { useWheelZoom } from './useWheelZoom';
import { glideTo, zoomGesture } from './zoomGesture';

type Direction = -1 | 0 | 1;

export interface ZoomControls {
  /** Shows what lies that way: more of an enlarged picture, or else its neighbour. */
  look(right: Direction, down: Direction): void;
}

interface ZoomableImageProps {
  ref?: Ref<ZoomControls>;
  /** Another one starts whole again. Unlike a `key`, it keeps the keyboard's focus. */
  pictureId?: string;
  label: string;
  /** The picture's size, if it is known, so that a drag can stop at its edges. */
  pixels?: Size;
  /** A sharper copy, fetched at the first zoom. One that the platform cannot show is not missed. */
  original?: FileLocation;
  /** The whole picture was swiped away, towards the next (1) or the previous (-1). */
  onSwipe?: (step: 1 | -1) => void;
  /** The picture, which should fit itself into its parent. */
  children: ReactNode;
  /** Lies over the picture and its sharper copy, and zooms with them. */
  overlay?: ReactNode;
}

const FOCUSABLE = { tabIndex: 0, dataSet: { picture: true } } as const;

/** Fills its parent with a picture that zooms by pinch, double tap, wheel, key or button. */
export function ZoomableImage({
  ref,
  pictureId = '',
  label,
  pixels,
  original,
  onSwipe,
  children,
  overlay,
}: ZoomableImageProps): ReactElement {
  const [frame, setFrame] = useState<Size>({ width: 1, height: 1 });
  const fit = fitInto(frame, pixels);
  const pose = useSharedValue(WHOLE);
  const pinched = useSharedValue(false);
  useLayoutEffect(
    () => pose.set(WHOLE),
    [pose, pictureId, frame.width, frame.height],
  );

  const [enlarged, setEnlarged] = useState(false);
  const [sharpId, setSharpId] = useState<string>();
  function noteZoom(isIn: boolean): void {
    setEnlarged(isIn);
    if (isIn) setSharpId(pictureId);
  }
  useAnimatedReaction(
    () => pose.get().scale > 1,
    (isIn, wasIn) => {
      if (isIn !== !!wasIn) scheduleOnRN(noteZoom, isIn);
    },
  );

  const zoomBy = (factor: number): void => {
    const centre = { x: frame.width / 2, y: frame.height / 2 };
    pose.set(glideTo(zoomed(pose.get(), factor, centre, fit)));
  };
  const zoomIn = (): void => zoomBy(2);
  const zoomOut = (): void => zoomBy(1 / 2);
  function look(right: Direction, down: Direction): void {
    const by = { x: (-right * frame.width) / 8, y: (-down * frame.height) / 8 };
    if (enlarged) pose.set(moved(pose.get(), by, fit));
    else if (right) onSwipe?.(right);
  }
  // Character keys may act only while the focus is here (WCAG 2.1.4).
  const keys = {
    onKeyDown({ key, ctrlKey, metaKey }: KeyPress) {
      if (ctrlKey || metaKey) return;
      if (key === '+' || key === '=') zoomIn();
      if (key === '-') zoomOut();
    },
  };
  useImperativeHandle(ref, () => ({ look }));
  const wheelArea = useWheelZoom((factor, focus) =>
    pose.set(zoomed(pose.get(), factor, focus, fit)),
  );

  const posed = useAnimatedStyle(() => {
    const { x, y, scale } = pose.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <View
      ref={wheelArea}
      {...keys}
      // A browser measures a covered screen as 0 wide.
      onLayout={({ nativeEvent: { layout } }) =>
        layout.width > 0 && setFrame(layout)
      }
      style={[StyleSheet.absoluteFill, styles.frame]}
    >
      <GestureHandlerRootView>
        <GestureDetector gesture={zoomGesture(pose, pinched, fit, onSwipe)}>
          <View
            accessible
            role="img"
            aria-label={label}
            {...FOCUSABLE}
            style={styles.fill}
          >
            <Animated.View style={[styles.picture, posed]}>
              <Fragment key={pictureId}>{children}</Fragment>
              {sharpId === pictureId && original && (
                <Image
                  source={original}
                  resizeMode="contain"
                  resizeMethod="resize"
                  style={sharpLayout(fit)}
                />
              )}
              {overlay}
            </Animated.View>
          </View>
        </GestureDetector>
      </GestureHandlerRootView>
      <CornerButtons
        side="right"
        actions={[
          {
            icon: 'magnify-minus-outline',
            label: i18n.t('Zoom out'),
            disabled: !enlarged,
            onPress: zoomOut,
          },
          {
            icon: 'magnify-plus-outline',
            label: i18n.t('Zoom in'),
            onPress: zoomIn,
          },
        ]}
      />
    </View>
  );
}

/** The longest edge that every phone can draw. */
const SHARP_PIXELS = 4096;

/** A phone decodes an image only as finely as its view is large, so the view is laid out large and drawn small. */
function sharpLayout({ frame, picture }: Fit): ImageStyle {
  const edge = Math.max(picture.width, picture.height) * PixelRatio.get();
  const width = (picture.width * SHARP_PIXELS) / edge;
  const height = (picture.height * SHARP_PIXELS) / edge;
  return {
    position: 'absolute',
    left: (frame.width - width) / 2,
    top: (frame.height - height) / 2,
    width,
    height,
    transform: [{ scale: edge / SHARP_PIXELS }],
  };
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  fill: { flex: 1 },
  picture: { flex: 1, pointerEvents: 'none' },
});
