import { dayInZone, formatInZone, i18n, MINUTE_MS } from '@stowshot/data';

import { shiftDay } from '@app/utils/days';

/** So close to today, a date needs no year, even across New Year. */
const NEAR_DAYS = 60;

/** A due time on its site's clock, in as few words as leave no doubt. */
export function shortDue(dueAt: string, timeZone: string, now: string): string {
  const today = dayInZone(now, timeZone);
  const day = dayInZone(dueAt, timeZone);
  const clock = formatInZone(dueAt, timeZone, 'clock');
  if (day === today) return i18n.t('Today {time}', { time: clock });
  if (day === shiftDay(today, 1))
    return i18n.t('Tomorrow {time}', { time: clock });
  const needsYear =
    day.slice(0, 4) !== today.slice(0, 4) &&
    (day < shiftDay(today, -NEAR_DAYS) || day > shiftDay(today, NEAR_DAYS));
  return formatInZone(dueAt, timeZone, needsYear ? 'day' : 'tightMoment');
}

/** How long ago, which reads the same down a column of several sites. From a day on, it is the date. */
export function shortAge(
  instant: string,
  timeZone: string,
  now: string,
): string {
  const minutes = (Date.parse(now) - Date.parse(instant)) / MINUTE_MS;
  if (minutes < 1) return i18n.t('Just now');
  if (minutes < 60)
    return i18n.t('{minutes} min ago', { minutes: Math.floor(minutes) });
  if (minutes < 24 * 60)
    return i18n.t('{hours} h ago', { hours: Math.floor(minutes / 60) });
  return formatInZone(instant, timeZone, 'day');
}
