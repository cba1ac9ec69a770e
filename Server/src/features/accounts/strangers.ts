import { sql } from 'kysely';

import { i18n, ProblemError } from '@stowshot/data';

import type { Database } from '../../db/database';
import type { Settings } from '../../settings';

/** Whether someone without an invitation may get an account and found an organisation. */
export async function admitsStrangers(
  db: Database,
  { SIGN_UP }: Settings,
): Promise<boolean> {
  if (SIGN_UP === 'open') return true;
  const first = db.selectFrom('organisations').select('id').limit(1);
  return !(await first.executeTakeFirst());
}

/**
 * Makes founding and leaving take turns. Otherwise two people could each found the first organisation, or leave the
 * last two.
 */
export async function lockFounding(trx: Database): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtext('founding'))`.execute(trx);
}

export async function refuseStrangers(
  trx: Database,
  settings: Settings,
): Promise<void> {
  await lockFounding(trx);
  if (await admitsStrangers(trx, settings)) return;
  throw new ProblemError('forbidden', {
    detail: i18n.t(
      'This server is by invitation only. Ask an admin to invite you.',
    ),
  });
}
