import { LIMITS } from '../limits';
import type { ReportTemplate } from '../model/report';
import type { Step, TagItem } from '../model/step';
import { type Problem, problem } from '../problems';
import { everyItemOf } from './shipment-steps';

/** A tag item as a report shows it. */
export interface ReportColumn {
  item: TagItem;
  step: Step;
  /** The item's label; with its step's name, where two columns would otherwise read alike. */
  label: string;
  /** The title item that it stands under in its step, which becomes its section header. */
  title: TagItem | null;
  archived: boolean;
}

/** Every item of a step that can be a column: all but the titles. */
export function columnsOfStep(step: Step): ReportColumn[] {
  const columns: ReportColumn[] = [];
  let title: TagItem | null = null;
  for (const item of step.items) {
    if (item.kind === 'title') title = item;
    columns.push({
      item,
      step,
      label: item.label,
      title,
      archived: step.archived,
    });
  }
  for (const item of step.archivedItems) {
    columns.push({
      item,
      step,
      label: item.label,
      title: null,
      archived: true,
    });
  }
  return columns.filter(({ item }) => item.kind !== 'title');
}

/**
 * A template's columns in its order, less any whose item is gone or has become a title.
 * Where steps repeat, the later wins, so pass a shipment's own steps last.
 */
export function reportColumns(
  itemIds: readonly string[],
  steps: readonly Step[],
): ReportColumn[] {
  const known = new Map(
    steps.flatMap(columnsOfStep).map(column => [column.item.id, column]),
  );
  const columns = itemIds.flatMap(id => known.get(id) ?? []);
  return columns.map(column => {
    const hasTwin = columns.some(
      other => other.label === column.label && other.step.id !== column.step.id,
    );
    return hasTwin
      ? { ...column, label: `${column.label} (${column.step.name})` }
      : column;
  });
}

/**
 * A template's column ids for a shipment with these steps, so that one template serves every master.
 * Another master's tag gives way to the shipment's tag of the same kind and label, or else is left out,
 * unless a photo brought a value for it along.
 */
export function columnIdsFor(
  itemIds: readonly string[],
  items: ReadonlyMap<string, TagItem>,
  steps: readonly Step[],
  heldIds: ReadonlySet<string>,
): string[] {
  const own = steps.flatMap(everyItemOf);
  const asked = steps.flatMap(step => step.items);
  const ids = itemIds.flatMap(id => {
    if (own.some(item => item.id === id)) return id;
    const foreign = items.get(id);
    const twin = asked.find(
      ({ kind, label }) => kind === foreign?.kind && label === foreign.label,
    );
    return [...(twin ? [twin.id] : []), ...(heldIds.has(id) ? [id] : [])];
  });
  return [...new Set(ids)];
}

/** One row of cells in the table under a photo. */
export interface CellRow {
  /** The title of the section that this row opens: '' if it only ends the one above, null if it stays in it. */
  header: string | null;
  columns: ReportColumn[];
}

/** Arranges the columns under a photo. A page is four cells wide, which its photos share. */
export function cellRows(
  columns: readonly ReportColumn[],
  photosPerRow: number,
): CellRow[] {
  const cellsPerRow = Math.floor(LIMITS.reportPhotosPerRow / photosPerRow);
  const rows: CellRow[] = [];
  let titleId: string | undefined;
  for (const column of columns) {
    const row = rows.at(-1);
    const header =
      column.title?.id === titleId ? null : (column.title?.label ?? '');
    if (row && header === null && row.columns.length < cellsPerRow)
      row.columns.push(column);
    else rows.push({ header, columns: [column] });
    titleId = column.title?.id;
  }
  return rows;
}

/** Why a template may not have these columns, given all the organisation's steps, or null if it may. */
export function templateColumnsRefusal(
  itemIds: readonly string[],
  allSteps: readonly Step[],
): Problem | null {
  if (reportColumns(itemIds, allSteps).length === itemIds.length) return null;
  const detail =
    'Each column must be a tag of the Step/Tag Master, and not a title';
  return problem('invalid', { detail, fields: { columns: detail } });
}

/** Of the templates set to run on Submit, the one with most columns in a shipment's steps; of equals, the first. */
export function templateForSubmit(
  candidates: readonly ReportTemplate[],
  steps: readonly Step[],
): ReportTemplate | undefined {
  const fits = candidates.map(
    ({ columns }) => reportColumns(columns, steps).length,
  );
  return candidates[fits.indexOf(Math.max(...fits))];
}

/** What heads a report's first page. */
export function reportTitle(header: string): string {
  return header.trim() || 'Photo report';
}
