import { StyleSheet } from 'react-native';
import type { ReactElement } from 'react';

import { Icon, type IconName } from '@app/components/Icon';
import { Touchable, type TouchableProps } from '@app/components/Touchable';
import { type ColorName, opacity, radius, size, useTheme } from '@app/theme';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  label: string;
  color?: ColorName;
  fill?: ColorName;
  /** Large enough for a gloved thumb. */
  large?: boolean;
  /** A quieter icon in the same target. */
  small?: boolean;
}

export function IconButton({
  icon,
  label,
  color = 'accent',
  fill = 'transparent',
  large,
  small,
  style,
  ...props
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const side = large ? size.primary : size.touch;
  return (
    <Touchable
      aria-label={label}
      {...props}
      style={[
        styles.button,
        { width: side, height: side, backgroundColor: colors[fill] },
        props.disabled && styles.disabled,
        style,
      ]}
    >
      <Icon
        name={icon}
        color={color}
        size={small ? size.iconSmall : size.icon}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  disabled: { opacity: opacity.disabled },
});
