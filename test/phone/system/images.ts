import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';

import sharp from 'sharp';

import { send } from './network';

async function download(url, headers) {
  const { status, body, breaksOff } = await send({ url, headers });
  if (status !== 200) throw new Error(`Unexpected HTTP code ${status}`);
  if (breaksOff) throw new Error('The connection was lost');
  return body;
}

/** Fetches an image and gives its size. A phone may have it in its cache, but can never count on that. */
export async function loadImage(uri, headers) {
  const bytes = await (uri.startsWith('file:')
    ? readFile(fileURLToPath(uri))
    : download(uri, headers));
  const { width, height } = await sharp(bytes).metadata();
  return { width, height };
}
