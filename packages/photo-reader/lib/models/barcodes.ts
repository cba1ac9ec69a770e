import type { Box } from '../picture/box';
import type { Picture } from '../picture/picture';
import { reliefOf } from '../picture/relief';
import { SHARP } from '../picture/tile';

type Format = 'Code128' | 'Code39Std' | 'ITF' | 'QRCode' | 'DataMatrix';

/** The module zxing-wasm/reader, with its WebAssembly loaded. */
export interface BarcodeDecoder {
  readBarcodes(
    image: {
      data: Uint8ClampedArray<ArrayBuffer>;
      width: number;
      height: number;
      colorSpace: 'srgb';
    },
    options: {
      formats: Format[];
      binarizer: 'FixedThreshold' | 'LocalAverage';
      tryRotate: boolean;
    },
  ): Promise<{ text: string }[]>;
}

/** A few long rows are enough for bars. */
const SCANS = [
  {
    formats: ['Code128', 'Code39Std', 'ITF'],
    width: 560,
    height: 80,
    isLinear: true,
  },
  {
    formats: ['QRCode', 'DataMatrix'],
    width: 320,
    height: 320,
    isLinear: false,
  },
] as const;

/** In a scan's pixels: wider than any bar, and about as wide as a bar's blur. */
const SURROUNDINGS = { lighting: 47, blur: 9 };
/** Thin bars come out paler than thick ones, until their edges are raised by this much. */
const SHARPENING = 2;
/** Plain plastic comes out just lighter than the grey that parts black from white. */
const PLAIN = 133;
const GAIN = 256;

/** What the codes in a view hold. Bars must stand across it. */
export async function readCodes(
  decoder: BarcodeDecoder,
  picture: Picture,
  face: Box,
): Promise<string[]> {
  for (const { formats, isLinear, width, height } of SCANS) {
    const grey = picture.cutBrightness(face, width, height, SHARP);
    const relief = (side: number): Float32Array =>
      reliefOf(grey, side, isLinear ? 1 : side).values;
    const bars = relief(SURROUNDINGS.lighting);
    const edges = relief(SURROUNDINGS.blur);
    const data = new Uint8ClampedArray(4 * bars.length).fill(255);
    for (let at = 0; at < bars.length; at++) {
      const level = GAIN * ((bars[at] ?? 0) + SHARPENING * (edges[at] ?? 0));
      data[4 * at] = data[4 * at + 1] = data[4 * at + 2] = PLAIN + level;
    }
    const codes = await decoder.readBarcodes(
      { data, width, height, colorSpace: 'srgb' },
      {
        formats: [...formats],
        binarizer: isLinear ? 'FixedThreshold' : 'LocalAverage',
        tryRotate: false,
      },
    );
    if (codes.length > 0) return codes.map(({ text }) => text);
  }
  return [];
}
