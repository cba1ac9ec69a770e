import { createReadStream } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';

import pLimit from 'p-limit';
import sharp, { type Sharp } from 'sharp';

import { LIMITS, ProblemError } from '@stowshot/data';

import { formatOf } from './formats';
import { heicToPng } from './heic';

// No image is worked on twice, so the cache would only hold memory.
sharp.cache(false);
// Photos are resized side by side, and must leave cores for requests.
sharp.concurrency(1);

/** Twice what the largest copy and the reader need. A 12-megapixel photo fits as it is. */
const WORKING_EDGE = 4096;

// Each may hold all of a picture's pixels, so this is what bounds the server's memory.
const inTurn = pLimit(1);

function open(file: string | Buffer): Sharp {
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

/** The file itself if sharp reads it truly and in little memory, and otherwise an upright PNG that it does. */
export async function lighten(file: string | Buffer): Promise<string | Buffer> {
  const isPath = typeof file === 'string';
  const head = isPath
    ? await buffer(createReadStream(file, { end: 255 }))
    : file;
  if (formatOf(head)?.mediaType === 'image/heic')
    return inTurn(async () =>
      heicToPng(isPath ? await readFile(file) : file, WORKING_EDGE),
    );

  const image = open(file);
  const { format, isProgressive, width, height } = await image
    .metadata()
    .catch(refuse);
  // An ordinary JPEG is shrunk while it is read, whatever its size.
  const isLight =
    (format === 'jpeg' && !isProgressive) ||
    width * height <= WORKING_EDGE ** 2;
  if (isLight) return file;

  image
    .resize(WORKING_EDGE, WORKING_EDGE, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .png({ compressionLevel: 0 });
  return inTurn(() => image.toBuffer().catch(refuse));
}

/** An image the right way up and in sRGB, ready to resize and encode. What comes out carries no metadata. */
export async function openWithAlpha(file: string | Buffer): Promise<Sharp> {
  return open(await lighten(file));
}

/** A photo as it is meant to be seen: upright, and white where it is transparent. */
export async function openUpright(file: string | Buffer): Promise<Sharp> {
  return (await openWithAlpha(file)).flatten({ background: 'white' });
}
