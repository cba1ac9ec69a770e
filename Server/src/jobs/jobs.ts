import { availableParallelism } from 'node:os';

import type { JobHelpers } from 'graphile-worker';
import { type QueryExecutorProvider, sql } from 'kysely';

import { i18n } from '@stowshot/data';

import { secondsFromNow } from '../db/rows';

interface StoredPhoto {
  orgId: string;
  storagePath: string;
}

interface Erased {
  orgId: string;
  shipmentId: string;
}

// Ids and keys only. A value in a payload would outlive its shipment's erasure.
interface Payloads {
  // A mail's job makes the code itself, so that no code ever lies in the queue.
  mailSignUp: { email: string };
  mailReset: { email: string };
  mailInvitation: { orgId: string; invitationId: string };
  mailLink: { orgId: string; linkId: string };
  /** Mail on Submit, for the customer that the shipment had at that submission. */
  linkContacts: {
    orgId: string;
    shipmentId: string;
    customerId: string;
    submittedAt: string;
  };
  mailException: { orgId: string; shipmentId: string; memberId: string };
  /** Starts on a webhook's due deliveries. It does not wait for the receiver. */
  sendDeliveries: { orgId: string; webhookId: string };
  reportSubmission: {
    orgId: string;
    submittedAt: string | null;
    order: { id: string; shipmentId: string; templateId: string };
  };
  renewReport: { orgId: string; shipmentId: string };
  /** Judges the tags of drafts again after a step's minimums or maximums have changed. */
  judgeDrafts: { orgId: string; stepId: string };
  removeFiles: { keys: string[] };
  /** The thumbnail and the print copy. */
  makeCopies: StoredPhoto;
  /** All three copies of a file that is slow to decode. With a share of their own, these hold up no other photo. */
  makeSlowCopies: StoredPhoto;
  makePreview: StoredPhoto;
  measureOldPhotos: unknown;
  purgeErased: Erased;
  /** Looks once more, for what work under way has left since. */
  confirmErasure: Erased;
  orderExpiry: unknown;
  /** One batch. */
  expireShipments: { orgId: string };
  freeAbandonedJobs: unknown;
  tidyUp: unknown;
}

export type JobName = keyof Payloads;

/** A job that throws is tried again, ever more slowly, for about three days. After a crash it may run twice. */
export type JobHandlers<Name extends JobName = JobName> = {
  [Each in Name]: (
    payload: Payloads[Each],
    helpers: JobHelpers,
  ) => Promise<void>;
};

// Lower runs first. Someone is waiting for each mail, while a missing copy is made when it is asked for.
const PRIORITIES: Record<JobName, number> = {
  mailSignUp: 0,
  mailReset: 0,
  mailInvitation: 0,
  mailLink: 0,
  linkContacts: 0,
  mailException: 0,
  sendDeliveries: 0,
  freeAbandonedJobs: 0,
  judgeDrafts: 0,
  removeFiles: 1,
  purgeErased: 1,
  reportSubmission: 2,
  renewReport: 2,
  makeCopies: 3,
  makeSlowCopies: 3,
  tidyUp: 3,
  confirmErasure: 3,
  orderExpiry: 3,
  expireShipments: 3,
  makePreview: 4,
  measureOldPhotos: 4,
};

/**
 * How many jobs of a slow kind one organisation may have running on a server. The workers then pass over its others,
 * so that its backlog keeps no other job from reaching the lanes of turns.ts.
 */
export const SHARES: Partial<Record<JobName, number>> = {
  makeCopies: availableParallelism() + 2,
  makeSlowCopies: 1,
  makePreview: 1,
  reportSubmission: 3,
  renewReport: 1,
  purgeErased: 2,
  confirmErasure: 1,
};

/** These run in the language of the request that ordered them, and all others in English. */
const SPEAKING: readonly JobName[] = [
  'mailSignUp',
  'mailReset',
  'mailInvitation',
  'mailLink',
  'mailException',
];

/** How long a job waits for the rest of a burst of changes to a shipment. */
export const QUIET_SECONDS = 3;

interface JobOptions {
  /** It takes the place of a waiting job with the same name and payload. */
  replacesTwin?: boolean;
  afterSeconds?: number;
}

const keyOf = (name: JobName, payload: unknown): string =>
  name + JSON.stringify(payload);

/** A job's one flag names the share in which it counts. */
function flagsOf(name: JobName, payload: unknown): string[] | null {
  if (!SHARES[name]) return null;
  return [`${name} ${(payload as { orgId: string }).orgId}`];
}

/** Given a transaction, the job commits or rolls back with it. */
export async function addJob<Name extends JobName>(
  db: QueryExecutorProvider,
  name: Name,
  payload: Payloads[Name],
  { replacesTwin, afterSeconds = 0 }: JobOptions = {},
): Promise<void> {
  const { language } = i18n;
  // The runner takes the language out again. It is no part of the job's key, so `replacesTwin` also replaces a job in
  // another language.
  const json = JSON.stringify(
    language !== 'en' && SPEAKING.includes(name)
      ? { ...(payload as object), language }
      : payload,
  );
  await sql`select from graphile_worker.add_job(
    ${name}, ${json}, priority => ${PRIORITIES[name]}, run_at => ${secondsFromNow(afterSeconds)},
    job_key => ${replacesTwin ? keyOf(name, payload) : null}, flags => ${flagsOf(name, payload)}
  )`.execute(db);
}

/** Of a job that was added with `replacesTwin`. */
export async function isRunning<Name extends JobName>(
  db: QueryExecutorProvider,
  name: Name,
  payload: Payloads[Name],
): Promise<boolean> {
  const { rows } = await sql`select id from graphile_worker.jobs
    where key = ${keyOf(name, payload)} and locked_at is not null`.execute(db);
  return rows.length > 0;
}

/** These must run although their shipment has been erased. */
const OUTLIVE_ERASURE: JobName[] = [
  'removeFiles',
  'purgeErased',
  'confirmErasure',
];

/**
 * Drops the waiting jobs that name one of these ids, and the mails of links that no longer exist. They would do nothing,
 * but a failed one keeps its error, which can quote an e-mail address. Only the queue's own table shows payloads.
 */
export async function dropJobsAbout(
  db: QueryExecutorProvider,
  orgId: string,
  ids: readonly string[],
): Promise<void> {
  await sql`select from graphile_worker.complete_jobs(array(
    select id from graphile_worker.jobs join graphile_worker._private_jobs using (id)
    where case
      when task_identifier = any(${OUTLIVE_ERASURE}) or payload ->> 'orgId' is distinct from ${orgId} then false
      when task_identifier = 'mailLink' then not exists (
        select from links where links.org_id = ${orgId} and links.id = (payload ->> 'linkId')::uuid
      )
      else ids_in(payload::text) && ${ids}::uuid[]
    end
  ))`.execute(db);
}
