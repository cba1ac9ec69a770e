import { sql } from 'kysely';

import type { Database } from '../db/database';
import { NOW, secondsFromNow } from '../db/rows';
import { eraseUnlinkedPdfs } from '../features/links/pdf-queries';
import { mergeStorageChanges, orderMeasuring } from '../features/photos/sizes';
import type { FileStore } from '../files/file-store';
import { settleNewFiles } from '../files/new-files';
import { MINUTE } from '../utils/seconds';
import type { JobHandlers } from './jobs';

const EXPIRING = [
  'sessions',
  'mailedCodes',
  'idempotencyKeys',
  'leases',
  'uploads',
  'webhookDeliveries',
] as const;

// By itself, the queue leaves a dead server's jobs locked for four hours. One that is merely slow runs twice.
const ABANDONED_AFTER = 3 * MINUTE;

export function upkeepJobs(
  db: Database,
  files: FileStore,
): JobHandlers<'removeFiles' | 'freeAbandonedJobs' | 'tidyUp'> {
  return {
    removeFiles: ({ keys }) => files.remove(keys),

    async freeAbandonedJobs() {
      await sql`
        select graphile_worker.force_unlock_workers(array_agg(locked_by))
        from graphile_worker.jobs
        where locked_at < ${secondsFromNow(-ABANDONED_AFTER)}
      `.execute(db);
    },

    async tidyUp() {
      for (const table of EXPIRING)
        await db.deleteFrom(table).where('expiresAt', '<', NOW).execute();
      await db
        .deleteFrom('devices')
        .where('sessionId', 'is', null)
        .where('codeExpiresAt', '<', NOW)
        .execute();
      await eraseUnlinkedPdfs(db);
      await settleNewFiles(db);
      await mergeStorageChanges(db);
      await orderMeasuring(db);
      await files.sweep();
    },
  };
}
