import type { FileStore } from '../../files/file-store';
import { makeCopies } from '../../images/stored-photos';
import type { JobHandlers } from '../../jobs/jobs';
import { untilLull } from '../../jobs/lull';

export function photoJobs(files: FileStore): JobHandlers<'makeCopies'> {
  return {
    makeCopies: ({ storagePath }) =>
      untilLull().then(() => makeCopies(files, storagePath)),
  };
}
