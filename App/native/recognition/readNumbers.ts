import { loadImage } from 'react-native-nitro-image';
import { PhotoRecognizer } from 'react-native-vision-camera-ocr-plus';

import {
  type NumberKind,
  type Reading,
  readRecognisedLines,
  type RecognisedWord,
  STANDARD_PHOTO,
} from '@stowshot/data';

import type { Picture } from '@app/device';

import { discard, pathOf } from '../files';
import { reducedCopy } from './uprightCopy';

async function linesIn(path: string): Promise<RecognisedWord[][]> {
  const { blocks } = await PhotoRecognizer({ uri: path });
  return blocks
    .flatMap(block => block.lines)
    .map(line =>
      // A frame's own `x` and `y` are no corner of it: the plugin mirrors and shifts them.
      line.elements.map(({ elementText, elementFrame }) => ({
        text: elementText,
        x: elementFrame.boundingCenterX,
        y: elementFrame.boundingCenterY,
        width: elementFrame.width,
        height: elementFrame.height,
      })),
    );
}

/** Only a container number can be told from other text, by its form and its check digit. */
export async function readNumbers(
  picture: Picture,
  kinds: readonly NumberKind[],
): Promise<Reading> {
  if (!kinds.includes('container'))
    return readRecognisedLines([], { width: 1, height: 1 });

  const copy = await reducedCopy(pathOf(picture.uri), STANDARD_PHOTO);
  try {
    // The plugin gives places in pixels, but not the picture's size.
    const image = await loadImage({ filePath: copy });
    const { width, height } = image;
    image.dispose();
    return readRecognisedLines(await linesIn(copy), { width, height });
  } finally {
    discard(copy);
  }
}
