import { StyleSheet, View } from 'react-native';
import { groupBy } from 'es-toolkit';
import type { ReactElement } from 'react';

import { countOf, type PlannedRow } from '@stowshot/data';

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
  { label: 'Keep them all', replace: false },
  { label: 'Use the list’s for all', replace: true },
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
          const question = `Someone has set “${words.labelOf(field)}” on ${countOf(asked.length, 'draft')}.`;
          return (
            <View key={field} style={styles.question}>
              <Text variant="callout">{question}</Text>
              <ChipGroup role="radiogroup" label={question}>
                {ANSWERS.map(({ label, replace }) => (
                  <Chip
                    key={label}
                    role="radio"
                    label={label}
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
            {`${countOf(inDoubt.length, 'row')} may correct shipments, or be new ones.`}
          </Text>
          <Chip
            label="They are all new"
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
