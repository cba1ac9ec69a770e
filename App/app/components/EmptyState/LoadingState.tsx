import { ActivityIndicator, StyleSheet } from 'react-native';
import type { ReactElement } from 'react';

import { space, useTheme } from '@app/theme';

export function LoadingState({
  label = 'Loading',
}: {
  label?: string;
}): ReactElement {
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      // A phone's spinner ignores aria-label.
      accessibilityLabel={label}
      size="large"
      color={colors.accent}
      style={styles.state}
    />
  );
}

const styles = StyleSheet.create({ state: { flexGrow: 1, padding: space.xl } });
