// A program's import. Nobody can be asked, so it is all or none, and leaves alone whatever is in doubt.
import {
  canName,
  FILING_FIELDS,
  i18n,
  IDENTITY,
  type ImportOutcome,
  layoutOf,
  LIMITS,
  type Office,
  ProblemError,
  refuseBadRows,
  saysExpected,
  type Table,
} from '@stowshot/data';

import type { Context } from '../../http/handler';
import { lockOrganisation } from '../organisations/queries';
import { applyTargets } from './apply';
import { loadOffice, loadTable, type ReadList, readList } from './open';
import { planAndLock, planRows, type RowPlan } from './plan';

type Input = Context<'importShipments'>['input'];

/**
 * A plain CSV import, which names no customer or site, may have a column such as "Due" or "Job type" that is not meant
 * for Stowshot. Such a column is ignored unless all of it can be read, and a tag's column unless its heading says
 * "Expected" or somebody has chosen it.
 */
function fieldsToIgnore(
  list: ReadList,
  input: Input,
  office: Office,
): Set<string> {
  const isPlain =
    'csv' in input &&
    !input.update &&
    !input.dateOrder &&
    !FILING_FIELDS.some(({ field }) => list.fields.includes(field));
  if (!isPlain) return new Set();
  const unreadable = list.rows
    .flatMap(({ faults, leftOut }) => (leftOut ? [] : faults))
    .map(({ field }) => field)
    .filter(field => !IDENTITY.includes(field));
  const unasked = list.fields.filter(
    (field, at) =>
      (field === 'dueAt' && !list.dateOrder) ||
      (field === 'masterId' && input.masterId) ||
      (office.tags.has(field) &&
        !saysExpected(list.header.cells[at] ?? '') &&
        !layoutOf(list.header, office)),
  );
  return new Set([...unreadable, ...unasked]);
}

async function readForProgram(
  table: Table,
  input: Input,
  office: Office,
): Promise<ReadList> {
  const choices = { asking: false, dateOrder: input.dateOrder };
  let list = await readList(table, office, choices);
  const ignored = fieldsToIgnore(list, input, office);
  if (ignored.size > 0) {
    const columns = list.fields.map(field => (ignored.has(field) ? '' : field));
    list = await readList(table, office, { ...choices, columns });
  }

  if (!list.fields.some(canName)) {
    throw new ProblemError('invalid', {
      detail: i18n.t(
        'The header in row {row} has no Reference column. Give that name to the column with your order or job numbers.',
        { row: list.header.number },
      ),
    });
  }
  if (!list.dateOrder) {
    throw new ProblemError('invalid', {
      detail: i18n.t(
        'In the due date “{date}”, day and month could be swapped. Send dateOrder=dayFirst or dateOrder=monthFirst, or write dates as 2027-01-31.',
        { date: list.ambiguousDate?.text ?? '' },
      ),
    });
  }
  return list;
}

export async function importShipments(
  context: Context<'importShipments'>,
): Promise<ImportOutcome> {
  const { db, input } = context;
  const { dryRun, update = false } = input;
  const office = await loadOffice(context, input.masterId);
  const table = await loadTable(context, input, office);
  const { header, fields, rows } = await readForProgram(table, input, office);

  // Without the lock, two imports of one list would each find all of its rows new.
  if (!dryRun) await lockOrganisation(db);
  const plan = dryRun ? planRows : planAndLock;
  const everyRow = await plan(db, rows, office, update ? 'update' : 'add');
  const plans = everyRow.filter(({ leftOut }) => !leftOut);
  refuseBadRows(plans);

  const changesOf = ({
    action,
    targets,
  }: RowPlan): RowPlan['targets'][number]['changes'] =>
    (update && action === 'update' && targets[0]?.changes) || [];
  const isNew = ({ action }: RowPlan): boolean => action === 'new';
  const isUpdated = (row: RowPlan): boolean =>
    changesOf(row).some(({ edited }) => !edited);
  const isUndecided = (row: RowPlan): boolean =>
    row.action === 'choose' || changesOf(row).some(({ edited }) => edited);
  if (!dryRun) {
    const settled = plans.filter(row =>
      update ? row.action !== 'choose' : isNew(row),
    );
    await applyTargets(
      context,
      settled.flatMap(({ targets }) => targets.slice(0, 1)),
      office,
    );
  }

  const created = plans.filter(isNew).length;
  const updated = plans.filter(isUpdated).length;
  const headings = (read: boolean): string[] =>
    header.cells.filter((cell, at) => cell && !!fields[at] === read);
  return {
    created,
    updated,
    skipped: plans.length - created - updated,
    undecided: plans.filter(isUndecided).map(({ row }) => row),
    leftOut: everyRow.filter(({ leftOut }) => leftOut).map(({ row }) => row),
    columnsRead: headings(true),
    columnsIgnored: headings(false),
    sheetsIgnored: table.sheets.filter(name => name !== table.sheet),
    rows: plans.slice(0, LIMITS.importPreviewRows).map(each => ({
      row: each.row,
      reference: each.title,
      containerNo: each.values.containerNo ?? null,
      bookingNo: each.values.bookingNo ?? null,
      sealNo: each.values.sealNo ?? null,
      customerId: each.values.customerId ?? null,
      siteId: each.values.siteId ?? null,
      dueAt: each.values.dueAt ?? null,
      skipped: !isNew(each) && !isUpdated(each),
      changes: changesOf(each),
      remarks: [...each.remarks, ...(each.targets[0]?.remarks ?? [])],
    })),
  };
}
