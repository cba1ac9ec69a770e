import {
  i18n,
  PHOTO_TYPES,
  photoFormatOf,
  pickedFileError,
  SIGNATURE_BYTES,
} from '@stowshot/data';

import type { Gallery, GalleryPick } from '@app/device';

import { pictureOf } from './pictures';
import { chooseFiles, watchDroppedFiles } from './userFiles';

/** The file's bytes under their true type, or why it is refused. Its name and claimed type count for nothing. */
async function examine(file: File): Promise<Blob | string> {
  try {
    const start = await file.slice(0, SIGNATURE_BYTES).arrayBuffer();
    const type = photoFormatOf(new Uint8Array(start))?.mediaType ?? '';
    return (
      pickedFileError(file.name, file.size, type) ?? new Blob([file], { type })
    );
  } catch {
    // A dropped folder, or a card pulled out since.
    return i18n.t('{fileName} could not be opened', { fileName: file.name });
  }
}

async function sortOut(files: File[]): Promise<GalleryPick> {
  const results = await Promise.all(files.map(examine));
  return {
    pictures: results.filter(result => result instanceof Blob).map(pictureOf),
    refusals: results.filter(result => typeof result === 'string'),
  };
}

// Windows and Linux know HEIC only by its ending.
const ACCEPTED = [...PHOTO_TYPES, '.heic', '.heif'];

export const gallery: Gallery = {
  pick: async ({ several }) => sortOut(await chooseFiles(ACCEPTED, several)),
  watchDrops: listener =>
    watchDroppedFiles({
      onHover: hovering => listener.onHover(hovering),
      onDrop: files => void sortOut(files).then(pick => listener.onDrop(pick)),
    }),
};
