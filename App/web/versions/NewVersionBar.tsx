import { View } from 'react-native';
import type { ReactElement } from 'react';

import { Button } from '@app/components/Button';
import { Text } from '@app/components/Text';
import { makeStyles, space } from '@app/theme';

interface NewVersionBarProps {
  busy: boolean;
  onReload: () => void;
}

export function NewVersionBar({
  busy,
  onReload,
}: NewVersionBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="status" style={styles.bar}>
      <Text variant="callout" style={styles.words}>
        A new version is ready
      </Text>
      <Button
        kind="plain"
        icon="refresh"
        label="Reload"
        busy={busy}
        onPress={onReload}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    paddingLeft: space.lg,
    backgroundColor: colors.accentSoft,
  },
  words: { flexShrink: 1 },
}));
