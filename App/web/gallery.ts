import { fileTypeFromBlob } from 'file-type';

import { PHOTO_TYPES, pickedFileError } from '@stowshot/data';

import type { DropListener, Gallery, GalleryPick } from '@app/device';

import { pictureOf } from './pictures';

/** The file's bytes under their true type, or why it is refused. Its name and claimed type count for nothing. */
async function examine(file: File): Promise<Blob | string> {
  try {
    const type = (await fileTypeFromBlob(file))?.mime ?? '';
    return (
      pickedFileError(file.name, file.size, type) ?? new Blob([file], { type })
    );
  } catch {
    // A dropped folder, or a card pulled out since.
    return `${file.name} could not be opened`;
  }
}

async function sortOut(files: File[]): Promise<GalleryPick> {
  const results = await Promise.all(files.map(examine));
  return {
    pictures: results.filter(result => result instanceof Blob).map(pictureOf),
    refusals: results.filter(result => typeof result === 'string'),
  };
}

function chooseFiles(several: boolean): Promise<File[]> {
  const input = document.createElement('input');
  input.type = 'file';
  input.multiple = several;
  input.hidden = true;
  // Windows and Linux know HEIC only by its ending.
  input.accept = [...PHOTO_TYPES, '.heic', '.heif'].join();
  // Safari forgets an input that is not in the page.
  document.body.append(input);

  return new Promise(resolve => {
    const finish = (): void => {
      input.remove();
      resolve(Array.from(input.files ?? []));
    };
    input.addEventListener('change', finish);
    input.addEventListener('cancel', finish);
    input.click();
  });
}

function watchDrops(listener: DropListener): () => void {
  const watching = new AbortController();
  const on = (
    type: 'dragenter' | 'dragover' | 'dragleave' | 'drop',
    handle?: (transfer: DataTransfer) => void,
  ): void =>
    window.addEventListener(
      type,
      event => {
        if (!event.dataTransfer?.types.includes('Files')) return;
        // Otherwise the browser would leave the app to show the file.
        event.preventDefault();
        handle?.(event.dataTransfer);
      },
      { signal: watching.signal },
    );

  // Every element that the pointer crosses is entered before the last one is left.
  let entered = 0;
  const setEntered = (count: number): void => {
    entered = Math.max(count, 0);
    listener.onHover(entered > 0);
  };

  on('dragenter', () => setEntered(entered + 1));
  on('dragleave', () => setEntered(entered - 1));
  on('dragover');
  on('drop', transfer => {
    setEntered(0);
    void sortOut(Array.from(transfer.files)).then(pick =>
      listener.onDrop(pick),
    );
  });
  return () => watching.abort();
}

export const gallery: Gallery = {
  pick: async ({ several }) => sortOut(await chooseFiles(several)),
  watchDrops,
};
