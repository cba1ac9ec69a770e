import { ScrollView, StyleSheet } from 'react-native';
import type { ReactElement, ReactNode } from 'react';

import { space } from '@app/theme';

interface ChipRowProps {
  label: string;
  role?: 'group' | 'radiogroup';
  children: ReactNode;
}

/** One line of chips, with side margins, that scrolls if it must. */
export function ChipRow({
  label,
  role = 'group',
  children,
}: ChipRowProps): ReactElement {
  return (
    <ScrollView
      horizontal
      role={role}
      aria-label={label}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.chips}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  chips: { alignItems: 'center', gap: space.sm, paddingHorizontal: space.lg },
});
