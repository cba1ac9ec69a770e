import { expose } from 'comlink';

import type { PictureSize } from '@stowshot/data';

import { drawShrunk } from '../drawShrunk';

const type = 'image/jpeg';

/** For any picture. The image is spent afterwards. */
function reduce(
  image: ImageBitmap,
  { longestSide, quality }: PictureSize,
): Promise<Blob> {
  const { canvas } = drawShrunk(image, longestSide);
  image.close();
  return canvas.convertToBlob({ type, quality });
}

/** For a camera's frame, which is opaque, and so need not be drawn if it fits. */
function encode(frame: ImageBitmap, size: PictureSize): Promise<Blob> {
  if (Math.max(frame.width, frame.height) > size.longestSide)
    return reduce(frame, size);
  const canvas = new OffscreenCanvas(frame.width, frame.height);
  canvas.getContext('bitmaprenderer')?.transferFromImageBitmap(frame);
  return canvas.convertToBlob({ type, quality: size.quality });
}

const encoder = { encode, reduce };
export type Encoder = typeof encoder;

expose(encoder);
