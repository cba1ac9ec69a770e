import { readFile } from 'node:fs/promises';

import pLimit from 'p-limit';
import sharp from 'sharp';

import { LIMITS, ProblemError } from '@stowshot/data';

import { formatOf } from './formats';

export interface ImageFacts {
  mediaType: string;
  extension: string;
  /** As displayed. */
  width: number;
  height: number;
  exif: Buffer | undefined;
}

// Each check holds a whole file in memory.
const inTurn = pLimit(2);

/** Refuses a file that is not a whole photo within the limits. It decodes no pixels. */
export function inspectImage(path: string): Promise<ImageFacts> {
  return inTurn(async () => {
    const bytes = await readFile(path);
    const format = formatOf(bytes);
    if (!format) throw new ProblemError('not_an_image');

    const header = await sharp(bytes, {
      failOn: 'none',
      limitInputPixels: false,
    })
      .metadata()
      .catch(() => null);
    if (header && header.width * header.height > LIMITS.photoPixels) {
      throw new ProblemError('too_large', {
        detail: `A photo may have at most ${LIMITS.photoPixels / 1e6} megapixels`,
      });
    }
    if (!header || !format.isWhole(bytes))
      throw new ProblemError('damaged_image');

    const { mediaType, extension } = format;
    return { mediaType, extension, ...header.autoOrient, exif: header.exif };
  });
}
