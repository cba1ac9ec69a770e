import type { Picture } from '@app/device';

export function pictureOf(blob: Blob): Picture {
  return { uri: URL.createObjectURL(blob) };
}

export async function blobOf(picture: Picture): Promise<Blob> {
  const response = await fetch(picture.uri);
  return response.blob();
}
