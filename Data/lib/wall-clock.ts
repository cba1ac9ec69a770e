import { DAY_MS } from './durations';
import { formatInZone } from './time';

function clockAt(time: number, timeZone: string): number {
  const instant = new Date(time).toISOString();
  // Cut short, because a device that does not know the zone adds "UTC".
  const shown = formatInZone(instant, timeZone, 'isoMoment');
  return Date.parse(`${shown.slice(0, 19)}Z`);
}

function firstShowing(shown: number, timeZone: string): string {
  // The offsets on either side differ when summer time starts or ends.
  const candidates = [shown - DAY_MS, shown + DAY_MS]
    .map(near => shown - (clockAt(near, timeZone) - near))
    .filter(time => clockAt(time, timeZone) >= shown);
  return new Date(Math.min(...candidates)).toISOString();
}

/**
 * The instant at which a clock in that zone shows a time such as 2027-01-31T14:05. Of one that it shows twice, this is
 * the first, and one that it skips moves on with the clock. PostgreSQL could say, but it does not know every name that
 * browsers give a zone.
 */
export function instantOfClock(shown: string, timeZone: string): string {
  return firstShowing(Date.parse(`${shown}Z`), timeZone);
}

export function startOfDay(day: string, timeZone: string): string {
  return firstShowing(Date.parse(day), timeZone);
}

export function startOfNextDay(day: string, timeZone: string): string {
  return firstShowing(Date.parse(day) + DAY_MS, timeZone);
}
