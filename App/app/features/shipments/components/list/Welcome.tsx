import { StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';

import { BRAND, TAGLINE } from '@stowshot/data';

import { Mark } from '@app/components/Mark';
import { Text } from '@app/components/Text';
import { useOrganisation } from '@app/data';
import { space } from '@app/theme';

import { FirstSteps } from './FirstSteps';

/** Stands beside an empty list on a desk. */
export function Welcome(): ReactElement {
  const organisation = useOrganisation();
  return (
    <View style={styles.pane}>
      <View style={styles.brand}>
        <Mark />
        <Text variant="title" centered style={styles.name}>
          {organisation?.name ?? BRAND.name}
        </Text>
        <Text color="muted" centered>
          {TAGLINE()}
        </Text>
      </View>
      <FirstSteps />
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1, justifyContent: 'center' },
  brand: { alignItems: 'center', gap: space.xs, padding: space.xxl },
  name: { marginTop: space.md },
});
