import { v7 as newId } from 'uuid';

import type { PhotoLocation } from '@stowshot/data';

import type { Picture } from '@app/device';
import type { AsyncThunk } from '@app/redux';

import { notSaved } from './notSaved';
import { perform } from './perform';
import { toPhotoFileName } from './photoFileName';
import { requireOwner } from './selectors';

interface Shot {
  picture: Picture;
  shipmentId: string;
  stepId: string;
  origin: 'camera' | 'gallery';
  /** The photo that it retakes. */
  replaces?: string;
  location?: PhotoLocation;
}

/** Resolves to the photo's id once file and entry would both outlive a crash. Until then it does not count as saved. */
export function keepPhoto({ picture, ...place }: Shot): AsyncThunk<string> {
  return async (dispatch, getState, { device, clock }) => {
    const facts = {
      ...place,
      ...clock.stamp(),
      photoId: newId(),
      takenBy: requireOwner(getState()).userId,
    };
    const fileName = toPhotoFileName(facts);
    await device.windows.withLock('photo-files', async () => {
      await device.photoFiles
        .keep(picture, fileName)
        .catch((error: unknown) => Promise.reject(notSaved(error)));
      await dispatch(perform('addPhoto', { ...facts, fileName })).catch(
        async (error: unknown) => {
          // The person is told to take it again, so it must not come back as a stray. If their sign-in has
          // just ended, they can be told nothing, and it must.
          if (getState().session.user)
            await device.photoFiles.remove(fileName).catch(console.error);
          throw error;
        },
      );
    });
    return facts.photoId;
  };
}
