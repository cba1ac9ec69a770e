import { v7 as newId } from 'uuid';

import type { Picture } from '@app/device';
import type { AsyncThunk } from '@app/redux';

import { enqueue, requireOwner } from './enqueue';
import { notSaved } from './notSaved';
import { toPhotoFileName } from './photoFileName';

interface Shot {
  picture: Picture;
  shipmentId: string;
  stepId: string;
  origin: 'camera' | 'gallery';
}

/** Resolves to the photo's id once file and entry would both outlive a crash. Until then it does not count as saved. */
export function keepPhoto({ picture, ...place }: Shot): AsyncThunk<string> {
  return async (dispatch, getState, { device }) => {
    const facts = {
      ...place,
      photoId: newId(),
      takenBy: requireOwner(getState()).userId,
    };
    const takenAt = new Date();
    const fileName = toPhotoFileName(facts, takenAt);
    await device.windows.withLock('photo-files', async () => {
      await device.photoFiles
        .keep(picture, fileName)
        .catch((error: unknown) => Promise.reject(notSaved(error)));
      await dispatch(
        enqueue({ kind: 'addPhoto', ...facts, fileName }, {}, takenAt),
      ).catch(async (error: unknown) => {
        // The person is told to take it again, so it must not come back as a stray.
        await device.photoFiles.remove(fileName).catch(console.error);
        throw error;
      });
    });
    return facts.photoId;
  };
}
