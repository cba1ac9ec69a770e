// The report that a link offers: its shipment as it is now, in the link's own layout.

import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';

import {
  reportFileName,
  type ReportRun,
  type ReportTemplate,
  type SharedShipment,
  zoneOf,
} from '@stowshot/data';

import { withLease } from '../../db/lease';
import { notFound } from '../../db/rows';
import type { OrgDatabase } from '../../db/scope';
import { awaitedBy, type Turn } from '../../jobs/turns';
import { inLanguageOf } from '../../language';
import type { Services } from '../../services';
import { type Facts, readFacts } from '../reports/content';
import { currentReports } from '../reports/judge';
import { keptTemplate } from '../reports/queries';
import { storePdf } from '../reports/store-pdf';
import { layoutOf, versionOf } from '../reports/version';
import { findLinkPdfs, replaceLinkPdf } from './pdf-queries';
import type { StoredLink } from './queries';

type Pdf = Pick<
  ReportRun,
  'pdfPath' | 'fileName' | 'generatedAt' | 'pageCount' | 'sizeBytes'
>;

interface Edition {
  facts: Facts;
  /** The shipment has another customer than when the link was made, and `facts` leaves that one out. */
  hidesCustomer: boolean;
  version: string;
  /**
   * The PDFs of this version. The link's own come first, then the oldest, so a new report does not change which is
   * served.
   */
  pdfs: Pdf[];
}

const RETRY_LEASE_MS = 250;
/**
 * A PDF is printed again if its shipment changed meanwhile. After so many tries the visitor gets the last one, rather
 * than wait for ever.
 */
const MOST_TRIES = 3;

/**
 * What the link's report would say now, and the stored PDFs that say it. A member's report serves too, if it has the
 * same layout and version.
 */
async function readEdition(
  db: OrgDatabase,
  link: StoredLink,
): Promise<Edition> {
  const { shipmentId } = link;
  const template = keptTemplate(link);
  const all = await readFacts(db, shipmentId, template);
  const hidesCustomer =
    !!all.customer && all.shipment.customerId !== link.customerId;
  const facts = hidesCustomer ? { ...all, customer: null } : all;
  const version = versionOf(facts, template);
  const reports = await currentReports(db, facts, version);
  const pdfs = [
    ...(await findLinkPdfs(db, { shipmentId, version })),
    ...reports.map(report => ({
      ...report,
      fileName: report.sharedName ?? report.fileName,
    })),
  ];
  return { facts, hidesCustomer, version, pdfs };
}

/** A link that awaits a template cannot print, but can still serve an old report whose template was deleted. */
const mayHaveReport = (link: StoredLink): boolean =>
  link.template !== null || link.awaitsTemplate;

function fileNameOf(
  { facts, version }: Edition,
  template: ReportTemplate,
  generatedAt: string,
): string {
  const { reference } = facts.shipment;
  return inLanguageOf(template, () =>
    reportFileName({
      timeZone: zoneOf(facts),
      id: version,
      reference,
      generatedAt,
    }),
  );
}

/** What the link's page says of its report. It prints nothing. */
export async function describeReport(
  db: OrgDatabase,
  link: StoredLink,
): Promise<Omit<NonNullable<SharedShipment['report']>, 'pdfUrl'> | null> {
  if (!mayHaveReport(link)) return null;
  const edition = await readEdition(db, link);
  const [pdf] = edition.pdfs;
  if (pdf) return { ...pdf, ready: true };
  const template = keptTemplate(link);
  if (!template) return null;
  const generatedAt = new Date().toISOString();
  const fileName = fileNameOf(edition, template, generatedAt);
  return { ready: false, fileName, generatedAt, pageCount: 0, sizeBytes: 0 };
}

/** Gives a function that finds a link's current PDF, and waits for it to be made if need be. */
export function createPdfSupply({
  limits,
  ...printing
}: Pick<Services, 'files' | 'printer' | 'limits'>): (
  db: OrgDatabase,
  link: StoredLink,
  signal: AbortSignal,
) => Promise<Pdf> {
  /** A restore may have brought back a record without its file. */
  async function findStored({ pdfs }: Edition): Promise<Pdf | undefined> {
    for (const pdf of pdfs)
      if (await printing.files.has(pdf.pdfPath)) return pdf;
    return undefined;
  }

  async function print(
    db: OrgDatabase,
    edition: Edition,
    template: ReportTemplate,
    turn: Turn,
  ): Promise<Pdf> {
    const { facts, hidesCustomer, version } = edition;
    // A PDF that hides the customer is stored apart. Otherwise two links of one shipment would keep replacing each
    // other's PDF.
    const layout = layoutOf(template) + (hidesCustomer ? ' unnamed' : '');
    const place = { shipmentId: facts.shipment.id, layout };
    const content = { ...facts, id: randomUUID(), template, generatedBy: null };
    await limits.attempt('linkPdf', { account: version }, () =>
      storePdf(db, { ...printing, turn }, content, (trx, pdf) => {
        const fileName = fileNameOf(edition, template, pdf.generatedAt);
        return replaceLinkPdf(trx, { ...pdf, ...place, version, fileName });
      }),
    );
    const [pdf] = await findLinkPdfs(db, place);
    if (!pdf) throw notFound();
    return pdf;
  }

  /** Whichever server gets the lease first prints, and the others then find its PDF. */
  async function printOnce(
    db: OrgDatabase,
    link: StoredLink,
    template: ReportTemplate,
    turn: Turn,
  ): Promise<Pdf> {
    // eslint-disable-next-line lingui/no-unlocalized-strings -- a key
    const lease = `link PDF ${link.shipmentId} ${layoutOf(template)}`;
    for (;;) {
      const pdf = await withLease(db, lease, async () => {
        const edition = await readEdition(db, link);
        return (
          (await findStored(edition)) ?? print(db, edition, template, turn)
        );
      });
      if (pdf) return pdf;
      await setTimeout(RETRY_LEASE_MS);
      turn.signal.throwIfAborted();
    }
  }

  return async (db, link, signal) => {
    if (!mayHaveReport(link)) throw notFound();
    const template = keptTemplate(link);
    for (let tries = 1; ; tries++) {
      const edition = await readEdition(db, link);
      const stored = await findStored(edition);
      if (stored) return stored;
      if (!template) throw notFound();

      const printed = await printing.printer.inTurn(
        awaitedBy(link.orgId, signal),
        turn => printOnce(db, link, template, turn),
        edition.version,
      );
      if (tries === MOST_TRIES) return printed;
    }
  };
}
