import type { Picture, Recognition } from '@app/device';

import { blobOf } from '../pictures';
import { downloadFiles } from './files';
import { codesIn, linesIn, startReaders } from './readers';

/** Upright, whatever the EXIF orientation. */
function decode(picture: Picture): Promise<ImageBitmap> {
  return createImageBitmap(blobOf(picture));
}

export const recognition: Recognition = {
  async prepare() {
    startReaders();
    await downloadFiles();
  },
  readText: async picture => linesIn(await decode(picture)),
  readCodes: async picture => codesIn(await decode(picture)),
};
