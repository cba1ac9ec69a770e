import { StyleSheet, View } from 'react-native';
import { groupBy } from 'es-toolkit';
import type { ReactElement } from 'react';

import { i18n, type PlannedRow } from '@stowshot/data';

import { Chip, ChipGroup } from '@app/components/Chip';
import { Text } from '@app/components/Text';
import { space } from '@app/theme';

import type { ListWords } from '../hooks/useListWords';
import {
  answersOf,
  isTicked,
  type Picks,
  type RowPick,
  targetOf,
  withAnswer,
} from '../picks';

const ANSWERS = [
  {
    label: () =>
      i18n.t({
        id: 'Keep them all [the values in Stowshot]',
        message: 'Keep them all',
      }),
    replace: false,
  },
  {
    label: () =>
      i18n.t({
        id: 'Use the list’s for all [its values]',
        message: 'Use the list’s for all',
      }),
    replace: true,
  },
];

interface AnswersForAllProps {
  rows: readonly PlannedRow[];
  picks: Picks;
  words: ListWords;
  onPick: (picked: [row: number, pick: RowPick][]) => void;
}

/** One answer to a question that several rows ask. It goes by field, so that new due times cannot take a typed seal with them. */
export function AnswersForAll({
  rows,
  picks,
  words,
  onPick,
}: AnswersForAllProps): ReactElement {
  const edits = rows.flatMap(row => {
    const pick = picks[row.row];
    const target = targetOf(row, pick);
    return target && isTicked(row, pick)
      ? target.changes
          .filter(({ edited }) => edited)
          .map(({ field }) => ({ row: row.row, pick, target, field }))
      : [];
  });
  const inDoubt = rows.filter(
    row =>
      row.action === 'choose' &&
      !row.leftOut &&
      !targetOf(row, picks[row.row]) &&
      row.targets.some(({ shipment }) => !shipment),
  );

  return (
    <>
      {Object.entries(groupBy(edits, ({ field }) => field))
        .filter(([, asked]) => asked.length > 1)
        .map(([field, asked]) => {
          const question = i18n.t(
            'Someone has set “{label}” on {count, plural, one {# draft} other {# drafts}}.',
            { label: words.labelOf(field), count: asked.length },
          );
          return (
            <View key={field} style={styles.question}>
              <Text variant="callout">{question}</Text>
              <ChipGroup role="radiogroup" label={question}>
                {ANSWERS.map(({ label, replace }) => (
                  <Chip
                    key={String(replace)}
                    role="radio"
                    label={label()}
                    selected={asked.every(
                      ({ target, pick }) =>
                        answersOf(target, pick)[field] === replace,
                    )}
                    onPress={() =>
                      onPick(
                        asked.map(({ row, target, pick }) => [
                          row,
                          withAnswer(target, pick, field, replace),
                        ]),
                      )
                    }
                  />
                ))}
              </ChipGroup>
            </View>
          );
        })}
      {inDoubt.length > 1 && (
        <View style={styles.question}>
          <Text variant="callout">
            {i18n.t(
              '{count, plural, one {# row} other {# rows}} may correct shipments, or be new ones.',
              { count: inDoubt.length },
            )}
          </Text>
          <Chip
            label={i18n.t({
              id: 'They are all new [shipments]',
              message: 'They are all new',
            })}
            onPress={() =>
              onPick(inDoubt.map(({ row }) => [row, { shipmentId: null }]))
            }
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  question: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.lg,
  },
});
