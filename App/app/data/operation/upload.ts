import type { PhotoLocation, PhotoOrigin, TagEdit } from '@stowshot/data';

import type { Basis } from '../clock/stamp';
import type { Change, Entry } from './entry';

export interface AddPhoto extends Change {
  kind: 'addPhoto';
  photoId: string;
  stepId: string;
  fileName: string;
  origin: PhotoOrigin;
  takenBy: string;
  /** The photo that this one retakes. */
  replaces?: string;
  /** When the unsent photo that this one retakes was taken. */
  placeAt?: string;
  placeBasis?: Basis;
  location?: PhotoLocation;
  /** The server certainly lacks it. Once an attempt has been made, only the reply may have been lost. */
  untried?: boolean;
  /** The tags that travel with it in every attempt, and the entry that they are from. */
  carries?: { entryId: string; tags: TagEdit[] };
}

/** The entry of a photo whose file is still on this device. */
export type Upload = Entry<AddPhoto>;

export function isUpload(entry: Entry | undefined): entry is Upload {
  return entry?.kind === 'addPhoto';
}

export function uploadAmong(
  entries: readonly Entry[],
  photoId: string | undefined,
): Upload | undefined {
  return entries.filter(entry => entry.id === photoId).find(isUpload);
}
