import { randomUUID } from 'node:crypto';

import {
  type CodeDetails,
  type Invitation,
  ProblemError,
} from '@stowshot/data';

import { notFound } from '../../db/rows';
import type { OrgDatabase } from '../../db/scope';
import type { Context, MemberContext } from '../../http/handler';
import { addJob } from '../../jobs/jobs';
import { fieldProblem } from '../../utils/field-problem';
import {
  currentOrganisation,
  lockOrganisation,
} from '../organisations/queries';
import {
  endInvitation,
  findOpenInvitation,
  insertInvitation,
  renewInvitation,
} from './invitation-queries';
import { admitMember, findActiveMembers, type Newcomer } from './queries';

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
      'This person is already a member',
      'already_member',
    );
  }
  await endInvitation(db, { email }, 'withdrawn');
}

export async function invite({
  db,
  user,
  input: { id = randomUUID(), email, role },
}: Context<'inviteUser'>): Promise<Invitation> {
  await lockOrganisation(db);
  // The sender may have been removed while this request waited.
  const [sender] = await findActiveMembers(db, { email: user.email });
  if (sender?.role !== 'admin') throw new ProblemError('forbidden');
  const stored = await findOpenInvitation(db, id);
  if (stored) return stored;

  await freeAddress(db, email);
  const invitation = await insertInvitation(db, {
    id,
    email,
    role,
    invitedBy: user.id,
  });
  if (!invitation) throw new ProblemError('already_deleted');
  await queueMail({ db, user }, id);
  return invitation;
}

export async function resendInvitation({
  db,
  user,
  input: { id, email },
}: Context<'resendInvitation'>): Promise<Invitation> {
  await lockOrganisation(db);
  const before = await findOpenInvitation(db, id);
  if (!before) throw notFound();
  if (email && email !== before.email) await freeAddress(db, email);
  const invitation = await renewInvitation(db, id, email ?? before.email);
  await queueMail({ db, user }, id);
  return invitation;
}

export async function describeInvitation(
  db: OrgDatabase,
  id: string,
): Promise<CodeDetails['invitedTo']> {
  const invitation = await findOpenInvitation(db, id);
  if (!invitation) throw new ProblemError('invalid_code');
  const { name } = await currentOrganisation(db);
  return { organisationName: name, role: invitation.role };
}

export async function acceptInvitation(
  db: OrgDatabase,
  id: string,
  newcomer: Newcomer,
): Promise<void> {
  const invitation = await endInvitation(
    db,
    { id, email: newcomer.email },
    'accepted',
  );
  if (!invitation) throw new ProblemError('invalid_code');
  await admitMember(db, newcomer, invitation.role);
}
