import { StyleSheet, View } from 'react-native';
import type { ReactElement, ReactNode } from 'react';

import { Icon, type IconName } from '@app/components/Icon';
import { Text } from '@app/components/Text';
import { type ColorName, size, space } from '@app/theme';

export interface RowLabel {
  label: string;
  /** A second, grey line. */
  detail?: string;
  icon?: IconName;
  /** Stands where the icon would: a thumbnail, or initials. */
  leading?: ReactNode;
}

/** The left side that every kind of row shares. */
export function RowContent({
  label,
  detail,
  icon,
  leading,
  color,
}: RowLabel & { color?: ColorName }): ReactElement {
  return (
    <>
      {leading}
      {icon && <Icon name={icon} color={color ?? 'accent'} />}
      <View style={rowStyles.words}>
        <Text color={color}>{label}</Text>
        {!!detail && (
          <Text variant="caption" color="muted">
            {detail}
          </Text>
        )}
      </View>
    </>
  );
}

export const rowStyles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.row,
    paddingHorizontal: space.lg,
    // The group clips whatever lies outside a row.
    outlineOffset: -size.ring,
  },
  words: {
    flexGrow: 1,
    flexShrink: 1,
    paddingVertical: space.md,
    gap: space.xxs,
  },
  value: { flexShrink: 1, maxWidth: '60%', textAlign: 'right' },
});
