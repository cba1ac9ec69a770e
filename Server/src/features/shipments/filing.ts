// An archived customer or site is not offered, but is taken: a device may have chosen it before it was archived.
import {
  fieldProblem,
  type Filing,
  FILING_FIELDS,
  filingChanges,
  type FilingChoices,
  type HistoryAction,
  type ProblemError,
  type Reply,
  type Shipment,
  startingSiteId,
  type ValueChange,
} from '@stowshot/data';

import { anyOf } from '../../db/rows';
import type { OrgDatabase } from '../../db/scope';
import type { Context, MemberContext } from '../../http/handler';
import { NO_SUCH_CHOICE } from '../../http/problems';
import { ifChanged } from '../history/events';
import { recordHistory } from '../history/record';
import { findShipments, lockEvery, markFiled } from './queries';
import { revokeEveryLink } from './revoke-links';

const WHEN_MISSING = {
  customerId: { kind: 'customer', action: 'customer_left_out' },
  siteId: { kind: 'site', action: 'site_left_out' },
} as const;

interface Missing {
  field: keyof Filing;
  id: string;
}

/** The customers and sites that these name. None of them can be deleted until the transaction ends. */
export async function holdChoices(
  db: OrgDatabase,
  filings: readonly Filing[],
): Promise<FilingChoices> {
  const choices: FilingChoices = { customers: [], sites: [] };
  for (const { field, among } of FILING_FIELDS) {
    const ids = filings.flatMap(filing => filing[field] ?? []);
    if (ids.length === 0) continue;
    choices[among] = await db
      .selectFrom(among)
      .select(['id', 'name', 'archived'])
      .where('id', '=', anyOf(ids))
      .forKeyShare()
      .execute();
  }
  return choices;
}

function missingFrom(choices: FilingChoices, wanted: Filing): Missing[] {
  return FILING_FIELDS.flatMap(({ field, among }) => {
    const id = wanted[field];
    const isFound = choices[among].some(choice => choice.id === id);
    return id && !isFound ? { field, id } : [];
  });
}

function refusalOf({ field }: Missing): ProblemError {
  return fieldProblem(field, NO_SUCH_CHOICE[field](), 'not_found');
}

/**
 * As `holdChoices`, for shipments that are about to be filed like this. It refuses a customer or site that does not
 * exist.
 */
export async function requireChoices(
  db: OrgDatabase,
  shipments: readonly Filing[],
  wanted: Filing,
): Promise<FilingChoices> {
  const choices = await holdChoices(db, [...shipments, wanted]);
  const [missing] = missingFrom(choices, wanted);
  if (missing) throw refusalOf(missing);
  return choices;
}

async function wasDeleted(
  db: OrgDatabase,
  { field, id }: Missing,
): Promise<boolean> {
  const tombstone = await db
    .selectFrom('changes')
    .select('id')
    .where('kind', '=', WHEN_MISSING[field].kind)
    .where('id', '=', id)
    .executeTakeFirst();
  return !!tombstone;
}

/**
 * Where a new shipment starts. A customer or site that went while the creation waited on a device is left out, and
 * History says so, since a refusal would hold up all of the shipment's photos.
 */
export async function startingFiling(
  { db, user }: MemberContext,
  { customerId, siteId }: Filing,
): Promise<{
  filing: Filing;
  changes: ValueChange[];
  leftOut: HistoryAction[];
}> {
  const isAtHome = siteId === undefined;
  const filing = { customerId, siteId: isAtHome ? user.homeSiteId : siteId };
  const choices = await holdChoices(db, [filing]);
  if (isAtHome) filing.siteId = startingSiteId(user, choices.sites);

  const leftOut: HistoryAction[] = [];
  for (const missing of missingFrom(choices, filing)) {
    // A restore from a backup leaves no record of a deletion, so work that has waited on a device (`doneAt`) is taken
    // without one.
    if (!user.doneAt && !(await wasDeleted(db, missing)))
      throw refusalOf(missing);
    filing[missing.field] = null;
    leftOut.push(WHEN_MISSING[missing.field].action);
  }
  return { filing, changes: filingChanges({}, filing, choices), leftOut };
}

/**
 * For locked shipments, as they were before they got this customer. Every link goes, since nothing tells which of them
 * the former customer holds.
 */
export async function revokeFormerCustomersLinks(
  context: MemberContext,
  shipments: readonly Shipment[],
  { customerId }: Filing,
): Promise<void> {
  const left = shipments.filter(
    ({ customerId: former }) =>
      former && customerId !== undefined && customerId !== former,
  );
  await revokeEveryLink(
    context,
    left.map(({ id }) => id),
  );
}

export async function fileLocked(
  context: MemberContext,
  shipments: readonly Shipment[],
  wanted: Filing,
): Promise<void> {
  const choices = await requireChoices(context.db, shipments, wanted);
  const events = shipments.flatMap(shipment =>
    ifChanged({
      shipmentId: shipment.id,
      action: 'shipment_filed',
      changes: filingChanges(shipment, wanted, choices),
    }),
  );
  const changedIds = events.map(({ shipmentId }) => shipmentId);
  await markFiled(context.db, changedIds, wanted);
  await recordHistory(context, events);
  await revokeFormerCustomersLinks(context, shipments, wanted);
}

/** All or none. */
export async function fileShipments(
  context: Context<'fileShipments'>,
): Promise<Reply<'fileShipments'>> {
  const { ids, ...wanted } = context.input;
  await fileLocked(context, await lockEvery(context.db, ids), wanted);
  return { items: await findShipments(context.db, ids) };
}
