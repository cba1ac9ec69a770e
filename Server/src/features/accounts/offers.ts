import type { JoinOptions, Role } from '@stowshot/data';

import type { Database } from '../../db/database';
import { NOW } from '../../db/rows';

/** An open invitation, as the invited person sees it. */
type Offer = JoinOptions['invitations'][number] & {
  invitationId: string;
  email: string;
  role: Role;
  expiresAt: string;
};

export type OfferMatch =
  { 'i.email': string } | { 'i.orgId': string; 'i.id': string };

/** Newest first, and expired ones included. */
export function findOffers(db: Database, match: OfferMatch): Promise<Offer[]> {
  return db
    .selectFrom('invitations as i')
    .innerJoin('organisations', 'organisations.id', 'i.orgId')
    .innerJoin('accounts', 'accounts.id', 'i.invitedBy')
    .select(eb => [
      'i.orgId',
      'i.id as invitationId',
      'i.email',
      'i.role',
      'i.expiresAt',
      eb('i.expiresAt', '<=', NOW).$castTo<boolean>().as('expired'),
      'organisations.name as organisationName',
      'accounts.displayName as inviterName',
    ])
    .where(eb => eb.and(match))
    .where('i.status', '=', 'open')
    .orderBy('i.createdAt', 'desc')
    .execute();
}
