import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { i18n } from '@stowshot/data';

import { ActionSheet } from '@app/components/ActionSheet';
import { Icon, type IconName } from '@app/components/Icon';
import { type KeyPress, Touchable } from '@app/components/Touchable';
import { size, space } from '@app/theme';

interface MoveHandleProps {
  label: string;
  index: number;
  count: number;
  disabled: boolean;
  onMove: (to: number) => void;
  /** With the finger's place in the window, which scrolling does not change. */
  onLift: (y: number) => void;
  onDrag: (y: number) => void;
  onDrop: (completed: boolean) => void;
}

interface Move {
  /** The key that makes this move. */
  name: string;
  label: string;
  icon: IconName;
  to: number;
}

function movesFrom(index: number, count: number): Move[] {
  const up: Move[] = [
    {
      // eslint-disable-next-line lingui/no-unlocalized-strings -- a key's name
      name: 'Home',
      label: i18n.t('To the top'),
      icon: 'arrow-collapse-up',
      to: 0,
    },
    {
      name: 'ArrowUp',
      label: i18n.t({ id: 'Up [move a row]', message: 'Up' }),
      icon: 'arrow-up',
      to: index - 1,
    },
  ];
  const down: Move[] = [
    {
      name: 'ArrowDown',
      label: i18n.t({ id: 'Down [move a row]', message: 'Down' }),
      icon: 'arrow-down',
      to: index + 1,
    },
    {
      // eslint-disable-next-line lingui/no-unlocalized-strings -- a key's name
      name: 'End',
      label: i18n.t('To the end'),
      icon: 'arrow-collapse-down',
      to: count - 1,
    },
  ];
  return [...(index > 0 ? up : []), ...(index < count - 1 ? down : [])];
}

/** Moves its row by a drag, by the arrow keys, by a screen reader's actions or, when pressed, from a menu. */
export function MoveHandle({
  label,
  index,
  count,
  disabled,
  onMove,
  onLift,
  onDrag,
  onDrop,
}: MoveHandleProps): ReactElement {
  const [choosing, setChoosing] = useState(false);
  const dragging = useRef(false);
  const moves = disabled ? [] : movesFrom(index, count);

  const pan = Gesture.Pan()
    .enabled(!disabled)
    .runOnJS(true)
    // Less than a scroll needs to begin, so that the drag wins.
    .minDistance(space.xs)
    .onStart(({ absoluteY }) => {
      dragging.current = true;
      onLift(absoluteY);
    })
    .onUpdate(({ absoluteY }) => onDrag(absoluteY))
    .onEnd((_, completed) => {
      onDrop(completed);
      // A browser ends every drag with a click, which must not open the menu.
      setTimeout(() => (dragging.current = false), 0);
    });

  function perform(
    name: string,
    event: Pick<KeyPress, 'preventDefault'>,
  ): void {
    const move = moves.find(candidate => candidate.name === name);
    if (!move) return;
    event.preventDefault();
    onMove(move.to);
  }
  const keys = { onKeyDown: (event: KeyPress) => perform(event.key, event) };

  return (
    <>
      <GestureDetector gesture={pan}>
        <View collapsable={false}>
          <Touchable
            aria-label={i18n.t(
              {
                id: 'Move {name}, {place} of {count} [a row of a list]',
                message: 'Move {name}, {place} of {count}',
              },
              { name: label, place: index + 1, count },
            )}
            accessibilityActions={moves}
            onAccessibilityAction={event =>
              perform(event.nativeEvent.actionName, event)
            }
            {...keys}
            disabled={disabled}
            onPress={() => setChoosing(!dragging.current)}
            style={styles.handle}
          >
            <Icon
              name="drag-horizontal-variant"
              color={disabled ? 'separator' : 'border'}
            />
          </Touchable>
        </View>
      </GestureDetector>
      <ActionSheet
        visible={choosing}
        title={i18n.t(
          { id: 'Move {name} [a row of a list]', message: 'Move {name}' },
          { name: label },
        )}
        offers={moves.map(({ name, to, ...look }) => ({
          ...look,
          onPress: () => onMove(to),
        }))}
        onClose={() => setChoosing(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  handle: {
    flexGrow: 1,
    justifyContent: 'center',
    width: size.touch,
    minHeight: size.row,
    paddingLeft: space.lg,
    outlineOffset: -size.ring,
  },
});
