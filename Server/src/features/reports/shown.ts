// Reports as a reader gets them. Their handle finds those in reach, and only here is it known which are current.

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

/** A page may be short, but is empty only at the end. */
export async function listShownReports(
  reader: Scoped,
  request: ParsedInput<'listReports'>,
): Promise<Page<ReportRun>> {
  const { items: stored, nextCursor } = await listStoredReports(
    reader.db,
    request,
  );
  const items = await shownTo(reader, stored);
  return items.length === 0 && nextCursor
    ? listShownReports(reader, { ...request, cursor: nextCursor })
    : { items, nextCursor };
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

/** Spares the verdict where it decides nothing. */
export function requireShownPdf(
  reader: Scoped,
  id: string,
): Promise<Pick<ReportRun, 'pdfPath' | 'fileName'>> {
  return maySeeThePast(reader.principal)
    ? requireStoredReport(reader.db, id)
    : requireShownReport(reader, id);
}
