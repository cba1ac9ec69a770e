import { byTimeTaken, type Photo, photoMatches } from '@stowshot/data';

import type { LocalPhoto, LocalPhotos } from '@app/data';

import type { RepositoryFilter } from './repositoryFilter';

/** The server's pages so far, brought up to date by what the device knows. Newest first. */
export function mergePhotos(
  server: { items: Photo[]; hasMore: boolean },
  { photos, shipments, items, deletedIds }: LocalPhotos,
  filter: RepositoryFilter,
  timeZone: string,
): LocalPhoto[] {
  const merged = new Map<string, LocalPhoto>(
    server.items.map(photo => [photo.id, photo]),
  );
  // The list ends where the server's pages do, so that a new page never lands above the reader.
  const oldest = (server.hasMore && server.items.at(-1)?.takenAt) || '';
  for (const photo of photos.values()) {
    const belongs =
      merged.has(photo.id) ||
      (photo.takenAt >= oldest &&
        photoMatches(
          photo,
          shipments.get(photo.shipmentId),
          filter,
          timeZone,
          items,
        ));
    if (belongs) merged.set(photo.id, photo);
  }
  return [...merged.values()]
    .filter(
      ({ id, shipmentId }) =>
        !deletedIds.has(id) && !deletedIds.has(shipmentId),
    )
    .sort((a, b) => byTimeTaken(b, a));
}
