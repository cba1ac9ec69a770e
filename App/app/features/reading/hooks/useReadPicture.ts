import type { Reading } from '@stowshot/data';

import { useBackend } from '@app/data';
import { type Picture, useDevice } from '@app/device';

/**
 * Has the server read a picture that only this device holds, from a small copy. A reading gives places as fractions of
 * the upright picture, so they fit the original too.
 */
export function useReadPicture(): (
  picture: Picture,
  kinds?: string,
) => Promise<Reading> {
  const backend = useBackend();
  const { photoFiles, recognition } = useDevice();

  return async (picture, kinds) => {
    // The server decodes what this device may not, such as a HEIC in most browsers.
    const copy = await recognition.copyForReading(picture).catch(() => null);
    try {
      const image = await photoFiles.forUpload(copy ?? picture);
      return await backend.call('readImage', { kinds, image });
    } finally {
      if (copy) photoFiles.release(copy);
    }
  };
}
