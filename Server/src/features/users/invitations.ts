import { randomUUID } from 'node:crypto';

import {
  type CodeDetails,
  type Invitation,
  ProblemError,
} from '@stowshot/data';

import type { OrgDatabase } from '../../db/scope';
import type { Context } from '../../http/handler';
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

/** A second invitation to one address replaces the first. */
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

  const [member] = await findActiveMembers(db, { email });
  if (member) {
    throw fieldProblem(
      'email',
      'This person is already a member',
      'already_member',
    );
  }
  await endInvitation(db, { email }, 'withdrawn');
  const invitation = await insertInvitation(db, {
    id,
    email,
    role,
    invitedBy: user.id,
  });
  if (!invitation) throw new ProblemError('already_deleted');
  await addJob(db, 'mailInvitation', { orgId: user.orgId, invitationId: id });
  return invitation;
}

export async function resendInvitation({
  db,
  user,
  input: { id },
}: Context<'resendInvitation'>): Promise<Invitation> {
  const invitation = await renewInvitation(db, id);
  await addJob(db, 'mailInvitation', { orgId: user.orgId, invitationId: id });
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
  const invitation = await endInvitation(db, { id }, 'accepted');
  if (!invitation) throw new ProblemError('invalid_code');
  await admitMember(db, newcomer, invitation.role);
}
