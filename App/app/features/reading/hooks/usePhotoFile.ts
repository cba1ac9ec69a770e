import { useStore } from 'react-redux';

import { photoUrl } from '@stowshot/data';

import { selectUpload, useBackend } from '@app/data';
import { type Picture, useDevice } from '@app/device';
import type { RootState } from '@app/redux';

type Work<Result> = (picture: Picture) => Promise<Result>;

/** Lends out a photo's file while it waits on this device. The answer is null once only the server has it. */
export function useWaitingFile(): <Result>(
  photoId: string,
  work: Work<Result>,
) => Promise<Result | null> {
  const { photoFiles } = useDevice();
  const store = useStore<RootState>();

  return async (photoId, work) => {
    const entry = selectUpload(store.getState(), photoId);
    const picture = entry && (await photoFiles.open(entry.fileName));
    if (!picture) return null;
    try {
      return await work(picture);
    } catch (error) {
      // The upload may have finished meanwhile, and taken the file with it.
      if (!selectUpload(store.getState(), photoId)) return null;
      throw error;
    } finally {
      photoFiles.release(picture);
    }
  };
}

/** Lends out a photo for reading on this device: its waiting file, or else the server's screen-sized copy. */
export function usePhotoFile(): <Result>(
  photoId: string,
  work: Work<Result>,
) => Promise<Result> {
  const backend = useBackend();
  const { documents } = useDevice();
  const withWaitingFile = useWaitingFile();

  async function withStoredCopy<Result>(
    photoId: string,
    work: Work<Result>,
  ): Promise<Result> {
    const copy = await documents.download(
      backend.locateFile(photoUrl(photoId, 'preview')),
      `${photoId}.jpg`,
    );
    try {
      return await work(copy);
    } finally {
      documents.release(copy);
    }
  }

  return async (photoId, work) =>
    (await withWaitingFile(photoId, work)) ?? withStoredCopy(photoId, work);
}
