import { i18n, ProblemError } from '@stowshot/data';

import type { Database } from '../db/database';
import { secondsFromNow } from '../db/rows';
import { fingerprint } from '../utils/fingerprint';
import { DAY } from '../utils/seconds';

// A tablet that lost the reply may lie in a drawer for weeks before it asks again.
const REMEMBERED_FOR = 90 * DAY;

interface KeyedRequest {
  key: string;
  userId: string;
  route: string;
  input: object;
}

/**
 * Does the work the first time, and from then on gives the first reply. The key is claimed in the work's own
 * transaction: a refusal leaves it free, and a twin that arrives meanwhile waits for the outcome.
 */
export async function onlyOnce(
  trx: Database,
  { key, userId, route, input }: KeyedRequest,
  work: () => Promise<unknown>,
): Promise<unknown> {
  const hash = fingerprint([userId, route, key]);
  const inputHash = fingerprint(input);
  const claimed = await trx
    .insertInto('idempotencyKeys')
    .values({ hash, inputHash, expiresAt: secondsFromNow(REMEMBERED_FOR) })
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
  throw new ProblemError('invalid', {
    detail: i18n.t(
      'This Idempotency-Key was already used for a different change',
    ),
  });
}
