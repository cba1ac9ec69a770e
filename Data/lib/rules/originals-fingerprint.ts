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
    heading:
      photos.length === 1
        ? 'Fingerprint of the original photo'
        : `Fingerprint of the ${photos.length} original photos`,
    value: sha256(lines.join('')),
    explanation:
      "To check that no photo has been changed, unpack this shipment's evidence export and run this line in it. It prints the same fingerprint.",
    command: `head -n ${photos.length} ${ORIGINALS_LIST} | xargs sha256sum | cut -c-64 | LC_ALL=C sort | sha256sum`,
  };
}
