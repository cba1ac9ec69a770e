import { Platform } from 'react-native';
import { read } from '@dr.pogodin/react-native-fs';
import { createReader } from 'exifreader/core';
import { jpeg } from 'exifreader/formats';
import { Orientation } from 'exifreader/tags/exif';
import { type Image, loadImage } from 'react-native-nitro-image';

/** For each EXIF orientation but the upright one: turn clockwise, then perhaps mirror. */
const CORRECTIONS: Record<number, { degrees: number; mirror: boolean }> = {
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
  // A HEIC holds its rotation outside EXIF, and the decoder applies it.
  if (!head.startsWith('\xff\xd8')) return 1;
  const bytes = Uint8Array.from(head, byte => byte.charCodeAt(0));
  const { exif } = await exifReader.load(bytes.buffer);
  return exif?.Orientation?.value ?? 1;
}

/** Frees an image, some 50 MB of pixels, as soon as the next one has been made from it. */
function replace(image: Image, next: Promise<Image>): Promise<Image> {
  return next.finally(() => image.dispose());
}

/**
 * On Android the text recogniser ignores EXIF, so it would see a portrait photo lying on its side.
 * Gives the path of a temporary copy with upright pixels, or null where the file will do as it is.
 */
export async function uprightCopy(path: string): Promise<string | null> {
  if (Platform.OS !== 'android') return null;
  const correction = CORRECTIONS[await exifOrientation(path)];
  if (!correction) return null;

  let image = await loadImage({ filePath: path });
  image = await replace(image, image.rotateAsync(correction.degrees));
  if (correction.mirror)
    image = await replace(image, image.mirrorHorizontallyAsync());
  try {
    return await image.saveToTemporaryFileAsync('jpg', 90);
  } finally {
    image.dispose();
  }
}
