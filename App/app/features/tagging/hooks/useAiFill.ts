import type { Reading } from '@stowshot/data';

import { usePhotoReadings } from '@app/features/reading/hooks/usePhotoReadings';
import { useReadingTask } from '@app/features/reading/hooks/useReadingTask';
import type { Subject } from '@app/features/reading/keptReadings';

import type { Tool } from '../tool';

/** Null for a step that has no tag for the reader to fill. */
export function useAiFill(
  subject: Subject,
  onReading: (reading: Reading) => void,
): Tool | null {
  const { askServer } = usePhotoReadings();
  const { run, ...state } = useReadingTask(subject.photoId);
  if (subject.kinds.length === 0) return null;
  return { ...state, start: () => run(() => askServer(subject), onReading) };
}
