import type { CheckResult, PhotoLocation } from '@stowshot/data';

import type { GalleryPick } from '@app/device';

/** What a check can be answered with from the camera. */
export type Answer = Exclude<CheckResult, 'n/a'>;

/** Pictures that have just been taken or picked. */
export interface Intake extends GalleryPick {
  origin: 'camera' | 'gallery';
  location?: PhotoLocation;
  /** The button that took the picture, unless it was the ordinary shutter. */
  answer?: Answer;
}
