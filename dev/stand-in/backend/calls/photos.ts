import {
  byTimeTaken,
  indexItems,
  type Photo,
  type PhotoAction,
  photoMatches,
  photoRefusal,
  refuseIf,
  tagRefusal,
} from '@stowshot/data';

import type { Handlers, MemberContext } from '../handlers';
import { pageOf } from '../table';
import { shipmentFor } from './shipments';
import { review, reviseShipmentOf, savePhoto } from './tags';

function photoFor(
  { me, photos, shipments }: MemberContext,
  action: PhotoAction,
  id: string,
): Photo {
  const photo = photos.get(id);
  refuseIf(photoRefusal(me, action, photo, shipments.get(photo.shipmentId)));
  return photo;
}

export const photoCalls: Handlers = {
  listPhotos(filter, context) {
    const items = indexItems(context.steps.all());
    const photos = context.photos
      .all()
      .filter(photo =>
        photoMatches(
          photo,
          context.shipments.get(photo.shipmentId),
          filter,
          context.organisation.timeZone,
          items,
        ),
      )
      .map(photo => ({
        ...photo,
        shipmentReference: context.shipments.get(photo.shipmentId).reference,
      }));
    return pageOf(photos.sort(byTimeTaken).reverse(), filter);
  },
  getPhoto: ({ id }, { photos }) => photos.get(id),

  movePhoto({ id, shipmentId, stepId }, context) {
    const photo = photoFor(context, 'move', id);
    const moved = {
      ...photo,
      shipmentId: shipmentFor(context, 'edit', shipmentId ?? photo.shipmentId)
        .id,
      stepId: context.steps.get(stepId ?? photo.stepId).id,
    };
    refuseIf(tagRefusal(review(context, moved, moved.tags).rejected));
    if (moved.shipmentId === photo.shipmentId)
      return savePhoto(context, moved, {});
    const saved = savePhoto(context, moved, { after: photo.tags });
    reviseShipmentOf(context, photo, { before: photo.tags });
    return saved;
  },

  deletePhoto({ id }, context) {
    const photo = photoFor(context, 'delete', id);
    context.photos.remove(id);
    reviseShipmentOf(context, photo, { before: photo.tags });
  },
};
