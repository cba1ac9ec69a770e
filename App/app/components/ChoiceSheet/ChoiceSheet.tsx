import { View } from 'react-native';
import type { ReactElement } from 'react';

import { Group } from '@app/components/Group';
import type { IconName } from '@app/components/Icon';
import { ChoiceRow } from '@app/components/Row';
import { Sheet, type SheetProps } from '@app/components/Sheet';

export interface Choice<Value> {
  value: Value;
  label: string;
  detail?: string;
  icon?: IconName;
  disabled?: boolean;
}

interface ChoiceSheetProps<Value> extends Pick<
  SheetProps,
  'visible' | 'title' | 'onClose'
> {
  choices: readonly Choice<Value>[];
  value?: Value;
  onChoose: (value: Value) => void;
}

/** Asks for one of a few things, and closes on the answer. */
export function ChoiceSheet<Value>({
  choices,
  value: chosen,
  onChoose,
  ...sheet
}: ChoiceSheetProps<Value>): ReactElement {
  return (
    <Sheet {...sheet}>
      <View role="radiogroup" aria-label={sheet.title}>
        <Group>
          {choices.map(({ value, ...choice }, index) => (
            <ChoiceRow
              key={index}
              {...choice}
              selected={value === chosen}
              onPress={() => {
                sheet.onClose();
                onChoose(value);
              }}
            />
          ))}
        </Group>
      </View>
    </Sheet>
  );
}
