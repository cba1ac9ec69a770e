import { ProblemError } from '@stowshot/data';

import type { OrgDatabase } from '../../db/scope';
import type { Member, MemberContext } from '../../http/handler';
import { zoneAt } from '../directory/zones';
import { requireAuthor } from '../users/delegation';
import { requireMember } from '../users/queries';
import { mayWork } from './roster';

/** Whoever they are elsewhere, on a shared device they have its rights, and its site if it has one. */
async function requireWorker(
  db: OrgDatabase,
  device: Member,
  memberId: string,
): Promise<Member> {
  await db
    .selectFrom('deviceWorkers')
    .select('memberId')
    .where(eb => eb.and({ memberId, deviceId: device.id, hasUnlocked: true }))
    .executeTakeFirstOrThrow(() => new ProblemError('worker_unknown'));
  const worker = await requireMember(db, memberId);
  if (!mayWork(worker, await zoneAt(db, device.homeSiteId)))
    throw new ProblemError('worker_left');
  const { orgId, role } = device;
  const homeSiteId = device.homeSiteId ?? worker.homeSiteId;
  return { ...worker, orgId, role, homeSiteId, onDevice: device };
}

/** Whose work a request is. It is never a shared device's own, but that of someone who has unlocked it. */
export async function requireDoer(
  context: MemberContext,
  namedId = context.user.id,
): Promise<Member> {
  const { db, user } = context;
  if (user.isDevice) return requireWorker(db, user, namedId);
  if (user.onDevice && namedId !== user.id)
    return requireWorker(db, user.onDevice, namedId);
  return requireAuthor(context, namedId);
}
