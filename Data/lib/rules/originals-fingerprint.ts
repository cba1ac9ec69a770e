import { i18n } from '../language/i18n';
import type { Photo } from '../model/photo';

/**
 * The export's list of its originals, in the order in which they joined the shipment. Late photos go on its end, so
 * the photos of an earlier report are its first lines, whatever their steps and numbers are by then.
 */
export const ORIGINALS_LIST = 'ORIGINALS';

export interface OriginalsFingerprint {
  heading: string;
  /** 64 hexadecimal digits. */
  value: string;
  explanation: string;
  /** Prints `value` when it is run in an unpacked export. */
  command: string;
}

/** What a report prints to pin its photos: the hash of their sorted hashes, which depends on nothing but their bytes. */
export function originalsFingerprint(
  photos: readonly Pick<Photo, 'sha256'>[],
  sha256: (text: string) => string,
): OriginalsFingerprint | null {
  if (photos.length === 0) return null;
  const lines = photos.map(photo => `${photo.sha256}\n`).sort();
  return {
    heading: i18n.t(
      '{count, plural, one {Fingerprint of the original photo} other {Fingerprint of the {count} original photos}}',
      { count: photos.length },
    ),
    value: sha256(lines.join('')),
    explanation: i18n.t(
      "To check that no photo has been changed, unpack this shipment's evidence export and run this line in it. It prints the same fingerprint.",
    ),
    // eslint-disable-next-line lingui/no-unlocalized-strings -- for a shell
    command: `head -n ${photos.length} ${ORIGINALS_LIST} | xargs sha256sum | cut -c-64 | LC_ALL=C sort | sha256sum`,
  };
}
