import { PREVIEW_SIDE, ProblemError } from '@stowshot/data';

import { openUpright } from './upright';

/**
 * The print copy is what most reports embed. sharp decodes a JPEG at a quarter of its size only if it is to shrink
 * five times or more, so with a 12-megapixel photo a slightly larger one would cost a fifth more.
 */
export const LONG_EDGES = { preview: PREVIEW_SIDE, print: 800, thumb: 400 };
export type CopySize = keyof typeof LONG_EDGES;

const JPEG_QUALITY = 80;

/**
 * JPEG copies of a light file (see `weightOf`). The sizes must come largest first: only the first is made from the
 * file, and each other from the one before.
 */
export async function encodeCopies(
  file: string | Buffer,
  sizes: readonly CopySize[],
): Promise<{ size: CopySize; jpeg: Buffer }[]> {
  const copies: { size: CopySize; jpeg: Buffer }[] = [];
  for (const size of sizes) {
    const edge = LONG_EDGES[size];
    const jpeg = await openUpright(copies.at(-1)?.jpeg ?? file)
      .resize(edge, edge, {
        fit: 'inside',
        withoutEnlargement: true,
        // Takes a twentieth less of the whole work than the default does.
        kernel: 'lanczos2',
      })
      .jpeg({ quality: JPEG_QUALITY })
      .toBuffer()
      .catch(() => {
        throw new ProblemError('damaged_image');
      });
    copies.push({ size, jpeg });
  }
  return copies;
}
