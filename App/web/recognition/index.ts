import type { Picture, Recognition } from '@app/device';

import { blobOf } from '../pictures';
import { copyForReading } from './copyForReading';
import { downloadFiles } from './files';
import { codesIn, startReaders, textIn } from './readers';

/** Upright, whatever the EXIF orientation. */
function decode(picture: Picture): Promise<ImageBitmap> {
  return createImageBitmap(blobOf(picture));
}

export const recognition: Recognition = {
  async prepare() {
    startReaders();
    await downloadFiles();
  },
  readText: async picture => textIn(await decode(picture)),
  readCodes: async picture => codesIn(await decode(picture)),
  copyForReading,
};
