import { describePhotoTime, type PhotoTime } from '@stowshot/data';

import type { ListedPhoto, SiteClock } from '@app/data';

/** When a photo was taken, by a site's clock. */
export function photoTime(photo: ListedPhoto, clock: SiteClock): PhotoTime {
  return describePhotoTime(photo, clock.timeZone, when =>
    clock.named(when, photo.takenAt),
  );
}
