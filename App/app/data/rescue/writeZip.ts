import { strToU8, Zip, ZipPassThrough } from 'fflate';

import { svgFilesOf } from '@stowshot/data';

import type { Append, PhotoFiles, Picture } from '@app/device';

import { pathOf } from './paths';
import { tagTable } from './tagTable';
import type { UnsentPhoto } from './unsentPhotos';

/** Writes the photos, one at a time, and then tags.csv. A photo whose file cannot be read does not stop the rest. */
export async function writeZip(
  photos: readonly UnsentPhoto[],
  files: PhotoFiles,
  append: Append,
  onPhoto: (photo: UnsentPhoto, packed: boolean) => void,
): Promise<void> {
  const pieces: Uint8Array[] = [];
  const zip = new Zip((error, piece) => {
    if (error) throw error;
    pieces.push(piece);
  });

  async function add(
    path: string,
    bytes: Uint8Array,
    picture?: Picture,
  ): Promise<void> {
    // Uncompressed, since photos do not shrink.
    const file = new ZipPassThrough(path);
    zip.add(file);
    file.push(bytes, true);
    for (const piece of pieces.splice(0))
      await append(piece, piece === bytes ? picture : undefined);
  }

  const paths = new Map<UnsentPhoto, string>();
  for (const photo of photos) {
    const picture = await files.open(photo.upload.fileName);
    try {
      const bytes = picture && (await files.read(picture).catch(() => null));
      if (bytes) {
        const path = pathOf(photo, paths.size + 1, bytes);
        await add(path, bytes, picture);
        paths.set(photo, path);
        for (const svg of svgFilesOf(path, photo.drawing, photo.tags))
          await add(svg.path, strToU8(svg.text));
      }
      onPhoto(photo, !!bytes);
    } finally {
      if (picture) files.release(picture);
    }
  }
  await add('tags.csv', strToU8(tagTable(photos, paths)));
  zip.end();
  for (const piece of pieces) await append(piece);
}
