import { type QueryExecutorProvider, sql } from 'kysely';

import { i18n, ProblemError } from '@stowshot/data';

import type { Database } from '../db/database';
import { secondsFromNow } from '../db/rows';
import { fingerprint } from '../utils/fingerprint';
import { DAY } from '../utils/seconds';

// A tablet that lost the reply may lie in a drawer for weeks before it asks again.
const REMEMBERED_FOR = 90 * DAY;

/**
 * Replaces the input's hash once a reply has been erased. The key stays, or a repeat would do the work again and might
 * bring erased values back.
 */
const FORGOTTEN = '';

interface KeyedRequest {
  key: string;
  userId: string;
  orgId?: string;
  route: string;
  input: object;
}

/**
 * Does the work the first time, and from then on gives the first reply. The key is claimed in the work's own
 * transaction: a refusal leaves it free, and a twin that arrives meanwhile waits for the outcome.
 */
export async function onlyOnce(
  trx: Database,
  { key, userId, orgId, route, input }: KeyedRequest,
  work: () => Promise<unknown>,
): Promise<unknown> {
  const hash = fingerprint([userId, route, key]);
  const inputHash = fingerprint(input);
  const claimed = await trx
    .insertInto('idempotencyKeys')
    .values({
      hash,
      inputHash,
      orgId,
      expiresAt: secondsFromNow(REMEMBERED_FOR),
    })
    .onConflict(conflict => conflict.doNothing())
    .returning('hash')
    .executeTakeFirst();

  if (claimed) {
    const reply = await work();
    await trx
      .updateTable('idempotencyKeys')
      .set({ reply: JSON.stringify(reply ?? null) })
      .where('hash', '=', hash)
      .execute();
    return reply;
  }

  const first = await trx
    .selectFrom('idempotencyKeys')
    .select(['inputHash', 'reply'])
    .where('hash', '=', hash)
    .executeTakeFirstOrThrow();
  if (first.inputHash === inputHash) return first.reply;
  if (first.inputHash === FORGOTTEN)
    throw new ProblemError('already_deleted', {
      detail: i18n.t(
        'This has been done already, but its reply was erased with a shipment',
      ),
    });
  throw new ProblemError('invalid', {
    detail: i18n.t(
      'This Idempotency-Key was already used for a different change',
    ),
  });
}

/**
 * Empties the replies that name one of these ids, and those of imports that quote one of these values. A reply from an
 * earlier release is not filed under its organisation.
 */
export async function forgetReplies(
  db: QueryExecutorProvider,
  orgId: string,
  ids: readonly string[],
  values: readonly string[] = [],
): Promise<void> {
  const quotes = values.map(value => JSON.stringify(value));
  await sql`
    update idempotency_keys set reply = null, input_hash = ${FORGOTTEN}
    where (org_id = ${orgId} or org_id is null) and hash = any(array(
      select hash from idempotency_keys where ids_in(reply::text) && ${ids}::uuid[]
      union all
      select hash from idempotency_keys
      where reply::text like '{"created":%' and (org_id = ${orgId} or org_id is null)
        and exists (select from unnest(${quotes}::text[]) quote where strpos(lower(reply::text), lower(quote)) > 0)
    ))`.execute(db);
}
