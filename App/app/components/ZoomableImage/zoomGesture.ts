import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import { type SharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { duration, size } from '@app/theme';

import { type Fit, moved, type Pose, WHOLE, zoomed } from './pose';

const DOUBLE_TAP_FACTOR = 3;
/** A swipe counts if it would cross this much of the frame, coasting on for a moment. */
const SWIPE = { share: 0.2, coastSeconds: 0.1 };

export function glideTo(pose: Pose): Pose {
  'worklet';
  return withTiming({ ...pose }, { duration: duration.slide });
}

export function zoomGesture(
  pose: SharedValue<Pose>,
  pinched: SharedValue<boolean>,
  fit: Fit,
  onSwipe: ((step: 1 | -1) => void) | undefined,
): ComposedGesture {
  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    pinched.set(true);
    pose.set(zoomed(pose.get(), scaleChange, { x: focalX, y: focalY }, fit));
  });

  // Fingers that slide as they pinch all the way out have not asked for another photo.
  const isSwipe = (): boolean => {
    'worklet';
    return !!onSwipe && !pinched.get() && pose.get().scale === 1;
  };
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onBegin(() => pinched.set(false))
    .onChange(({ changeX, changeY, translationX }) => {
      pose.set(
        isSwipe()
          ? { ...WHOLE, x: translationX }
          : moved(pose.get(), { x: changeX, y: changeY }, fit),
      );
    })
    .onEnd(({ translationX, velocityX }, completed) => {
      if (!onSwipe || !isSwipe()) return;
      pose.set(glideTo(WHOLE));
      const reach = translationX + velocityX * SWIPE.coastSeconds;
      if (completed && Math.abs(reach) > fit.frame.width * SWIPE.share)
        scheduleOnRN(onSwipe, reach < 0 ? 1 : -1);
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(size.touch)
    .onStart(({ x, y }) => {
      const closer = zoomed(WHOLE, DOUBLE_TAP_FACTOR, { x, y }, fit);
      pose.set(glideTo(pose.get().scale > 1 ? WHOLE : closer));
    });

  return Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, pan));
}
