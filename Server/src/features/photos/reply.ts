import type { Changed, Deletion, Photo, Shipment } from '@stowshot/data';

/** The reply to a change: the photo, and every record that a device must bring up to date. */
export function withChanged(
  photo: Photo,
  shipments: Shipment[],
  deleted: Deletion[] = [],
): Photo & { changed: Changed } {
  return { ...photo, changed: { shipments, photos: [photo], deleted } };
}
