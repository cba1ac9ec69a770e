import { Platform } from 'react-native';
import { read } from '@dr.pogodin/react-native-fs';
import { createReader } from 'exifreader/core';
import { jpeg } from 'exifreader/formats';
import { Orientation } from 'exifreader/tags/exif';
import { type Image, loadImage } from 'react-native-nitro-image';

import { type PictureSize, shrunkTo } from '@stowshot/data';

interface Correction {
  degrees: number;
  mirror: boolean;
}

/** For each EXIF orientation but the upright one: turn clockwise, then perhaps mirror. */
const CORRECTIONS: Record<number, Correction> = {
  2: { degrees: 0, mirror: true },
  3: { degrees: 180, mirror: false },
  4: { degrees: 180, mirror: true },
  5: { degrees: 90, mirror: true },
  6: { degrees: 90, mirror: false },
  7: { degrees: 270, mirror: true },
  8: { degrees: 270, mirror: false },
};

// EXIF is at most 64 KB, at the start of a JPEG.
const HEAD_BYTES = 128 * 1024;
const exifReader = createReader({ formats: [jpeg], tags: [Orientation] });

async function exifOrientation(path: string): Promise<number> {
  const head = await read(path, HEAD_BYTES, 0, 'ascii');
  // A HEIC holds its rotation outside EXIF.
  if (!head.startsWith('\xff\xd8')) return 1;
  const bytes = Uint8Array.from(head, byte => byte.charCodeAt(0));
  const { exif } = await exifReader.load(bytes.buffer);
  return exif?.Orientation?.value ?? 1;
}

/** Frees an image, some 50 MB of pixels, as soon as the next one has been made from it. */
function replace(image: Image, next: Promise<Image>): Promise<Image> {
  return next.finally(() => image.dispose());
}

/** On Android the image library and the text recogniser ignore EXIF, and see a portrait photo lying on its side. */
async function correctionFor(path: string): Promise<Correction | undefined> {
  if (Platform.OS !== 'android') return undefined;
  return CORRECTIONS[await exifOrientation(path)];
}

async function saveCopy(
  path: string,
  { longestSide, quality }: PictureSize,
  correction: Correction | undefined,
): Promise<string> {
  let image = await loadImage({ filePath: path });
  // Shrinks by at most half at a time, since Android would otherwise skip pixels and lose thin strokes.
  for (let side = Math.max(image.width, image.height); side > longestSide;) {
    side = Math.max(longestSide, Math.floor(side / 2));
    const { width, height } = shrunkTo(image, side);
    image = await replace(image, image.resizeAsync(width, height));
  }
  if (correction)
    image = await replace(image, image.rotateAsync(correction.degrees));
  if (correction?.mirror)
    image = await replace(image, image.mirrorHorizontallyAsync());
  try {
    return await image.saveToTemporaryFileAsync(
      'jpg',
      Math.round(100 * quality),
    );
  } finally {
    image.dispose();
  }
}

/** The path of a temporary copy with upright pixels, or null where the file will do as it is. */
export async function uprightCopy(path: string): Promise<string | null> {
  const correction = await correctionFor(path);
  return correction
    ? saveCopy(path, { longestSide: Infinity, quality: 0.9 }, correction)
    : null;
}

/** The path of a temporary copy of this size, with upright pixels. */
export async function reducedCopy(
  path: string,
  size: PictureSize,
): Promise<string> {
  // Android's decoder ignores a HEIC's rotation too, and the copy would no longer tell it.
  if (Platform.OS === 'android' && (await read(path, 4, 4, 'ascii')) === 'ftyp')
    throw new Error('A HEIC cannot be turned upright on this device');
  return saveCopy(path, size, await correctionFor(path));
}
