// Days are YYYY-MM-DD in one zone's calendar, so nothing here depends on a time zone.
import dayjs from 'dayjs';

import { formatDay, type PhotoFilter } from '@stowshot/data';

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
  if (day === today) return 'Today';
  if (day === shiftDay(today, -1)) return 'Yesterday';
  return formatDay(day, 'longWeekday');
}

export function presetRanges(today: string): Record<string, DayRange> {
  const yesterday = shiftDay(today, -1);
  const lastMonth = dayjs(today).subtract(1, 'month');
  return {
    Today: { from: today, to: today },
    Yesterday: { from: yesterday, to: yesterday },
    'Last 7 days': { from: shiftDay(today, -6), to: today },
    'Last 30 days': { from: shiftDay(today, -29), to: today },
    'Last month': {
      from: lastMonth.startOf('month').format(DAY),
      to: lastMonth.endOf('month').format(DAY),
    },
  };
}

/** A range in as few words as leave no doubt. */
export function describeRange({ from, to }: DayRange): string | undefined {
  if (!from) return to && `Until ${formatDay(to)}`;
  if (!to) return `From ${formatDay(from)}`;
  if (from === to) return formatDay(to);
  const style = dayjs(from).isSame(to, 'year') ? 'shortDay' : undefined;
  return `${formatDay(from, style)} – ${formatDay(to)}`;
}

/** The weeks, from Monday, of the month that holds this day. Days of other months are null. */
export function weeksOfMonth(day: string): (string | null)[][] {
  const first = dayjs(day).startOf('month');
  const blanks = (first.day() + 6) % 7;
  const weeks = Math.ceil((blanks + first.daysInMonth()) / 7);
  return Array.from({ length: weeks }, (_, week) =>
    Array.from({ length: 7 }, (_, weekday) => {
      const date = first.add(week * 7 + weekday - blanks, 'day');
      return date.isSame(first, 'month') ? date.format(DAY) : null;
    }),
  );
}
