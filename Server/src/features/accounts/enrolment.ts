import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';

import {
  type CodeDetails,
  type Organisation,
  type ParsedInput,
  ProblemError,
  type Session,
} from '@stowshot/data';

import type { Database } from '../../db/database';
import { asServer } from '../../db/principal';
import { scopeTo } from '../../db/scope';
import type { Context } from '../../http/handler';
import type { Settings } from '../../settings';
import { currentOrganisation } from '../organisations/queries';
import { acceptInvitation, describeInvitation } from '../users/invitations';
import { requireCode, revokeCodes, useUpCode } from './codes';
import { foundOrganisation } from './founding';
import { hashPassword } from './passwords';
import { findAccount, insertAccount } from './queries';
import { startSession } from './sessions';
import type { Tokens } from './tokens';

/** Whether someone without an invitation may get an account and found an organisation. */
export async function admitsStrangers(
  db: Database,
  { SIGN_UP }: Settings,
): Promise<boolean> {
  if (SIGN_UP === 'open') return true;
  const first = db.selectFrom('organisations').select('id').limit(1);
  return !(await first.executeTakeFirst());
}

async function refuseStrangers(
  trx: Database,
  settings: Settings,
): Promise<void> {
  // Or two people could each found the first organisation.
  await sql`select pg_advisory_xact_lock(hashtext('founding'))`.execute(trx);
  if (await admitsStrangers(trx, settings)) return;
  throw new ProblemError('forbidden', {
    detail: 'This server is by invitation only. Ask an admin to invite you.',
  });
}

export async function describeCode(
  db: Database,
  code: string,
): Promise<CodeDetails> {
  const { email, orgId, invitationId } = await requireCode(db, code, [
    'signUp',
    'reset',
    'invitation',
  ]);
  return {
    email,
    hasAccount: (await findAccount(db, email)) !== undefined,
    invitedTo:
      orgId && invitationId
        ? await describeInvitation(scopeTo(db, asServer(orgId)), invitationId)
        : null,
  };
}

export async function confirmSignUp(
  db: Database,
  tokens: Tokens,
  settings: Settings,
  { displayName, ...input }: ParsedInput<'confirmSignUp'>,
): Promise<Session> {
  const code = await requireCode(db, input.code, ['signUp', 'invitation']);
  const { email, orgId, invitationId } = code;
  const passwordHash = await hashPassword(input.password);

  return db.transaction().execute(async trx => {
    await useUpCode(trx, code);
    const account = await insertAccount(trx, {
      email,
      displayName,
      passwordHash,
    });
    if (!account) {
      throw new ProblemError('invalid_code', {
        detail: 'This address already has an account. Sign in to continue.',
      });
    }
    if (orgId && invitationId)
      await acceptInvitation(
        scopeTo(trx, asServer(orgId)),
        invitationId,
        account,
      );
    else await refuseStrangers(trx, settings);
    await revokeCodes(trx, 'signUp', email);
    return startSession(trx, tokens, account.id);
  });
}

export async function enterOrganisation(
  { db, user, input }: Context<'enterOrganisation'>,
  settings: Settings,
): Promise<Organisation> {
  const { id = randomUUID(), name, timeZone = 'UTC', inviteCode = '' } = input;
  if (user.orgId === id) return currentOrganisation(scopeTo(db, asServer(id)));
  if (user.orgId) throw new ProblemError('already_member');

  if (name) {
    await refuseStrangers(db, settings);
    return foundOrganisation(db, { id, name, timeZone }, user);
  }

  const code = await requireCode(db, inviteCode, ['invitation']);
  if (code.email !== user.email || !code.orgId || !code.invitationId) {
    throw new ProblemError('invalid_code', {
      detail: 'This invitation was sent to another e-mail address',
    });
  }
  await useUpCode(db, code);
  const joined = scopeTo(db, asServer(code.orgId));
  await acceptInvitation(joined, code.invitationId, user);
  return currentOrganisation(joined);
}
