import pLimit from 'p-limit';
import sharp, { type Sharp } from 'sharp';

import { isRetryable, type PhotoSize, ProblemError } from '@stowshot/data';

import { type FileStore, readWhole } from '../files/file-store';
import { openUpright } from './upright';

// The print copy lets a long report embed its photos as they are, instead of shrinking each preview.
const LONG_EDGES = { preview: 1600, print: 800, thumb: 400 };
export type CopySize = keyof typeof LONG_EDGES;
// The thumbnail is written last, so a job that finds it has nothing to do.
const COPY_SIZES: CopySize[] = ['preview', 'print', 'thumb'];
const JPEG_QUALITY = 80;

// Resizing shares Node's I/O threads with uploads, which must not wait for it.
const inTurn = pLimit(2);
const underWay = new Map<string, Promise<void>>();

function copyKey(storagePath: string, size: CopySize): string {
  return storagePath.replace(/\.\w+$/, `.${size}.jpg`);
}

/** All of a photo's files. Remove them in this order, and a copy being made meanwhile is not left behind. */
export function keysOfPhoto(storagePath: string): string[] {
  return [storagePath, ...COPY_SIZES.map(size => copyKey(storagePath, size))];
}

function shrink(image: Sharp, size: CopySize): Promise<Buffer> {
  const edge = LONG_EDGES[size];
  return image
    .resize(edge, edge, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer();
}

async function writeCopies(
  files: FileStore,
  storagePath: string,
): Promise<void> {
  // By its path, a photo is decoded without ever being in memory whole.
  const original =
    files.pathOf?.(storagePath) ?? (await readWhole(files, storagePath));
  if (!original) return;
  // Decoding the original is most of the work, so the smaller copies are made from the preview.
  const upright = await openUpright(original);
  const preview = await shrink(upright, 'preview').catch(() => {
    throw new ProblemError('damaged_image');
  });

  for (const size of COPY_SIZES) {
    const copy = await files.stage(
      size === 'preview' ? preview : await shrink(sharp(preview), size),
    );
    await copy.keep(copyKey(storagePath, size)).finally(() => copy.discard());
  }
}

/** A photo can be deleted at any moment of the work. That is no fault, and what was written by then goes too. */
async function writeUnlessDeleted(
  files: FileStore,
  storagePath: string,
): Promise<void> {
  if (!(await files.has(storagePath))) return;
  const [outcome] = await Promise.allSettled([writeCopies(files, storagePath)]);
  const deletedMeanwhile = !(await files.has(storagePath));
  if (deletedMeanwhile) await files.remove(keysOfPhoto(storagePath));
  else if (outcome.status === 'rejected') throw outcome.reason;
}

/** Makes a photo's smaller copies unless the wanted one exists. Callers that overlap share the work. */
async function ensureCopy(
  files: FileStore,
  storagePath: string,
  wanted: CopySize,
): Promise<void> {
  if (await files.has(copyKey(storagePath, wanted))) return;
  const work =
    underWay.get(storagePath) ??
    inTurn(writeUnlessDeleted, files, storagePath).finally(() =>
      underWay.delete(storagePath),
    );
  underWay.set(storagePath, work);
  await work;
}

function unlessDamaged(error: unknown): void {
  if (!(error instanceof ProblemError) || isRetryable(error.problem))
    throw error;
}

/** The job that follows an upload. Trying again cannot help a photo that does not decode. */
export function makeCopies(
  files: FileStore,
  storagePath: string,
): Promise<void> {
  return ensureCopy(files, storagePath, 'thumb').catch(unlessDamaged);
}

/** The key of one size of a photo. A copy that is missing, or that the job has not reached yet, is made now. */
export async function keyOfSize(
  files: FileStore,
  storagePath: string,
  size: PhotoSize | CopySize,
): Promise<string> {
  if (size === 'original') return storagePath;
  await ensureCopy(files, storagePath, size);
  return copyKey(storagePath, size);
}

/** The smallest copy with an edge this long, or else the largest. Null if the original is gone or cannot be decoded. */
export async function readSmallestCopy(
  files: FileStore,
  storagePath: string,
  longEdge: number,
): Promise<Buffer | null> {
  const size =
    COPY_SIZES.findLast(each => LONG_EDGES[each] >= longEdge) ?? 'preview';
  const key = copyKey(storagePath, size);
  const ready = await readWhole(files, key);
  if (ready) return ready;
  await ensureCopy(files, storagePath, size).catch(unlessDamaged);
  return readWhole(files, key);
}
