import {
  ActivityIndicator,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import type { ReactElement } from 'react';

import type { Action } from '@app/components/Button';
import { Icon } from '@app/components/Icon';
import { Text } from '@app/components/Text';
import { Touchable } from '@app/components/Touchable';
import { makeStyles, radius, size, space, useTheme } from '@app/theme';

interface ToolButtonProps extends Required<Action> {
  disabled?: boolean;
  /** Shows a spinner and ignores presses, but keeps the keyboard's focus. */
  busy?: boolean;
  /** Given for one of a set, of which one is chosen. */
  selected?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** An icon over a word, so that three fit side by side and each still takes a gloved thumb. */
export function ToolButton({
  icon,
  label,
  onPress,
  disabled,
  busy,
  selected,
  style,
}: ToolButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const ink = selected ? 'onAccent' : disabled ? 'border' : 'accent';
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      aria-label={label}
      aria-busy={busy}
      disabled={disabled}
      onPress={() => busy || onPress()}
      style={[
        styles.button,
        selected && styles.selected,
        disabled && styles.disabled,
        style,
      ]}
    >
      {busy ? (
        <ActivityIndicator
          aria-hidden
          color={colors.accent}
          style={styles.spinner}
        />
      ) : (
        <Icon name={icon} color={ink} />
      )}
      <Text variant="callout" strong centered color={ink}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  button: {
    minHeight: size.primary,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xxs,
    padding: space.sm,
    borderRadius: radius.lg,
    backgroundColor: colors.accentSoft,
  },
  selected: { backgroundColor: colors.accent },
  disabled: { backgroundColor: colors.fill },
  spinner: { height: size.icon },
}));
