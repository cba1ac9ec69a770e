// Who may unlock a shared device, and when. The server applies these rules, and so does a device that is offline.
import { DAY_MS, MINUTE_MS } from '../durations';
import { i18n } from '../language/i18n';
import { type Problem, problem } from '../problems';
import { dayInZone } from '../time';

/** A device that nobody has touched for so long asks who is working. */
export const IDLE_LOCK_MS = 5 * MINUTE_MS;

/** After so long without contact, a device cannot know that it has not been revoked. */
export const OFFLINE_DAYS = 7;

const FREE_TRIES = 4;
const FIRST_DELAY_MS = 30_000;
const LONGEST_DELAY_MS = 15 * MINUTE_MS;

/** How long a person must wait after so many wrong PINs in a row on one device. */
export function pinDelayMs(wrongTries: number): number {
  if (wrongTries <= FREE_TRIES) return 0;
  const doublings = wrongTries - FREE_TRIES - 1;
  return Math.min(FIRST_DELAY_MS * 2 ** doublings, LONGEST_DELAY_MS);
}

/** What is left of that delay. Times are in milliseconds. */
export function pinWaitMs(
  { wrongTries, lastWrongAt }: { wrongTries: number; lastWrongAt: number },
  now: number,
): number {
  return Math.max(0, pinDelayMs(wrongTries) - Math.max(0, now - lastWrongAt));
}

function describeWait(seconds: number): string | undefined {
  if (seconds === 0) return undefined;
  return seconds <= 60
    ? i18n.t(
        'Too many wrong PINs. Try again in {seconds, plural, one {a second} other {# seconds}}.',
        { seconds },
      )
    : i18n.t(
        'Too many wrong PINs. Try again in {minutes, plural, one {a minute} other {# minutes}}.',
        { minutes: Math.ceil(seconds / 60) },
      );
}

export function pinRefusal(
  code: 'wrong_pin' | 'pin_delayed',
  wrongTries: number,
  waitMs: number,
): Problem {
  const waitSeconds = Math.ceil(waitMs / 1000);
  const detail = describeWait(waitSeconds);
  return problem(code, { detail, wrongTries, waitSeconds });
}

interface Temporary {
  lastDay?: string | null;
}

/** A last day ends at midnight in the given zone. */
export function isPastLastDay(
  { lastDay }: Temporary,
  now: string,
  timeZone: string,
): boolean {
  return !!lastDay && dayInZone(now, timeZone) > lastDay;
}

/** Why a device may not let someone in by its own copy of their PIN, or null if it may. */
export function offlineRefusal({
  worker,
  timeZone,
  lastContactAt,
  now,
}: {
  worker: Temporary;
  timeZone: string;
  lastContactAt: string;
  now: string;
}): 'past_last_day' | 'out_of_contact' | null {
  const silentMs = Date.parse(now) - Date.parse(lastContactAt);
  if (isPastLastDay(worker, silentMs < 0 ? lastContactAt : now, timeZone))
    return 'past_last_day';
  // A clock that has been set far back would otherwise keep the device open for ever.
  return silentMs > OFFLINE_DAYS * DAY_MS || silentMs < -DAY_MS
    ? 'out_of_contact'
    : null;
}
