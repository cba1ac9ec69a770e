// Whoever has seen a first PIN can choose its owner's PIN. That cannot be prevented, so it is kept on record.
import type { Insertable } from 'kysely';

import { nameInHistory, type PinEvent } from '@stowshot/data';

import type { OrgDatabase } from '../../db/scope';
import type { OrgTables } from '../../db/tables';
import type { Context } from '../../http/handler';
import { findMembers, requireMember } from '../users/queries';

/** An admin who gets or prints the same first PIN again is not recorded again. */
export async function recordPinEvents(
  db: OrgDatabase,
  events: Insertable<OrgTables['pinEvents']>[],
): Promise<void> {
  if (events.length === 0) return;
  await db
    .insertInto('pinEvents')
    .values(events)
    .onConflict(conflict => conflict.doNothing())
    .execute();
}

export async function listPinEvents({
  db,
  user,
  input,
}: Context<'listPinEvents'>): Promise<PinEvent[]> {
  await requireMember(db, input.id);
  const events = await db
    .selectFrom('pinEvents')
    .select(['kind', 'at', 'adminId', 'deviceName'])
    .where('memberId', '=', input.id)
    .orderBy('position', 'desc')
    .execute();
  const admins = await findMembers(
    db,
    events.flatMap(({ adminId }) => adminId ?? []),
  );
  return events.map(({ adminId, ...event }) => {
    const admin = admins.find(({ id }) => id === adminId);
    return { ...event, byName: admin ? nameInHistory(admin, user) : null };
  });
}
