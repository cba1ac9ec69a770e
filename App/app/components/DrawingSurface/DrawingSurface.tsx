import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import {
  Gesture,
  GestureDetector,
  GestureHandlerRootView,
} from 'react-native-gesture-handler';

import {
  type Drawing,
  type DrawnPoint,
  i18n,
  type Pen,
  type Stroke,
  strokeOf,
  type StrokeShape,
  withStroke,
} from '@stowshot/data';

import { Ink } from '@app/components/Ink';
import { notify } from '@app/components/Notice';

interface DrawingSurfaceProps {
  label: string;
  drawing: Drawing;
  pen: Pen;
  /** What the next stroke becomes. */
  shape: StrokeShape;
  onChange: (drawing: Drawing) => void;
  /** Gives the surface its size. The drawing's frame is fitted into that. */
  style: StyleProp<ViewStyle>;
  /** What is drawn on. It should have the frame's shape, and fit itself into its parent. */
  children?: ReactNode;
}

/** Takes strokes from a finger, a pen or a mouse. */
export function DrawingSurface({
  label,
  drawing,
  pen,
  shape,
  onChange,
  style,
  children,
}: DrawingSurfaceProps): ReactElement {
  const [room, setRoom] = useState({ width: 1, height: 1 });
  const trail = useRef<DrawnPoint[]>([]);
  const [underWay, setUnderWay] = useState<Stroke[]>([]);
  const { width, height, strokes } = drawing;
  const scale = Math.min(room.width / width, room.height / height);

  function follow({ x, y }: Record<'x' | 'y', number>): void {
    trail.current.push([
      (x - room.width / 2) / scale + width / 2,
      (y - room.height / 2) / scale + height / 2,
    ]);
    setUnderWay([strokeOf(shape, trail.current, drawing)]);
  }

  function finish(): void {
    const points = trail.current.splice(0);
    setUnderWay([]);
    if (!points.some(([x, y]) => x >= 0 && x <= width && y >= 0 && y <= height))
      return;
    const next = withStroke(drawing, strokeOf(shape, points, drawing));
    if (next) onChange(next);
    else
      notify(
        i18n.t('There is no room for that stroke. Undo an earlier one first.'),
      );
  }

  const pan = Gesture.Pan()
    .withTestId(label)
    .runOnJS(true)
    // At once, so that a form round the surface does not scroll.
    .minDistance(0)
    // A palm or a second finger ends the stroke, and does not drag it away.
    .maxPointers(1)
    .onBegin(follow)
    .onUpdate(touch => {
      if (touch.numberOfPointers === 1) follow(touch);
    })
    .onFinalize(finish);

  return (
    <GestureHandlerRootView style={style}>
      <GestureDetector gesture={pan}>
        <View
          accessible
          role="img"
          aria-label={label}
          collapsable={false}
          // A browser measures a covered screen as 0 wide.
          onLayout={({ nativeEvent: { layout } }) =>
            layout.width > 0 && setRoom(layout)
          }
          style={styles.surface}
        >
          <View style={styles.ground}>{children}</View>
          <Ink
            drawing={{ ...drawing, strokes: [...strokes, ...underWay] }}
            pen={pen}
          />
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  surface: { flex: 1 },
  ground: { flex: 1, pointerEvents: 'none' },
});
