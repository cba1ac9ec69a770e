import type { Database } from '../../db/database';
import { asServer } from '../../db/principal';
import { scopeTo } from '../../db/scope';
import type { FileStore } from '../../files/file-store';
import { forgetReplies } from '../../http/idempotency';
import { addJob, type JobHandlers } from '../../jobs/jobs';
import { DAY, HOUR } from '../../utils/seconds';
import { expireBatch } from './expiry';
import { orderPurge, purgeFiles, settleNotes } from './files';

const WRITER_WAIT_SECONDS = 2;
/** Leaves room between batches for the organisation's own work. */
const BATCH_REST_SECONDS = 5;

export function keepingJobs(
  database: Database,
  files: FileStore,
): JobHandlers<
  'purgeErased' | 'confirmErasure' | 'orderExpiry' | 'expireShipments'
> {
  return {
    async purgeErased(erased, { job }) {
      const { orgId, shipmentId } = erased;
      const db = scopeTo(database, asServer(orgId));
      // The queue gives a job up after three days, and an erasure must never be given up.
      if (job.attempts >= job.max_attempts) return orderPurge(db, erased, HOUR);
      const isSettled = await settleNotes(db, shipmentId);
      const isGone = await purgeFiles(db, files, shipmentId, 'rest');
      if (!isSettled) return orderPurge(db, erased, WRITER_WAIT_SECONDS);
      if (!isGone) return orderPurge(db, erased, DAY);
      await addJob(db, 'confirmErasure', erased, {
        replacesTwin: true,
        afterSeconds: HOUR,
      });
    },

    async confirmErasure(erased, { job }) {
      const { orgId, shipmentId } = erased;
      const db = scopeTo(database, asServer(orgId));
      if (job.attempts >= job.max_attempts) return orderPurge(db, erased);
      await forgetReplies(db, orgId, [shipmentId]);
      // A staged file does not say whose it is.
      await files.sweep(HOUR / 2);
      const isSettled = await settleNotes(db, shipmentId);
      const isGone = await purgeFiles(db, files, shipmentId, 'all');
      if (!isSettled || !isGone) return orderPurge(db, erased);
      await db
        .deleteFrom('formerFiles')
        .where('shipmentId', '=', shipmentId)
        .execute();
    },

    async orderExpiry() {
      const limited = await database
        .selectFrom('organisations')
        .select('id as orgId')
        .where('keepYears', 'is not', null)
        .execute();
      for (const organisation of limited)
        await addJob(database, 'expireShipments', organisation, {
          replacesTwin: true,
        });
    },

    async expireShipments({ orgId }) {
      const db = scopeTo(database, asServer(orgId));
      if (await expireBatch(db))
        await addJob(
          db,
          'expireShipments',
          { orgId },
          { replacesTwin: true, afterSeconds: BATCH_REST_SECONDS },
        );
    },
  };
}
