import type { Picture } from '@app/device';

/**
 * Blobs by their object URL. Fetching the URL would take too long: Safari opens its share sheet only straight after a
 * tap.
 */
const blobs = new Map<string, Blob>();

/** Gives an image or a document an address, which lasts until it is released. */
export function pictureOf(blob: Blob): Picture {
  const uri = URL.createObjectURL(blob);
  blobs.set(uri, blob);
  return { uri };
}

export function blobOf({ uri }: Picture): Blob {
  const blob = blobs.get(uri);
  if (!blob) throw new Error('The picture has been released');
  return blob;
}

export function release({ uri }: Picture): void {
  blobs.delete(uri);
  URL.revokeObjectURL(uri);
}
