// nitro-image on real pixels. On Android it ignores EXIF.
import { Platform } from 'react-native';
import sharp from 'sharp';

import { writeTemporaryFile } from '../system/disk';

export const undisposedImages = new Set();

async function imageOf(pipeline) {
  const { data, info } = await pipeline
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { width, height, channels } = info;
  const pixels = () => sharp(data, { raw: { width, height, channels } });
  const image = {
    width,
    height,
    resizeAsync: (...sides) =>
      imageOf(pixels().resize(...sides, { fit: 'fill' })),
    rotateAsync: degrees => imageOf(pixels().rotate(degrees)),
    mirrorHorizontallyAsync: () => imageOf(pixels().flop()),
    saveToTemporaryFileAsync: async (_format, quality = 100) =>
      writeTemporaryFile(await pixels().jpeg({ quality }).toBuffer()),
    dispose: () => undisposedImages.delete(image),
  };
  undisposedImages.add(image);
  return image;
}

export const loadImage = ({ filePath }) =>
  imageOf(sharp(filePath, { autoOrient: Platform.OS === 'ios' }));
