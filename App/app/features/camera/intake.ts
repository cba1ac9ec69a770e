import type { PhotoLocation } from '@stowshot/data';

import type { GalleryPick } from '@app/device';

/** Pictures that have just been taken or picked. */
export interface Intake extends GalleryPick {
  origin: 'camera' | 'gallery';
  location?: PhotoLocation;
}
