// What a person has decided about the rows of a preview.
import type { PlannedRow, RowDecision, RowTarget } from '@stowshot/data';

export interface RowPick {
  ticked?: boolean;
  /** The shipment that the row stands for, or null for a new one. */
  shipmentId?: string | null;
  /** Answers count only while `seen` is still the fingerprint of the row's target. */
  answers?: { seen: string; byField: Record<string, boolean> };
}

/** By row number. */
export type Picks = Partial<Record<number, RowPick>>;

export function targetOf(
  row: PlannedRow,
  pick: RowPick = {},
): RowTarget | undefined {
  const picked = row.targets.find(
    ({ shipment }) => (shipment?.id ?? null) === pick.shipmentId,
  );
  return picked ?? (row.action === 'choose' ? undefined : row.targets[0]);
}

export function answersOf(
  target: RowTarget,
  { answers }: RowPick = {},
): Record<string, boolean> {
  return answers?.seen === target.seen ? answers.byField : {};
}

export function withAnswer(
  target: RowTarget,
  pick: RowPick | undefined,
  field: string,
  replace: boolean,
): RowPick {
  const byField = { ...answersOf(target, pick), [field]: replace };
  return { answers: { seen: target.seen, byField } };
}

/** Whether importing the row would do anything. */
export function canTick(row: PlannedRow, pick?: RowPick): boolean {
  const target = targetOf(row, pick);
  if (!target?.shipment) return !!target;
  return target.shipment.status === 'draft' && target.changes.length > 0;
}

export function isTicked(row: PlannedRow, pick?: RowPick): boolean {
  return canTick(row, pick) && (pick?.ticked ?? !row.leftOut);
}

export interface Tally {
  decisions: RowDecision[];
  created: number;
  updated: number;
  /** Rows with a question that nobody has answered. */
  open: number;
  bad: number;
}

export function tallyOf(rows: readonly PlannedRow[], picks: Picks): Tally {
  const tally: Tally = {
    decisions: [],
    created: 0,
    updated: 0,
    open: 0,
    bad: 0,
  };
  for (const row of rows) {
    const pick = picks[row.row];
    const target = targetOf(row, pick);
    if (row.action === 'bad' && !row.leftOut) tally.bad++;
    if (row.action === 'choose' && !row.leftOut && !target) tally.open++;
    if (!target || !isTicked(row, pick)) continue;

    const answers = answersOf(target, pick);
    const made = target.changes.map(
      ({ field, edited }) => !edited || answers[field],
    );
    if (made.includes(undefined)) tally.open++;
    if (!target.shipment) tally.created++;
    else if (made.includes(true)) tally.updated++;
    else if (!made.includes(false)) continue;
    tally.decisions.push({ row: row.row, seen: target.seen, answers });
  }
  return tally;
}
