import { StyleSheet } from 'react-native';
import type { ReactElement } from 'react';

import { Icon } from '@app/components/Icon';
import { Touchable, type TouchableProps } from '@app/components/Touchable';
import { radius, size } from '@app/theme';

const ICONS = {
  true: 'checkbox-marked',
  false: 'checkbox-blank-outline',
  mixed: 'minus-box',
} as const;

interface TickBoxProps extends Pick<TouchableProps, 'onPress' | 'tabIndex'> {
  label: string;
  ticked: boolean | 'mixed';
}

export function TickBox({
  label,
  ticked,
  ...props
}: TickBoxProps): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={ticked}
      style={styles.box}
      {...props}
    >
      <Icon
        name={ICONS[`${ticked}`]}
        color={ticked ? 'accent' : 'border'}
        size={size.iconMedium}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  box: {
    flex: 1,
    width: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    outlineOffset: -size.ring,
  },
});
