import { View } from 'react-native';
import type { ReactElement } from 'react';

import { Icon, type IconName } from '@app/components/Icon';
import { Text } from '@app/components/Text';
import { Touchable } from '@app/components/Touchable';
import { makeStyles, opacity, radius, size, space } from '@app/theme';

interface ChipProps {
  label: string;
  onPress: () => void;
  selected?: boolean;
  /** `radio` for one of a set; a button that opens a choice is `selected` once something is chosen. */
  role?: 'button' | 'radio' | 'checkbox';
  icon?: IconName;
  trailingIcon?: IconName;
  mono?: boolean;
  /** How many it would show. Empty keeps the room for a count that is on its way. */
  count?: string;
  /** The count is of things that are wrong. */
  alarming?: boolean;
  /** Puts the count over the label, so that four fit across a phone. */
  stacked?: boolean;
  /** Inside a ChipTrack, which draws one outline round all its chips. */
  joined?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  selected = false,
  role = 'button',
  icon,
  trailingIcon,
  mono,
  count,
  alarming,
  stacked,
  joined,
  accessibilityLabel,
  ...props
}: ChipProps): ReactElement {
  const styles = useStyles();
  const ink = selected ? 'onAccent' : 'text';
  const calm = stacked && count && count !== '0' ? 'text' : 'muted';
  const countInk = alarming ? 'wrong' : calm;
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : selected}
      style={[
        styles.chip,
        joined && styles.joined,
        stacked && styles.stacked,
        selected && styles.selected,
        props.disabled && styles.disabled,
      ]}
      {...props}
    >
      <View style={styles.reach} />
      {icon && <Icon name={icon} color={ink} size={size.iconSmall} />}
      <Text
        variant={stacked ? 'caption' : 'callout'}
        color={ink}
        mono={mono}
        centered
        numberOfLines={2}
        style={styles.label}
      >
        {label}
      </Text>
      {(stacked || count !== undefined) && (
        <Text
          aria-hidden={!count}
          variant={stacked ? 'heading' : 'caption'}
          strong
          color={selected ? ink : countInk}
          centered
          style={stacked ? styles.countAbove : styles.count}
        >
          {stacked ? count || '–' : count}
        </Text>
      )}
      {trailingIcon && (
        <Icon name={trailingIcon} color={ink} size={size.iconSmall} />
      )}
    </Touchable>
  );
}

const REACH = (size.touch - size.chip) / 2;

const useStyles = makeStyles(({ colors }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minHeight: size.chip,
    minWidth: size.row,
    maxWidth: '100%',
    marginVertical: REACH,
    paddingHorizontal: space.md,
    borderRadius: radius.round,
    borderWidth: size.border,
    borderColor: colors.separator,
    backgroundColor: colors.card,
  },
  stacked: {
    flexGrow: 1,
    flexDirection: 'column-reverse',
    gap: 0,
    alignSelf: 'stretch',
    minWidth: size.emblem + space.sm,
    marginVertical: space.xxs,
    paddingHorizontal: space.xs,
    borderRadius: radius.md,
  },
  count: { minWidth: space.sm },
  countAbove: { marginBottom: -space.xxs },
  joined: {
    flexGrow: 1,
    minWidth: size.touch,
    paddingHorizontal: space.sm,
    borderColor: colors.transparent,
    backgroundColor: colors.transparent,
  },
  // Takes presses just above and below the chip. Browsers know no hitSlop.
  reach: {
    position: 'absolute',
    top: -REACH,
    bottom: -REACH,
    left: 0,
    right: 0,
  },
  selected: { backgroundColor: colors.accent, borderColor: colors.accent },
  disabled: { opacity: opacity.disabled },
  label: { flexShrink: 1 },
}));
