import { byTimeTaken, photoMatches } from '@stowshot/data';

import type { ListedPhoto, LocalPhotos } from '@app/data';

import type { RepositoryFilter } from './repositoryFilter';

/** The server's pages so far, brought up to date by what the device knows. Newest first. */
export function mergePhotos(
  server: { items: ListedPhoto[]; hasMore: boolean },
  { photos, shipments, items, deletedIds }: LocalPhotos,
  filter: RepositoryFilter,
  timeZone: string,
): ListedPhoto[] {
  const unlisted = new Map(photos);
  const merged = server.items.map(listed => {
    unlisted.delete(listed.id);
    return photos.get(listed.id) ?? listed;
  });
  // The list ends where the server's pages do, so that a new page never lands above the reader.
  const oldest = (server.hasMore && server.items.at(-1)?.takenAt) || '';
  for (const photo of unlisted.values()) {
    const shipment = shipments.get(photo.shipmentId);
    if (
      photo.takenAt >= oldest &&
      photoMatches(photo, shipment, filter, timeZone, items)
    )
      merged.push(photo);
  }
  return merged
    .filter(
      ({ id, shipmentId }) =>
        !deletedIds.has(id) && !deletedIds.has(shipmentId),
    )
    .sort((a, b) => byTimeTaken(b, a));
}
