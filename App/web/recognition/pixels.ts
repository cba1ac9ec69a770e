import { drawShrunk } from '../drawShrunk';

/** The image's pixels, shrunk to fit `longestSide`. */
export function pixelsOf(image: ImageBitmap, longestSide: number): ImageData {
  const context = drawShrunk(image, longestSide, { willReadFrequently: true });
  const { width, height } = context.canvas;
  return context.getImageData(0, 0, width, height);
}
