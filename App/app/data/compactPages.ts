// Every page of an endless list stays in memory. Dropping the fields that no tile shows, and sharing equal values
// between rows, keeps the heap within the target in docs/speed.md.
import {
  type CallName,
  checkResultOf,
  type Page,
  type Photo,
  type Reply,
  type Shipment,
} from '@stowshot/data';

type FoundPhoto = Reply<'listPhotos'>['items'][number];

/** What a tile needs of a photo. Unless it was searched for, its `tags` may be only those that mark the tile. */
export type ListedPhoto = Pick<
  Photo,
  | 'id'
  | 'shipmentId'
  | 'stepId'
  | 'takenBy'
  | 'takenAt'
  | 'origin'
  | 'imported'
  | 'addedAfterSubmission'
  | 'damage'
  | 'tags'
> &
  Partial<
    Pick<
      FoundPhoto,
      | 'shipmentMismatches'
      | 'drawing'
      | 'width'
      | 'height'
      | 'shipmentReference'
      | 'stepSnapshotId'
      | 'foundInPrint'
      | 'clockDoubtful'
      | 'notBefore'
      | 'receivedAt'
    >
  >;

/** Makes a function that hands back one and the same copy for equal values. */
function sharing(): <Value>(value: Value) => Value {
  const copies: Record<string, unknown> = {};
  return value => (copies[JSON.stringify(value)] ??= value) as typeof value;
}

/**
 * A tile shows the bounds of a photo's time only if that time is in doubt, and then `takenAt` is never before
 * `receivedAt`.
 */
function doubtAbout(photo: FoundPhoto): Partial<ListedPhoto> {
  const { takenAt, clockDoubtful, notBefore, receivedAt } = photo;
  return takenAt < receivedAt ? {} : { clockDoubtful, notBefore, receivedAt };
}

function compactPhotos(photos: FoundPhoto[], searched: boolean): ListedPhoto[] {
  const oneCopyOf = sharing();
  return photos.map(photo => ({
    id: photo.id,
    shipmentId: oneCopyOf(photo.shipmentId),
    shipmentReference: oneCopyOf(photo.shipmentReference),
    shipmentMismatches: oneCopyOf(photo.shipmentMismatches),
    stepId: oneCopyOf(photo.stepId),
    stepSnapshotId: oneCopyOf(photo.stepSnapshotId),
    ...(searched && { foundInPrint: photo.foundInPrint }),
    takenBy: oneCopyOf(photo.takenBy),
    takenAt: photo.takenAt,
    origin: photo.origin,
    imported: photo.imported,
    ...doubtAbout(photo),
    addedAfterSubmission: photo.addedAfterSubmission,
    damage: photo.damage,
    ...(photo.drawing && { drawing: photo.drawing }),
    tags: photo.tags.filter(
      tag =>
        searched ||
        !tag.valid ||
        checkResultOf(tag.value) === 'fail' ||
        photo.shipmentMismatches.some(({ found }) => found.includes(tag.value)),
    ),
    width: photo.width,
    height: photo.height,
  }));
}

function compactShipments(shipments: Shipment[]): Shipment[] {
  const oneCopyOf = sharing();
  return shipments.map(shipment => ({
    ...shipment,
    orgId: oneCopyOf(shipment.orgId),
    masterId: oneCopyOf(shipment.masterId),
    stepSnapshotId: oneCopyOf(shipment.stepSnapshotId),
    stepPhotoCounts: oneCopyOf(shipment.stepPhotoCounts),
    coverage: oneCopyOf(shipment.coverage),
  }));
}

export function compactPage(
  name: CallName,
  { q }: { q?: string },
  page: Page<unknown>,
): Page<unknown> {
  if (name === 'listPhotos')
    return { ...page, items: compactPhotos(page.items as FoundPhoto[], !!q) };
  if (name === 'listShipments')
    return { ...page, items: compactShipments(page.items as Shipment[]) };
  return page;
}
