import { type ReactElement, useState } from 'react';

import { type Organisation, spellOut } from '@stowshot/data';

import { type Choice, ChoiceSheet } from '@app/components/ChoiceSheet';
import { Group } from '@app/components/Group';
import { Row } from '@app/components/Row';

type Size = Organisation['photoSize'];

const LABEL = 'Photo size';
const CHOICES: Choice<Size>[] = [
  {
    value: 'standard',
    label: 'Standard',
    detail: 'About 2,560 pixels and 1 MB. Quick to send.',
  },
  {
    value: 'full',
    label: 'Full',
    detail: 'The finest detail, often 4 MB. Slow on a weak signal.',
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
  const chosen = CHOICES.find(choice => choice.value === value);

  return (
    <>
      <Group footer="Applies to new camera photos. Files from the gallery are always kept as they are.">
        <Row
          label={LABEL}
          value={chosen?.label ?? spellOut(value)}
          onPress={() => setChoosing(true)}
        />
      </Group>
      <ChoiceSheet
        visible={choosing}
        title={LABEL}
        choices={CHOICES}
        value={value}
        onChoose={onChange}
        onClose={() => setChoosing(false)}
      />
    </>
  );
}
