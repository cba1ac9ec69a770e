import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import type { IconName } from '@app/components/Icon';
import { IconButton } from '@app/components/IconButton';
import { Text } from '@app/components/Text';
import { Touchable } from '@app/components/Touchable';
import { makeStyles, opacity, radius, size, space } from '@app/theme';
import {
  type DayRange,
  formatDay,
  shiftDay,
  weeksOfMonth,
} from '@app/utils/days';

const WEEKDAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];
const MOST_WEEKS = 6;

interface CalendarProps {
  range: DayRange;
  /** The last day that can be picked. */
  today: string;
  onPick: (day: string) => void;
}

export function Calendar(props: CalendarProps): ReactElement {
  const styles = useStyles();
  const { range, today } = props;
  const [shown, setShown] = useState(range.to ?? range.from ?? today);
  const atLatest = formatDay(shown, 'YYYY-MM') >= formatDay(today, 'YYYY-MM');

  const turner = (
    months: number,
    label: string,
    icon: IconName,
  ): ReactElement => {
    const target = shiftDay(shown, months, 'month');
    return (
      <IconButton
        icon={icon}
        label={label}
        disabled={months > 0 && atLatest}
        onPress={() => setShown(target < today ? target : today)}
      />
    );
  };

  return (
    <View style={styles.calendar}>
      <View style={styles.row}>
        {turner(-12, 'Previous year', 'chevron-double-left')}
        {turner(-1, 'Previous month', 'chevron-left')}
        <Text variant="heading" centered aria-live="polite" style={styles.cell}>
          {formatDay(shown, 'MMMM YYYY')}
        </Text>
        {turner(1, 'Next month', 'chevron-right')}
        {turner(12, 'Next year', 'chevron-double-right')}
      </View>
      <View aria-hidden style={styles.row}>
        {WEEKDAYS.map(name => (
          <Text
            key={name}
            variant="caption"
            color="muted"
            centered
            style={styles.cell}
          >
            {name}
          </Text>
        ))}
      </View>
      <View style={styles.weeks}>
        {weeksOfMonth(shown).map((week, index) => (
          <View key={index} style={styles.row}>
            {week.map((day, weekday) => (
              <View key={weekday} style={styles.cell}>
                {day !== null && <Day day={day} {...props} />}
              </View>
            ))}
          </View>
        ))}
      </View>
    </View>
  );
}

function Day({
  day,
  range: { from, to },
  today,
  onPick,
}: CalendarProps & { day: string }): ReactElement {
  const styles = useStyles();
  const isEnd = day === from || day === to;
  const isBetween = !!from && !!to && from < day && day < to;
  return (
    <Touchable
      role="checkbox"
      aria-label={formatDay(day, 'D MMMM YYYY')}
      aria-checked={isEnd || isBetween}
      disabled={day > today}
      onPress={() => onPick(day)}
      style={[
        styles.day,
        isEnd && styles.end,
        isBetween && styles.between,
        day > today && styles.future,
      ]}
    >
      <Text color={isEnd ? 'onAccent' : 'text'} strong={isEnd || day === today}>
        {formatDay(day, 'D')}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  calendar: { padding: space.xs, gap: space.xs },
  row: { flexDirection: 'row', alignItems: 'center' },
  cell: { flex: 1 },
  // Every month is as high, so that the arrows stay under the finger.
  weeks: { minHeight: MOST_WEEKS * size.touch, justifyContent: 'space-evenly' },
  day: {
    minHeight: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
  },
  end: { backgroundColor: colors.accent },
  between: { backgroundColor: colors.accentSoft, borderRadius: 0 },
  future: { opacity: opacity.disabled },
}));
