import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import type { ReactElement, ReactNode } from 'react';

import { space } from '@app/theme';

interface ChipGroupProps {
  label: string;
  role?: 'group' | 'radiogroup';
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Chips that wrap onto as many lines as they need. */
export function ChipGroup({
  label,
  role = 'group',
  style,
  children,
}: ChipGroupProps): ReactElement {
  return (
    <View role={role} aria-label={label} style={[styles.chips, style]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
