import type { Photo } from '../model/photo';
import { formatInZone } from '../time';
import { isWellAfter } from './claimed-time';

/** A photo that waits on a device has no `receivedAt`, and a record that a device stored long ago lacks more. */
type TimedPhoto = Pick<Photo, 'takenAt' | 'origin' | 'imported'> &
  Partial<Pick<Photo, 'receivedAt' | 'clockDoubtful' | 'notBefore'>>;

export interface PhotoTime {
  /** What the time is the time of. */
  label: 'Taken' | 'Dated by the file' | 'Imported';
  /** "9 Jan 2027, 14:05" or, in doubt, the bounds: "between … and …". */
  when: string;
  /** The two together. */
  text: string;
  /** For a tile under its day's heading. */
  brief: string;
  doubtful: boolean;
  /** What must be said beside `text`. */
  note: string | null;
}

function boundsOf(photo: TimedPhoto, timeZone: string): string {
  const { takenAt, notBefore, receivedAt } = photo;
  const earliest = formatInZone(notBefore ?? takenAt, timeZone);
  if (!receivedAt) return `no earlier than ${earliest}`;
  const latest = formatInZone(receivedAt, timeZone);
  if (!notBefore) return `no later than ${latest}`;
  return earliest === latest || notBefore > receivedAt
    ? latest
    : `between ${earliest} and ${latest}`;
}

/** A photo's time, as every screen, report, link and export words it. */
export function describePhotoTime(
  photo: TimedPhoto,
  timeZone: string,
): PhotoTime {
  const { takenAt, imported, receivedAt = takenAt } = photo;
  if (photo.origin === 'gallery' && !imported) {
    const label = 'Dated by the file';
    const when = formatInZone(takenAt, timeZone);
    return {
      label,
      when,
      text: `${label} ${when}`,
      brief: 'File date',
      doubtful: false,
      note: null,
    };
  }

  // A photo that was stored before times were judged may claim to be from after its receipt.
  const doubtful = !!photo.clockDoubtful || isWellAfter(takenAt, receivedAt);
  const label = imported ? 'Imported' : 'Taken';
  const shown = takenAt < receivedAt ? takenAt : receivedAt;
  const when = doubtful
    ? boundsOf(photo, timeZone)
    : formatInZone(shown, timeZone);
  const doubt = doubtful ? 'Device clock doubtful' : null;
  const note = imported ? 'Capture time unknown' : doubt;
  const clock = doubtful
    ? 'Time doubtful'
    : formatInZone(shown, timeZone, 'HH:mm');
  const brief = imported ? label : clock;
  return { label, when, text: `${label} ${when}`, brief, doubtful, note };
}

/** Whoever picks a file from the gallery has not dated it, and may not have taken it. */
export function withTaker({ label, text }: PhotoTime, name: string): string {
  return label === 'Dated by the file'
    ? `${text}, imported by ${name}`
    : `${text} by ${name}`;
}

const MINUTE_MS = 60_000;

/** Whether work arrived long enough after it was done for both times to be worth showing. */
export function hasWaited(
  arrivedAt: string,
  doneAt: string | null | undefined,
): doneAt is string {
  return !!doneAt && Date.parse(arrivedAt) - Date.parse(doneAt) >= MINUTE_MS;
}

/** When work was done and, if it waited on a device, when it arrived as well. */
export function describeWorkTime(
  arrivedAt: string,
  doneAt: string | null | undefined,
  timeZone: string,
): string {
  const arrived = formatInZone(arrivedAt, timeZone);
  return hasWaited(arrivedAt, doneAt)
    ? `${formatInZone(doneAt, timeZone)} (arrived ${arrived})`
    : arrived;
}
