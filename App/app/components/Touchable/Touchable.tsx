import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import {
  Pressable,
  type PressableProps,
  type Role,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';

import { makeStyles } from '@app/theme';

export interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPress'
> {
  ref?: Ref<View>;
  onPress?: () => void;
  /** A picture fills it, so a browser must draw the focus ring over that. */
  picture?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export interface KeyPress {
  key: string;
  ctrlKey: boolean;
  metaKey: boolean;
  preventDefault(): void;
}

const TOGGLES: Role[] = ['checkbox', 'radio', 'switch', 'tab'];

/** In a browser, Pressable answers the space bar only when it is a button. */
function pressOnSpace(onPress: () => void): object {
  return {
    onKeyDown(event: KeyPress) {
      if (event.key !== ' ') return;
      event.preventDefault();
      onPress();
    },
  };
}

let endLastHover: (() => void) | undefined;

/** A browser reports no leaving to an element that is moved from under the pointer, as in a list that is reordered. */
function beginHover(setHovered: (hovered: boolean) => void): void {
  endLastHover?.();
  endLastHover = () => setHovered(false);
  setHovered(true);
}

/** Anything that can be pressed. It is shaded while hovered or pressed, whatever its own colours. */
export function Touchable({
  role = 'button',
  onPress,
  picture,
  style,
  children,
  ...props
}: TouchableProps): ReactElement {
  const styles = useStyles();
  const [hovered, setHovered] = useState(false);
  const enabled = !props.disabled;

  return (
    <Pressable
      role={role}
      onPress={() => onPress?.()}
      onHoverIn={() => beginHover(setHovered)}
      onHoverOut={() => setHovered(false)}
      {...(enabled &&
        onPress &&
        TOGGLES.includes(role) &&
        pressOnSpace(onPress))}
      {...(picture && { dataSet: { picture } })}
      {...props}
      style={style}
    >
      {({ pressed }) => (
        <>
          {children}
          {enabled && (pressed || hovered) && (
            <View
              style={[
                StyleSheet.absoluteFill,
                pressed ? styles.pressed : styles.hovered,
                { borderRadius: StyleSheet.flatten(style)?.borderRadius },
              ]}
            />
          )}
        </>
      )}
    </Pressable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  hovered: { backgroundColor: colors.hover, pointerEvents: 'none' },
  pressed: { backgroundColor: colors.pressed, pointerEvents: 'none' },
}));
