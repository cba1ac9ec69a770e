// A shared device has a session like a person's, but no account and no membership.
import { ProblemError, type User } from '@stowshot/data';

import type { Database } from '../../db/database';
import { anyOf, NOW } from '../../db/rows';

export interface LiveSession {
  user: User;
  generation: number;
  confirmedAt: string | null;
}

const AS_A_USER = {
  isDevice: true,
  email: '',
  role: 'operator',
  active: true,
  customerId: null,
  mailOnException: false,
  lastDay: null,
  language: null,
  pinState: 'none',
} satisfies Partial<User>;

/** Those of these sessions that are live and a device's, by their ids. */
export async function findDeviceSessions(
  db: Database,
  sessionIds: readonly string[],
): Promise<Map<string, LiveSession>> {
  if (sessionIds.length === 0) return new Map();
  const rows = await db
    .selectFrom('sessions')
    .innerJoin('devices', 'devices.sessionId', 'sessions.id')
    .select(['sessions.id as sessionId', 'generation', 'confirmedAt'])
    .select([
      'devices.id',
      'orgId',
      'name as displayName',
      'siteId as homeSiteId',
    ])
    .where('sessions.id', '=', anyOf(sessionIds))
    .where('expiresAt', '>', NOW)
    .execute();
  return new Map(
    rows.map(({ sessionId, generation, confirmedAt, ...device }) => [
      sessionId,
      { generation, confirmedAt, user: { ...device, ...AS_A_USER } },
    ]),
  );
}

/** A device's row outlives its session, so this holds for every device that was ever enrolled in this database. */
export async function wasDeviceSession(
  db: Database,
  sessionId: string,
): Promise<boolean> {
  const device = await db
    .selectFrom('devices')
    .select('id')
    .where('sessionId', '=', sessionId)
    .executeTakeFirst();
  return !!device;
}

/** The refusal for a genuine token whose session has ended. */
export async function endedSession(
  db: Database,
  sessionId: string,
): Promise<ProblemError> {
  const revoked = await db
    .selectFrom('devices')
    .select('id')
    .where(eb => eb.and({ sessionId, status: 'revoked' }))
    .executeTakeFirst();
  return new ProblemError(revoked ? 'device_revoked' : 'not_signed_in');
}
