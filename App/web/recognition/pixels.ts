/** The image's pixels, shrunk to fit `longestSide`. */
export function pixelsOf(image: ImageBitmap, longestSide: number): ImageData {
  const scale = Math.min(1, longestSide / Math.max(image.width, image.height));
  const width = Math.ceil(image.width * scale);
  const height = Math.ceil(image.height * scale);
  const context = new OffscreenCanvas(width, height).getContext('2d', {
    willReadFrequently: true,
  });
  if (!context) throw new Error('No canvas to draw the picture on');
  // A label saved with a transparent ground would otherwise be black on black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, width, height);
  return context.getImageData(0, 0, width, height);
}
