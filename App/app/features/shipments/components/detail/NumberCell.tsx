import { StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';

import { i18n, type NumberKind, PLATE_LABEL, type Words } from '@stowshot/data';

import { IconButton } from '@app/components/IconButton';
import { NumberText } from '@app/components/NumberText';
import { Text } from '@app/components/Text';
import { useCopy } from '@app/hooks/useCopy';
import { size, space } from '@app/theme';

export type CellKind = NumberKind | 'plate';

const WORDING: Record<CellKind, Record<'label' | 'copy' | 'copied', Words>> = {
  container: {
    label: () => i18n.t('Container'),
    copy: () =>
      i18n.t({ id: 'Copy container [its number]', message: 'Copy container' }),
    copied: () => i18n.t('Container number copied'),
  },
  booking: {
    label: () => i18n.t({ id: 'Booking [noun]', message: 'Booking' }),
    copy: () =>
      i18n.t({ id: 'Copy booking [its number]', message: 'Copy booking' }),
    copied: () => i18n.t('Booking number copied'),
  },
  seal: {
    label: () => i18n.t({ id: 'Seal [its number]', message: 'Seal' }),
    copy: () => i18n.t({ id: 'Copy seal [its number]', message: 'Copy seal' }),
    copied: () => i18n.t('Seal number copied'),
  },
  plate: {
    label: PLATE_LABEL,
    copy: () =>
      i18n.t({ id: 'Copy plate [of a vehicle]', message: 'Copy plate' }),
    copied: () =>
      i18n.t({ id: 'Plate copied [of a vehicle]', message: 'Plate copied' }),
  },
};

interface NumberCellProps {
  kind: CellKind;
  value: string | null;
  mismatched: boolean;
  /** The label stands above the number, for cells that stand side by side. */
  stacked?: boolean;
}

export function NumberCell({
  kind,
  value,
  mismatched,
  stacked,
}: NumberCellProps): ReactElement {
  const copy = useCopy();
  const wording = WORDING[kind];

  return (
    <View
      style={[
        styles.cell,
        stacked && styles.column,
        kind === 'container' && styles.whole,
      ]}
    >
      <View style={stacked ? styles.stacked : styles.inline}>
        <Text variant={stacked ? 'caption' : 'callout'} color="muted">
          {wording.label()}
        </Text>
        {value ? (
          <NumberText
            selectable
            kind={kind}
            value={value}
            color={mismatched ? 'wrong' : 'text'}
          />
        ) : (
          <Text color="muted">{i18n.t('Not set')}</Text>
        )}
      </View>
      {!!value && (
        <IconButton
          small
          icon="content-copy"
          label={wording.copy()}
          color="muted"
          onPress={() => copy({ text: value, notice: wording.copied() })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.row,
    paddingLeft: space.lg,
    paddingRight: space.xs,
  },
  // As wide as its number needs, with a share of what is left.
  column: { flexGrow: 1, flexShrink: 1, paddingVertical: space.md },
  whole: { flexShrink: 0 },
  stacked: { flexGrow: 1, flexShrink: 1, gap: space.xxs },
  inline: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
    paddingVertical: space.sm,
  },
});
