import { StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';

import type { CodeUse } from '@stowshot/data';

import { Chip, ChipGroup } from '@app/components/Chip';
import { space } from '@app/theme';

import type { QrScan } from '../hooks/useScanQr';

const LABELS: Record<CodeUse['way'], string> = {
  split: 'Split the code',
  label: 'Read as a shipping label',
  whole: 'Use the whole code',
};

/** The ways to use the code just scanned. The chosen one stays in its place, so a glove's second tap undoes nothing. */
export function CodeUses({ last, switchTo }: QrScan): ReactElement | null {
  if (!last || last.uses.length < 2) return null;
  return (
    <View style={styles.uses}>
      <ChipGroup label="How to use the code">
        {last.uses.map(use => (
          <Chip
            key={use.way}
            label={LABELS[use.way]}
            {...(use === last.chosen && {
              selected: true,
              accessibilityLabel: `${LABELS[use.way]}, chosen`,
            })}
            onPress={() => switchTo(use)}
          />
        ))}
      </ChipGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  uses: { marginHorizontal: space.lg, marginBottom: space.md },
});
