import { expose } from 'comlink';

import { pixelsOf } from './recognition/pixels';

const LONGEST_SIDE = 400;

async function shrink(photo: Blob): Promise<Blob> {
  const image = await createImageBitmap(photo);
  const pixels = pixelsOf(image, LONGEST_SIDE);
  image.close();
  const canvas = new OffscreenCanvas(pixels.width, pixels.height);
  canvas.getContext('2d')?.putImageData(pixels, 0, 0);
  return canvas.convertToBlob({ type: 'image/jpeg' });
}

const thumbMaker = { shrink };
export type ThumbMaker = typeof thumbMaker;

expose(thumbMaker);
