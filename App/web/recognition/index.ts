import type { Picture, Recognition } from '@app/device';

import { blobOf } from '../pictures';
import { downloadFiles } from './files';
import { codeReader, textReader } from './readers';

/** Upright, whatever the EXIF orientation. */
async function decode(picture: Picture): Promise<ImageBitmap> {
  return createImageBitmap(await blobOf(picture));
}

export const recognition: Recognition = {
  async prepare() {
    codeReader.start();
    textReader.start();
    await downloadFiles();
  },
  readText: async picture => textReader.read(await decode(picture)),
  readCodes: async picture => codeReader.read(await decode(picture)),
};
