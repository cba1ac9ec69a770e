// Reports as the API gives them, each with today's answer to whether it is out of date.

import {
  type ReportRun,
  reportRunSchema,
  type ReportTemplate,
  type Shipment,
  urlOf,
} from '@stowshot/data';

import { atOneMoment } from '../../db/one-moment';
import { notFound } from '../../db/rows';
import type { OrgDatabase } from '../../db/scope';
import { readFilings } from '../directory/filings';
import { evidenceOfEach } from '../evidence/queries';
import { revisionOfSteps } from '../masters/step-queries';
import { findShipments } from '../shipments/queries';
import { findTemplates } from '../templates/queries';
import { type CommonFacts, type Facts, readCommonFacts } from './content';
import {
  findStoredReports,
  keptTemplate,
  reportsOfVersion,
  saveVerdicts,
  type StoredReport,
  type Verdict,
} from './queries';
import { digest, printedNameOf, versionOf } from './version';

function isCurrent(
  { version, printedName, generatedBy }: StoredReport,
  facts: Facts,
  currentVersion: string,
): boolean {
  return (
    version === currentVersion &&
    (printedName === null || printedName === printedNameOf(facts, generatedBy))
  );
}

/** The shipment's reports that show this version of it, oldest first. */
export async function currentReports(
  db: OrgDatabase,
  facts: Facts,
  version: string,
): Promise<StoredReport[]> {
  const shipmentId = facts.shipment.id;
  const reports = await reportsOfVersion(db, { shipmentId, version });
  return reports.filter(report => isCurrent(report, facts, version));
}

/** Gives a function whose answer changes with all that a report on one of these shipments prints. It reads no photos. */
export async function readFingerprints(
  db: OrgDatabase,
  common: CommonFacts,
  shipments: readonly Shipment[],
): Promise<(shipmentId: string, template: ReportTemplate | null) => string> {
  const backdrop = digest([common, await revisionOfSteps(db)]);
  const filingOf = await readFilings(db, shipments);
  return (shipmentId, template) => {
    const shipment = shipments.find(({ id }) => id === shipmentId);
    const filed = shipment && { ...shipment, ...filingOf(shipment) };
    return digest([backdrop, filed, template]);
  };
}

/**
 * New verdicts, by report id. A stored one stands until the shipment, its customer or site, the template or something
 * that all reports draw on has changed. So a list seldom has to read any photos.
 */
async function judgeAgain(
  db: OrgDatabase,
  reports: readonly StoredReport[],
): Promise<Record<string, Verdict>> {
  const common = await readCommonFacts(db);
  const templates = await findTemplates(
    db,
    reports.map(report => report.templateId),
  );
  const shipments = await findShipments(
    db,
    reports.map(report => report.shipmentId),
  );
  const fingerprintOf = await readFingerprints(db, common, shipments);

  const due = reports.flatMap(report => {
    const template =
      templates.find(({ id }) => id === report.templateId) ??
      keptTemplate(report);
    const judgedOn = fingerprintOf(report.shipmentId, template);
    return judgedOn === report.judgedOn ? [] : { report, template, judgedOn };
  });
  const dueFor = ({ id }: Shipment): typeof due =>
    due.filter(({ report }) => report.shipmentId === id);

  const verdicts: Record<string, Verdict> = {};
  const changed = shipments.filter(shipment => dueFor(shipment).length > 0);
  const columns = due.flatMap(({ template }) => template?.columns ?? []);
  for await (const evidence of evidenceOfEach(db, changed, columns)) {
    const facts = { ...common, ...evidence };
    for (const { report, template, judgedOn } of dueFor(facts.shipment)) {
      const outdated = !isCurrent(report, facts, versionOf(facts, template));
      verdicts[report.id] = { outdated, judgedOn };
    }
  }
  return verdicts;
}

/** `db` must reach the whole organisation, as it did when the reports were printed. */
export async function judge(
  db: OrgDatabase,
  reports: readonly StoredReport[],
): Promise<ReportRun[]> {
  if (reports.length === 0) return [];
  const verdicts = await atOneMoment(db, trx => judgeAgain(trx, reports));
  if (Object.keys(verdicts).length > 0) await saveVerdicts(db, verdicts);
  // Parsing drops the columns that only the server may see.
  return reports.map(report =>
    reportRunSchema.parse({
      ...report,
      ...verdicts[report.id],
      pdfUrl: urlOf('getReportPdf', { id: report.id }),
    } satisfies ReportRun),
  );
}

export async function findReports(
  db: OrgDatabase,
  ids: readonly string[],
): Promise<ReportRun[]> {
  return judge(db, await findStoredReports(db, ids));
}

export async function requireReport(
  db: OrgDatabase,
  id: string,
): Promise<ReportRun> {
  const [report] = await findReports(db, [id]);
  if (!report) throw notFound();
  return report;
}
