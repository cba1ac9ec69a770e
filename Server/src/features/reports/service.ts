import { randomUUID } from 'node:crypto';

import {
  i18n,
  ProblemError,
  reportFileName,
  type ReportRun,
  type ReportTemplate,
  zoneOf,
} from '@stowshot/data';

import { notFound } from '../../db/rows';
import type { OrgDatabase } from '../../db/scope';
import type { Context, MemberContext } from '../../http/handler';
import type { Asker } from '../../jobs/turns';
import { inLanguageOf } from '../../language';
import { followReport } from '../events/consequences';
import { recordHistory } from '../history/record';
import { requireShipment } from '../shipments/queries';
import { findTemplates, requireTemplate } from '../templates/queries';
import { type Facts, readCommonFacts, readFacts } from './content';
import {
  currentReports,
  findReports,
  readFingerprints,
  requireReport,
} from './judge';
import {
  eraseRenewals,
  insertReport,
  keptTemplate,
  requireStoredReport,
} from './queries';
import { type Printing, type PrintingTurn, storePdf } from './store-pdf';
import { printedNameOf, versionOf } from './version';

/** Unless a colleague requested it, a report is listed under the submitter, and its PDF names nobody. */
type Cause = 'request' | 'customer' | 'submit' | 'latePhotos';

interface Order {
  id: string;
  facts: Facts;
  template: ReportTemplate;
  cause: Cause;
}

/** A background job cannot hang up, and so has no abort signal. */
type Orderer = MemberContext & { signal?: AbortSignal };

function askerOf({ user, signal }: Orderer, cause: Cause): Asker {
  const isAwaited = cause === 'request' || cause === 'customer';
  const urgency = isAwaited ? 'awaited' : 'background';
  return { orgId: user.orgId, urgency, signal };
}

/**
 * Identical orders share one print job. This key changes with all that a report prints, so nobody joins a job that
 * began before their last change.
 */
async function keyOfOrder(
  db: OrgDatabase,
  shipmentId: string,
  template: ReportTemplate,
): Promise<string> {
  const shipment = await requireShipment(db, shipmentId);
  const common = await readCommonFacts(db);
  const fingerprintOf = await readFingerprints(db, common, [shipment]);
  return fingerprintOf(shipmentId, template);
}

async function makeReport(
  { db, user }: MemberContext,
  services: PrintingTurn,
  { id, facts, template, cause }: Order,
): Promise<ReportRun> {
  const { reference, status } = facts.shipment;
  if (cause === 'customer' && status === 'draft') throw notFound();
  // The job is tried again, and then finds nothing to do.
  if (cause !== 'request' && status === 'draft')
    throw new Error('The shipment was reopened while its report waited');
  const generatedBy = cause === 'request' ? user.id : null;
  const renewal = cause === 'latePhotos';
  const content = { ...facts, id, template, generatedBy };

  await storePdf(db, services, content, async (trx, pdf, locked) => {
    const naming = { ...pdf, timeZone: zoneOf(facts), reference };
    if (renewal) await eraseRenewals(trx, pdf.shipmentId);
    const report = {
      ...pdf,
      templateId: template.id,
      templateName: template.name,
      template,
      shipmentReference: reference,
      generatedBy: user.id,
      printedName: generatedBy && printedNameOf(facts, generatedBy),
      automatic: !generatedBy,
      forCustomer: cause === 'customer',
      renewal,
      ...inLanguageOf(template, () => ({
        fileName: reportFileName(naming, template.name),
        sharedName: reportFileName(naming),
      })),
      photoIds: facts.photos.map(photo => photo.id),
      version: versionOf(facts, template),
      outdated: false,
    };
    if (!(await insertReport(trx, report))) return;
    await followReport(trx, locked, report);
    // History tells what people did, and neither a renewal nor a customer's copy is the submitter's deed.
    if (renewal || cause === 'customer') return;
    await recordHistory({ db: trx, user }, [
      {
        shipmentId: pdf.shipmentId,
        action: 'report_generated',
        subject: template.name,
      },
    ]);
  });
  return requireReport(db, id);
}

export async function generateReport(
  context: Orderer & Pick<Context<'generateReport'>, 'input'>,
  services: Printing,
  cause: Cause = 'request',
): Promise<ReportRun> {
  const { db, input } = context;
  const { id = randomUUID() } = input;
  const [repeated] = await findReports(db, [id]);
  if (repeated) return repeated;

  const template = await requireTemplate(db, input.templateId);
  const key = await keyOfOrder(db, input.shipmentId, template);
  return services.printer.inTurn(
    askerOf(context, cause),
    async turn => {
      const facts = await readFacts(db, input.shipmentId, template);
      return makeReport(
        context,
        { ...services, turn },
        { id, facts, template, cause },
      );
    },
    input.id ?? `${key} ${context.user.id}`,
  );
}

/** The template's report on the shipment as it is now. It is made only if there is none yet. */
export async function ensureCurrentReport(
  context: Orderer,
  services: Printing,
  {
    shipmentId,
    template,
    cause,
  }: Pick<Order, 'template' | 'cause'> & { shipmentId: string },
): Promise<ReportRun> {
  const { db } = context;
  const key = await keyOfOrder(db, shipmentId, template);
  return services.printer.inTurn(
    askerOf(context, cause),
    async turn => {
      const facts = await readFacts(db, shipmentId, template);
      const current = await currentReports(
        db,
        facts,
        versionOf(facts, template),
      );
      const found = current.find(
        ({ templateId }) => templateId === template.id,
      );
      return found
        ? requireReport(db, found.id)
        : makeReport(
            context,
            { ...services, turn },
            {
              id: randomUUID(),
              facts,
              template,
              cause,
            },
          );
    },
    key,
  );
}

export async function updateReport(
  context: Context<'updateReport'>,
  services: Printing,
): Promise<ReportRun> {
  const report = await requireStoredReport(context.db, context.input.id);
  const [template = keptTemplate(report)] = await findTemplates(context.db, [
    report.templateId,
  ]);
  if (!template) {
    throw new ProblemError('not_found', {
      detail: i18n.t(
        'Its template has been deleted. Generate a report from another.',
      ),
    });
  }
  const { shipmentId } = report;
  return ensureCurrentReport(context, services, {
    shipmentId,
    template,
    cause: 'request',
  });
}
