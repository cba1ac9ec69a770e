import { StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';

import { Icon } from '@app/components/Icon';
import { Text } from '@app/components/Text';
import { makeStyles, radius, size, space } from '@app/theme';

/** Covers its parent while files are held over the window. */
export function DropCue({ message }: { message: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[StyleSheet.absoluteFill, styles.cue]}>
      <Icon name="tray-arrow-down" color="accent" />
      <Text variant="heading" color="accent" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  cue: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    borderWidth: size.ring,
    borderStyle: 'dashed',
    borderRadius: radius.lg,
    borderColor: colors.accent,
    backgroundColor: colors.accentSoft,
    pointerEvents: 'none',
  },
  message: { flexShrink: 1 },
}));
