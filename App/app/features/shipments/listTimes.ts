import { dayInZone, formatInZone } from '@stowshot/data';

import { shiftDay } from '@app/utils/days';

const MINUTE_MS = 60_000;

/** A due time on its site's clock, in as few words as leave no doubt. */
export function shortDue(dueAt: string, timeZone: string, now: string): string {
  const today = dayInZone(now, timeZone);
  const day = dayInZone(dueAt, timeZone);
  const near: Partial<Record<string, string>> = {
    [today]: '[Today] HH:mm',
    [shiftDay(today, 1)]: '[Tomorrow] HH:mm',
  };
  const isThisYear = day.slice(0, 4) === today.slice(0, 4);
  return formatInZone(
    dueAt,
    timeZone,
    near[day] ?? (isThisYear ? 'D MMM HH:mm' : 'D MMM YYYY'),
  );
}

/** How long ago, which reads the same down a column of several sites. From a day on, it is the date. */
export function shortAge(
  instant: string,
  timeZone: string,
  now: string,
): string {
  const minutes = (Date.parse(now) - Date.parse(instant)) / MINUTE_MS;
  if (minutes < 1) return 'Just now';
  if (minutes < 60) return `${Math.floor(minutes)} min ago`;
  if (minutes < 24 * 60) return `${Math.floor(minutes / 60)} h ago`;
  return formatInZone(instant, timeZone, 'D MMM YYYY');
}
