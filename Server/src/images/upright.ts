import { readFile } from 'node:fs/promises';

import sharp, { type Metadata, type Sharp } from 'sharp';

import { LIMITS, ProblemError } from '@stowshot/data';

import type { Asker } from '../jobs/turns';
import { heicToPng } from './heic';
import type { ImageFacts } from './inspect';
import { DECODING, type Weight } from './lanes';

// No image is worked on twice, so the cache would only hold memory.
sharp.cache(false);
// Photos are resized side by side, which wastes less than sharing one between cores.
sharp.concurrency(1);

/** Twice what the largest copy and the reader need. A 12-megapixel photo fits as it is. */
const WORKING_EDGE = 4096;

/** The most that phones write unless they are told otherwise. */
const USUAL_HEIC_PIXELS = 51_000_000;

/** A light file the right way up and in sRGB, ready to resize and encode. What comes out carries no metadata. */
export function openWithAlpha(file: string | Buffer): Sharp {
  // Some phones write slightly malformed files. Cut-off ones were refused on arrival.
  return sharp(file, {
    failOn: 'none',
    limitInputPixels: LIMITS.photoPixels,
    autoOrient: true,
  });
}

function refuse(): never {
  throw new ProblemError('damaged_image');
}

function headerOf(file: string | Buffer): Promise<Metadata> {
  return openWithAlpha(file).metadata().catch(refuse);
}

/** Whether decoding it takes far longer than all the rest of making its copies. */
export function isSlowToDecode({
  mediaType,
  width,
  height,
}: Pick<ImageFacts, 'mediaType' | 'width' | 'height'>): boolean {
  return mediaType === 'image/heic' || width * height > WORKING_EDGE ** 2;
}

/** The lane in which a file is decoded. It is light if sharp can decode it, and in little memory. */
export async function weightOf(file: string | Buffer): Promise<Weight> {
  const { format, isProgressive, width, height } = await headerOf(file);
  if (format === 'heif')
    return width * height <= USUAL_HEIC_PIXELS ? 'heic' : 'huge';
  // An ordinary JPEG is shrunk while it is read, whatever its size.
  if (format === 'jpeg' && !isProgressive) return 'light';
  return width * height <= WORKING_EDGE ** 2 ? 'light' : 'huge';
}

/** A file that is not light, as a smaller, upright PNG. The caller must hold a turn in that file's lane. */
export async function toLightPng(
  file: string | Buffer,
  longEdge: number,
): Promise<Buffer> {
  if ((await headerOf(file)).format === 'heif')
    return heicToPng(
      typeof file === 'string' ? await readFile(file) : file,
      longEdge,
    );
  return openWithAlpha(file)
    .resize(longEdge, longEdge, { fit: 'inside', withoutEnlargement: true })
    .png({ compressionLevel: 0 })
    .toBuffer()
    .catch(refuse);
}

/** The file itself if it is light, and otherwise a PNG that is. */
export async function lighten(
  file: string | Buffer,
  asker: Asker,
): Promise<string | Buffer> {
  const weight = await weightOf(file);
  if (weight === 'light') return file;
  return DECODING[weight].take(asker, () => toLightPng(file, WORKING_EDGE));
}

/** A light file as it is meant to be seen: upright, and white where it is transparent. */
export function openUpright(file: string | Buffer): Sharp {
  return openWithAlpha(file).flatten({ background: 'white' });
}
