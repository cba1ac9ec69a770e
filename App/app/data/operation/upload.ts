import type {
  AgreedLosses,
  PhotoLocation,
  PhotoOrigin,
  TagEdit,
} from '@stowshot/data';

import type { Basis } from '../clock/stamp';
import type { Change, Entry } from './entry';

export interface AddPhoto extends Change, AgreedLosses {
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
  /** No attempt is on record. Once one has been made, only the reply may have been lost. See `isSurelyUnsent`. */
  untried?: boolean;
  /** The tags that travel with it in every attempt, and the entry that they are from. */
  carries?: { entryId: string; tags: TagEdit[] };
}

export type Retake = Pick<AddPhoto, 'replaces'> & AgreedLosses;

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

/**
 * What an upload must keep its order with. Photos sort by their time, whenever they arrive. One whose time proves
 * doubtful sorts by its arrival, so those that may do so stay in order within their step.
 */
export function tiesOf(upload: Upload): string[] {
  const { shipmentId, stepId, photoId, replaces, basis } = upload;
  const photos = replaces ? [photoId, replaces] : [photoId];
  return basis && !basis.gap ? photos : [...photos, shipmentId + stepId];
}
