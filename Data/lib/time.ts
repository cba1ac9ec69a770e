import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';

import { i18n } from './language/i18n';
import { TIME_STYLES, type TimeStyle } from './language/time-styles';

dayjs.extend(utc);

/** Zones that were named after Android 8 came out, each with an older name under which the clocks read the same. */
const OLDER_NAMES = new Map([
  ['America/Ciudad_Juarez', 'America/Denver'],
  ['America/Coyhaique', 'America/Punta_Arenas'],
  ['Asia/Qostanay', 'Asia/Aqtobe'],
  ['Europe/Kyiv', 'Europe/Kiev'],
  ['Pacific/Kanton', 'Pacific/Enderbury'],
]);

// Building a formatter costs far more than using one, and a grid formats thousands of times.
const clocks = new Map<string, Intl.DateTimeFormat | undefined>();

/** Undefined if this device knows the zone by no name. */
function buildClock(zone: string): Intl.DateTimeFormat | undefined {
  const timeZone = [zone, OLDER_NAMES.get(zone) ?? ''].find(isTimeZone);
  if (!timeZone) return undefined;
  return new Intl.DateTimeFormat('en-US', {
    timeZone,
    hourCycle: 'h23',
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
    second: 'numeric',
  });
}

function format(time: string | number, pattern: string): string {
  return dayjs.utc(time).locale(i18n.language).format(pattern);
}

/** Formats a calendar day, given as YYYY-MM-DD, in the present language. */
export function formatDay(day: string, style: TimeStyle = 'day'): string {
  return format(day, TIME_STYLES[style]());
}

/**
 * Formats an instant, in the present language, as a wall clock in that zone shows it. A device that does not know
 * the zone gives the time in UTC, and says so.
 */
export function formatInZone(
  instant: string,
  timeZone: string,
  style: TimeStyle = 'moment',
): string {
  const pattern = TIME_STYLES[style]();
  if (!clocks.has(timeZone)) clocks.set(timeZone, buildClock(timeZone));
  const clock = clocks.get(timeZone);
  if (!clock)
    // eslint-disable-next-line lingui/no-unlocalized-strings -- the same in every language
    return format(instant, pattern.replace(/mm(:ss)?/, '$& [UTC]'));

  const parts = clock.formatToParts(new Date(instant));
  const part = (type: Intl.DateTimeFormatPartTypes): number =>
    Number(parts.find(candidate => candidate.type === type)?.value);
  const wallClock = Date.UTC(
    part('year'),
    part('month') - 1,
    part('day'),
    // Android's Hermes may count the hours from 1 to 24.
    part('hour') % 24,
    part('minute'),
    part('second'),
  );
  return format(wallClock, pattern);
}

/** The calendar day, as YYYY-MM-DD, on which an instant falls in that zone. */
export function dayInZone(instant: string, timeZone: string): string {
  return formatInZone(instant, timeZone, 'isoDay');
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
