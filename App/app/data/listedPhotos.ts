import { isFailedCheck, type Photo } from '@stowshot/data';

/** What a tile needs of a photo. Its `tags` may be only those that mark the tile. */
export type ListedPhoto = Pick<
  Photo,
  | 'id'
  | 'shipmentId'
  | 'stepId'
  | 'takenBy'
  | 'takenAt'
  | 'imported'
  | 'damage'
  | 'tags'
> &
  Partial<Pick<Photo, 'width' | 'height'>>;

/** A page of the endless grid stays in memory, so it is cut to about a tenth. */
export function toListedPhotos(photos: readonly Photo[]): ListedPhoto[] {
  const ids: Record<string, string> = {};
  const oneCopyOf = (id: string): string => (ids[id] ??= id);
  return photos.map(photo => ({
    id: photo.id,
    shipmentId: oneCopyOf(photo.shipmentId),
    stepId: oneCopyOf(photo.stepId),
    takenBy: oneCopyOf(photo.takenBy),
    takenAt: photo.takenAt,
    imported: photo.imported,
    damage: photo.damage,
    tags: photo.tags.filter(
      tag => !tag.valid || isFailedCheck('check', tag.value),
    ),
    width: photo.width,
    height: photo.height,
  }));
}
