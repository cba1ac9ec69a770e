import { StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';

import {
  i18n,
  LISTED_FIELDS,
  type NumberKind,
  type PlannedRow,
  type Words,
} from '@stowshot/data';

import { Badge } from '@app/components/Badge';
import { Icon } from '@app/components/Icon';
import { InlineMessage } from '@app/components/InlineMessage';
import { TickBox } from '@app/components/Table';
import { Text } from '@app/components/Text';
import { size, space } from '@app/theme';

import type { ListWords } from '../hooks/useListWords';
import {
  answersOf,
  canTick,
  isTicked,
  type RowPick,
  targetOf,
  withAnswer,
} from '../picks';
import { kindOf, ROW_KINDS } from '../rowKinds';
import { ListValue, numberKindOf } from './ListValue';
import { RowChanges } from './RowChanges';
import { TargetChoice } from './TargetChoice';

/** Shorter than the fields' own names, since several share a line. */
const NUMBER_NAMES: Record<NumberKind, Words> = {
  container: () => i18n.t('Container'),
  booking: () => i18n.t({ id: 'Booking [noun]', message: 'Booking' }),
  seal: () => i18n.t({ id: 'Seal [its number]', message: 'Seal' }),
};

interface PreviewRowProps {
  row: PlannedRow;
  pick: RowPick | undefined;
  words: ListWords;
  onPick: (pick: RowPick) => void;
}

/** One row of a list: how the server understood it, and what importing it would do. */
export function PreviewRow({
  row,
  pick,
  words,
  onPick,
}: PreviewRowProps): ReactElement {
  const { values } = row;
  const target = targetOf(row, pick);
  const ticked = isTicked(row, pick);
  const color = ticked || row.action === 'choose' ? 'text' : 'muted';
  const { badge, tone } =
    ROW_KINDS[ticked && !target?.shipment ? 'new' : kindOf(row)];
  const rowName = i18n.t('Row {row}', { row: row.row });
  function labelOf(field: string): string {
    const kind = numberKindOf(field);
    return kind ? NUMBER_NAMES[kind]() : words.labelOf(field);
  }
  const shownElsewhere = [
    'reference',
    ...(target?.changes ?? []).map(({ field }) => field),
  ];
  const facts = [
    ...LISTED_FIELDS,
    ...Object.keys(values).filter(field => words.tags.has(field)),
  ]
    .filter(field => !shownElsewhere.includes(field))
    .map(field => ({
      field,
      text: values[field] && words.textOf(field, values[field], values.siteId),
    }));

  return (
    <View role="group" aria-label={rowName} style={styles.row}>
      <View style={styles.tick}>
        {canTick(row, pick) && (
          <TickBox
            label={i18n.t('Import row {row}', { row: row.row })}
            ticked={ticked}
            onPress={() => onPick({ ticked: !ticked })}
          />
        )}
        {row.faults.length > 0 && (
          <Icon
            name="alert-circle-outline"
            color="wrong"
            size={size.iconMedium}
          />
        )}
      </View>
      <View style={styles.words}>
        <View style={styles.line}>
          <Text color={color} style={styles.title}>
            {row.title}
          </Text>
          <Text variant="caption" color="muted">
            {rowName}
          </Text>
          <Badge label={badge()} tone={tone} />
        </View>
        {(ticked || row.action !== 'note') && (
          <View style={styles.facts}>
            {facts.map(
              ({ field, text }) =>
                !!text && (
                  <Text key={field} variant="caption" color="muted">
                    {labelOf(field)}{' '}
                    <ListValue
                      variant="caption"
                      color={color}
                      field={field}
                      text={text}
                    />
                  </Text>
                ),
            )}
          </View>
        )}
        {row.faults.map(fault => (
          <Text key={fault} variant="callout" color="wrong">
            {fault}
          </Text>
        ))}
        {target && (
          <RowChanges
            target={target}
            siteId={values.siteId}
            words={words}
            answers={ticked ? answersOf(target, pick) : undefined}
            onAnswer={(field, replace) =>
              onPick(withAnswer(target, pick, field, replace))
            }
          />
        )}
        {[...row.remarks, ...(target?.remarks ?? [])].map((remark, index) => (
          <InlineMessage
            key={index}
            tone="muted"
            icon="information-outline"
            message={remark}
          />
        ))}
        {row.targets.length > 1 && row.action !== 'same' && (
          <TargetChoice
            row={row}
            target={target}
            words={words}
            onChoose={shipmentId => onPick({ shipmentId })}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingLeft: space.xs, paddingRight: space.lg },
  tick: {
    width: size.touch,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
  },
  words: { flex: 1, paddingVertical: space.md, gap: space.xxs },
  line: { flexDirection: 'row', alignItems: 'center', columnGap: space.sm },
  title: { flex: 1 },
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.lg },
});
