import type { FileStore } from '../../files/file-store';
import { makeCopies } from '../../images/stored-photos';
import type { JobHandlers } from '../../jobs/jobs';
import { untilLull } from '../../jobs/lull';
import type { SpareTime } from '../../jobs/spare-time';

export function photoJobs(
  files: FileStore,
  spareTime: SpareTime,
): JobHandlers<'makeCopies'> {
  return {
    makeCopies: ({ storagePath }) =>
      spareTime.giveWayTo(
        untilLull().then(() => makeCopies(files, storagePath)),
      ),
  };
}
