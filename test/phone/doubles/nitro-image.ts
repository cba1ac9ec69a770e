// nitro-image as on Android, on real pixels: it ignores EXIF.
import sharp from 'sharp';

import { writeTemporaryFile } from '../system/disk';

export const undisposedImages = new Set();

async function imageOf(pipeline) {
  const pixels = await pipeline.png().toBuffer();
  const image = {
    rotateAsync: degrees => imageOf(sharp(pixels).rotate(degrees)),
    mirrorHorizontallyAsync: () => imageOf(sharp(pixels).flop()),
    saveToTemporaryFileAsync: async () =>
      writeTemporaryFile(await sharp(pixels).jpeg().toBuffer()),
    dispose: () => undisposedImages.delete(image),
  };
  undisposedImages.add(image);
  return image;
}

export const loadImage = ({ filePath }) => imageOf(sharp(filePath));
