import type { Database } from '../../db/database';
import { scopeTo } from '../../db/scope';
import { readFacts } from './content';
import { keptTemplate, reportsOfVersion, saveReport } from './queries';
import { versionOf } from './version';

/**
 * Gives a version to each report that is older than versions, and that the migration found unchanged. It must run
 * before the server takes requests, while the shipments are still as those reports show them.
 */
export async function versionOldReports(database: Database): Promise<void> {
  const next = database
    .selectFrom('reportRuns')
    .select(['orgId', 'shipmentId'])
    .where('version', '=', '')
    .limit(1);
  for (let due; (due = await next.executeTakeFirst());) {
    const { orgId, shipmentId } = due;
    const db = scopeTo(database, orgId);
    const facts = await readFacts(db, shipmentId);
    // Read after the facts, so that none is left if another server has finished and takes requests already.
    const reports = await reportsOfVersion(db, { shipmentId, version: '' });
    for (const report of reports) {
      // Reports of that age are silent about a mismatch.
      const version =
        facts.shipment.mismatchCount > 0
          ? null
          : versionOf(facts, keptTemplate(report));
      await saveReport(db, report.id, { version });
    }
  }
}
