import { View } from 'react-native';
import type { ReactElement } from 'react';

import { Chip, ChipGroup } from '@app/components/Chip';
import { Text } from '@app/components/Text';

interface SettingChoiceProps<Value> {
  label: string;
  options: readonly (readonly [Value, name: string])[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A tag's setting that is one of a few. */
export function SettingChoice<Value extends string | boolean | undefined>({
  label,
  options,
  value,
  onChange,
}: SettingChoiceProps<Value>): ReactElement {
  return (
    <View>
      <Text aria-hidden variant="callout" strong>
        {label}
      </Text>
      <ChipGroup role="radiogroup" label={label}>
        {options.map(([option, name]) => (
          <Chip
            key={String(option)}
            role="radio"
            label={name}
            selected={option === value}
            onPress={() => option !== value && onChange(option)}
          />
        ))}
      </ChipGroup>
    </View>
  );
}
