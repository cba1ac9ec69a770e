import type { UploadState } from '@stowshot/data';

import { useStoreSelector } from '@app/redux';

import {
  type OutboxCounts,
  selectOutboxCounts,
  selectUpload,
} from '../outbox/selectors';
import { useHasRole, useOnline } from './useSession';

export function useOutboxCounts(): OutboxCounts {
  return useStoreSelector(selectOutboxCounts);
}

/** True also for someone who was made a viewer while their work still waited. */
export function useHasUploads(): boolean {
  const waiting = useStoreSelector(
    state => selectOutboxCounts(state).total > 0,
  );
  return useHasRole('operator') || waiting;
}

export function useUploadState(photoId: string): {
  state: UploadState;
  progress: number;
} {
  const online = useOnline();
  const entry = useStoreSelector(state => selectUpload(state, photoId));
  const attempt = useStoreSelector(state => state.sync.attempts[photoId]);
  if (!entry) return { state: 'uploaded', progress: 1 };
  if (typeof attempt?.progress === 'number')
    return { state: 'uploading', progress: attempt.progress };
  // Losing the signal is no failure: the photo simply waits.
  return {
    state: entry.refusal || (attempt?.setback && online) ? 'failed' : 'queued',
    progress: 0,
  };
}
