import { expose } from 'comlink';

const JPEG_QUALITY = 0.92;

function encode(frame: ImageBitmap): Promise<Blob> {
  const canvas = new OffscreenCanvas(frame.width, frame.height);
  canvas.getContext('bitmaprenderer')?.transferFromImageBitmap(frame);
  return canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
}

const encoder = { encode };
export type Encoder = typeof encoder;

expose(encoder);
