import { extname } from 'node:path';

import type { Photo, Step } from '@stowshot/data';

export interface FiledPhoto extends Photo {
  stepName: string;
  /** Inside the ZIP. */
  path: string;
}

// Windows unpacks no path of more than 260 characters.
const LONGEST_STEP_NAME = 40;

function numbered(index: number, digits: number): string {
  return String(index + 1).padStart(digits, '0');
}

/** In ASCII alone: some unzip programs change other names, and SHA256SUMS would then not find them. */
function folderOf({ name }: Step, index: number): string {
  const unaccented = name.normalize('NFKD').replace(/\p{M}/gu, '');
  const words = unaccented.slice(0, LONGEST_STEP_NAME).match(/[a-z\d]+/gi);
  return [numbered(index, 2), ...(words ?? ['Step'])].join('-');
}

/** The photos step by step, each with a path such as 03-Loading/0007-5f1c09ab.jpg. */
export function fileByStep(
  photos: readonly Photo[],
  steps: readonly Step[],
): FiledPhoto[] {
  return steps.flatMap((step, stepIndex) => {
    const folder = folderOf(step, stepIndex);
    return photos
      .filter(photo => photo.stepId === step.id)
      .map((photo, index) => ({
        ...photo,
        stepName: step.name,
        path: `${folder}/${numbered(index, 4)}-${photo.id.slice(0, 8)}${extname(photo.storagePath)}`,
      }));
  });
}
