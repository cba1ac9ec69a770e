import { View } from 'react-native';
import type { ReactElement } from 'react';

import type { Words } from '@stowshot/data';

import { Group } from '@app/components/Group';
import { ChoiceRow } from '@app/components/Row';

interface TemplateChoiceProps<Value extends string> {
  label: string;
  values: readonly Value[];
  wording: Record<Value, { label: Words; detail: Words }>;
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** One of a template's settings that has a few named values. */
export function TemplateChoice<Value extends string>({
  label,
  values,
  wording,
  value,
  onChange,
}: TemplateChoiceProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label}>
      <Group label={label}>
        {values.map(each => (
          <ChoiceRow
            key={each}
            label={wording[each].label()}
            detail={wording[each].detail()}
            selected={each === value}
            onPress={() => onChange(each)}
          />
        ))}
      </Group>
    </View>
  );
}
