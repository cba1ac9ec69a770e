import { isNumberKind, type Reading, type ReadingKind } from '@stowshot/data';

/** The server reads for AI fill. The device reads for Read text, and while there is no connection. */
export type Reader = 'server' | 'device';

export interface Subject {
  photoId: string;
  kinds: readonly ReadingKind[];
}

interface KeptReading {
  answer: Promise<Reading>;
  /** A person has asked for it. */
  asked: boolean;
}

const MOST_KEPT = 32;

/** A photo's picture never changes, so its reading can pass from the camera to the form. */
const kept = new Map<string, KeptReading>();

/** A device reads only the three numbers, whatever else is wanted. */
const keyOf = (reader: Reader, { photoId, kinds }: Subject): string =>
  [
    reader,
    photoId,
    ...(reader === 'device' ? kinds.filter(isNumberKind) : kinds),
  ].join();

/** A reading that is under way, or has ended, well or not. */
export function keptReading(
  reader: Reader,
  subject: Subject,
): KeptReading | undefined {
  return kept.get(keyOf(reader, subject));
}

export function keepReading(
  reader: Reader,
  subject: Subject,
  reading: KeptReading,
): void {
  kept.set(keyOf(reader, subject), reading);
  for (const key of [...kept.keys()].slice(0, -MOST_KEPT)) kept.delete(key);
}
