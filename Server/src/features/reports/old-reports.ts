import type { Database } from '../../db/database';
import { atOneMoment } from '../../db/one-moment';
import { asServer } from '../../db/principal';
import { type OrgDatabase, scopeTo } from '../../db/scope';
import { evidenceOfEach } from '../evidence/queries';
import { findShipments } from '../shipments/queries';
import { readCommonFacts } from './content';
import { keptTemplate, saveVersions } from './queries';
import { versionOf } from './version';

const REPORTS_AT_ONCE = 200;

/** By report id. */
async function nextVersions(
  db: OrgDatabase,
): Promise<Record<string, string | null>> {
  const reports = await db
    .selectFrom('reportRuns')
    .select(['id', 'shipmentId', 'template'])
    .where('version', '=', '')
    .orderBy('shipmentId')
    .limit(REPORTS_AT_ONCE)
    .execute();
  const common = await readCommonFacts(db);
  const shipments = await findShipments(
    db,
    reports.map(report => report.shipmentId),
  );
  const columns = reports.flatMap(each => keptTemplate(each)?.columns ?? []);

  const versions: Record<string, string | null> = {};
  for await (const evidence of evidenceOfEach(db, shipments, columns)) {
    const { id, mismatchCount } = evidence.shipment;
    for (const report of reports.filter(
      ({ shipmentId }) => shipmentId === id,
    )) {
      // Reports from before versions print no mismatches, so one whose shipment has any is out of date.
      versions[report.id] =
        mismatchCount > 0
          ? null
          : versionOf({ ...common, ...evidence }, keptTemplate(report));
    }
  }
  return versions;
}

/**
 * Gives a version to each report that is older than versions, and that the migration found unchanged. It must run
 * before the server takes requests, while the shipments are still as those reports show them.
 */
export async function versionOldReports(database: Database): Promise<void> {
  const next = database
    .selectFrom('reportRuns')
    .select('orgId')
    .where('version', '=', '')
    .orderBy('orgId')
    .limit(1);
  for (let due; (due = await next.executeTakeFirst());) {
    const db = scopeTo(database, asServer(due.orgId));
    // At a moment when a report still awaits its version, no other server takes requests either.
    await saveVersions(db, await atOneMoment(db, nextVersions));
  }
}
