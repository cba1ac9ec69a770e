import {
  fieldProblem,
  i18n,
  type ParsedInput,
  ProblemError,
  type Session,
} from '@stowshot/data';

import type { Database } from '../../db/database';
import type { Context } from '../../http/handler';
import { requireCode, revokeCodes, useUpCode } from './codes';
import type { Passwords } from './passwords';
import { findAccount, updateAccount } from './queries';
import { endSessionsOf, startSession } from './sessions';
import type { Tokens } from './tokens';

export async function signIn(
  db: Database,
  tokens: Tokens,
  passwords: Passwords,
  { email, password }: ParsedInput<'signIn'>,
): Promise<Session> {
  const wrong = (): ProblemError => new ProblemError('wrong_credentials');
  const account = await findAccount(db, email);
  const matches = await passwords.matches(password, account?.passwordHash);
  if (!account || !matches) throw wrong();

  return db.transaction().execute(async trx => {
    // A reset may have ended every sign-in while the old password was being checked.
    await trx
      .selectFrom('accounts')
      .select('id')
      .where('id', '=', account.id)
      .where('passwordHash', '=', account.passwordHash)
      .forShare()
      .executeTakeFirstOrThrow(wrong);
    return startSession(trx, tokens, account.id);
  });
}

/** Sets a password, and ends other sign-ins and every reset link that is still lying in the mailbox. */
async function replacePassword(
  trx: Database,
  email: string,
  passwordHash: string,
  sparedSessionId: string | null,
): Promise<{ id: string }> {
  const account = await updateAccount(trx, email, { passwordHash });
  await revokeCodes(trx, 'reset', email);
  await endSessionsOf(trx, account.id, sparedSessionId);
  return account;
}

export async function confirmReset(
  db: Database,
  tokens: Tokens,
  passwords: Passwords,
  input: ParsedInput<'confirmReset'>,
): Promise<Session> {
  const code = await requireCode(db, input.code, ['reset']);
  const passwordHash = await passwords.hash(input.password);
  return db.transaction().execute(async trx => {
    await useUpCode(trx, code);
    const { id } = await replacePassword(trx, code.email, passwordHash, null);
    return startSession(trx, tokens, id);
  });
}

export async function changePassword(
  { db, user, sessionId, input }: Context<'changePassword'>,
  passwords: Passwords,
): Promise<void> {
  const account = await findAccount(db, user.email);
  if (
    !(await passwords.matches(input.currentPassword, account?.passwordHash))
  ) {
    throw fieldProblem(
      'currentPassword',
      i18n.t('This is not your current password'),
    );
  }
  const passwordHash = await passwords.hash(input.password);
  await db
    .transaction()
    .execute(trx => replacePassword(trx, user.email, passwordHash, sessionId));
}
