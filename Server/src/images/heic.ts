import { ProblemError } from '@stowshot/data';

import { createChild } from '../child-process';
import type { HeicCalls } from './heic.child';

/**
 * sharp cannot decode HEIC, and the decoder that can blocks its thread for seconds and never returns its
 * memory. So each file gets a process of its own.
 */
export async function heicToPng(
  bytes: Buffer,
  longEdge: number,
): Promise<Buffer> {
  const decoder = createChild<HeicCalls>('heic', { answerMs: 300_000 });
  const png = await decoder.reach().toPng(bytes, longEdge).finally(decoder.end);
  if (!png) throw new ProblemError('damaged_image');
  return png;
}
