import { StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';

import { type ColorName, radius, size, useTheme } from '@app/theme';

import { Icon } from './Icon';
import type { IconName } from './iconNames';

interface IconTileProps {
  name: IconName;
  color?: ColorName;
}

/** An icon on a square of colour, as a phone's own settings have them. */
export function IconTile({
  name,
  color = 'accent',
}: IconTileProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.tile, { backgroundColor: colors[color] }]}>
      <Icon name={name} color="card" size={size.iconMedium} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: size.marker,
    height: size.marker,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
  },
});
