import pLimit from 'p-limit';

import { ProblemError } from '@stowshot/data';

import { createChild } from '../child-process';
import type { HeicCalls, Pixels } from './heic.child';

const decoder = createChild<HeicCalls>('heic', {
  answerMs: 120_000,
});
const inTurn = pLimit(1);

/**
 * sharp cannot decode HEIC, and the decoder that can blocks its thread for seconds and never returns its
 * memory. So each file gets a process of its own.
 */
export async function decodeHeic(bytes: Buffer): Promise<Pixels> {
  const pixels = await inTurn(() =>
    decoder.reach().decode(bytes).finally(decoder.end),
  );
  if (!pixels) throw new ProblemError('damaged_image');
  return pixels;
}
