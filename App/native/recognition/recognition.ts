import { stat } from '@dr.pogodin/react-native-fs';
import { loadImage } from 'react-native-nitro-image';
import { createBarcodeScanner } from 'react-native-vision-camera-barcode-scanner';
import { PhotoRecognizer } from 'react-native-vision-camera-ocr-plus';

import { LIGHT_FILE_BYTES, READING_COPY } from '@stowshot/data';

import type { Recognition } from '@app/device';

import { discard, pathOf, uriOf } from '../files';
import { CODE_FORMATS, toScannedCodes } from './codes';
import { readNumbers } from './readNumbers';
import { reducedCopy, uprightCopy } from './uprightCopy';

export const recognition: Recognition = {
  async readText(picture) {
    const path = pathOf(picture.uri);
    const copy = await uprightCopy(path);
    try {
      const { blocks } = await PhotoRecognizer({ uri: copy ?? path });
      const lines = blocks
        .sort(
          (a, b) => a.blockFrame.boundingCenterY - b.blockFrame.boundingCenterY,
        )
        .flatMap(block => block.lines.map(line => line.lineText));
      return { lines };
    } finally {
      if (copy) discard(copy);
    }
  },

  readNumbers,

  async readCodes(picture) {
    const image = await loadImage({ filePath: pathOf(picture.uri) });
    const scanner = createBarcodeScanner({ barcodeFormats: CODE_FORMATS });
    try {
      return toScannedCodes(await scanner.scanCodesInImageAsync(image));
    } finally {
      scanner.dispose();
      image.dispose();
    }
  },

  async copyForReading(picture) {
    const path = pathOf(picture.uri);
    if ((await stat(path)).size <= LIGHT_FILE_BYTES) return null;
    return { uri: uriOf(await reducedCopy(path, READING_COPY)) };
  },
};
