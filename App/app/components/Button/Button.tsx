import {
  ActivityIndicator,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import type { ReactElement } from 'react';

import { Icon, type IconName } from '@app/components/Icon';
import { Text } from '@app/components/Text';
import { Touchable } from '@app/components/Touchable';
import { type ColorName, radius, size, space, useTheme } from '@app/theme';

const KINDS = {
  primary: { fill: 'accent', ink: 'onAccent' },
  secondary: { fill: 'accentSoft', ink: 'accent' },
  plain: { fill: 'transparent', ink: 'accent' },
  destructive: { fill: 'wrongSoft', ink: 'wrong' },
  plainDestructive: { fill: 'transparent', ink: 'wrong' },
} satisfies Record<string, { fill: ColorName; ink: ColorName }>;

/** In larger type, one long word would not fit a button that shares its row. */
const LARGEST_TYPE = 1.4;

/** Something that a person can do, for the components that draw their own control for it. */
export interface Action {
  label: string;
  icon?: IconName;
  onPress: () => void;
}

interface ButtonProps extends Action {
  kind?: keyof typeof KINDS;
  /** For a screen's main action: high enough for a gloved thumb. */
  large?: boolean;
  disabled?: boolean;
  /** Shows a spinner and ignores presses, but keeps the keyboard's focus. */
  busy?: boolean;
  /** When the label alone is ambiguous. It must contain the label. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

/** Its label wraps. Paper's button would cut a long translation at one line. */
export function Button({
  label,
  icon,
  onPress,
  kind = 'primary',
  large,
  disabled,
  busy,
  accessibilityLabel,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const isPlain = KINDS[kind].fill === 'transparent';
  const fill = disabled && !isPlain ? 'fill' : KINDS[kind].fill;
  const ink = disabled ? 'border' : KINDS[kind].ink;

  return (
    <Touchable
      disabled={disabled}
      aria-label={accessibilityLabel}
      onPress={() => busy || onPress()}
      style={[
        styles.button,
        large && styles.large,
        isPlain && (busy || icon) && styles.closeToIcon,
        { backgroundColor: colors[fill] },
        style,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && (
          <Icon
            name={icon}
            color={ink}
            size={large ? size.icon : size.iconMedium}
          />
        )
      )}
      <Text
        variant={large ? 'heading' : 'callout'}
        strong
        centered
        color={ink}
        selectable={false}
        maxFontSizeMultiplier={LARGEST_TYPE}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minHeight: size.touch,
    minWidth: size.primary + space.sm,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.md,
  },
  large: { minHeight: size.primary, borderRadius: radius.lg },
  closeToIcon: { paddingLeft: space.md },
  label: { flexShrink: 1 },
});
