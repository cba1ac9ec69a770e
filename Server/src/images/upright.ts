import { createReadStream } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';

import sharp, { type Sharp } from 'sharp';

import { LIMITS } from '@stowshot/data';

import { formatOf } from './formats';
import { decodeHeic } from './heic';

// No image is worked on twice, so the cache would only hold memory.
sharp.cache(false);
// Photos are resized side by side, and must leave cores for requests.
sharp.concurrency(1);

/** An image the right way up, ready to resize and encode. What comes out carries no metadata. */
export async function openWithAlpha(file: string | Buffer): Promise<Sharp> {
  const isPath = typeof file === 'string';
  const head = isPath
    ? await buffer(createReadStream(file, { end: 255 }))
    : file;
  if (formatOf(head)?.mediaType === 'image/heic') {
    const bytes = isPath ? await readFile(file) : file;
    const { data, width, height } = await decodeHeic(bytes);
    return sharp(data, { raw: { width, height, channels: 4 } }).removeAlpha();
  }
  // Some phones write slightly malformed files. Cut-off ones were refused on arrival.
  return sharp(file, {
    failOn: 'none',
    limitInputPixels: LIMITS.photoPixels,
  }).autoOrient();
}

/** A photo as it is meant to be seen: upright, and white where it is transparent. */
export async function openUpright(file: string | Buffer): Promise<Sharp> {
  return (await openWithAlpha(file)).flatten({ background: 'white' });
}
