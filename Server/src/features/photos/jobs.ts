import type { Database } from '../../db/database';
import type { FileStore } from '../../files/file-store';
import { makeCopies } from '../../images/stored-photos';
import { yieldToRequests } from '../../jobs/ease-off';
import { addJob, type JobHandlers } from '../../jobs/jobs';
import { measureOldPhotos, measurePhoto } from './sizes';

/** If the decoding lane has not been idle within this time, the preview's job frees its worker and is queued again. */
const PATIENCE_MS = 2000;
const COME_BACK_SECONDS = 10;

export function photoJobs(
  db: Database,
  files: FileStore,
): JobHandlers<
  'makeCopies' | 'makeSlowCopies' | 'makePreview' | 'measureOldPhotos'
> {
  return {
    async makeCopies({ storagePath }) {
      // A job from an earlier release names no organisation, but every key begins with it.
      const [orgId = ''] = storagePath.split('/');
      await yieldToRequests();
      await makeCopies(files, storagePath, 'small', {
        orgId,
        urgency: 'background',
      });
      await addJob(db, 'makePreview', { orgId, storagePath });
    },

    async makeSlowCopies(photo) {
      const { orgId, storagePath } = photo;
      await makeCopies(files, storagePath, 'all', {
        orgId,
        urgency: 'background',
      });
      await measurePhoto(db, files, photo);
    },

    measureOldPhotos: () => measureOldPhotos(db, files),

    async makePreview(photo) {
      const { orgId, storagePath } = photo;
      const signal = AbortSignal.timeout(PATIENCE_MS);
      try {
        await makeCopies(files, storagePath, 'all', {
          orgId,
          urgency: 'spare',
          signal,
        });
        await measurePhoto(db, files, photo);
      } catch (error) {
        if (error !== signal.reason) throw error;
        await addJob(db, 'makePreview', photo, {
          afterSeconds: COME_BACK_SECONDS,
        });
      }
    },
  };
}
