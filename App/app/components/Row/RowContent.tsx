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

interface RowContentProps extends RowLabel {
  color?: ColorName;
  /** Stands opposite the words, or under them where both would be squeezed. */
  children?: ReactNode;
}

/** The left side that every kind of row shares. */
export function RowContent({
  label,
  detail,
  icon,
  leading,
  color,
  children,
}: RowContentProps): ReactElement {
  return (
    <>
      {leading}
      {icon && <Icon name={icon} color={color ?? 'accent'} />}
      <View style={rowStyles.line}>
        <View style={rowStyles.words}>
          <Text color={color}>{label}</Text>
          {!!detail && (
            <Text variant="caption" color="muted">
              {detail}
            </Text>
          )}
        </View>
        {children}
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
  line: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
    rowGap: space.xs,
    paddingVertical: space.md,
  },
  words: { maxWidth: '100%', gap: space.xxs },
});
