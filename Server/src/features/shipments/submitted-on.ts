import { type Expression, expressionBuilder, type SqlBool } from 'kysely';

import { startOfDay, startOfNextDay } from '@stowshot/data';

import { anyOf } from '../../db/rows';
import type { OrgDatabase } from '../../db/scope';
import type { OrgTables } from '../../db/tables';
import { sites } from '../directory/directory';
import { zoneAt } from '../directory/zones';

const eb = expressionBuilder<OrgTables, 'shipments'>();

/** Each shipment is judged by the calendar of its own site. */
export async function wasSubmittedOn(
  db: OrgDatabase,
  day: string,
): Promise<Expression<SqlBool>> {
  const onDayIn = (timeZone: string): Expression<SqlBool> =>
    eb.and([
      eb('submittedAt', '>=', startOfDay(day, timeZone)),
      eb('submittedAt', '<', startOfNextDay(day, timeZone)),
    ]);
  const allSites = await sites.all(db);
  const sitesIn = (zone: string): string[] =>
    allSites.flatMap(({ id, timeZone }) => (timeZone === zone ? id : []));
  return eb.or([
    eb('siteId', 'is', null).and(onDayIn(await zoneAt(db, null))),
    ...[...new Set(allSites.map(site => site.timeZone))].map(zone =>
      eb('siteId', '=', anyOf(sitesIn(zone))).and(onDayIn(zone)),
    ),
  ]);
}
