// A workbook stores a time as a count of days, in no zone. A clock is YYYY-MM-DD HH:mm.
import { DAY } from '../utils/seconds';

/** 1 January 1970. Workbooks from old Macs count from 1904. */
const UNIX_EPOCH = { from1900: 25_569, from1904: 24_107 };
/** Some time in the year 9000. */
const LAST_SERIAL = 2_600_000;

export function serialOfClock(clock: string): number {
  return Date.parse(`${clock}Z`) / 1000 / DAY + UNIX_EPOCH.from1900;
}

export function clockOfSerial(serial: number, is1904: boolean): string | null {
  if (!(serial >= 0 && serial < LAST_SERIAL)) return null;
  const days = serial - UNIX_EPOCH[is1904 ? 'from1904' : 'from1900'];
  const time = new Date(Math.round(days * DAY) * 1000);
  return time.toISOString().slice(0, 16).replace('T', ' ');
}
