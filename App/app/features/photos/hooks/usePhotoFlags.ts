import { type Flag, flagsOf } from '@stowshot/data';

import { type ListedPhoto, useTagItems } from '@app/data';

export function usePhotoFlags(photo: ListedPhoto): Flag[] {
  return flagsOf(photo, useTagItems());
}
