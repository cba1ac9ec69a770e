import { i18n, photoValues, type SeenPhoto } from '@stowshot/data';

import { tolerate } from '../operation/courier';
import type { Change } from '../operation/entry';
import type { Operation } from '../operation/operation';
import { found, requireSayOver } from '../operation/plan';
import { uploadAmong } from '../operation/upload';
import { isSurelyUnsent, withdraw } from './addPhotoPlans';
import { submitsWithout } from './submitShipment';

interface DeletePhoto extends Change {
  kind: 'deletePhoto';
  photoId: string;
  /** The server may still be at work on an attempt that this device has given up. */
  cancelsUpload?: true;
}

/** `seen` is the photo as it was when the person was asked whether to delete it. */
export const deletePhoto: Operation<
  DeletePhoto,
  { photoId: string; seen?: SeenPhoto }
> = {
  plan({ photoId, seen }, view) {
    const photo = found(view.photos.get(photoId));
    const { shipmentId, replaces } = photo;
    const was = photoValues(seen ?? photo);
    const deletion: DeletePhoto = {
      kind: 'deletePhoto',
      shipmentId,
      photoId,
      was,
    };
    const upload = uploadAmong(view.entries, photoId);
    requireSayOver(upload, view);

    const isUnsent = upload && isSurelyUnsent(upload, view);
    if (isUnsent && !replaces) return withdraw(upload, view);
    if (isUnsent && replaces)
      return {
        ...withdraw(upload, view, replaces),
        add: [
          {
            ...deletion,
            photoId: replaces,
            was: {
              ...was,
              ...upload.dropsSignatures,
              drawing: upload.dropsDrawing ?? null,
            },
          },
        ],
      };
    // A retake that was tried goes on, since only the server knows which of the two photos it holds.
    if (!upload || replaces) return { add: [deletion] };
    // The photo may have arrived, and only the reply been lost.
    return {
      add: [{ ...deletion, cancelsUpload: true }],
      remove: [upload],
      put: submitsWithout(view, photoId),
    };
  },

  touches: ({ shipmentId, photoId }) => [shipmentId, photoId],
  sets: () => ({}),
  erases: true,

  showPhoto: () => undefined,

  async send({ photoId: id, was, cancelsUpload }, { callOnce }) {
    await callOnce('deletePhoto', { id, was, cancelsUpload }).catch(
      tolerate('not_found'),
    );
  },

  icon: 'trash-can-outline',
  describe: () => i18n.t('Delete photo'),
  whenGone: () => i18n.t('The photo has been deleted'),
};
