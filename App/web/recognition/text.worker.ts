import { expose } from 'comlink';
import * as ort from 'onnxruntime-web/wasm';
import * as barcodes from 'zxing-wasm/reader';

import type { NumberKind, Reading } from '@stowshot/data';
import {
  createPhotoReader,
  LONGEST_SIDE,
  type PhotoReader,
} from '@stowshot/photo-reader';

import type { RecognisedText } from '@app/device';

import { loadCodeReader } from './loadCodeReader';
import { pixelsOf } from './pixels';

type TextFiles = Record<
  'runtime' | 'codeReader' | 'detector' | 'recogniser' | 'dictionary',
  Blob
>;

/** A dense sheet on a slow tablet gives the lines read by then. */
const TIME_LIMIT_MS = 30_000;

const bytesOf = async (blob: Blob): Promise<Uint8Array> =>
  new Uint8Array(await blob.arrayBuffer());

let photoReader: PhotoReader;

const reader = {
  async load(files: TextFiles): Promise<void> {
    ort.env.wasm.wasmBinary = await files.runtime.arrayBuffer();
    // More threads need a cross-origin isolated page.
    ort.env.wasm.numThreads = 1;
    await loadCodeReader(files.codeReader);
    photoReader = await createPhotoReader({
      runtime: ort,
      barcodes,
      weights: {
        detector: await bytesOf(files.detector),
        recogniser: await bytesOf(files.recogniser),
        dictionary: await files.dictionary.text(),
      },
    });
  },

  async read(image: ImageBitmap): Promise<RecognisedText> {
    const pixels = pixelsOf(image, LONGEST_SIDE);
    image.close();
    let cutShort = false;
    const lines = await photoReader.readText(pixels, {
      timeLimitMs: TIME_LIMIT_MS,
      onTimeUp: () => (cutShort = true),
    });
    return { lines, cutShort };
  },

  /** It decodes the file itself, since the page may be showing the camera. */
  async readNumbers(
    file: Blob,
    kinds: readonly NumberKind[],
  ): Promise<Reading> {
    const image = await createImageBitmap(file);
    const pixels = pixelsOf(image, LONGEST_SIDE);
    image.close();
    return photoReader.readNumbers(pixels, {
      kinds,
      timeLimitMs: TIME_LIMIT_MS,
    });
  },
};
export type TextReader = typeof reader;

expose(reader);
