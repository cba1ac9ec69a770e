import { StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';

import { type CodeUse, i18n, type Words } from '@stowshot/data';

import { Chip, ChipGroup } from '@app/components/Chip';
import { space } from '@app/theme';

import type { QrScan } from '../hooks/useScanQr';

const LABELS: Record<CodeUse['way'], Words> = {
  split: () => i18n.t('Split the code'),
  label: () => i18n.t('Read as a shipping label'),
  whole: () => i18n.t('Use the whole code'),
};

/** The ways to use the code just scanned. The chosen one stays in its place, so a glove's second tap undoes nothing. */
export function CodeUses({ last, switchTo }: QrScan): ReactElement | null {
  if (!last || last.uses.length < 2) return null;
  return (
    <View style={styles.uses}>
      <ChipGroup label={i18n.t('How to use the code')}>
        {last.uses.map(use => (
          <Chip
            key={use.way}
            label={LABELS[use.way]()}
            {...(use === last.chosen && {
              selected: true,
              accessibilityLabel: i18n.t('{label}, chosen', {
                label: LABELS[use.way](),
              }),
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
