import { type Erasure, i18n, type Stakes } from '@stowshot/data';

import type { Tone } from '@app/theme';

/** What goes with a draft that has never been submitted. */
export function describeDraftDeletion(photoCount: number): string {
  return photoCount > 0
    ? i18n.t(
        'The shipment, its {count, plural, one {# photo} other {# photos}} and all tags and reports will be deleted for everyone. This cannot be undone.',
        { count: photoCount },
      )
    : i18n.t(
        'The shipment will be deleted for everyone. This cannot be undone.',
      );
}

export function describeStakes({ photoCount, liveLinkCount }: Stakes): string {
  return i18n.t(
    '{photoCount, plural, one {# photo} other {# photos}} and {liveLinkCount, plural, =0 {no live links} one {# live link} other {# live links}} will go, with all tags and reports.',
    { photoCount, liveLinkCount },
  );
}

/** What an erasure takes from a shipment that one of its photos came from. */
export function describeNeighbour(
  neighbour: Stakes['neighbours'][number],
): string {
  return i18n.t(
    '{reportCount, plural, =0 {Photos were moved here from {reference}, which will lose their values from its history.} one {Photos were moved here from {reference}, which will lose their values from its history, and # report that shows them.} other {Photos were moved here from {reference}, which will lose their values from its history, and # reports that show them.}}',
    { reference: neighbour.reference, reportCount: neighbour.reportCount },
  );
}

/** What is still to be said of an erased shipment's files. Null once they are gone. */
export function describeFilesLeft(
  files: Erasure['files'] | null,
): { tone: Tone; message: string } | null {
  if (files === null || files === 'gone') return null;
  if (files === 'refused')
    return {
      tone: 'wrong',
      message: i18n.t(
        'The records are erased, but the file store refuses to delete some photos or reports. Stowshot tries again every day.',
      ),
    };
  return {
    tone: 'waiting',
    message: i18n.t(
      'The records are erased. The photos and reports are still being removed from the file store.',
    ),
  };
}
