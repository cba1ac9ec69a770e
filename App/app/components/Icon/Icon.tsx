import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import type { ReactElement } from 'react';

import { type ColorName, size as sizes, useTheme } from '@app/theme';

import type { IconName } from './iconNames';

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** Screen readers skip it: the control or the words beside it carry the meaning. */
export function Icon({
  name,
  color = 'text',
  size = sizes.icon,
}: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      color={colors[color]}
      size={size}
    />
  );
}
