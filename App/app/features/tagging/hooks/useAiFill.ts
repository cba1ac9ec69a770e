import { isNumberKind, type Reading, type TagItem } from '@stowshot/data';

import { useBackend } from '@app/data';
import { useReadingTask } from '@app/features/reading/hooks/useReadingTask';
import { useReadPicture } from '@app/features/reading/hooks/useReadPicture';

import type { Tool } from '../tool';
import { useWaitingFile } from './usePhotoFile';

/** Null for a step that has no container, booking or seal tag. */
export function useAiFill(
  photoId: string,
  fields: readonly TagItem[],
  onReading: (reading: Reading) => void,
): Tool | null {
  const backend = useBackend();
  const readPicture = useReadPicture();
  const withWaitingFile = useWaitingFile(photoId);
  const { run, ...state } = useReadingTask(photoId);
  const kinds = [
    ...new Set(fields.map(({ kind }) => kind).filter(isNumberKind)),
  ].join();

  async function read(): Promise<Reading> {
    const ofWaitingFile = await withWaitingFile(picture =>
      readPicture(picture, kinds),
    );
    return (
      ofWaitingFile ?? backend.call('readStoredPhoto', { kinds, id: photoId })
    );
  }

  return kinds ? { ...state, start: () => run(read, onReading) } : null;
}
