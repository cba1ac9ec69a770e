import type { Picture, Recognition } from '@app/device';

import { blobOf } from '../pictures';
import { copyForReading } from './copyForReading';
import { downloadFiles } from './files';
import { codesIn, numbersIn, startReaders, textIn } from './readers';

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
  readNumbers: async (picture, kinds) => numbersIn(blobOf(picture), kinds),
  readCodes: async picture => codesIn(await decode(picture)),
  copyForReading,
};
