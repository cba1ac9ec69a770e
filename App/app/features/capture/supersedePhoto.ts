import type { LocalPhoto } from '@app/data';
import { deletePhoto, setDamage, tagPhoto } from '@app/features/outbox';
import type { AsyncThunk } from '@app/redux';

/** Ends a retake, once the new photo is safe: the old one goes and hands its tags and damage mark on. */
export function supersedePhoto(
  old: LocalPhoto,
  newPhotoId: string,
): AsyncThunk {
  return async dispatch => {
    // In this order, or the server would refuse the numbers as duplicates.
    await dispatch(deletePhoto(old.id));
    const tags = old.tags.map(({ tagItemId, value, source }) => ({
      tagItemId,
      value,
      source,
    }));
    await dispatch(tagPhoto(newPhotoId, tags));
    if (old.damage) await dispatch(setDamage(newPhotoId, old.damage));
  };
}
