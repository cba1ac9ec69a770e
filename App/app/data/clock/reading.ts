/** The device's two clocks at one moment, in milliseconds. */
export interface Reading {
  /** The time of day that it shows, which may be wrong and may jump. */
  wall: number;
  /** Its stopwatch, which never jumps, but may stop during sleep and starts anew with each run. */
  steady: number;
  run: string;
  countsSleep: boolean;
}

/** A reading, with the server's time at that moment. */
export interface Mark extends Reading {
  time: number;
}

/** Two clocks that differ by less than this agree. */
export const JITTER_MS = 5000;

function isSameRun(from: Reading, to: Reading): boolean {
  return from.run === to.run && from.steady <= to.steady;
}

/** The time that has certainly passed between two readings. */
export function leastElapsed(from: Reading, to: Reading): number {
  return isSameRun(from, to) ? to.steady - from.steady : 0;
}

/**
 * Whether the stopwatch has counted all the time between two readings. If not, there is a gap: a restart, or a
 * difference between the two clocks that may be a sleep as well as a jump.
 */
export function isUnbroken(from: Reading, to: Reading): boolean {
  const difference = to.wall - from.wall - leastElapsed(from, to);
  return (
    isSameRun(from, to) && (to.countsSleep || Math.abs(difference) < JITTER_MS)
  );
}

/** The server's time at a reading, if the wall clock has not jumped between it and the mark. */
export function byWallClock(mark: Mark, { wall }: Reading): number {
  return mark.time + wall - mark.wall;
}

/** The best guess at the server's time at a later reading. */
export function reckon(mark: Mark, reading: Reading): number {
  return isUnbroken(mark, reading)
    ? mark.time + leastElapsed(mark, reading)
    : byWallClock(mark, reading);
}
