import { byTimeTaken, photoMatches } from '@stowshot/data';

import type { ListedPhoto, LocalPhotos } from '@app/data';

import type { RepositoryFilter } from './repositoryFilter';

/** Whether a photo that the server listed has stopped matching, as by a move or by another tag on it or its shipment. */
function hasLeft(
  listed: ListedPhoto,
  { photos, shipments, items }: LocalPhotos,
  { q, customerId, siteId, stepId, flagged }: RepositoryFilter,
  timeZone: string,
): boolean {
  const known = photos.get(listed.id);
  const shipment = shipments.get((known ?? listed).shipmentId);
  if (!shipment) return false;
  // The device lacks the text that the server has read, and no edit takes that away.
  const search = listed.foundInPrint === false ? q : undefined;
  return !photoMatches(
    known ?? { ...listed, ocrText: null },
    shipment,
    { q: search, customerId, siteId, stepId, flagged },
    timeZone,
    items,
  );
}

/** The server's pages so far, brought up to date by what the device knows. Newest first. */
export function mergePhotos(
  server: { items: ListedPhoto[]; hasMore: boolean },
  local: LocalPhotos,
  filter: RepositoryFilter,
  timeZone: string,
): ListedPhoto[] {
  const { photos, shipments, items, deletedIds } = local;
  const unlisted = new Map(photos);
  const merged = server.items.flatMap(listed => {
    unlisted.delete(listed.id);
    if (hasLeft(listed, local, filter, timeZone)) return [];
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
