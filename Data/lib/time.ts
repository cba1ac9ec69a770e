import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);

// Building a formatter costs far more than using one, and a grid formats thousands of times.
const clocks = new Map<string, Intl.DateTimeFormat>();

function clockOf(timeZone: string): Intl.DateTimeFormat {
  const clock =
    clocks.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hourCycle: 'h23',
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
      second: 'numeric',
    });
  clocks.set(timeZone, clock);
  return clock;
}

/** Formats an instant, with a dayjs pattern, as a wall clock in that zone shows it. */
export function formatInZone(
  instant: string,
  timeZone: string,
  pattern = 'D MMM YYYY, HH:mm',
): string {
  const parts = clockOf(timeZone).formatToParts(new Date(instant));
  const part = (type: Intl.DateTimeFormatPartTypes): number =>
    Number(parts.find(candidate => candidate.type === type)?.value);
  const wallClock = Date.UTC(
    part('year'),
    part('month') - 1,
    part('day'),
    part('hour'),
    part('minute'),
    part('second'),
  );
  return dayjs.utc(wallClock).format(pattern);
}

/** The calendar day, as YYYY-MM-DD, on which an instant falls in that zone. */
export function dayInZone(instant: string, timeZone: string): string {
  return formatInZone(instant, timeZone, 'YYYY-MM-DD');
}

/** Whether this names a zone, such as Europe/Rome. A bare offset knows no summer time, so it does not. */
export function isTimeZone(name: string): boolean {
  try {
    new Intl.DateTimeFormat('en-US', { timeZone: name });
    return /^[a-z]/i.test(name);
  } catch {
    return false;
  }
}

/** A zone's name as people read it: America/New York. */
export function zoneLabel(name: string): string {
  return name.replaceAll('_', ' ');
}
