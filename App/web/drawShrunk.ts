import { shrunkTo } from '@stowshot/data';

/** Draws the image on a new canvas, shrunk to fit `longestSide`. */
export function drawShrunk(
  image: ImageBitmap,
  longestSide: number,
  settings?: CanvasRenderingContext2DSettings,
): OffscreenCanvasRenderingContext2D {
  const { width, height } = shrunkTo(image, longestSide);
  const context = new OffscreenCanvas(width, height).getContext('2d', settings);
  if (!context) throw new Error('No canvas to draw the picture on');
  // A label saved with a transparent ground would otherwise be black on black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, width, height);
  return context;
}
