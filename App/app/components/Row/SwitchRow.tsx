import type { ReactElement } from 'react';

import { Toggle } from '@app/components/Toggle';
import { Touchable } from '@app/components/Touchable';

import { RowContent, type RowLabel, rowStyles } from './RowContent';

interface SwitchRowProps extends RowLabel {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function SwitchRow({
  value,
  onChange,
  disabled,
  ...label
}: SwitchRowProps): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={rowStyles.row}
    >
      <RowContent {...label} color={disabled ? 'muted' : undefined} />
      <Toggle on={value} disabled={disabled} />
    </Touchable>
  );
}
