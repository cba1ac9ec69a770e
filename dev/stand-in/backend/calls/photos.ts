import {
  byTimeTaken,
  crossedByDeletion,
  crossedDamage,
  crossedDrawing,
  crossedFields,
  damageAfter,
  type DamageEdit,
  drawingRefusal,
  findInPrint,
  indexItems,
  mismatchesOf,
  type ParsedInput,
  type Photo,
  type PhotoAction,
  photoMatches,
  photoRefusal,
  refuseIf,
  type Reply,
  signedMoveRefusal,
  tagRefusal,
  withoutSignatures,
} from '@stowshot/data';

import type { Handlers, MemberContext } from '../handlers';
import { pageOf } from '../table';
import { refuseCrossed } from './authors';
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

function setDamage(
  context: MemberContext,
  { id, was }: ParsedInput<'clearDamage'>,
  edit: DamageEdit | null,
): Reply<'clearDamage'> {
  const photo = photoFor(context, 'tag', id);
  refuseCrossed(context, id, crossedDamage(photo, was, edit));
  const damage = damageAfter(photo.damage, edit);
  return savePhoto(context, { ...photo, damage }, {});
}

function setDrawing(
  context: MemberContext,
  { id, was }: ParsedInput<'clearDrawing'>,
  drawing: string | null,
): Reply<'clearDrawing'> {
  const photo = photoFor(context, 'tag', id);
  refuseIf(drawingRefusal(photo, drawing));
  refuseCrossed(context, id, crossedDrawing(photo, was, drawing));
  return savePhoto(context, { ...photo, drawing }, {});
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
      .map(photo => {
        const shipment = context.shipments.get(photo.shipmentId);
        return {
          ...photo,
          shipmentReference: shipment.reference,
          shipmentMismatches: mismatchesOf(shipment),
          stepSnapshotId: shipment.stepSnapshotId,
          foundInPrint: filter.q
            ? !!findInPrint(photo.ocrText ?? '', filter.q)
            : undefined,
        };
      });
    return pageOf(photos.sort(byTimeTaken).reverse(), filter);
  },
  getPhoto: ({ id }, { photos }) => photos.get(id),

  movePhoto({ id, shipmentId, stepId, was, dropsSignatures }, context) {
    const photo = photoFor(context, 'move', id);
    refuseCrossed(
      context,
      id,
      crossedFields(photo, was, { shipmentId, stepId }),
    );
    const moved = {
      ...photo,
      shipmentId: shipmentFor(context, 'edit', shipmentId ?? photo.shipmentId)
        .id,
      stepId: context.steps.get(stepId ?? photo.stepId).id,
    };
    if (moved.shipmentId === photo.shipmentId)
      return savePhoto(context, moved, {});
    refuseIf(signedMoveRefusal(photo.tags, dropsSignatures));
    moved.tags = withoutSignatures(photo.tags);
    refuseIf(tagRefusal(review(context, moved, moved.tags, []).rejected));
    const saved = savePhoto(context, moved, { after: moved.tags });
    saved.changed.shipments.push(
      reviseShipmentOf(context, photo, { before: photo.tags }),
    );
    return saved;
  },

  deletePhoto({ id, was }, context) {
    const photo = photoFor(context, 'delete', id);
    refuseCrossed(context, id, crossedByDeletion(photo, was));
    context.photos.remove(id);
    const shipments = [
      reviseShipmentOf(context, photo, { before: photo.tags }),
    ];
    return {
      changed: { shipments, photos: [], deleted: [{ kind: 'photo', id }] },
    };
  },

  markDamage: (input, context) => setDamage(context, input, input),
  clearDamage: (input, context) => setDamage(context, input, null),
  setDrawing: (input, context) => setDrawing(context, input, input.drawing),
  clearDrawing: (input, context) => setDrawing(context, input, null),
};
