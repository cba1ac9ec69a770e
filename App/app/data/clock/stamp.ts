import { clamp } from 'es-toolkit';

import { CLOCK_TOLERANCE_MS, DAY_MS, type TimeClaim } from '@stowshot/data';

import {
  byWallClock,
  isUnbroken,
  JITTER_MS,
  leastElapsed,
  type Mark,
  type Reading,
} from './reading';

/**
 * If the wall clock has moved on further than this since the device was last used, it has more likely been reset than
 * slept.
 */
const LONGEST_SLEEP_MS = 30 * DAY_MS;

/** What the time of a piece of work rests on. Times are the server's, in milliseconds. */
export interface Basis {
  /** As the device reckoned it. */
  time: number;
  /** The last time that the device had heard from the server. */
  notBefore: number;
  /** Present if the stopwatch lost track since then, so that `time` must be checked when the server is next heard. */
  gap?: { reading: Reading; earliest: number };
}

/** When something was done on this device. */
export interface Stamp {
  /** For showing while the work waits. */
  madeAt: string;
  /** Absent if the device had never heard the server's time. */
  basis?: Basis;
}

export const toInstant = (time: number): string => new Date(time).toISOString();

const agree = (a: number, b: number): boolean =>
  Math.abs(a - b) <= CLOCK_TOLERANCE_MS;

/** Whether the clock has jumped, or was wrong and so may have mended itself. `madeAt` is then only a lower bound. */
export function isSuspect(basis: Basis | undefined): boolean {
  if (!basis?.gap) return false;
  const { time, gap } = basis;
  const likely = clamp(time, gap.earliest, gap.earliest + LONGEST_SLEEP_MS);
  return !agree(time, likely) || !agree(time, gap.reading.wall);
}

export function stampOn(basis: Basis): Stamp {
  const shown = basis.gap && isSuspect(basis) ? basis.gap.earliest : basis.time;
  return { madeAt: toInstant(shown), basis };
}

/** The true time of work, now that the server has been heard again. Undefined if it cannot be known. */
function trueTime(
  { time, gap }: Basis,
  now: Mark | undefined,
): number | undefined {
  if (!gap) return time;
  if (!now) return undefined;
  const { reading, earliest } = gap;
  const latest = now.time - leastElapsed(reading, now);
  if (isUnbroken(reading, now))
    return Math.abs(time - latest) < JITTER_MS ? time : latest;
  if (agree(earliest, latest)) return clamp(time, earliest, latest);

  // If the clock jumped after the work, its old error applies. If it jumped before, its new one does.
  const [one, other = one] = [time, byWallClock(now, reading)].filter(
    candidate => agree(candidate, clamp(candidate, earliest, latest)),
  );
  return one !== undefined && other !== undefined && agree(one, other)
    ? clamp(one, earliest, latest)
    : undefined;
}

/** What to tell the server of a stamp. `now` is given if the device is sure of the present time. */
export function claimOf(
  { madeAt, basis }: Stamp,
  now: Mark | undefined,
): TimeClaim {
  if (!basis)
    return {
      takenAt: madeAt,
      clockDoubtful: !!now && !agree(now.time, now.wall),
    };
  const time = trueTime(basis, now);
  return {
    takenAt: toInstant(time ?? basis.time),
    notBefore: toInstant(basis.notBefore),
    clockDoubtful: time === undefined,
  };
}
