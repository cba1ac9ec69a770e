import { keyBy } from 'es-toolkit';

import { type Signatures, signaturesAmong } from '@stowshot/data';

import type { RootState } from '@app/redux';

import { isTagging } from '../operations/tagPhoto';
import { selectEntries } from '../outbox/selectors';
import { selectPhotos } from './photos';

/** The signatures that a photo shows, and those that it lacks only because they need attention. */
export function selectSignatures(
  state: RootState,
  photoId: string,
): Signatures {
  const edits = selectEntries(state)
    .filter(isTagging)
    .flatMap(entry => (entry.photoId === photoId ? entry.tags : []));
  const latest = Object.values(keyBy(edits, edit => edit.tagItemId));
  const shown = selectPhotos(state).get(photoId)?.tags ?? [];
  return signaturesAmong([...latest, ...shown]);
}
