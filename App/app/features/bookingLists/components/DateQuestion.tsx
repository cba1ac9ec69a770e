import { View } from 'react-native';
import type { ReactElement } from 'react';

import {
  type DateOrder,
  formatInZone,
  i18n,
  type ListPreview,
} from '@stowshot/data';

import { Group } from '@app/components/Group';
import { ChoiceRow } from '@app/components/Row';

const ORDERS = [
  { order: 'dayFirst', detail: () => i18n.t('The day comes first') },
  { order: 'monthFirst', detail: () => i18n.t('The month comes first') },
] as const;

interface DateQuestionProps {
  date: NonNullable<ListPreview['ambiguousDate']>;
  answer: ListPreview['dateOrder'];
  onAnswer: (order: DateOrder) => void;
}

export function DateQuestion({
  date,
  answer,
  onAnswer,
}: DateQuestionProps): ReactElement {
  const question = i18n.t('Which day is {date}?', { date: date.text });
  return (
    <View role="radiogroup" aria-label={question}>
      <Group
        label={question}
        footer={i18n.t('The answer holds for every due date in this list.')}
      >
        {ORDERS.map(({ order, detail }) => (
          <ChoiceRow
            key={order}
            label={formatInZone(`${date[order]}T12:00:00Z`, 'UTC', 'longDay')}
            detail={detail()}
            selected={order === answer}
            onPress={() => onAnswer(order)}
          />
        ))}
      </Group>
    </View>
  );
}
