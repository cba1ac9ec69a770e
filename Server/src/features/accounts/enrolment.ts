import { randomUUID } from 'node:crypto';

import {
  type CodeDetails,
  i18n,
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
import { findCode, requireCode, revokeCodes, useUpCode } from './codes';
import { foundOrganisation } from './founding';
import { findOffers } from './offers';
import type { Passwords } from './passwords';
import { findAccount, insertAccount } from './queries';
import { startSession } from './sessions';
import { refuseStrangers } from './strangers';
import type { Tokens } from './tokens';

export async function describeCode(
  db: Database,
  settings: Settings,
  code: string,
): Promise<CodeDetails> {
  const { purpose, email, orgId, invitationId } = await requireCode(db, code, [
    'signUp',
    'reset',
    'invitation',
  ]);
  if (purpose === 'signUp') await refuseStrangers(db, settings);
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
  passwords: Passwords,
  settings: Settings,
  { displayName, ...input }: ParsedInput<'confirmSignUp'>,
): Promise<Session> {
  const code = await requireCode(db, input.code, ['signUp', 'invitation']);
  const { email, orgId, invitationId } = code;
  const passwordHash = await passwords.hash(input.password);

  return db.transaction().execute(async trx => {
    if (!invitationId) await useUpCode(trx, code);
    const account = await insertAccount(trx, {
      email,
      displayName,
      passwordHash,
    });
    if (!account) {
      throw new ProblemError('invalid_code', {
        detail: i18n.t(
          'This address already has an account. Sign in to continue.',
        ),
      });
    }
    if (orgId && invitationId)
      await acceptInvitation(
        scopeTo(trx, asServer(orgId)),
        invitationId,
        account,
        true,
      );
    else await refuseStrangers(trx, settings);
    await revokeCodes(trx, 'signUp', email);
    return startSession(trx, tokens, account.id);
  });
}

/** Signing up has proved the account's address, so an invitation to it can be accepted without its code. */
async function requireInvitation({
  db,
  user: { email },
  input: { inviteCode, invitingOrgId },
}: Context<'enterOrganisation'>): Promise<{
  orgId: string;
  invitationId: string;
}> {
  if (inviteCode === undefined) {
    const offer = (await findOffers(db, { 'i.email': email })).find(
      ({ orgId, expired }) => orgId === invitingOrgId && !expired,
    );
    if (offer) return offer;
    throw new ProblemError('invalid_code', {
      detail: i18n.t('This invitation has expired or has been withdrawn'),
    });
  }

  const code = await requireCode(db, inviteCode, ['invitation']);
  const { orgId, invitationId } = code;
  if (code.email === email && orgId && invitationId)
    return { orgId, invitationId };
  throw new ProblemError('invalid_code', {
    detail: i18n.t('This invitation was sent to another e-mail address'),
  });
}

async function orgIdOfOwnCode({
  db,
  user,
  input: { inviteCode },
}: Context<'enterOrganisation'>): Promise<string | null> {
  const code = inviteCode && (await findCode(db, inviteCode, ['invitation']));
  return code && code.email === user.email ? code.orgId : null;
}

export async function enterOrganisation(
  context: Context<'enterOrganisation'>,
  settings: Settings,
): Promise<Organisation> {
  const { db, user, input } = context;
  const { id = randomUUID(), name, timeZone = 'UTC', invitingOrgId } = input;
  if (user.orgId) {
    const wantedId = invitingOrgId ?? (await orgIdOfOwnCode(context)) ?? id;
    if (user.orgId !== wantedId) throw new ProblemError('already_member');
    // A repeat, whose first reply was lost.
    return currentOrganisation(scopeTo(db, asServer(user.orgId)));
  }

  if (name) {
    await refuseStrangers(db, settings);
    return foundOrganisation(db, { id, name, timeZone }, user);
  }

  const { orgId, invitationId } = await requireInvitation(context);
  const joined = scopeTo(db, asServer(orgId));
  await acceptInvitation(joined, invitationId, user);
  return currentOrganisation(joined);
}
