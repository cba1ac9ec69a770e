import type { Photo } from '../model/photo';

/** How far a device's time may lie outside what is possible before it is doubted. */
export const CLOCK_TOLERANCE_MS = 120_000;

export function isWellAfter(instant: string, other: string): boolean {
  return Date.parse(instant) - Date.parse(other) > CLOCK_TOLERANCE_MS;
}

function inUtc(instant: string): string {
  return new Date(instant).toISOString();
}

/** What a device says of when it took a photo. */
export interface TimeClaim {
  takenAt: string;
  /** The last time that it had heard from the server. */
  notBefore?: string | undefined;
  /** It knows that its clock jumped, and not by how much. */
  clockDoubtful?: boolean | undefined;
}

export type JudgedTime = Pick<
  Photo,
  'takenAt' | 'clockDoubtful' | 'deviceTime' | 'notBefore'
>;

/** A time that is taken as it stands. */
export function undoubted(takenAt: string): JudgedTime {
  return {
    takenAt: inUtc(takenAt),
    clockDoubtful: false,
    deviceTime: null,
    notBefore: null,
  };
}

/**
 * Checks a device's time for a photo. One that cannot be true is replaced by the time of receipt, by which the photo
 * then sorts.
 */
export function judgeTime(claim: TimeClaim, receivedAt: string): JudgedTime {
  const { takenAt, notBefore } = claim;
  // `notBefore` is a time that the server gave, so one in the future is false, and is dropped.
  const bound =
    notBefore && !isWellAfter(notBefore, receivedAt) ? inUtc(notBefore) : null;
  const isImpossible =
    isWellAfter(takenAt, receivedAt) ||
    isWellAfter(notBefore ?? takenAt, takenAt);
  if (!isImpossible && !claim.clockDoubtful)
    return { ...undoubted(takenAt), notBefore: bound };
  return {
    takenAt: receivedAt,
    clockDoubtful: true,
    deviceTime: inUtc(takenAt),
    notBefore: bound,
  };
}

/** When work was done by its sender's word, or null if that is not given or cannot be true. */
export function judgeDoneAt(
  doneAt: string | undefined,
  receivedAt: string,
): string | null {
  if (!doneAt || isWellAfter(doneAt, receivedAt)) return null;
  return inUtc(doneAt) < receivedAt ? inUtc(doneAt) : receivedAt;
}
