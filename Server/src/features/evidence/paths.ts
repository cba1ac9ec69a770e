import { extname } from 'node:path';

import { numberPhotos, type Photo, type Step } from '@stowshot/data';

export interface FiledPhoto extends Photo {
  /** As in a report and on a link's page. */
  number: number;
  stepName: string;
  /** Inside the ZIP. */
  path: string;
}

// Windows unpacks no path of more than 260 characters.
const LONGEST_STEP_NAME = 40;

function padded(number: number, digits: number): string {
  return String(number).padStart(digits, '0');
}

/** In ASCII alone: some unzip programs change other names, and SHA256SUMS would then not find them. */
function folderOf({ name }: Step, index: number): string {
  const unaccented = name.normalize('NFKD').replace(/\p{M}/gu, '');
  const words = unaccented.slice(0, LONGEST_STEP_NAME).match(/[a-z\d]+/gi);
  // eslint-disable-next-line lingui/no-unlocalized-strings -- part of a path, which is the same for every reader
  return [padded(index + 1, 2), ...(words ?? ['Step'])].join('-');
}

/** The photos step by step, each with a path such as 03-Loading/0007-5f1c09ab.jpg. */
export function fileByStep(
  photos: readonly Photo[],
  steps: readonly Step[],
): FiledPhoto[] {
  return numberPhotos(steps, photos).map(({ number, photo, step }) => ({
    ...photo,
    number,
    stepName: step.name,
    path: `${folderOf(step, steps.indexOf(step))}/${padded(number, 4)}-${photo.id.slice(0, 8)}${extname(photo.storagePath)}`,
  }));
}
