import { MINUTE_MS } from '../durations';
import { i18n, type Words } from '../language/i18n';
import type { Photo } from '../model/photo';
import { formatInZone } from '../time';
import { isWellAfter } from './claimed-time';

/**
 * A photo that waits on a device has no `receivedAt`, and a record that an earlier version of the app stored lacks
 * more.
 */
type TimedPhoto = Pick<Photo, 'takenAt' | 'origin' | 'imported'> &
  Partial<Pick<Photo, 'receivedAt' | 'clockDoubtful' | 'notBefore'>>;

export interface PhotoTime {
  /** What the time is the time of. */
  kind: 'taken' | 'fileDated' | 'imported';
  /** The kind, in words. */
  label: string;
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

const WORDS: Record<
  PhotoTime['kind'],
  {
    label: Words;
    text: (when: string) => string;
    by: (when: string, name: string) => string;
  }
> = {
  taken: {
    label: () => i18n.t({ id: 'Taken [a photo, at a time]', message: 'Taken' }),
    text: when => i18n.t('Taken {when}', { when }),
    by: (when, name) => i18n.t('Taken {when} by {name}', { when, name }),
  },
  imported: {
    label: () =>
      i18n.t({ id: 'Imported [a photo, at a time]', message: 'Imported' }),
    text: when => i18n.t('Imported {when}', { when }),
    by: (when, name) => i18n.t('Imported {when} by {name}', { when, name }),
  },
  fileDated: {
    label: () => i18n.t('Dated by the file'),
    text: when => i18n.t('Dated by the file {when}', { when }),
    // Whoever picks a file from the gallery has not dated it, and may not have taken it.
    by: (when, name) =>
      i18n.t('Dated by the file {when}, imported by {name}', { when, name }),
  },
};

function worded(
  kind: PhotoTime['kind'],
  when: string,
): Pick<PhotoTime, 'kind' | 'label' | 'when' | 'text'> {
  return {
    kind,
    when,
    label: WORDS[kind].label(),
    text: WORDS[kind].text(when),
  };
}

function boundsOf(photo: TimedPhoto, timeZone: string): string {
  const { takenAt, notBefore, receivedAt } = photo;
  const earliest = formatInZone(notBefore ?? takenAt, timeZone);
  if (!receivedAt) return i18n.t('no earlier than {earliest}', { earliest });
  const latest = formatInZone(receivedAt, timeZone);
  if (!notBefore) return i18n.t('no later than {latest}', { latest });
  return earliest === latest || notBefore > receivedAt
    ? latest
    : i18n.t('between {earliest} and {latest}', { earliest, latest });
}

/** A photo's time, as every screen, report, link and export words it. `withZone` may add the zone's name to the time. */
export function describePhotoTime(
  photo: TimedPhoto,
  timeZone: string,
  withZone = (when: string): string => when,
): PhotoTime {
  const { takenAt, imported, receivedAt = takenAt } = photo;
  if (photo.origin === 'gallery' && !imported) {
    return {
      ...worded('fileDated', withZone(formatInZone(takenAt, timeZone))),
      brief: i18n.t('File date'),
      doubtful: false,
      note: null,
    };
  }

  // A photo that was stored before times were judged may claim to be from after its receipt.
  const doubtful = !!photo.clockDoubtful || isWellAfter(takenAt, receivedAt);

  const shown = takenAt < receivedAt ? takenAt : receivedAt;
  const when = doubtful
    ? boundsOf(photo, timeZone)
    : formatInZone(shown, timeZone);
  const doubt = doubtful ? i18n.t('Device clock doubtful') : null;
  const note = imported ? i18n.t('Capture time unknown') : doubt;
  const clock = doubtful
    ? i18n.t('Time doubtful')
    : formatInZone(shown, timeZone, 'clock');
  const time = worded(imported ? 'imported' : 'taken', withZone(when));
  const brief = imported
    ? i18n.t({
        id: 'Imported [a photo, with no time beside it]',
        message: 'Imported',
      })
    : clock;
  return { ...time, brief, doubtful, note };
}

export function withTaker({ kind, when }: PhotoTime, name: string): string {
  return WORDS[kind].by(when, name);
}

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
    ? i18n.t('{done} (arrived {arrived})', {
        done: formatInZone(doneAt, timeZone),
        arrived,
      })
    : arrived;
}
