import { i18n, ProblemError } from '@stowshot/data';

import type { Database } from '../../db/database';
import { asServer } from '../../db/principal';
import { NOW } from '../../db/rows';
import { type OrgDatabase, scopeTo } from '../../db/scope';
import type { Context } from '../../http/handler';
import type { Settings } from '../../settings';
import { countKeysInUse } from '../api-keys/keys';
import { lockOrganisation } from '../organisations/queries';
import { endInvitation } from '../users/invitation-queries';
import { saveMember } from '../users/queries';
import { admitsStrangers, lockFounding } from './strangers';

/**
 * A device that is signed out or revoked still counts while it holds photos, since only an admin can send or save
 * those.
 */
async function hasSharedDevices(db: OrgDatabase): Promise<boolean> {
  const device = await db
    .selectFrom('devices')
    .select('id')
    .where(eb =>
      eb.or([
        eb('status', '=', 'enrolled'),
        eb('status', '=', 'waiting').and('codeExpiresAt', '>', NOW),
        eb('photosHeld', '>', 0),
      ]),
    )
    .executeTakeFirst();
  return device !== undefined;
}

/** Why this member cannot leave, if they cannot. Nobody can open an organisation once its only member has left. */
export async function obstacleToLeaving(
  db: Database,
  settings: Settings,
  { id, orgId }: { id: string; orgId: string },
): Promise<string | undefined> {
  const own = scopeTo(db, asServer(orgId));
  const someoneElse = db
    .selectFrom('members')
    .select('id')
    .where(eb => eb.and({ active: true, isKey: false }))
    .where('id', '<>', id)
    .limit(1);

  if (await someoneElse.where('orgId', '=', orgId).executeTakeFirst())
    return i18n.t(
      'You cannot leave an organisation that has other members. Another admin can remove you.',
    );
  if (
    await own.selectFrom('shipments').select('id').limit(1).executeTakeFirst()
  )
    return i18n.t('You cannot leave an organisation that has shipments');
  if (await hasSharedDevices(own))
    return i18n.t('You cannot leave an organisation that has shared devices');
  if ((await countKeysInUse(own)) > 0)
    return i18n.t('You cannot leave an organisation that has API keys');
  if (await admitsStrangers(db, settings)) return undefined;
  return (await someoneElse.executeTakeFirst())
    ? undefined
    : i18n.t(
        'You cannot leave the only organisation of a server that is by invitation only',
      );
}

export async function leaveOrganisation(
  { db: trx, user, sessionId, input }: Context<'leaveOrganisation'>,
  settings: Settings,
): Promise<void> {
  const { id, orgId } = user;
  // A repeat, whose first reply was lost.
  if (orgId !== input.id) return;
  const db = scopeTo(trx, asServer(orgId));
  await lockOrganisation(db);
  // The locks come before the check, since they wait for whoever is just now joining or creating a shipment.
  await endInvitation(db, { invitedBy: id }, 'withdrawn');
  await trx
    .selectFrom('accounts')
    .innerJoin('members', 'members.id', 'accounts.id')
    .select('accounts.id')
    .where('accounts.id', '=', id)
    .forUpdate()
    .execute();
  await lockFounding(trx);
  const detail = await obstacleToLeaving(trx, settings, { id, orgId });
  if (detail) throw new ProblemError('forbidden', { detail });

  // The database ends every sign-in of a member who goes, so this one is set aside meanwhile.
  const session = await trx
    .deleteFrom('sessions')
    .where('id', '=', sessionId)
    .returningAll()
    .executeTakeFirstOrThrow(() => new ProblemError('not_signed_in'));
  await saveMember(db, id, { active: false });
  await trx.insertInto('sessions').values(session).execute();
}
