import { type Flag, flagsOf } from '@stowshot/data';

import { type LocalPhoto, useTagItems } from '@app/data';

export function usePhotoFlags(photo: LocalPhoto): Flag[] {
  return flagsOf(photo, useTagItems());
}
