import { expose } from 'comlink';
import {
  type BarcodeSymbology,
  readBarcodes,
  type ReaderOptions,
} from 'zxing-wasm/reader';

import { distinctCodes, type ScannedCode } from '@stowshot/data';

import { loadCodeReader } from './loadCodeReader';
import { pixelsOf } from './pixels';

/** Keeps a small label in a whole-pallet photo sharp, and bounds the memory that a huge file takes. */
const LONGEST_SIDE = 4096;

const OPTIONS: ReaderOptions = {
  formats: [
    'QRCode',
    'DataMatrix',
    'PDF417',
    'Code128',
    // Plain 'Code39' guesses at variants, and reads the seal 165301 as the Italian drug code A040012801.
    'Code39Std',
    'EAN13',
    'ITF',
  ],
  // The default spells out the separators by which a label is taken apart.
  textMode: 'Plain',
  tryDenoise: true,
};

const NOT_LINEAR: Partial<Record<BarcodeSymbology, ScannedCode['symbology']>> =
  {
    QRCode: 'qr',
    DataMatrix: 'matrix',
    PDF417: 'matrix',
  };

const reader = {
  load: loadCodeReader,

  async read(image: ImageBitmap): Promise<ScannedCode[]> {
    const pixels = pixelsOf(image, LONGEST_SIDE);
    image.close();
    const codes = await readBarcodes(pixels, OPTIONS);
    return distinctCodes(
      codes.map(({ symbology, contentType, text }) => ({
        symbology: NOT_LINEAR[symbology] ?? 'linear',
        gs1: contentType === 'GS1',
        text,
      })),
    );
  },
};
export type CodeReader = typeof reader;

expose(reader);
