import { StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';

import { i18n, type RowTarget } from '@stowshot/data';

import { Chip, ChipGroup } from '@app/components/Chip';
import { InlineMessage } from '@app/components/InlineMessage';
import { Text } from '@app/components/Text';
import { space } from '@app/theme';

import type { ListWords } from '../hooks/useListWords';
import { ListValue } from './ListValue';

const ANSWERS = [
  {
    label: () =>
      i18n.t({ id: 'Keep it [the value in Stowshot]', message: 'Keep it' }),
    replace: false,
  },
  {
    label: () =>
      i18n.t({ id: 'Use the list’s [its value]', message: 'Use the list’s' }),
    replace: true,
  },
];

interface RowChangesProps {
  target: RowTarget;
  /** The site that the row names. */
  siteId: string | undefined;
  words: ListWords;
  /** Undefined while the row is not being imported, and then nothing is asked. */
  answers: Partial<Record<string, boolean>> | undefined;
  onAnswer: (field: string, replace: boolean) => void;
}

/** Each value that a row would change, with a question where that value is somebody's work. */
export function RowChanges({
  target: { shipment, changes },
  siteId,
  words,
  answers,
  onAnswer,
}: RowChangesProps): ReactElement {
  return (
    <>
      {changes.map(({ field, from, to, edited }) => (
        <View key={field} style={styles.change}>
          <Text variant="callout" color="muted">
            {words.labelOf(field)}:{' '}
            {from === null ? (
              i18n.t({
                id: 'empty [a field without a value]',
                message: 'empty',
              })
            ) : (
              <ListValue
                variant="callout"
                color="muted"
                field={field}
                text={words.textOf(field, from, shipment?.siteId)}
              />
            )}
            {' → '}
            <ListValue
              variant="callout"
              strong
              field={field}
              text={words.textOf(field, to, siteId)}
            />
          </Text>
          {edited && answers && (
            <>
              <InlineMessage
                tone={answers[field] === undefined ? 'waiting' : 'muted'}
                message={i18n.t(
                  'Someone has set this in Stowshot. It stays unless you use the list’s value.',
                )}
              />
              <ChipGroup role="radiogroup" label={words.labelOf(field)}>
                {ANSWERS.map(({ label, replace }) => (
                  <Chip
                    key={String(replace)}
                    role="radio"
                    label={label()}
                    selected={answers[field] === replace}
                    onPress={() => onAnswer(field, replace)}
                  />
                ))}
              </ChipGroup>
            </>
          )}
        </View>
      ))}
      {shipment && shipment.status !== 'draft' && changes.length > 0 && (
        <InlineMessage
          tone="waiting"
          message={i18n.t(
            'This shipment has been submitted, so it is not changed.',
          )}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  change: { gap: space.xxs, marginTop: space.xxs },
});
