import { isRetryable, type PhotoSize, ProblemError } from '@stowshot/data';
import type { WantedEdge } from '@stowshot/report-pdf';

import { type FileStore, readWhole } from '../files/file-store';
import type { Asker } from '../jobs/turns';
import { type CopySize, encodeCopies, LONG_EDGES } from './copies';
import { DECODING, type Weight } from './lanes';
import { toLightPng, weightOf } from './upright';

/** Copies that are made together, from one decoding of the original. */
const BATCHES = {
  all: ['preview', 'print', 'thumb'],
  small: ['print', 'thumb'],
} satisfies Record<string, CopySize[]>;
type Batch = keyof typeof BATCHES;

/** What a heavy file is first shrunk to. The margin over the preview keeps that sharp. */
const LIGHTENED_EDGE = 1.5 * LONG_EDGES.preview;

/** How the keys of all a photo's files begin. */
export function photoKeyStart(orgId: string, id: string): string {
  return `${orgId}/photos/${id.slice(-2)}/${id}.`;
}

export function photoIdOf(key: string): string {
  return key.slice(key.lastIndexOf('/') + 1).replace(/\..*/, '');
}

function copyKey(storagePath: string, size: CopySize): string {
  return storagePath.replace(/\.\w+$/, `.${size}.jpg`);
}

/** All of a photo's files. Remove them in this order, and a copy being made meanwhile is not left behind. */
export function keysOfPhoto(storagePath: string): string[] {
  return [storagePath, ...BATCHES.all.map(size => copyKey(storagePath, size))];
}

async function missingOf(
  files: FileStore,
  storagePath: string,
  batch: Batch,
): Promise<CopySize[]> {
  const exists = await Promise.all(
    BATCHES[batch].map(size => files.has(copyKey(storagePath, size))),
  );
  return BATCHES[batch].filter((_, at) => !exists[at]);
}

/**
 * The caller must hold a turn in `lane`. If the file belongs in another lane, nothing is written and that lane is
 * returned.
 */
async function writeCopies(
  files: FileStore,
  storagePath: string,
  batch: Batch,
  lane: Weight,
): Promise<Weight | null> {
  const sizes = await missingOf(files, storagePath, batch);
  if (sizes.length === 0) return null;
  // By its path, a photo is decoded without ever being in memory whole.
  const original =
    files.pathOf?.(storagePath) ?? (await readWhole(files, storagePath));
  if (!original) return null;
  const weight = await weightOf(original);
  if (weight !== lane) return weight;

  const light =
    weight === 'light' ? original : await toLightPng(original, LIGHTENED_EDGE);
  const writes = (await encodeCopies(light, sizes)).map(
    async ({ size, jpeg }) => {
      const copy = await files.stage(jpeg);
      await copy.keep(copyKey(storagePath, size)).finally(() => copy.discard());
    },
  );
  // Even if one fails, the others must end before the caller looks for a deletion.
  await Promise.allSettled(writes);
  await Promise.all(writes);
  return null;
}

/** A photo can be deleted at any moment of the work. That is no fault, and what was written by then goes too. */
const writeUnlessDeleted: typeof writeCopies = async (
  files,
  storagePath,
  ...rest
) => {
  // If it was gone already, it may have been lost and not deleted. Its copies are then all that is left.
  if (!(await files.has(storagePath))) return null;
  const writing = writeCopies(files, storagePath, ...rest);
  await Promise.allSettled([writing]);
  if (await files.has(storagePath)) return writing;
  await files.remove(keysOfPhoto(storagePath));
  return null;
};

/** Callers that overlap share the work. No original is fetched before its turn, or held while it waits for another. */
async function writeInTurn(
  files: FileStore,
  storagePath: string,
  wanted: Batch,
  asker: Asker,
): Promise<void> {
  const writeIn = (lane: Weight, batch: Batch): Promise<Weight | null> =>
    DECODING[lane].take(
      asker,
      () => writeUnlessDeleted(files, storagePath, batch, lane),
      `${batch} ${storagePath}`,
    );
  const slowerLane = await writeIn('light', wanted);
  // Such a file is too slow to decode again for its preview.
  if (slowerLane) await writeIn(slowerLane, 'all');
}

function unlessDamaged(error: unknown): void {
  if (!(error instanceof ProblemError) || isRetryable(error.problem))
    throw error;
}

/** For the jobs that follow an upload. Trying again cannot help a photo that does not decode. */
export async function makeCopies(
  files: FileStore,
  storagePath: string,
  batch: Batch,
  asker: Asker,
): Promise<void> {
  if ((await missingOf(files, storagePath, batch)).length === 0) return;
  await writeInTurn(files, storagePath, batch, asker).catch(unlessDamaged);
}

/** The key of one size of a photo. A copy that is missing, or that no job has reached yet, is made now. */
export async function keyOfSize(
  files: FileStore,
  storagePath: string,
  size: PhotoSize | CopySize,
  asker: Asker,
): Promise<string> {
  if (size === 'original') return storagePath;
  const key = copyKey(storagePath, size);
  const batch = size === 'preview' ? 'all' : 'small';
  if (!(await files.has(key)))
    await writeInTurn(files, storagePath, batch, asker);
  return key;
}

const smallestWith = (longEdge: number): CopySize =>
  BATCHES.all.findLast(size => LONG_EDGES[size] >= longEdge) ?? 'preview';

/**
 * The smallest copy with the best edge, or else the largest. A preview is not made for this if the print copy has the
 * least edge. Null if the original is gone or cannot be decoded.
 */
export async function readSmallestCopy(
  files: FileStore,
  storagePath: string,
  { best, least }: WantedEdge,
  asker: Asker,
): Promise<Buffer | null> {
  const ideal = smallestWith(best);
  const ready = await readWhole(files, copyKey(storagePath, ideal));
  if (ready) return ready;
  const size =
    ideal === 'preview' && least <= LONG_EDGES.print ? 'print' : ideal;
  await keyOfSize(files, storagePath, size, asker).catch(unlessDamaged);
  return readWhole(files, copyKey(storagePath, size));
}
