import { isNumberKind, NUMBER_FIELDS } from '@stowshot/data';

import type { LocalPhoto } from '@app/data';
import { deletePhoto, setDamage, tagPhoto } from '@app/features/outbox';
import { selectShipments } from '@app/features/records/localShipments';
import { selectItems } from '@app/features/records/selectors';
import type { AsyncThunk } from '@app/redux';

/** Ends a retake, once the new photo is safe: the old one goes and hands its tags and damage mark on. */
export function supersedePhoto(
  old: LocalPhoto,
  newPhotoId: string,
): AsyncThunk {
  return async (dispatch, getState) => {
    const shipment = selectShipments(getState()).get(old.shipmentId);
    function isShipmentsNumber(tagItemId: string, value: string): boolean {
      const kind = selectItems(getState()).get(tagItemId)?.kind ?? 'text';
      return isNumberKind(kind) && shipment?.[NUMBER_FIELDS[kind]] === value;
    }
    // In this order, or the server would refuse the numbers as duplicates.
    await dispatch(deletePhoto(old.id));
    const tags = old.tags.map(({ tagItemId, value, source }) => ({
      tagItemId,
      value,
      source,
      // Another photo's tag may fill the shipment's number in between.
      preferred: isShipmentsNumber(tagItemId, value),
    }));
    await dispatch(tagPhoto(newPhotoId, tags));
    if (old.damage) await dispatch(setDamage(newPhotoId, old.damage));
  };
}
