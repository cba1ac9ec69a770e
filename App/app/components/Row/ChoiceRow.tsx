import type { ReactElement } from 'react';

import { Icon } from '@app/components/Icon';
import { Touchable } from '@app/components/Touchable';

import { RowContent, type RowLabel, rowStyles } from './RowContent';

interface ChoiceRowProps extends RowLabel {
  selected: boolean;
  onPress: () => void;
  /** Whether others can be chosen along with it. */
  multiple?: boolean;
  disabled?: boolean;
}

export function ChoiceRow({
  selected,
  onPress,
  multiple,
  disabled,
  ...label
}: ChoiceRowProps): ReactElement {
  return (
    <Touchable
      role={multiple ? 'checkbox' : 'radio'}
      aria-checked={selected}
      disabled={disabled}
      onPress={onPress}
      style={rowStyles.row}
    >
      <RowContent {...label} color={disabled ? 'muted' : undefined} />
      {multiple ? (
        <Icon
          name={selected ? 'checkbox-marked' : 'checkbox-blank-outline'}
          color={selected ? 'accent' : 'border'}
        />
      ) : (
        <Icon name="check" color={selected ? 'accent' : 'transparent'} />
      )}
    </Touchable>
  );
}
