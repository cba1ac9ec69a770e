import { transfer } from 'comlink';

import { LIGHT_FILE_BYTES, READING_COPY } from '@stowshot/data';

import type { Picture } from '@app/device';

import { createEncoder } from '../camera/frames';
import { blobOf, pictureOf } from '../pictures';

/** Not the camera's own, or the next shot would wait for the last one's copy. */
const encoder = createEncoder();

export async function copyForReading(
  picture: Picture,
): Promise<Picture | null> {
  const file = blobOf(picture);
  if (file.size <= LIGHT_FILE_BYTES) return null;
  const image = await createImageBitmap(file);
  return pictureOf(
    await encoder.call(remote =>
      remote.reduce(transfer(image, [image]), READING_COPY),
    ),
  );
}
