import { formatInZone } from '@stowshot/data';

import { DAY } from './seconds';

const DAY_MS = DAY * 1000;

function clockAt(time: number, timeZone: string): number {
  const instant = new Date(time).toISOString();
  return Date.parse(formatInZone(instant, timeZone, 'YYYY-MM-DDTHH:mm:ss[Z]'));
}

/**
 * The first instant at which a clock in that zone shows this time, given as if it were UTC, or has jumped
 * past it. PostgreSQL could say, but it does not know every name that browsers give a zone.
 */
export function instantOfClock(shown: number, timeZone: string): string {
  // The offsets on either side differ when summer time starts or ends.
  const candidates = [shown - DAY_MS, shown + DAY_MS]
    .map(near => shown - (clockAt(near, timeZone) - near))
    .filter(time => clockAt(time, timeZone) >= shown);
  return new Date(Math.min(...candidates)).toISOString();
}

export function startOfDay(day: string, timeZone: string): string {
  return instantOfClock(Date.parse(day), timeZone);
}

export function startOfNextDay(day: string, timeZone: string): string {
  return instantOfClock(Date.parse(day) + DAY_MS, timeZone);
}
