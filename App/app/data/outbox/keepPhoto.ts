import { v7 as newId } from 'uuid';

import type { PhotoLocation, TagEdit } from '@stowshot/data';

import type { Picture } from '@app/device';
import type { AsyncThunk } from '@app/redux';

import type { Stamp } from '../clock/stamp';
import { selectUser } from '../crew/selectors';
import type { Plan, View } from '../operation/plan';
import type { Retake } from '../operation/upload';
import { addPhoto } from '../operations/addPhoto';
import { taggingOf } from '../operations/tagPhoto';
import { notSaved } from './notSaved';
import { carryOut } from './perform';
import { toPhotoFileName } from './photoFileName';
import { requireOwner } from './selectors';

interface Shot extends Retake {
  picture: Picture;
  shipmentId: string;
  stepId: string;
  origin: 'camera' | 'gallery';
  location?: PhotoLocation;
  /** When it was taken, if not just now. */
  stamp?: Stamp;
  /** Given with the shot. They are stored in the same write as the photo's entry. */
  tags?: TagEdit[];
}

/** Resolves to the photo's id once file and entry would both outlive a crash. Until then it does not count as saved. */
export function keepPhoto({
  picture,
  stamp,
  tags,
  ...place
}: Shot): AsyncThunk<string> {
  return async (dispatch, getState, { actor, device, clock }) => {
    const facts = {
      ...place,
      ...(stamp ?? clock.stamp()),
      photoId: newId(),
      takenBy: requireOwner(getState(), actor()).userId,
    };
    const fileName = toPhotoFileName(facts);
    function plan(view: View): Plan {
      const { add = [], ...rest } = addPhoto.plan({ ...facts, fileName }, view);
      const photo = { ...facts, id: facts.photoId, tags: [] };
      const tagging = tags ? [taggingOf(photo, tags, view)] : [];
      return { ...rest, add: [...add, ...tagging] };
    }

    await device.windows.withLock('photo-files', async () => {
      await device.photoFiles
        .keep(picture, fileName)
        .catch((error: unknown) => Promise.reject(notSaved(error)));
      await dispatch(carryOut(plan)).catch(async (error: unknown) => {
        // The person is told to take the photo again, so its file must go, or `recoverStrayPhotos` would queue it too.
        // If they have just been signed out or locked out, they see no message, so the file stays to be recovered.
        if (selectUser(getState())?.id === facts.takenBy)
          await device.photoFiles.remove(fileName).catch(console.error);
        throw error;
      });
    });
    return facts.photoId;
  };
}
