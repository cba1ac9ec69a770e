import { fieldRefusal } from '../field-problem';
import { i18n } from '../language/i18n';
import { LIMITS } from '../limits';
import type { ReportTemplate } from '../model/report';
import type { Step, TagItem } from '../model/step';
import { type Problem } from '../problems';
import { everyItemOf } from './shipment-steps';
import { titleOf } from './tag-titles';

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
  return everyItemOf(step)
    .filter(item => item.kind !== 'title')
    .map(item => ({
      item,
      step,
      label: item.label,
      title: titleOf(step, item.id),
      archived: step.archived || step.archivedItems.includes(item),
    }));
}

/** Every possible column by its item's id. Where steps repeat, the later wins, so pass a shipment's own steps last. */
export function indexColumns(
  steps: readonly Step[],
): Map<string, ReportColumn> {
  return new Map(
    steps.flatMap(columnsOfStep).map(column => [column.item.id, column]),
  );
}

/** Adds their steps' names to columns that would otherwise read alike. */
export function toldApart<Column extends ReportColumn>(
  columns: readonly Column[],
): Column[] {
  return columns.map(column => {
    const hasTwin = columns.some(
      other => other.label === column.label && other.step.id !== column.step.id,
    );
    return hasTwin
      ? { ...column, label: `${column.label} (${column.step.name})` }
      : column;
  });
}

/** A template's columns in its order, less any whose item is gone or has become a title. */
export function reportColumns(
  itemIds: readonly string[],
  steps: readonly Step[],
): ReportColumn[] {
  const known = indexColumns(steps);
  return toldApart(itemIds.flatMap(id => known.get(id) ?? []));
}

/** One row of cells in the table under a photo. */
export interface CellRow<Column = ReportColumn> {
  /** The title of the section that this row opens: '' if it only ends the one above, null if it stays in it. */
  header: string | null;
  columns: Column[];
}

/** Arranges the columns under a photo: four abreast across a page, else two. A wide one has a row to itself. */
export function cellRows<Column extends ReportColumn>(
  columns: readonly Column[],
  photosPerRow: number,
  isWide: (column: Column) => boolean = () => false,
): CellRow<Column>[] {
  const cellsPerRow = photosPerRow === 1 ? 4 : 2;
  const rows: CellRow<Column>[] = [];
  let titleId: string | undefined;
  for (const column of columns) {
    const row = rows.at(-1);
    const header =
      column.title?.id === titleId ? null : (column.title?.label ?? '');
    const hasRoom =
      row &&
      header === null &&
      row.columns.length < cellsPerRow &&
      ![...row.columns, column].some(isWide);
    if (hasRoom) row.columns.push(column);
    else rows.push({ header, columns: [column] });
    titleId = column.title?.id;
  }
  return rows;
}

/** The most photos that a layout sets side by side. A checklist's are always large. */
export function mostPhotosPerRow(layout?: ReportTemplate['layout']): number {
  return layout === 'checklist' ? 2 : LIMITS.reportPhotosPerRow;
}

/** How many photos a template's reports set side by side. */
export function photosAbreast({
  layout,
  photosPerRow,
}: {
  layout?: ReportTemplate['layout'] | undefined;
  photosPerRow: number;
}): number {
  return Math.min(photosPerRow, mostPhotosPerRow(layout));
}

/** Why a template may not have these columns, given the steps that they may be in, or null if it may. */
export function templateColumnsRefusal(
  itemIds: readonly string[],
  steps: readonly Step[],
): Problem | null {
  if (reportColumns(itemIds, steps).length === itemIds.length) return null;
  const detail = i18n.t(
    'Each column must be a tag of the Step/Tag Master, and not a title',
  );
  return fieldRefusal('columns', detail);
}

/**
 * Of the templates set to run on Submit, the one with most columns in a shipment's steps; of equals, the newest.
 * A checklist serves every master, so it ranks between those that have a column there and those that have none.
 */
export function templateForSubmit(
  candidates: readonly ReportTemplate[],
  steps: readonly Step[],
): ReportTemplate | undefined {
  const rank = ({ createdAt = '', id }: ReportTemplate): string =>
    `${createdAt} ${id}`;
  const newestFirst = [...candidates].sort((a, b) =>
    rank(a) < rank(b) ? 1 : -1,
  );
  const fits = newestFirst.map(({ layout, columns }) =>
    layout === 'checklist' ? 0.5 : reportColumns(columns, steps).length,
  );
  return newestFirst[fits.indexOf(Math.max(...fits))];
}

/** What heads a report's first page. */
export function reportTitle(header: string): string {
  return header.trim() || i18n.t('Photo report');
}
