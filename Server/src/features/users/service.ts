import { type ParsedInput, ProblemError, type User } from '@stowshot/data';

import { notFound } from '../../db/rows';
import type { OrgDatabase } from '../../db/scope';
import { lockOrganisation } from '../organisations/queries';
import { endInvitation } from './invitation-queries';
import { refuseNamesake } from './namesakes';
import { placeAfter } from './place';
import {
  findActiveMembers,
  findColleague,
  requireMember,
  saveMember,
} from './queries';
import { refuseUnfitChanges } from './without-email';

/** The database signs a removed member out, and refuses to restore one who now works elsewhere. */
export async function updateMember(
  db: OrgDatabase,
  changes: ParsedInput<'updateUser'>,
): Promise<User> {
  // Without the lock, two admins could each demote the other.
  await lockOrganisation(db);
  const before = await findColleague(db, changes.id);
  if (!before) throw notFound();
  await refuseUnfitChanges(db, before, changes);
  const { role = before.role, active = before.active } = changes;
  const member = await saveMember(db, before.id, {
    role,
    active,
    displayName: changes.displayName,
    lastDay: changes.lastDay,
    // Someone with an account may have changed theirs since they left.
    language: before.email ? undefined : changes.language,
    ...placeAfter(before, { ...changes, role }),
    mailOnException: before.mailOnException && role === 'admin',
  });

  const admins = await findActiveMembers(db, { role: 'admin' });
  if (admins.length === 0) throw new ProblemError('last_admin');
  // An invitation left open would be a way back in after the next removal.
  if (member.active && !before.active)
    await endInvitation(db, { email: member.email }, 'withdrawn');
  // A former admin's invitations are withdrawn, or they could come back, or be an admin again, under a second address.
  if (!admins.some(({ id }) => id === member.id))
    await endInvitation(db, { invitedBy: member.id }, 'withdrawn');
  return member;
}

/** Refuses a new name that a colleague has. A name that stays the same is not checked. */
export async function refuseUnfitOwnName(
  db: OrgDatabase,
  id: string,
  displayName: string,
): Promise<void> {
  await lockOrganisation(db);
  const member = await requireMember(db, id);
  if (displayName !== member.displayName)
    await refuseNamesake(db, { ...member, displayName }, 'choose');
}

/** What members choose for themselves. */
export async function updateOwnChoices(
  db: OrgDatabase,
  id: string,
  choices: Omit<ParsedInput<'updateMe'>, 'displayName'>,
): Promise<void> {
  // Without the lock, an admin's change to the same member could undo this one.
  await lockOrganisation(db);
  const { role, customerId } = await requireMember(db, id);
  if (
    (choices.mailOnException && role !== 'admin') ||
    (choices.homeSiteId && customerId)
  )
    throw new ProblemError('forbidden');
  await saveMember(db, id, choices);
}
