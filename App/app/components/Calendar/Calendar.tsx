import { type ReactElement, useLayoutEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatDay, i18n } from '@stowshot/data';

import type { IconName } from '@app/components/Icon';
import { IconButton } from '@app/components/IconButton';
import { Text } from '@app/components/Text';
import type { KeyPress } from '@app/components/Touchable';
import { size, space } from '@app/theme';
import {
  type DayRange,
  shiftDay,
  weekdayNames,
  weeksOfMonth,
} from '@app/utils/days';

import { CalendarDay } from './CalendarDay';

const MOST_WEEKS = 6;

const KEY_STEPS: Partial<Record<string, [count: number, unit?: 'month']>> = {
  ArrowLeft: [-1],
  ArrowRight: [1],
  ArrowUp: [-7],
  ArrowDown: [7],
  PageUp: [-1, 'month'],
  PageDown: [1, 'month'],
};

interface CalendarProps {
  range: DayRange;
  today: string;
  /** The first and the last day that can be picked. */
  earliest?: string;
  latest?: string;
  onPick: (day: string) => void;
}

/** A month whose days are one stop for Tab. The arrow keys move among them. */
export function Calendar({
  range,
  today,
  earliest = '',
  latest = '2998-12-31',
  onPick,
}: CalendarProps): ReactElement {
  const [wanted, setShown] = useState(range.to ?? range.from ?? today);
  const capped = wanted < latest ? wanted : latest;
  const shown = capped > earliest ? capped : earliest;
  const atEarliest = earliest.startsWith(formatDay(shown, 'isoMonth'));
  const atLatest =
    formatDay(shown, 'isoMonth') >= formatDay(latest, 'isoMonth');
  const shift = (count: number, unit?: 'month'): void =>
    setShown(shiftDay(shown, count, unit));

  const shownDay = useRef<View>(null);
  const movedByKey = useRef(false);
  useLayoutEffect(() => {
    if (movedByKey.current) shownDay.current?.focus();
  }, [shown]);
  const keys = {
    onKeyDown(event: KeyPress) {
      const step = KEY_STEPS[event.key];
      if (!step) return;
      event.preventDefault();
      movedByKey.current = true;
      shift(...step);
    },
  };

  const turner = (
    months: number,
    label: string,
    icon: IconName,
  ): ReactElement => (
    <IconButton
      icon={icon}
      label={label}
      disabled={months > 0 ? atLatest : atEarliest}
      onPress={() => {
        movedByKey.current = false;
        shift(months, 'month');
      }}
    />
  );

  return (
    <View style={styles.calendar}>
      <View style={styles.row}>
        {turner(-12, i18n.t('Previous year'), 'chevron-double-left')}
        {turner(-1, i18n.t('Previous month'), 'chevron-left')}
        <Text variant="heading" centered aria-live="polite" style={styles.cell}>
          {formatDay(shown, 'month')}
        </Text>
        {turner(1, i18n.t('Next month'), 'chevron-right')}
        {turner(12, i18n.t('Next year'), 'chevron-double-right')}
      </View>
      <View aria-hidden style={styles.row}>
        {weekdayNames().map(name => (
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
      <View {...keys} style={styles.weeks}>
        {weeksOfMonth(shown).map((week, index) => (
          <View key={index} style={styles.row}>
            {week.map((day, weekday) => (
              <View key={weekday} style={styles.cell}>
                {day !== null && (
                  <CalendarDay
                    ref={day === shown ? shownDay : undefined}
                    tabIndex={day === shown ? 0 : -1}
                    day={day}
                    range={range}
                    today={today}
                    disabled={day < earliest || day > latest}
                    onPress={() => {
                      setShown(day);
                      onPick(day);
                    }}
                  />
                )}
              </View>
            ))}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  calendar: { padding: space.xs, gap: space.xs },
  row: { flexDirection: 'row', alignItems: 'center' },
  cell: { flex: 1 },
  // Every month is as high, so that the arrows stay under the finger.
  weeks: { minHeight: MOST_WEEKS * size.touch, justifyContent: 'space-evenly' },
});
