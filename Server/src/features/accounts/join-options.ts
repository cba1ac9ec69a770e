import type { JoinOptions, User } from '@stowshot/data';

import type { Database } from '../../db/database';
import type { Settings } from '../../settings';
import { obstacleToLeaving } from './leaving';
import { findOffers } from './offers';
import { admitsStrangers } from './strangers';

function findRemovals(
  db: Database,
  accountId: string,
): Promise<JoinOptions['removedFrom']> {
  return (
    db
      .selectFrom('members as former')
      .innerJoin('organisations', 'organisations.id', 'former.orgId')
      .select(['organisations.id', 'organisations.name'])
      .where('former.id', '=', accountId)
      .where('former.active', '=', false)
      // Only the last member can leave an organisation, so someone was removed only if it still has members.
      .where(eb =>
        eb.exists(
          eb
            .selectFrom('members')
            .select('members.id')
            .whereRef('members.orgId', '=', 'former.orgId')
            .where('members.active', '=', true)
            .where('members.isKey', '=', false),
        ),
      )
      .orderBy('former.createdAt', 'desc')
      .execute()
  );
}

export async function joinOptionsOf(
  db: Database,
  settings: Settings,
  { id, orgId, email }: User,
): Promise<JoinOptions> {
  if (orgId) {
    const mayLeave = !(await obstacleToLeaving(db, settings, { id, orgId }));
    return { invitations: [], removedFrom: [], mayFound: false, mayLeave };
  }
  const offers = await findOffers(db, { 'i.email': email });
  return {
    invitations: offers.map(
      ({ invitationId, email, expiresAt, ...shown }) => shown,
    ),
    removedFrom: await findRemovals(db, id),
    mayFound: await admitsStrangers(db, settings),
    mayLeave: false,
  };
}
