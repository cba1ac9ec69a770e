import type { ReactElement } from 'react';

import { formatDay } from '@stowshot/data';

import { Text } from '@app/components/Text';
import { Touchable, type TouchableProps } from '@app/components/Touchable';
import { makeStyles, opacity, radius, size } from '@app/theme';
import type { DayRange } from '@app/utils/days';

interface CalendarDayProps extends Pick<
  TouchableProps,
  'ref' | 'tabIndex' | 'disabled' | 'onPress'
> {
  day: string;
  range: DayRange;
  today: string;
}

export function CalendarDay({
  day,
  range: { from, to },
  today,
  ...props
}: CalendarDayProps): ReactElement {
  const styles = useStyles();
  const isEnd = day === from || day === to;
  const isBetween = !!from && !!to && from < day && day < to;
  return (
    <Touchable
      role="checkbox"
      aria-label={formatDay(day, 'longDay')}
      aria-checked={isEnd || isBetween}
      {...props}
      style={[
        styles.day,
        isEnd && styles.end,
        isBetween && styles.between,
        props.disabled && styles.disabled,
      ]}
    >
      <Text color={isEnd ? 'onAccent' : 'text'} strong={isEnd || day === today}>
        {formatDay(day, 'dayNumber')}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  day: {
    minHeight: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    outlineOffset: -size.ring,
  },
  end: {
    backgroundColor: colors.accent,
    outlineColor: colors.onAccent,
    outlineOffset: -size.track,
  },
  between: { backgroundColor: colors.accentSoft, borderRadius: 0 },
  disabled: { opacity: opacity.disabled },
}));
