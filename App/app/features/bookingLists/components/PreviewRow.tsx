import { StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';

import {
  type ImportOutcome,
  NUMBER_FIELDS,
  NUMBER_KINDS,
} from '@stowshot/data';

import { Badge } from '@app/components/Badge';
import { NumberText } from '@app/components/NumberText';
import { Text } from '@app/components/Text';
import { space } from '@app/theme';

/** One row of a list, as the server understood it. */
export function PreviewRow({
  listed,
}: {
  listed: ImportOutcome['rows'][number];
}): ReactElement {
  const color = listed.skipped ? 'muted' : 'text';
  return (
    <View role="group" aria-label={`Row ${listed.row}`} style={styles.row}>
      <View style={styles.line}>
        <Text color={color} style={styles.reference}>
          {listed.reference}
        </Text>
        {listed.skipped ? (
          <Badge label="Already here" />
        ) : (
          <Badge label="New" tone="accent" />
        )}
      </View>
      <View style={[styles.line, styles.numbers]}>
        {NUMBER_KINDS.map(kind => {
          const value = listed[NUMBER_FIELDS[kind]];
          return (
            value !== null && (
              <Text key={kind} variant="caption" color="muted">
                <Text variant="caption" color="muted" style={styles.kind}>
                  {kind}
                </Text>{' '}
                <NumberText
                  variant="caption"
                  color={color}
                  kind={kind}
                  value={value}
                />
              </Text>
            )
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    gap: space.xxs,
  },
  line: { flexDirection: 'row', alignItems: 'center', columnGap: space.lg },
  reference: { flex: 1 },
  numbers: { flexWrap: 'wrap' },
  kind: { textTransform: 'capitalize' },
});
