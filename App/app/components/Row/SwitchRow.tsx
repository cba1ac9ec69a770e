import { View } from 'react-native';
import type { ReactElement } from 'react';
import { Switch } from 'react-native-paper';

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
    <View style={rowStyles.row}>
      <RowContent {...label} color={disabled ? 'muted' : undefined} />
      <Switch
        // A phone's Switch ignores aria-label.
        accessibilityLabel={label.label}
        value={value}
        onValueChange={onChange}
        disabled={disabled}
      />
    </View>
  );
}
