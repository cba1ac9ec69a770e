import { StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';

import { NUMBER_LABELS, PLATE_LABEL } from '@stowshot/data';

import { IconButton } from '@app/components/IconButton';
import { NumberText } from '@app/components/NumberText';
import { Text } from '@app/components/Text';
import { useCopy } from '@app/hooks/useCopy';
import { size, space } from '@app/theme';

const SHORT_LABELS = {
  container: () => 'Container',
  booking: () => 'Booking',
  seal: () => 'Seal',
  plate: PLATE_LABEL,
};
const FULL_LABELS = { ...NUMBER_LABELS, plate: PLATE_LABEL };

export type CellKind = keyof typeof SHORT_LABELS;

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
          {SHORT_LABELS[kind]()}
        </Text>
        {value ? (
          <NumberText
            selectable
            kind={kind}
            value={value}
            color={mismatched ? 'wrong' : 'text'}
          />
        ) : (
          <Text color="muted">Not set</Text>
        )}
      </View>
      {!!value && (
        <IconButton
          small
          icon="content-copy"
          label={`Copy ${kind}`}
          color="muted"
          onPress={() => copy(FULL_LABELS[kind](), value)}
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
