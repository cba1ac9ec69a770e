import type { ReactElement } from 'react';

import { displayTagValue, type TagKind } from '@stowshot/data';

import { Chip, ChipGroup } from '@app/components/Chip';

interface ValueChipsProps {
  label: string;
  values: readonly string[];
  kind?: TagKind;
  /** Ticked, since the field that one went to may be out of view. */
  used?: readonly string[];
  onChoose: (value: string) => void;
}

/** Things that were read, each a tap away from a field. */
export function ValueChips({
  label,
  values,
  kind = 'text',
  used = [],
  onChoose,
}: ValueChipsProps): ReactElement {
  return (
    <ChipGroup label={label}>
      {values.map((value, index) => (
        <Chip
          key={index}
          mono
          icon={used.includes(value) ? 'check' : undefined}
          label={displayTagValue(kind, value)}
          onPress={() => onChoose(value)}
        />
      ))}
    </ChipGroup>
  );
}
