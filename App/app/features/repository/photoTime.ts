import { describePhotoTime, type PhotoTime } from '@stowshot/data';

import type { ListedPhoto, SiteClock } from '@app/data';

/** When a photo was taken, by a site's clock. */
export function photoTime(photo: ListedPhoto, clock: SiteClock): PhotoTime {
  const time = describePhotoTime(photo, clock.timeZone);
  return { ...time, text: clock.named(time.text, photo.takenAt) };
}
