import { randomUUID } from 'node:crypto';

import {
  type CodeDetails,
  fieldProblem,
  i18n,
  type Invitation,
  type Place,
  ProblemError,
} from '@stowshot/data';

import type { OrgDatabase } from '../../db/scope';
import type { Context, MemberContext } from '../../http/handler';
import { addJob } from '../../jobs/jobs';
import {
  currentOrganisation,
  lockOrganisation,
} from '../organisations/queries';
import {
  endInvitation,
  findLastInvitation,
  findOpenInvitation,
  insertInvitation,
  renewInvitation,
} from './invitation-queries';
import { refuseNamesake } from './namesakes';
import { placeAfter } from './place';
import {
  admitMember,
  findActiveMembers,
  findFormerMember,
  type Newcomer,
  requireMember,
} from './queries';

function queueMail(
  { db, user: { orgId } }: MemberContext,
  invitationId: string,
): Promise<void> {
  return addJob(
    db,
    'mailInvitation',
    { orgId, invitationId },
    { replacesTwin: true },
  );
}

/** A second invitation to one address replaces the first. */
async function freeAddress(db: OrgDatabase, email: string): Promise<void> {
  const [member] = await findActiveMembers(db, { email });
  if (member) {
    throw fieldProblem(
      'email',
      i18n.t('This person is already a member'),
      'already_member',
    );
  }
  await endInvitation(db, { email }, 'withdrawn');
}

/** What this address was given before, which holds until an invitation says otherwise. */
async function earlierPlace(
  db: OrgDatabase,
  email: string,
): Promise<Place | undefined> {
  return (
    (await findLastInvitation(db, { email, status: 'open' })) ??
    (await findFormerMember(db, email)) ??
    findLastInvitation(db, { email, status: 'withdrawn' })
  );
}

/** The sender may have been demoted or removed while this request waited for the lock. */
async function lockAsAdmin({ db, user }: MemberContext): Promise<void> {
  await lockOrganisation(db);
  const [sender] = await findActiveMembers(db, { email: user.email });
  if (sender?.role !== 'admin') throw new ProblemError('forbidden');
}

export async function invite({
  db,
  user,
  input,
}: Context<'inviteUser'>): Promise<Invitation> {
  const { id = randomUUID(), email, role } = input;
  await lockAsAdmin({ db, user });
  const stored = await findOpenInvitation(db, id);
  if (stored) return stored;

  const before = await earlierPlace(db, email);
  await freeAddress(db, email);
  const invitation = await insertInvitation(db, {
    id,
    email,
    role,
    ...placeAfter(before, input),
    invitedBy: user.id,
  });
  if (!invitation) throw new ProblemError('already_deleted');
  await queueMail({ db, user }, id);
  return invitation;
}

/** For an admin whose list still shows an invitation that has ended. If it was accepted, its holder is now inside. */
async function tooLate(db: OrgDatabase, id: string): Promise<ProblemError> {
  const accepted = await findLastInvitation(db, { id, status: 'accepted' });
  return new ProblemError('not_found', {
    detail: accepted
      ? i18n.t('{email} has already accepted this invitation', {
          email: accepted.email,
        })
      : i18n.t('This invitation has been withdrawn or replaced'),
  });
}

export async function withdrawInvitation({
  db,
  input: { id },
}: Context<'withdrawInvitation'>): Promise<void> {
  if (!(await endInvitation(db, { id }, 'withdrawn')))
    throw await tooLate(db, id);
}

/** It becomes this admin's invitation, and so outlasts the one who sent it before. */
export async function resendInvitation({
  db,
  user,
  input: { id, email },
}: Context<'resendInvitation'>): Promise<Invitation> {
  await lockAsAdmin({ db, user });
  const before = await findOpenInvitation(db, id);
  if (!before) throw await tooLate(db, id);
  let { customerId } = before;
  if (email && email !== before.email) {
    const earlier = await earlierPlace(db, email);
    await freeAddress(db, email);
    customerId ??= placeAfter(earlier, { role: before.role }).customerId;
  }
  const invitation = await renewInvitation(db, id, {
    email: email ?? before.email,
    customerId,
    homeSiteId: customerId ? null : before.homeSiteId,
    invitedBy: user.id,
  });
  await queueMail({ db, user }, id);
  return invitation;
}

async function noLongerOpen(
  db: OrgDatabase,
  id: string,
): Promise<ProblemError> {
  const accepted = await findLastInvitation(db, { id, status: 'accepted' });
  return new ProblemError(
    'invalid_code',
    accepted && {
      detail: i18n.t('This invitation has already been accepted'),
      accepted: true,
    },
  );
}

export async function describeInvitation(
  db: OrgDatabase,
  id: string,
): Promise<CodeDetails['invitedTo']> {
  const invitation = await findOpenInvitation(db, id);
  if (!invitation) throw await noLongerOpen(db, id);
  const { name } = await currentOrganisation(db);
  return { organisationName: name, role: invitation.role };
}

export async function acceptInvitation(
  db: OrgDatabase,
  id: string,
  newcomer: Newcomer,
  /** Whether they are typing their name just now, and so can give another. */
  isNewAccount = false,
): Promise<void> {
  await lockOrganisation(db);
  const invitation = await endInvitation(
    db,
    { id, email: newcomer.email },
    'accepted',
  );
  if (!invitation) throw await noLongerOpen(db, id);
  const { role, customerId, homeSiteId } = invitation;
  await admitMember(db, newcomer, { role, customerId, homeSiteId });
  // Someone who comes back may still have a PIN.
  const member = await requireMember(db, newcomer.id);
  await refuseNamesake(db, member, isNewAccount ? 'choose' : 'join');
}
