import { expose } from 'comlink';
import {
  prepareZXingModule,
  readBarcodes,
  type ReaderOptions,
} from 'zxing-wasm/reader';

import { pixelsOf } from './pixels';

/** Keeps a small label in a whole-pallet photo sharp, and bounds the memory that a huge file takes. */
const LONGEST_SIDE = 4096;

const OPTIONS: ReaderOptions = {
  formats: [
    'QRCode',
    'DataMatrix',
    'PDF417',
    'Code128',
    'Code39',
    'EAN13',
    'ITF',
  ],
  // The default spells out the separators of GS1 labels, which the split rule needs as they are.
  textMode: 'Plain',
  tryDenoise: true,
};

const reader = {
  async load(wasm: Blob): Promise<void> {
    await prepareZXingModule({
      overrides: { wasmBinary: await wasm.arrayBuffer() },
      fireImmediately: true,
    });
  },

  async read(image: ImageBitmap): Promise<string[]> {
    const pixels = pixelsOf(image, LONGEST_SIDE);
    image.close();
    const codes = await readBarcodes(pixels, OPTIONS);
    return [...new Set(codes.map(code => code.text))];
  },
};
export type CodeReader = typeof reader;

expose(reader);
