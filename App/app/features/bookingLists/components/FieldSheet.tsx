import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { i18n, isFoundIn, LIST_FIELDS } from '@stowshot/data';

import type { Choice } from '@app/components/ChoiceSheet';
import { Group } from '@app/components/Group';
import { ChoiceRow } from '@app/components/Row';
import { Sheet, SheetSearch } from '@app/components/Sheet';
import { useCustomers, useMastersInUse, useSites } from '@app/data';

import { useListWords } from '../hooks/useListWords';

const MOST_TAGS = 100;

interface FieldSheetProps {
  title: string;
  value: string;
  onChoose: (field: string) => void;
  onClose: () => void;
}

/** Asks what one column of a list holds. */
export function FieldSheet({
  title,
  value: chosen,
  onChoose,
  onClose,
}: FieldSheetProps): ReactElement {
  const [query, setQuery] = useState('');
  const masters = useMastersInUse();
  const files = useCustomers().length + useSites().length > 0;
  const unused = [
    ...(files ? [] : ['customerId', 'siteId', 'timeZone']),
    ...(masters.length > 1 ? [] : ['masterId']),
  ];
  const own = Object.entries(LIST_FIELDS)
    .filter(([field]) => field === chosen || !unused.includes(field))
    .map(([value, label]) => ({ value, label: label() }));
  const tags = [...useListWords().tags.values()].flatMap(alike => {
    const tag = alike.find(({ step }) =>
      masters.some(({ id }) => id === step.masterId),
    );
    return tag
      ? { value: tag.field, label: tag.label, detail: tag.step.name }
      : [];
  });

  function group(
    choices: Choice<string>[],
    label?: string,
  ): ReactElement | null {
    const found = choices.filter(choice =>
      isFoundIn([choice.label, choice.detail ?? null], query),
    );
    if (found.length === 0) return null;
    return (
      <Group
        label={label}
        footer={
          found.length > MOST_TAGS
            ? i18n.t('Search to find the others.')
            : undefined
        }
      >
        {found.slice(0, MOST_TAGS).map(({ value, ...choice }) => (
          <ChoiceRow
            key={value}
            {...choice}
            selected={value === chosen}
            onPress={() => {
              onClose();
              onChoose(value);
            }}
          />
        ))}
      </Group>
    );
  }

  return (
    <Sheet visible title={title} scroll={false} onClose={onClose}>
      <SheetSearch
        label={i18n.t('Search fields and tags')}
        placeholder={i18n.t('Field or tag')}
        value={query}
        onChange={setQuery}
      >
        <View role="radiogroup" aria-label={title}>
          {group([
            {
              value: '',
              label: i18n.t({
                id: 'Leave out [a column]',
                message: 'Leave out',
              }),
            },
            ...own,
          ])}
          {group(tags, i18n.t('Expected value of a tag'))}
        </View>
      </SheetSearch>
    </Sheet>
  );
}
