// Reports as a reader gets them. The scoped database handle finds those in reach. SQL cannot tell which are out of
// date, so those are hidden from a customer here.

import type { Page, ParsedInput, ReportRun } from '@stowshot/data';

import { maySeeThePast } from '../../db/principal';
import { notFound } from '../../db/rows';
import { type Scoped, widened } from '../../db/scope';
import { judge } from './judge';
import {
  findStoredReports,
  listStoredReports,
  requireStoredReport,
  type StoredReport,
} from './queries';

async function shownTo(
  reader: Scoped,
  stored: readonly StoredReport[],
): Promise<ReportRun[]> {
  const reports = await judge(widened(reader), stored);
  return reports.filter(
    ({ outdated }) => !outdated || maySeeThePast(reader.principal),
  );
}

/** After a new logo, thousands are out of date and not yet known to be. One request reads only so many pages of them. */
const MOST_EMPTY_PAGES = 4;

export async function listShownReports(
  reader: Scoped,
  request: ParsedInput<'listReports'>,
): Promise<Page<ReportRun>> {
  // One shipment's few are all judged again, since a change may have been undone.
  const skipsOutdated = !maySeeThePast(reader.principal) && !request.shipmentId;
  let { cursor } = request;
  for (let pages = 1; ; pages++) {
    const { items: stored, nextCursor } = await listStoredReports(
      reader.db,
      { ...request, cursor },
      { skipsOutdated },
    );
    const items = await shownTo(reader, stored);
    if (items.length > 0 || !nextCursor || pages === MOST_EMPTY_PAGES)
      return { items, nextCursor };
    cursor = nextCursor;
  }
}

export async function findShownReports(
  reader: Scoped,
  ids: readonly string[],
): Promise<ReportRun[]> {
  return shownTo(reader, await findStoredReports(reader.db, ids));
}

export async function requireShownReport(
  reader: Scoped,
  id: string,
): Promise<ReportRun> {
  const [report] = await findShownReports(reader, [id]);
  if (!report) throw notFound();
  return report;
}

/** Members may download a report that is out of date, so only for others is it judged first. */
export function requireShownPdf(
  reader: Scoped,
  id: string,
): Promise<Pick<ReportRun, 'pdfPath' | 'fileName'>> {
  return maySeeThePast(reader.principal)
    ? requireStoredReport(reader.db, id)
    : requireShownReport(reader, id);
}
