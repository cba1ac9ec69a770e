// A person's import: they see what each row would do, and only that is then done.
import {
  HEADER_WITHIN_ROWS,
  i18n,
  layoutFor,
  LIMITS,
  type ListPreview,
  listSizeRefusal,
  ProblemError,
  refuseIf,
  type Reply,
  type RowTarget,
  shortened,
  type Table,
  tooManyColumns,
  toSearchKey,
} from '@stowshot/data';

import type { OrgDatabase } from '../../db/scope';
import type { Context } from '../../http/handler';
import { decodeList } from '../../http/list-body';
import { transact } from '../../http/transactions';
import { fingerprint } from '../../utils/fingerprint';
import { lockOrganisation } from '../organisations/queries';
import { applyTargets, type ChosenTarget } from './apply';
import {
  loadOffice,
  loadTable,
  mapInTurns,
  type OfficeWithSteps,
  type ReadList,
  readList,
} from './open';
import { planAndLock, planRows, type RowPlan, type Target } from './plan';
import { saveLayout } from './queries';

async function open(
  context: Context<'previewList'>,
): Promise<{ office: OfficeWithSteps; table: Table; list: ReadList }> {
  const { text = '', file, sheet, masterId, ...choices } = context.input;
  const bytes =
    file === undefined ? Buffer.from(text) : Buffer.from(file, 'base64');
  refuseIf(listSizeRefusal(bytes.length));
  const office = await loadOffice(context, masterId);
  const table = await loadTable(
    context,
    { ...decodeList(bytes), sheet },
    office,
  );
  for (const { cells } of table.rows)
    if (cells.splice(LIMITS.importColumns).some(Boolean))
      throw tooManyColumns();
  const list = await readList(table, office, { ...choices, asking: true });
  return { office, table, list };
}

function seenOf(
  { targets }: RowPlan,
  { shipment, values, changes }: Target,
): string {
  // A row that was plainly new must be shown again if a draft has turned up that it may stand for.
  const shown = shipment
    ? [shipment.id, shipment.status, changes]
    : [values, targets.length > 1];
  return fingerprint(shown).slice(0, 16);
}

function shownTarget(plan: RowPlan, target: Target): RowTarget {
  const { shipment, changes, remarks } = target;
  return {
    seen: seenOf(plan, target),
    shipment: shipment && {
      id: shipment.id,
      status: shipment.status,
      reference: shipment.reference,
      containerNo: shipment.containerNo,
      bookingNo: shipment.bookingNo,
      sealNo: shipment.sealNo,
      customerId: shipment.customerId,
      siteId: shipment.siteId,
      dueAt: shipment.dueAt,
      photoCount: shipment.photoCount,
    },
    changes,
    remarks,
  };
}

/** Each once, in its first spelling. */
function missingNames({ rows }: ReadList, field: string): string[] {
  const names = new Map<string, string>();
  for (const fault of rows.flatMap(row => (row.leftOut ? [] : row.faults))) {
    const key = toSearchKey(fault.missing ?? '');
    if (fault.field === field && fault.missing && !names.has(key))
      names.set(key, fault.missing);
  }
  return [...names.values()];
}

export async function previewList(
  context: Context<'previewList'>,
): Promise<ListPreview> {
  const { office, table, list } = await open(context);
  const plans = await planRows(context.db, list.rows, office, 'ask');
  const firstRows = list.body
    .slice(0, HEADER_WITHIN_ROWS)
    .filter((_, at) => !list.rows[at]?.isNote);
  return {
    sheets: table.sheets,
    sheet: table.sheet,
    headerRow: list.header.number,
    topRows: table.rows
      .filter(({ number }) => number <= HEADER_WITHIN_ROWS)
      .map(({ number, cells }) => ({
        row: number,
        text: shortened(cells.filter(Boolean).join(', ')),
      })),
    columns: list.fields.map((field, at) => ({
      heading: shortened(list.header.cells[at] ?? ''),
      sample: shortened(
        firstRows.map(({ cells }) => cells[at]).find(Boolean) ?? '',
      ),
      field,
    })),
    ambiguousDate: list.ambiguousDate,
    dateOrder: list.dateOrder,
    missing: {
      customers: missingNames(list, 'customerId'),
      sites: missingNames(list, 'siteId'),
    },
    rows: await mapInTurns(plans, plan => {
      const [first] = plan.targets;
      // With the site at which its due time was read.
      const siteId =
        first?.values.siteId ?? first?.shipment?.siteId ?? plan.values.siteId;
      return {
        ...plan,
        values: { ...plan.values, siteId, dueAt: (first ?? plan).values.dueAt },
        targets: plan.targets.map(target => shownTarget(plan, target)),
      };
    }),
  };
}

export async function importList(
  context: Context<'importList'>,
): Promise<Reply<'importList'>> {
  const { input } = context;
  const { office, list } = await open(context);
  if (!list.dateOrder) {
    throw new ProblemError('invalid', {
      detail: i18n.t(
        'Say first whether the due dates start with the day or the month',
      ),
    });
  }
  const decisions = new Map(input.rows.map(each => [each.row, each]));

  async function apply(db: OrgDatabase): Promise<Reply<'importList'>> {
    // Without the lock, two imports of one list would each find all of its rows new.
    await lockOrganisation(db);
    const chosen: ChosenTarget[] = [];
    const overtaken: number[] = [];
    const remaining: number[] = [];
    const taken = new Set<string>();
    await mapInTurns(await planAndLock(db, list.rows, office, 'ask'), plan => {
      const decision = decisions.get(plan.row);
      // Perhaps a colleague has just imported it, or this request's first reply was lost.
      if (plan.action === 'same') {
        if (!plan.leftOut) chosen.push(...plan.targets.slice(0, 1));
        return;
      }
      if (!decision) return;
      const target = plan.targets.find(
        each => seenOf(plan, each) === decision.seen,
      );
      const id = target?.shipment?.id;
      if (!target || (id && taken.has(id))) overtaken.push(plan.row);
      else if (id && taken.size === LIMITS.importUpdates)
        remaining.push(plan.row);
      else {
        if (id) taken.add(id);
        chosen.push({ ...target, answers: decision.answers });
      }
    });

    if (input.columns ?? input.dateOrder) {
      await saveLayout(db, {
        ...layoutFor(list.header, list.fields, office),
        dateOrder: list.ambiguousDate && list.dateOrder,
      });
    }
    const done = await applyTargets({ ...context, db }, chosen, office);
    return { ...done, overtaken, remaining };
  }
  return transact(context, apply);
}
