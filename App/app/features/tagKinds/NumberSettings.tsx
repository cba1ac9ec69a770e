import { type ReactElement, useState } from 'react';

import {
  canLimit,
  currentSteps,
  type DoorWeight,
  i18n,
  limitingTagId,
  showQuantity,
  type Side,
  SIDES,
  understand,
  type Words,
  writeAmount,
} from '@stowshot/data';

import { InlineMessage } from '@app/components/InlineMessage';
import { TextField } from '@app/components/TextField';
import { useAllSteps } from '@app/data';

import type { FormItem, SettingsProps } from './kind';
import { SettingChoice } from './SettingChoice';

const DOOR_OPTIONS: [DoorWeight | undefined, Words][] = [
  [undefined, () => i18n.t('Nothing')],
  ['maxGrossKg', () => i18n.t('Maximum gross')],
  ['tareKg', () => i18n.t('Tare')],
  [
    'payloadKg',
    () => i18n.t({ id: 'Payload [on a container door]', message: 'Payload' }),
  ],
];

const SIDE_WORDS = {
  min: {
    label: () => i18n.t('Minimum'),
    source: () => i18n.t('The minimum comes from'),
  },
  max: {
    label: () => i18n.t('Maximum'),
    source: () => i18n.t('The maximum comes from'),
  },
};

/** The master's tags: this step's as they are being edited, and the others' under their step's name. */
function useMasterItems({ items, masterId }: SettingsProps): FormItem[] {
  const allSteps = useAllSteps();
  const elsewhere = currentSteps(allSteps, masterId ?? '')
    .filter(
      step => !step.items.some(({ id }) => items.some(item => item.id === id)),
    )
    .flatMap(step =>
      step.items.map(item => ({
        ...item,
        label: `${step.name} · ${item.label}`,
      })),
    );
  return [...items, ...elsewhere];
}

function BoundFields({
  side,
  others,
  item,
  errors,
  onChange,
}: SettingsProps & { side: Side; others: FormItem[] }): ReactElement {
  const bound = item[side];
  const tagId = limitingTagId(bound);
  const amount = Number.isFinite(bound) ? Number(bound) : null;
  // The text is kept as typed, since a half-typed "-" or "2." cannot be rebuilt from the number.
  const [typed, setTyped] = useState(
    amount === null ? '' : writeAmount(amount),
  );

  function type(text: string): void {
    setTyped(text);
    // NaN makes Save refuse it, where no value would drop the limit unseen.
    onChange({
      [side]: text.trim()
        ? (understand(text, item.unit)?.amount ?? NaN)
        : undefined,
    });
  }

  return (
    <>
      {(others.length > 0 || !!tagId) && (
        <SettingChoice
          label={SIDE_WORDS[side].source()}
          options={[
            [undefined, i18n.t('A fixed value')],
            ...others.map(({ id, label }) => [id, label] as const),
          ]}
          value={tagId}
          onChange={tagItemId =>
            tagItemId ? onChange({ [side]: { tagItemId } }) : type(typed)
          }
        />
      )}
      {!tagId && (
        <TextField
          mono
          label={SIDE_WORDS[side].label()}
          placeholder={i18n.t({ id: 'None [no limit]', message: 'None' })}
          keyboardType="numbers-and-punctuation"
          value={typed}
          error={errors[side]}
          hint={
            amount === null
              ? null
              : showQuantity({ amount, unit: item.unit ?? null })
          }
          onChangeText={type}
        />
      )}
      {!!tagId && !others.some(({ id }) => id === tagId) && (
        <InlineMessage
          tone="waiting"
          message={i18n.t(
            'The tag that set this limit has been deleted, or measures something else. Choose another.',
          )}
        />
      )}
    </>
  );
}

export function NumberSettings(props: SettingsProps): ReactElement {
  const { item, errors, onChange } = props;
  const masterItems = useMasterItems(props);
  const others = masterItems.filter(other => canLimit(other, item));
  const held = others.find(other =>
    SIDES.some(side => limitingTagId(other[side]) === item.id),
  );
  return (
    <>
      <TextField
        label={i18n.t({ id: 'Unit [of measurement]', message: 'Unit' })}
        placeholder={i18n.t('Such as kg, lb or °C')}
        autoCapitalize="none"
        autoCorrect={false}
        value={item.unit ?? ''}
        error={errors.unit}
        onChangeText={unit => onChange({ unit: unit.trimStart() || undefined })}
      />
      {SIDES.map(side => (
        <BoundFields key={side} {...props} side={side} others={others} />
      ))}
      <SettingChoice
        label={i18n.t('AI fill reads from the door')}
        options={DOOR_OPTIONS.map(
          ([weight, name]) => [weight, name()] as const,
        )}
        value={item.doorWeight}
        onChange={doorWeight =>
          onChange({ doorWeight, unit: item.unit ?? (doorWeight && 'kg') })
        }
      />
      {held && (
        <InlineMessage
          tone="muted"
          message={i18n.t(
            '“{label}” is held to this tag, and loses that limit if you delete it.',
            { label: held.label },
          )}
        />
      )}
    </>
  );
}
