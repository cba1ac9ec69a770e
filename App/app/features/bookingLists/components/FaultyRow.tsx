import { StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';

import { Icon } from '@app/components/Icon';
import { Text } from '@app/components/Text';
import { size, space } from '@app/theme';

/** A row of a list that stops the import, with each of its faults on a line of its own. */
export function FaultyRow({
  name,
  faults,
}: {
  name: string;
  faults: string[];
}): ReactElement {
  return (
    <View style={styles.row}>
      <Text variant="callout" strong>
        {name}
      </Text>
      {faults.map(fault => (
        <View key={fault} style={styles.fault}>
          <Icon
            name="alert-circle-outline"
            color="wrong"
            size={size.iconMedium}
          />
          <Text variant="callout" style={styles.words}>
            {fault}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    gap: space.sm,
  },
  fault: { flexDirection: 'row', gap: space.sm },
  words: { flex: 1 },
});
