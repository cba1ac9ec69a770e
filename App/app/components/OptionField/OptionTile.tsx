import type { ReactElement } from 'react';
import type { ViewStyle } from 'react-native';

import { Icon, type IconName } from '@app/components/Icon';
import { Text } from '@app/components/Text';
import { Touchable } from '@app/components/Touchable';
import {
  makeStyles,
  radius,
  size,
  space,
  type Tone,
  useTheme,
} from '@app/theme';

export interface Option {
  value: string;
  label: string;
  /** For a label that is abbreviated. */
  spokenLabel?: string;
  icon?: IconName;
  tone?: Tone;
}

interface OptionTileProps {
  option: Option;
  chosen: boolean;
  onPress: () => void;
  style?: ViewStyle;
}

export function OptionTile({
  option: { label, spokenLabel, icon, tone = 'accent' },
  chosen,
  onPress,
  style,
}: OptionTileProps): ReactElement {
  const styles = useTileStyles();
  const { colors } = useTheme();
  return (
    <Touchable
      role="radio"
      aria-checked={chosen}
      aria-label={spokenLabel}
      onPress={onPress}
      style={[
        styles.tile,
        icon ? styles.marked : styles.worded,
        chosen && { backgroundColor: colors[tone], borderColor: colors[tone] },
        style,
      ]}
    >
      <Icon
        name={icon ?? (chosen ? 'check-circle' : 'circle-outline')}
        color={chosen ? 'card' : tone}
        size={size.iconMedium}
      />
      <Text
        variant="heading"
        color={chosen ? 'card' : 'text'}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

export const useTileStyles = makeStyles(({ colors }) => ({
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.primary,
    borderRadius: radius.md,
    borderWidth: size.border,
    borderColor: colors.border,
    backgroundColor: colors.field,
    userSelect: 'none',
  },
  marked: {
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'center',
    columnGap: space.xs,
  },
  worded: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    columnGap: space.sm,
  },
  label: { flexShrink: 1 },
}));
