import { ActivityIndicator, StyleSheet } from 'react-native';
import type { ReactElement } from 'react';

import { i18n } from '@stowshot/data';

import { space, useTheme } from '@app/theme';

export function LoadingState({
  label = i18n.t({ id: 'Loading [waiting for data]', message: 'Loading' }),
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
