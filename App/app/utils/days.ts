// Days are YYYY-MM-DD in one zone's calendar, so nothing here depends on a time zone.
import dayjs from 'dayjs';

import { formatDay, i18n, type PhotoFilter } from '@stowshot/data';

/** Both ends are included. */
export type DayRange = Pick<PhotoFilter, 'from' | 'to'>;

const DAY = 'YYYY-MM-DD';

export function shiftDay(
  day: string,
  count: number,
  unit: 'day' | 'month' = 'day',
): string {
  return dayjs(day).add(count, unit).format(DAY);
}

export function dayHeading(day: string, today: string): string {
  if (day === today) return i18n.t('Today');
  if (day === shiftDay(today, -1)) return i18n.t('Yesterday');
  return formatDay(day, 'longWeekday');
}

export interface NamedRange extends DayRange {
  label: string;
}

export function presetRanges(today: string): NamedRange[] {
  const yesterday = shiftDay(today, -1);
  const lastMonth = dayjs(today).subtract(1, 'month');
  const lastDays = (count: number): NamedRange => ({
    label: i18n.t('Last {count} days', { count }),
    from: shiftDay(today, 1 - count),
    to: today,
  });
  return [
    { label: i18n.t('Today'), from: today, to: today },
    { label: i18n.t('Yesterday'), from: yesterday, to: yesterday },
    lastDays(7),
    lastDays(30),
    {
      label: i18n.t('Last month'),
      from: lastMonth.startOf('month').format(DAY),
      to: lastMonth.endOf('month').format(DAY),
    },
  ];
}

/** A range in as few words as leave no doubt. */
export function describeRange({ from, to }: DayRange): string | undefined {
  if (!from) return to && i18n.t('Until {day}', { day: formatDay(to) });
  if (!to) return i18n.t('From {day}', { day: formatDay(from) });
  if (from === to) return formatDay(to);
  const style = dayjs(from).isSame(to, 'year') ? 'shortDay' : undefined;
  return `${formatDay(from, style)} – ${formatDay(to)}`;
}

/** From 0 for Sunday. dayjs's English is American, while Stowshot's is British. */
function firstWeekday(): number {
  if (i18n.language === 'en') return 1;
  return dayjs().locale(i18n.language).startOf('week').day();
}

/** Short, and in the order of the language's week. */
export function weekdayNames(): string[] {
  const first = dayjs().day(firstWeekday());
  return Array.from({ length: 7 }, (_, index) =>
    formatDay(first.add(index, 'day').format(DAY), 'weekdayName'),
  );
}

/** The weeks of the month that holds this day. Days of other months are null. */
export function weeksOfMonth(day: string): (string | null)[][] {
  const first = dayjs(day).startOf('month');
  const blanks = (first.day() + 7 - firstWeekday()) % 7;
  const weeks = Math.ceil((blanks + first.daysInMonth()) / 7);
  return Array.from({ length: weeks }, (_, week) =>
    Array.from({ length: 7 }, (_, weekday) => {
      const date = first.add(week * 7 + weekday - blanks, 'day');
      return date.isSame(first, 'month') ? date.format(DAY) : null;
    }),
  );
}
