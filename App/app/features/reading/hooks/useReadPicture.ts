import type { Reading } from '@stowshot/data';

import { aheadOfQueue, useBackend } from '@app/data';
import { type Picture, useDevice } from '@app/device';
import { useStoreDispatch } from '@app/redux';
import { problemOf } from '@app/utils/problemOf';

const MOST_TRIES = 3;
/** After this long the reading is given up, and the person is told so. */
const PATIENCE_MS = 15_000;

/** A weak link drops connections, and a new one mostly works. */
async function despiteCuts(request: () => Promise<Reading>): Promise<Reading> {
  const deadline = Date.now() + PATIENCE_MS;
  for (let tries = 1; ; tries++) {
    try {
      return await request();
    } catch (error) {
      const wasCut = problemOf(error).code === 'unreachable';
      if (!wasCut || tries === MOST_TRIES || Date.now() > deadline) throw error;
    }
  }
}

interface Options {
  kinds?: string;
  /** Nobody is waiting yet, so it is tried once, and photos go on uploading beside it. */
  background?: boolean;
}

type ReadPicture = (picture: Picture, options?: Options) => Promise<Reading>;

/**
 * Has the server read a picture that only this device holds, from a small copy that goes ahead of the queue. A reading
 * gives places as fractions of the upright picture, so they fit the original too.
 */
export function useReadPicture(): ReadPicture {
  const backend = useBackend();
  const dispatch = useStoreDispatch();
  const { photoFiles, recognition } = useDevice();

  const read: ReadPicture = async (picture, { kinds, background } = {}) => {
    // The server decodes what this device may not, such as a HEIC in most browsers.
    const copy = await recognition.copyForReading(picture).catch(() => null);
    try {
      const image = await photoFiles.forUpload(copy ?? picture);
      return await (background
        ? backend.call('readImage', { kinds, image, background: 'true' })
        : despiteCuts(() => backend.call('readImage', { kinds, image })));
    } finally {
      if (copy) photoFiles.release(copy);
    }
  };
  return (picture, options) =>
    options?.background
      ? read(picture, options)
      : dispatch(aheadOfQueue(() => read(picture, options)));
}
