import type { UploadState } from '@stowshot/data';

import { useStoreSelector } from '@app/redux';

import {
  type OutboxCounts,
  selectFormerWork,
  selectOutboxCounts,
  selectUpload,
} from '../outbox/selectors';
import { useHasRole, useOnline } from './useSession';

export function useOutboxCounts(): OutboxCounts {
  return useStoreSelector(selectOutboxCounts);
}

/** True also for a viewer whose work from an earlier role or organisation still waits. */
export function useHasUploads(): boolean {
  const waiting = useStoreSelector(state => {
    const { total, notices } = selectOutboxCounts(state);
    return total + notices + selectFormerWork(state).length > 0;
  });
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
