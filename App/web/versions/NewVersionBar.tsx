import { View } from 'react-native';
import type { ReactElement } from 'react';

import { i18n } from '@stowshot/data';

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
        {i18n.t('A new version is ready')}
      </Text>
      <Button
        kind="plain"
        icon="refresh"
        label={i18n.t('Reload')}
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
