import { open, readFile } from 'node:fs/promises';

import pLimit from 'p-limit';
import sharp from 'sharp';

import { i18n, LIMITS, photoFormatOf, ProblemError } from '@stowshot/data';

import type { StagedFile } from '../files/file-store';
import { WHOLE_CHECKS } from './whole-file';

export interface ImageFacts {
  mediaType: string;
  extension: string;
  /** As displayed. */
  width: number;
  height: number;
  exif: Buffer | undefined;
}

const HEAD_BYTES = 128 * 1024;
const TAIL_BYTES = 1024;

// The full check of a file's end holds all of it in memory, so only two run at once.
const inTurn = pLimit(2);

async function readEnds({
  path,
  sizeBytes,
}: StagedFile): Promise<[head: Buffer, tail: Buffer]> {
  const file = await open(path);
  async function read(start: number, end: number): Promise<Buffer> {
    const buffer = Buffer.alloc(end - start);
    return (await file.read({ buffer, position: start })).buffer;
  }
  const tailStart =
    sizeBytes > 2 * TAIL_BYTES ? sizeBytes - TAIL_BYTES : sizeBytes;
  return Promise.all([
    read(0, Math.min(HEAD_BYTES, tailStart)),
    read(tailStart, sizeBytes),
  ]).finally(() => file.close());
}

/** Refuses a file that is not a whole photo within the limits. It decodes no pixels. */
export async function inspectImage(file: StagedFile): Promise<ImageFacts> {
  const [head, tail] = await readEnds(file);
  const format = photoFormatOf(head);
  if (!format) throw new ProblemError('not_an_image');

  const header = await sharp(file.path, {
    failOn: 'none',
    limitInputPixels: false,
  })
    .metadata()
    .catch(() => null);
  if (header && header.width * header.height > LIMITS.photoPixels) {
    throw new ProblemError('too_large', {
      detail: i18n.t('A photo may have at most {most} megapixels', {
        most: LIMITS.photoPixels / 1e6,
      }),
    });
  }
  const { mediaType, extension } = format;
  const check = WHOLE_CHECKS[mediaType];
  const isWhole =
    check.isPlainlyWhole?.(head, tail) ||
    (await inTurn(async () => check.isWhole(await readFile(file.path))));
  if (!header || !isWhole) throw new ProblemError('damaged_image');

  return { mediaType, extension, ...header.autoOrient, exif: header.exif };
}
