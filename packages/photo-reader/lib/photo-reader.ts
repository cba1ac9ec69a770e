import { NUMBER_KINDS, type Reading, type ReadingKind } from '@stowshot/data';

import { parseAlphabet } from './models/alphabet';
import type { BarcodeDecoder } from './models/barcodes';
import { loadNetwork, type Runtime } from './models/network';
import { type Models, Scanner } from './page/scanner';
import type { Pixels } from './picture/picture';
import { readNumbers } from './read-numbers';
import { readText } from './read-text';

/** Shrink a photo to this before reading it. More pixels cost time and read no better. */
export const LONGEST_SIDE = 2016;

/** The contents of PaddleOCR's PP-OCRv4 files. */
interface Weights {
  detector: Uint8Array;
  recogniser: Uint8Array;
  dictionary: string;
}

interface Setup {
  runtime: Runtime;
  barcodes: BarcodeDecoder;
  weights: Weights;
  threads?: number;
}

interface TimeLimit {
  /** When time is up the reader answers with what it has, or rejects if that is nothing. */
  timeLimitMs?: number;
}

interface TextOptions extends TimeLimit {
  /** Tells that the answer is cut short. With this, an empty answer is given too. */
  onTimeUp?: () => void;
}

interface NumberOptions extends TimeLimit {
  /** What is wanted; the three numbers if left out. */
  kinds?: readonly ReadingKind[];
  /** Makes the reading reject, before it next runs a network. */
  signal?: AbortSignal;
}

export interface PhotoReader {
  readNumbers(pixels: Pixels, options?: NumberOptions): Promise<Reading>;
  /** Every line of text, as printed, in reading order. */
  readText(pixels: Pixels, options?: TextOptions): Promise<string[]>;
}

export async function createPhotoReader({
  runtime,
  barcodes,
  weights,
  threads = 1,
}: Setup): Promise<PhotoReader> {
  const models: Models = {
    detector: await loadNetwork(runtime, weights.detector, threads),
    recogniser: await loadNetwork(runtime, weights.recogniser, threads),
    alphabet: parseAlphabet(weights.dictionary),
    barcodes,
  };
  return {
    readNumbers: async (
      pixels,
      { kinds = NUMBER_KINDS, timeLimitMs, signal } = {},
    ) => readNumbers(new Scanner(models, pixels, timeLimitMs, signal), kinds),
    readText: async (pixels, { timeLimitMs, onTimeUp } = {}) =>
      readText(new Scanner(models, pixels, timeLimitMs), onTimeUp),
  };
}
