import sharp from 'sharp';

import { photograph } from '../../dev/pictures';
import {
  decodePhoto,
  loadReader,
} from '../../Server/src/features/reading/node-reader';

export const reader = await loadReader(1);

/** Photographs a drawing with the camera turned by so many degrees. */
export async function pixelsOf(svg: string, { degrees = 0, ...shot } = {}) {
  const photo = await photograph(svg, { size: 1200, ...shot });
  return decodePhoto(
    degrees ? await sharp(photo).rotate(degrees).toBuffer() : photo,
  );
}

export async function read(svg: string, shot = {}) {
  return reader.readNumbers(await pixelsOf(svg, shot));
}

export const NOTHING = { containerNo: null, bookingNo: null, sealNo: null };
