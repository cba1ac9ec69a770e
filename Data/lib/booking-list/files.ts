import { LIMITS } from '../limits';
import { type Problem, problem } from '../problems';
import { dayInZone } from '../time';

export function listSizeRefusal(bytes: number): Problem | null {
  return bytes > LIMITS.importBytes
    ? problem('too_large', {
        detail: `A list may be at most ${LIMITS.importBytes / 2 ** 20} MB. Import it in parts.`,
      })
    : null;
}

export function exportFileName(now: string, timeZone: string): string {
  return `Shipments ${dayInZone(now, timeZone)}.csv`;
}
