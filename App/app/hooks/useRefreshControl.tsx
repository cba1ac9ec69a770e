import { type ReactElement, useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { notifyOfError } from '@app/components/Notice';
import { useTheme } from '@app/theme';

/** Pull to refresh, for a list's `refreshControl`. */
export function useRefreshControl(
  refresh: (() => Promise<unknown>) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useTheme();
  const [refreshing, setRefreshing] = useState(false);
  if (!refresh) return undefined;

  return (
    <RefreshControl
      refreshing={refreshing}
      tintColor={colors.muted}
      colors={[colors.accent]}
      progressBackgroundColor={colors.card}
      onRefresh={() => {
        setRefreshing(true);
        void refresh()
          .catch(notifyOfError)
          .finally(() => setRefreshing(false));
      }}
    />
  );
}
