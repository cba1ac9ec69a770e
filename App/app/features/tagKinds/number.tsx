import type { ReactElement } from 'react';

import {
  i18n,
  limitingTagId,
  meaningsOf,
  normaliseNumberText,
  showAmount,
  showQuantity,
  type TagSettings,
  typedTag,
} from '@stowshot/data';

import { Chip, ChipGroup } from '@app/components/Chip';
import { IconButton } from '@app/components/IconButton';
import { Text } from '@app/components/Text';

import type { ControlProps, KindParts } from './kind';
import { NumberSettings } from './NumberSettings';
import { TypedControl } from './TypedControl';

function NumberControl(props: ControlProps): ReactElement {
  const { item, onChange } = props;
  const { value, quantity } = props.tag;
  const type = (text: string): void => onChange(typedTag(item, text));
  // A value keeps the unit that it was entered in, until somebody enters it again.
  const unit = quantity?.unit ?? item.unit;
  const meanings = meaningsOf(value, unit);
  const predatesUnit = !!unit && !quantity?.unit && meanings.length > 0;

  function changeSign(): void {
    const text = normaliseNumberText(value);
    const opposite = text.startsWith('-')
      ? text.slice(1)
      : text.replace(/^\+?/, '-');
    if (quantity)
      onChange({
        value: opposite,
        quantity: { ...quantity, amount: 0 - quantity.amount },
      });
    else type(opposite);
  }

  return (
    <>
      <TypedControl
        {...props}
        item={{ ...item, unit }}
        onChange={tag => type(tag.value)}
        field={{
          inputMode: 'decimal',
          hint: predatesUnit
            ? i18n.t('This was entered without a unit. Choose what it means.')
            : null,
          trailing: (
            <>
              {!!unit && !predatesUnit && <Text color="muted">{unit}</Text>}
              {/* An iPhone's number pad has no minus, and reefers run below zero. */}
              <IconButton
                icon="plus-minus-variant"
                label={i18n.t({
                  id: 'Change sign [plus or minus]',
                  message: 'Change sign',
                })}
                onPress={changeSign}
              />
            </>
          ),
        }}
      />
      {(meanings.length > 1 || predatesUnit) && (
        <ChipGroup
          role="radiogroup"
          label={i18n.t('What {value} means', { value })}
        >
          {meanings.map(meaning => (
            <Chip
              key={meaning.amount}
              mono
              role="radio"
              label={showQuantity(meaning)}
              selected={!predatesUnit && meaning.amount === quantity?.amount}
              onPress={() => onChange({ value, quantity: meaning })}
            />
          ))}
        </ChipGroup>
      )}
    </>
  );
}

function describeSettings({ unit, min, max, doorWeight }: TagSettings): string {
  return [
    unit,
    Number.isFinite(min) &&
      i18n.t('At least {amount}', { amount: showAmount(Number(min)) }),
    Number.isFinite(max) &&
      i18n.t('At most {amount}', { amount: showAmount(Number(max)) }),
    [min, max].some(limitingTagId) && i18n.t('Held to another tag'),
    doorWeight && i18n.t('From the door'),
  ]
    .filter(Boolean)
    .join(' · ');
}

export const number: KindParts = {
  name: () => i18n.t({ id: 'Number [a kind of tag]', message: 'Number' }),
  icon: 'numeric',
  explanation: () =>
    i18n.t(
      'A count, weight or temperature, such as 12 or 12.5. One out of range is an exception, and does not stop Submit.',
    ),
  Control: NumberControl,
  typed: true,
  Settings: NumberSettings,
  describeSettings,
};
