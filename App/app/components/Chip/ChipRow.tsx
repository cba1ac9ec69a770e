import {
  ScrollView,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import type { ReactElement, ReactNode } from 'react';

import { space } from '@app/theme';

interface ChipRowProps {
  label: string;
  role?: 'group' | 'radiogroup';
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** One line of chips, with side margins, that scrolls if it must. */
export function ChipRow({
  label,
  role = 'group',
  style,
  children,
}: ChipRowProps): ReactElement {
  return (
    <ScrollView
      horizontal
      role={role}
      aria-label={label}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={[styles.row, style]}
      contentContainerStyle={styles.chips}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  chips: {
    flexGrow: 1,
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
  },
});
