import type { Database } from '../db/database';
import { NOW } from '../db/rows';
import type { FileStore } from '../files/file-store';
import type { JobHandlers } from './jobs';

const EXPIRING = ['sessions', 'mailedCodes', 'idempotencyKeys'] as const;

export function upkeepJobs(
  db: Database,
  files: FileStore,
): JobHandlers<'removeFiles' | 'tidyUp'> {
  return {
    removeFiles: ({ keys }) => files.remove(keys),
    async tidyUp() {
      for (const table of EXPIRING)
        await db.deleteFrom(table).where('expiresAt', '<', NOW).execute();
      await files.sweep();
    },
  };
}
