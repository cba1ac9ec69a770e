import dayjs from 'dayjs';

import { BRAND } from '@stowshot/data';

import type { Handover } from '@app/device';
import type { AsyncThunk } from '@app/redux';

import type { Upload } from '../operation/upload';
import { notSaved } from '../outbox/notSaved';
import {
  selectSavableUploads,
  selectUnsentPhoto,
  type UnsentPhoto,
} from './unsentPhotos';

export interface SavedWork {
  fileName: string;
  handover: Handover;
  /** The number of photos in the ZIP. */
  packed: number;
  /** The number that the server took while the ZIP was being written. */
  uploaded: number;
  /** Those whose files could not be read. */
  missing: UnsentPhoto[];
}

/** Hands the person one ZIP of waiting photos and their tags. The outbox stays as it is. */
export function saveToDevice(
  uploads: readonly Upload[],
  onProgress: (fraction: number) => void,
): AsyncThunk<SavedWork> {
  return async (_dispatch, getState, { device }) => {
    const ids = new Set(uploads.map(({ id }) => id));
    const photos = selectSavableUploads(getState())
      .filter(({ id }) => ids.has(id))
      .map(upload => selectUnsentPhoto(getState(), upload));
    const { writeZip } = await import('./writeZip');

    const fileName = `${BRAND.name}-photos-${dayjs().format('YYYY-MM-DD-HHmmss')}.zip`;
    const leftOut: UnsentPhoto[] = [];
    let done = 0;
    const handover = await device.documents
      .saveInPieces(fileName, append =>
        writeZip(photos, device.photoFiles, append, (photo, packed) => {
          if (!packed) leftOut.push(photo);
          onProgress(++done / photos.length);
        }),
      )
      .catch((error: unknown) => Promise.reject(notSaved(error)));

    const stored = getState().records.photos;
    const missing = leftOut.filter(({ upload }) => !stored[upload.photoId]);
    return {
      fileName,
      handover,
      packed: photos.length - leftOut.length,
      uploaded: leftOut.length - missing.length,
      missing,
    };
  };
}
