import { isDeepStrictEqual } from 'node:util';

import {
  chosenInJob,
  expectedInJob,
  type FieldValues,
  i18n,
  type Job,
  type JobEdit,
  jobValuesOf,
  ProblemError,
  refuseIf,
  type Reply,
  settleJob,
  shipmentRefusal,
} from '@stowshot/data';

import type { OrgDatabase } from '../../db/scope';
import type { Context } from '../../http/handler';
import type { Settings } from '../../settings';
import { customers, sites } from '../directory/directory';
import { blameInShipment, refuseCrossedShipment } from '../history/crossings';
import { allMasters, requireMaster } from '../masters/queries';
import { stepsOfMasters } from '../masters/step-queries';
import { requireChoices } from '../shipments/filing';
import { createShipment, updateShipment } from '../shipments/service';
import {
  hashOfJobNo,
  type JobsShipment,
  lockJobNo,
  lockJobsShipment,
  rememberJobNo,
  saveJobValues,
} from './numbers';

type Call = Context<'putJob'>;

/** `usualMasterId` is for a job that names no master. */
async function readJob(
  db: OrgDatabase,
  job: Job,
  usualMasterId?: string,
): Promise<JobEdit> {
  const { containerNo, bookingNo, sealNo, dueAt } = job;
  const filing = {
    customerId: await chosenInJob(job, 'customerId', () => customers.all(db)),
    siteId: await chosenInJob(job, 'siteId', () => sites.all(db)),
  };
  const chosen = await chosenInJob(job, 'masterId', () => allMasters(db));
  const { id: masterId } = await requireMaster(db, chosen ?? usualMasterId);
  const expected =
    job.expected &&
    expectedInJob(job.expected, await stepsOfMasters(db, [masterId]));
  return {
    ...filing,
    reference: job.reference ?? undefined,
    containerNo,
    bookingNo,
    sealNo,
    dueAt,
    masterId,
    expected,
  };
}

async function createJob(call: Call): Promise<Reply<'putJob'>> {
  const { db, input } = call;
  const { jobNo } = input;
  const { reference = jobNo, ...fields } = await readJob(db, input);
  // A device's creation may leave out a customer that has been deleted. A program must be told.
  await requireChoices(db, [], fields);
  const shipment = await createShipment({
    ...call,
    input: { ...fields, reference, jobNo },
  });
  await saveJobValues(db, shipment.id, jobValuesOf(shipment));
  return { outcome: 'created', shipment, kept: [] };
}

/** A reference that is only the job's number is the job's to change. */
function lastSaid(
  { jobValues, reference }: JobsShipment,
  { jobNo }: Job,
): FieldValues {
  const isNamedByNumber = reference.toLowerCase() === jobNo.toLowerCase();
  return jobValues ?? (isNamedByNumber ? { reference } : {});
}

function refuseUnlessDraft({ user }: Call, shipment: JobsShipment): void {
  const refusal = shipmentRefusal(user, 'edit', shipment);
  if (!refusal || shipment.jobNo) return refuseIf(refusal);
  throw new ProblemError(refusal.code, {
    detail: i18n.t(
      'The shipment “{reference}” is no longer a draft, so it cannot get this job number. If this is another job, create a shipment and give its id as shipmentId.',
      { reference: shipment.reference },
    ),
  });
}

async function updateJob(
  call: Call,
  stored: JobsShipment,
): Promise<Reply<'putJob'>> {
  const { db, input } = call;
  const { jobNo } = input;
  const { jobValues, ...before } = stored;
  const { id } = before;
  const last = lastSaid(stored, input);
  const job = await readJob(db, input, last.masterId ?? before.masterId);
  const { edit, kept, crossed, said } = settleJob(before, job, last, input.was);

  // A mere repeat is no error in any status, since its first reply may have been lost.
  const hasNews =
    !before.jobNo || crossed.length > 0 || Object.keys(edit).length > 0;
  if (hasNews) refuseUnlessDraft(call, stored);
  if (edit.masterId && before.photoCount > 0)
    throw new ProblemError('job_started');
  await refuseCrossedShipment(call, id, crossed);

  const shipment = hasNews
    ? await updateShipment({ ...call, input: { ...edit, id, jobNo } })
    : before;
  if (!isDeepStrictEqual(said, jobValues)) await saveJobValues(db, id, said);
  return {
    outcome: hasNews ? 'updated' : 'unchanged',
    shipment,
    kept: await blameInShipment(call, id, kept),
  };
}

export async function putJob(
  call: Call,
  settings: Settings,
): Promise<Reply<'putJob'>> {
  const { db, user, input } = call;
  const hash = hashOfJobNo(settings, user.orgId, input.jobNo);
  const formerId = await lockJobNo(db, hash);
  const stored = await lockJobsShipment(db, input, formerId);
  const reply = await (stored ? updateJob(call, stored) : createJob(call));
  if (reply.shipment.id !== formerId)
    await rememberJobNo(db, hash, reply.shipment.id);
  return reply;
}
