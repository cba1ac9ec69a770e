import { View } from 'react-native';
import type { ReactElement } from 'react';

import { Icon } from '@app/components/Icon';
import { makeStyles, opacity, radius, size, space } from '@app/theme';

interface ToggleProps {
  on: boolean;
  disabled?: boolean;
}

/** Only the picture of a switch. That is too small for gloves, so whatever holds it and its label takes the press. */
export function Toggle({ on, disabled }: ToggleProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.track, on && styles.on, disabled && styles.disabled]}>
      <View style={[styles.knob, on && styles.knobOn]}>
        {on && <Icon name="check" color="accent" size={size.iconSmall} />}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  track: {
    width: size.row,
    padding: space.xxs,
    borderRadius: radius.round,
    backgroundColor: colors.border,
  },
  on: { alignItems: 'flex-end', backgroundColor: colors.accent },
  disabled: { opacity: opacity.disabled },
  knob: {
    width: size.icon,
    height: size.icon,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.onPhoto,
  },
  knobOn: { backgroundColor: colors.onAccent },
}));
