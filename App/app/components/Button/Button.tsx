import {
  ActivityIndicator,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import type { ReactElement } from 'react';
import { Button as PaperButton } from 'react-native-paper';

import { Icon, type IconName } from '@app/components/Icon';
import {
  type ColorName,
  fonts,
  radius,
  size,
  space,
  typography,
  useTheme,
} from '@app/theme';

const KINDS = {
  primary: { fill: 'accent', ink: 'onAccent' },
  secondary: { fill: 'accentSoft', ink: 'accent' },
  plain: { fill: 'transparent', ink: 'accent' },
  destructive: { fill: 'wrongSoft', ink: 'wrong' },
  plainDestructive: { fill: 'transparent', ink: 'wrong' },
} satisfies Record<string, { fill: ColorName; ink: ColorName }>;

/** The label has one line, which larger type would overrun. */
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
  const { fill, ink } = KINDS[kind];
  const symbol = busy ? (
    <ActivityIndicator aria-hidden color={colors[ink]} />
  ) : (
    icon && (
      <Icon
        name={icon}
        color={disabled ? 'border' : ink}
        size={large ? size.icon : size.iconMedium}
      />
    )
  );

  return (
    <PaperButton
      mode={fill === 'transparent' ? 'text' : 'contained'}
      buttonColor={colors[fill]}
      textColor={colors[ink]}
      icon={symbol && (() => symbol)}
      maxFontSizeMultiplier={LARGEST_TYPE}
      disabled={disabled}
      accessibilityLabel={accessibilityLabel}
      onPress={() => busy || onPress()}
      style={[large ? styles.largeShape : styles.shape, style]}
      contentStyle={large ? styles.largeContent : styles.content}
      labelStyle={[
        large ? typography.heading : styles.label,
        !symbol && styles.loneLabel,
      ]}
    >
      {label}
    </PaperButton>
  );
}

const styles = StyleSheet.create({
  shape: { borderRadius: radius.md },
  largeShape: { borderRadius: radius.lg },
  content: { minHeight: size.touch },
  largeContent: { minHeight: size.primary },
  label: { ...typography.callout, ...fonts.strong, marginRight: space.lg },
  loneLabel: { marginHorizontal: space.lg },
});
