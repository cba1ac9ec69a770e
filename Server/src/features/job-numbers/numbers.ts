// Which shipment a job number stands for. The number itself is a column of the shipment, and goes with it. What stays
// is a hash, so that a system which sends its jobs again cannot bring back one that was deleted or erased.
import { createHmac } from 'node:crypto';

import { sql } from 'kysely';

import {
  type FieldValues,
  i18n,
  type Job,
  ProblemError,
  type Shipment,
} from '@stowshot/data';

import { notFound } from '../../db/rows';
import type { OrgDatabase } from '../../db/scope';
import type { Settings } from '../../settings';
import { selectShipments } from '../shipments/queries';

export type JobsShipment = Shipment & {
  /** What its job said last. */
  jobValues: FieldValues | null;
};

/** Keyed, since job numbers are few enough for a plain hash to give them away. */
export function hashOfJobNo(
  { AUTH_SECRET }: Settings,
  orgId: string,
  jobNo: string,
): string {
  return createHmac('sha256', AUTH_SECRET)
    .update(`job ${orgId} ${jobNo}`)
    .digest('hex');
}

/** Makes the calls for one number take turns, even before it has a shipment. Gives the id of the one that it last had. */
export async function lockJobNo(
  db: OrgDatabase,
  hash: string,
): Promise<string | undefined> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${hash}, 0))`.execute(
    db,
  );
  const row = await db
    .selectFrom('jobNumbers')
    .select('shipmentId')
    .where('hash', '=', hash)
    .executeTakeFirst();
  return row?.shipmentId;
}

export async function rememberJobNo(
  db: OrgDatabase,
  hash: string,
  shipmentId: string,
): Promise<void> {
  await db
    .insertInto('jobNumbers')
    .values({ hash, shipmentId })
    .onConflict(conflict =>
      conflict.columns(['orgId', 'hash']).doUpdateSet({ shipmentId }),
    )
    .execute();
}

/** It is no change to the shipment itself, so its revision stays. */
export async function saveJobValues(
  db: OrgDatabase,
  id: string,
  jobValues: FieldValues,
): Promise<void> {
  await db
    .updateTable('shipments')
    .set({ jobValues })
    .where('id', '=', id)
    .execute();
}

/** The shipment that has the job's number or is to get it, locked. Undefined if the job is new. */
export async function lockJobsShipment(
  db: OrgDatabase,
  { jobNo, shipmentId }: Job,
  formerId: string | undefined,
): Promise<JobsShipment | undefined> {
  const shipments = selectShipments(db).select('jobValues');
  const locked = shipments.forUpdate();
  const own = await locked.where('jobNo', '=', jobNo).executeTakeFirst();
  if (own && shipmentId && shipmentId !== own.id)
    throw new ProblemError('job_taken');
  if (own) return own;

  if (formerId && (shipmentId ?? formerId) === formerId) {
    throw new ProblemError('already_deleted', {
      detail: i18n.t(
        'This job’s shipment has been deleted or erased. To start the job again, create a shipment and give its id as shipmentId.',
      ),
    });
  }
  if (shipmentId) {
    const named = await locked
      .where('id', '=', shipmentId)
      .executeTakeFirstOrThrow(notFound);
    if (!named.jobNo) return named;
    throw new ProblemError('job_taken', {
      detail: i18n.t('This shipment has another job number'),
    });
  }

  // A person or a booking list may have been first, with the job's number as the reference.
  const unnumbered = (query: typeof shipments): typeof shipments =>
    query
      .where('jobNo', 'is', null)
      .where(sql`lower(reference)`, '=', sql`lower(${jobNo})`);
  const [first, rival] = await unnumbered(shipments).limit(2).execute();
  if (rival) throw new ProblemError('job_ambiguous');
  // Only this one is locked, since holding two could deadlock with a photo's move.
  return (
    first && unnumbered(locked).where('id', '=', first.id).executeTakeFirst()
  );
}
