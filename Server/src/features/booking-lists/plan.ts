// What each row of a list would do to the shipments as they are.
import { setImmediate } from 'node:timers/promises';

import {
  effectOn,
  effectOnNew,
  FILING_FIELDS,
  i18n,
  type ImportMode,
  type KnownShipment,
  knownShipments,
  type ListRow,
  matchRows,
  type Office,
  type PlannedRow,
  type RowEffect,
  type RowMatch,
} from '@stowshot/data';

import type { OrgDatabase } from '../../db/scope';
import { mapInTurns } from './open';
import { findKnownShipments, lockRevisions } from './queries';

export type Target = RowEffect & { shipment: KnownShipment | null };
export type RowPlan = Omit<PlannedRow, 'targets'> & { targets: Target[] };

const ARCHIVED = {
  customerId: () => i18n.t('This row’s customer is archived.'),
  siteId: () => i18n.t('This row’s site is archived.'),
};

function archivedFaults(
  { shipment, values, changes }: Target,
  archived: ReadonlySet<string>,
): string[] {
  return FILING_FIELDS.filter(
    ({ field }) =>
      archived.has(values[field] ?? '') &&
      (!shipment || changes.some(change => change.field === field)),
  ).map(({ field }) => ARCHIVED[field]());
}

function actionOf(
  [first]: Target[],
  match: RowMatch | undefined,
): RowPlan['action'] {
  if (!match) return 'new';
  if (match.inDoubt) return 'choose';
  if (!first?.changes.length) return 'same';
  return first.shipment?.status === 'draft' ? 'update' : 'locked';
}

function planRow(
  listed: ListRow,
  match: RowMatch | undefined,
  office: Office,
  archived: ReadonlySet<string>,
): RowPlan {
  const { row, title, values, leftOut, isNote } = listed;
  const remarks = match?.repeats
    ? [
        ...listed.remarks,
        i18n.t('This repeats row {row}.', { row: match.repeats }),
      ]
    : listed.remarks;
  const shared = { row, title, values, remarks, leftOut };
  const targets: Target[] = (match?.shipments ?? []).map(shipment => ({
    shipment,
    ...effectOn(shipment, listed, office),
  }));
  const action = actionOf(targets, match);
  // A new draft is offered even beside a locked match, since a weekly job reuses the reference of one that is long
  // done.
  if (!match || match.mayBeNew || action === 'locked')
    targets.push({ shipment: null, ...effectOnNew(listed, office) });

  const faults = [
    ...listed.faults.map(({ message }) => message),
    ...(targets[0] ? archivedFaults(targets[0], archived) : []),
  ];
  const offered = targets.filter(
    target => archivedFaults(target, archived).length === 0,
  );
  if (isNote) {
    const canBeTicked = !match && faults.length === 0;
    return {
      ...shared,
      action: 'note',
      faults: [],
      targets: canBeTicked ? targets : [],
    };
  }
  return faults.length > 0
    ? { ...shared, action: 'bad', faults, targets: [] }
    : { ...shared, action, faults, targets: offered };
}

export async function planRows(
  db: OrgDatabase,
  rows: readonly ListRow[],
  office: Office,
  mode: ImportMode,
): Promise<RowPlan[]> {
  // Bad and hidden rows are matched too. Otherwise their shipments would be free, and another row could be taken for a
  // correction of one.
  const named = rows
    .filter(({ values }) => values.reference)
    .sort((a, b) => Number(isIdle(a)) - Number(isIdle(b)));
  const stored = await findKnownShipments(db, named, mode);
  const known = knownShipments(stored, office.tags);
  await setImmediate();
  let matches = new Map<number, RowMatch>();
  for (matches of matchRows(named, known, mode)) await setImmediate();
  const archived = new Set(
    [...office.customers, ...office.sites].flatMap(each =>
      each.archived ? each.id : [],
    ),
  );
  return mapInTurns(rows, row =>
    planRow(row, matches.get(row.row), office, archived),
  );
}

function isIdle({ leftOut, faults }: ListRow): boolean {
  return leftOut || faults.length > 0;
}

/** As `planRows`, but locks the drafts that would change, so that they stay as planned until the transaction ends. */
export async function planAndLock(
  db: OrgDatabase,
  rows: readonly ListRow[],
  office: Office,
  mode: ImportMode,
): Promise<RowPlan[]> {
  const plans = await planRows(db, rows, office, mode);
  if (mode === 'add') return plans;
  const drafts = plans
    .flatMap(({ targets }) => targets)
    .flatMap(({ shipment, changes }) =>
      shipment?.status === 'draft' && changes.length > 0 ? shipment : [],
    );
  const revisions = await lockRevisions(
    db,
    drafts.map(({ id }) => id),
  );
  return drafts.every(({ id, revision }) => revisions.get(id) === revision)
    ? plans
    : planAndLock(db, rows, office, mode);
}
