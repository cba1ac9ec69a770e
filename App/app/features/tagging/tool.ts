import type { TaskState } from '@app/features/reading/hooks/useReadingTask';

/** AI fill, Read text or Scan QR. */
export interface Tool extends TaskState {
  start: () => void;
}
