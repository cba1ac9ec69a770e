import { type RawBuilder, sql } from 'kysely';

import { hasRole, type Stakes, type StorageUse } from '@stowshot/data';

import { notFound, NOW } from '../../db/rows';
import type { OrgDatabase } from '../../db/scope';
import type { MemberContext } from '../../http/handler';
import { findEnding, wasSubmitted } from '../history/queries';
import { findShipments } from '../shipments/queries';
import { findQuotingReports, findTraces, shipmentsIn } from './traces';

// The driver gives a bigint as text. A double is exact up to nine petabytes.
const total = (sum: RawBuilder<unknown>): RawBuilder<number> =>
  sql`coalesce(${sum}, 0)::float8`;

const growthIn = (days: number): RawBuilder<number> =>
  total(
    sql`sum(photo_bytes + report_bytes) filter (where day > (now() at time zone 'UTC')::date - ${days}::integer)`,
  );

export async function readStorage(db: OrgDatabase): Promise<StorageUse> {
  const { month, year, ...sums } = await db
    .selectFrom('storageChanges')
    .select([
      total(sql`sum(photos)`).as('photoCount'),
      total(sql`sum(photo_bytes)`).as('photoBytes'),
      total(sql`sum(report_bytes)`).as('reportBytes'),
      total(sql`sum(unmeasured)`).as('unmeasuredCount'),
      growthIn(30).as('month'),
      growthIn(365).as('year'),
    ])
    .executeTakeFirstOrThrow();
  const refused = await db
    .selectFrom('formerFiles')
    .select(total(sql`count(distinct shipment_id)`).as('refusedCount'))
    .where('state', '=', sql.lit('refused'))
    .executeTakeFirstOrThrow();
  return {
    ...sums,
    ...refused,
    growth: { last30Days: month, last365Days: year },
  };
}

async function readNeighbours(
  db: OrgDatabase,
  id: string,
): Promise<Stakes['neighbours']> {
  const { quotes } = await findTraces(db, id);
  const reports = await findQuotingReports(db, quotes);
  const neighbours = await findShipments(db, shipmentsIn(quotes));
  return neighbours.map(({ id: ownId, reference }) => ({
    reference,
    reportCount: reports.filter(each => each.shipmentId === ownId).length,
  }));
}

/** An admin may also ask about a deleted shipment, since that can be erased. */
export async function readStakes(
  context: MemberContext,
  id: string,
): Promise<Stakes> {
  const { db, user } = context;
  const [shipment] = await findShipments(db, [id]);
  if (!shipment && !(hasRole(user, 'admin') && (await findEnding(context, id))))
    throw notFound();
  const links = await db
    .selectFrom('links')
    .select(total(sql`count(*)`).as('liveLinkCount'))
    .where('shipmentId', '=', id)
    .where('revokedAt', 'is', null)
    .where('expiresAt', '>', NOW)
    .executeTakeFirstOrThrow();
  return {
    wasSubmitted: await wasSubmitted(db, id, shipment?.submittedAt),
    photoCount: shipment?.photoCount ?? 0,
    ...links,
    neighbours: await readNeighbours(db, id),
  };
}
