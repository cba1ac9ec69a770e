import { type ReactElement, type ReactNode, useMemo, useRef } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Divider } from 'react-native-paper';
import Animated from 'react-native-reanimated';

import { i18n } from '@stowshot/data';

import { duration, makeStyles, space } from '@app/theme';

import { MoveHandle } from './MoveHandle';
import { dragBy } from './places';
import { useScrollingDrag } from './useScrollingDrag';

interface ReorderListProps<Item> {
  items: readonly Item[];
  keyOf: (item: Item) => string;
  /** Names an item's handle. */
  labelOf: (item: Item) => string;
  onMove: (from: number, to: number) => void;
  /** What stands beside the handle, usually a Row. */
  renderItem: (item: Item, index: number) => ReactNode;
  /** What hangs under both, and moves with them. */
  renderBelow?: (item: Item, index: number) => ReactNode;
  disabled?: boolean;
}

const GLIDE = {
  transitionProperty: 'transform',
  transitionDuration: duration.slide,
} as const;

/** Rows, for a Group, that can be put in another order. */
export function ReorderList<Item>({
  items,
  keyOf,
  labelOf,
  onMove,
  renderItem,
  renderBelow,
  disabled,
}: ReorderListProps<Item>): ReactElement {
  const styles = useStyles();
  const heights = useRef(new Map<string, number>());

  // Kept between the frames of a drag, which then redraw no row's content.
  const rows = useMemo(
    () =>
      items.map((item, index) => ({
        key: keyOf(item),
        label: labelOf(item),
        content: renderItem(item, index),
        below: renderBelow?.(item, index),
      })),
    [items, keyOf, labelOf, renderItem, renderBelow],
  );

  const { drag, start, follow, end } = useScrollingDrag((from, distance) =>
    dragBy(
      rows.map(({ key }) => heights.current.get(key) ?? 0),
      from,
      distance,
    ),
  );

  function move(from: number, to: number): void {
    if (to === from || !rows[to]) return;
    onMove(from, to);
    AccessibilityInfo.announceForAccessibility(
      i18n.t(
        {
          id: 'Now {place} of {count} [a row that was moved]',
          message: 'Now {place} of {count}',
        },
        { place: to + 1, count: rows.length },
      ),
    );
  }

  return (
    <GestureHandlerRootView style={styles.list}>
      {rows.map(({ key, label, content, below }, index) => (
        <Animated.View
          key={key}
          onLayout={({ nativeEvent }) =>
            heights.current.set(key, nativeEvent.layout.height)
          }
          style={[
            styles.row,
            { transform: [{ translateY: drag?.shifts[index] ?? 0 }] },
            drag && (drag.from === index ? styles.lifted : GLIDE),
          ]}
        >
          {index > 0 && <Divider style={styles.separator} />}
          <View style={styles.line}>
            <MoveHandle
              label={label}
              index={index}
              count={rows.length}
              disabled={disabled || rows.length < 2}
              onMove={to => move(index, to)}
              onLift={y => start(index, y)}
              onDrag={follow}
              onDrop={completed => {
                const to = end(index);
                if (completed) move(index, to);
              }}
            />
            <View style={styles.content}>{content}</View>
          </View>
          {below}
        </Animated.View>
      ))}
    </GestureHandlerRootView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  list: { backgroundColor: colors.fill },
  row: { backgroundColor: colors.card },
  lifted: { zIndex: 1, boxShadow: `0 0 ${space.lg}px ${colors.shadow}` },
  separator: { marginLeft: space.lg },
  line: { flexDirection: 'row' },
  content: { flex: 1, justifyContent: 'center' },
}));
