import {
  type Invitation,
  invitationSchema,
  type MailOutcome,
  type Page,
  type Place,
  type Role,
} from '@stowshot/data';

import { type PageRequest, readPage } from '../../db/paging';
import { notFound, secondsFromNow } from '../../db/rows';
import type { OrgDatabase } from '../../db/scope';
import { QUEUED } from '../../mail/deliver';
import { DAY } from '../../utils/seconds';

export const INVITATION_DAYS = 7;

const COLUMNS = invitationSchema.keyof().options;
const expiresAt = secondsFromNow(INVITATION_DAYS * DAY);

/** Expired ones included, so that an admin can send them again. */
function selectOpen(db: OrgDatabase) {
  return db
    .selectFrom('invitations')
    .select(COLUMNS)
    .where('status', '=', 'open');
}

export function listInvitations(
  db: OrgDatabase,
  page: PageRequest,
): Promise<Page<Invitation>> {
  return readPage(selectOpen(db), 'createdAt', page);
}

export function findOpenInvitation(
  db: OrgDatabase,
  id: string,
): Promise<Invitation | undefined> {
  return selectOpen(db).where('id', '=', id).executeTakeFirst();
}

export function findLastInvitation(
  db: OrgDatabase,
  match:
    | { email: string; status: 'open' | 'withdrawn' }
    | { id: string; status: 'accepted' },
): Promise<Invitation | undefined> {
  return db
    .selectFrom('invitations')
    .select(COLUMNS)
    .where(eb => eb.and(match))
    .orderBy('createdAt', 'desc')
    .executeTakeFirst();
}

/** Undefined if the id has been used before. */
export function insertInvitation(
  db: OrgDatabase,
  fields: Pick<Invitation, 'id' | 'email'> &
    Place & { role: Role; invitedBy: string },
): Promise<Invitation | undefined> {
  return db
    .insertInto('invitations')
    .values({ ...fields, ...QUEUED, expiresAt })
    .onConflict(conflict => conflict.doNothing())
    .returning(COLUMNS)
    .executeTakeFirst();
}

async function revokeCodesOf(db: OrgDatabase, id: string): Promise<void> {
  await db.deleteFrom('mailedCodes').where('invitationId', '=', id).execute();
}

export async function renewInvitation(
  db: OrgDatabase,
  id: string,
  fields: Pick<Invitation, 'email'> & Place & { invitedBy: string },
): Promise<Invitation> {
  await revokeCodesOf(db, id);
  return db
    .updateTable('invitations')
    .set({ ...QUEUED, ...fields, expiresAt })
    .where('id', '=', id)
    .where('status', '=', 'open')
    .returning(COLUMNS)
    .executeTakeFirstOrThrow(notFound);
}

/** Does nothing if the address has been corrected meanwhile. */
export async function noteInvitationMail(
  db: OrgDatabase,
  match: Pick<Invitation, 'id' | 'email'>,
  outcome: MailOutcome,
): Promise<void> {
  await db
    .updateTable('invitations')
    .set(outcome)
    .where(eb => eb.and(match))
    .execute();
}

/** Ends all that match and returns one, or undefined if none was open. */
export async function endInvitation(
  db: OrgDatabase,
  match:
    Pick<Invitation, 'id'> | Pick<Invitation, 'email'> | { invitedBy: string },
  status: 'accepted' | 'withdrawn',
): Promise<Invitation | undefined> {
  const ended = await db
    .updateTable('invitations')
    .set({ status })
    .where(eb => eb.and({ ...match, status: 'open' }))
    .returning(COLUMNS)
    .execute();
  // An accepted invitation keeps its codes, so that its link can say that it has been accepted.
  if (status === 'withdrawn')
    for (const { id } of ended) await revokeCodesOf(db, id);
  return ended[0];
}
