import { View } from 'react-native';
import type { ReactElement } from 'react';

import { makeStyles } from '@app/theme';

import { Mark } from './Mark';

/** Carries on from the phone's own launch screen while stored data is read. */
export function LaunchScreen(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      <Mark />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.background,
  },
}));
