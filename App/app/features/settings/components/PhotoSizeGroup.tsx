import { type ReactElement, useState } from 'react';

import { i18n, type Organisation, spellOut } from '@stowshot/data';

import { type Choice, ChoiceSheet } from '@app/components/ChoiceSheet';
import { Group } from '@app/components/Group';
import { Row } from '@app/components/Row';

type Size = Organisation['photoSize'];

const sizes = (): Choice<Size>[] => [
  {
    value: 'standard',
    label: i18n.t({ id: 'Standard [a photo size]', message: 'Standard' }),
    detail: i18n.t('About 2,560 pixels and 1 MB. Quick to send.'),
  },
  {
    value: 'full',
    label: i18n.t({ id: 'Full [a photo size]', message: 'Full' }),
    detail: i18n.t('The finest detail, often 4 MB. Slow on a weak signal.'),
  },
];

interface PhotoSizeGroupProps {
  value: Size;
  onChange: (size: Size) => void;
}

export function PhotoSizeGroup({
  value,
  onChange,
}: PhotoSizeGroupProps): ReactElement {
  const [choosing, setChoosing] = useState(false);
  const label = i18n.t('Photo size');
  const choices = sizes();
  const chosen = choices.find(choice => choice.value === value);

  return (
    <>
      <Group
        footer={i18n.t(
          'Applies to new camera photos. Files from the gallery are always kept as they are.',
        )}
      >
        <Row
          label={label}
          value={chosen?.label ?? spellOut(value)}
          onPress={() => setChoosing(true)}
        />
      </Group>
      <ChoiceSheet
        visible={choosing}
        title={label}
        choices={choices}
        value={value}
        onChoose={onChange}
        onClose={() => setChoosing(false)}
      />
    </>
  );
}
