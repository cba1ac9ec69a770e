import { i18n } from '../language/i18n';
import { LIMITS } from '../limits';
import { type Problem, problem, ProblemError } from '../problems';

export const WORKBOOK_TYPE =
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

export const HEADER_WITHIN_ROWS = 50;
/** Leaves room for titles, repeated headers and totals. */
export const MOST_FILLED_ROWS = LIMITS.importRows * 1.5;

/** A row of the user's sheet, under the number that their spreadsheet shows beside it. */
export interface SheetRow {
  number: number;
  cells: string[];
  /** In a workbook, by hand or by a filter. */
  hidden?: boolean;
}

/** A row without a letter or a digit is empty, or a ruled line. */
export function isFilled(cell: string): boolean {
  return /[\p{L}\p{N}]/u.test(cell);
}

export function filledCount({ cells }: SheetRow): number {
  return cells.filter(isFilled).length;
}

/** What a spreadsheet calls the column at this place, counting from 0: A to Z, then AA. */
export function columnLetters(place: number): string {
  const before = place < 26 ? '' : columnLetters(Math.floor(place / 26) - 1);
  return before + String.fromCharCode(65 + (place % 26));
}

export function listSizeRefusal(bytes: number): Problem | null {
  return bytes > LIMITS.importBytes
    ? problem('too_large', {
        detail: i18n.t(
          'A list may be at most {megabytes} MB. Import it in parts.',
          { megabytes: LIMITS.importBytes / 2 ** 20 },
        ),
      })
    : null;
}

export function tooManyRows(): ProblemError {
  return new ProblemError('limit_reached', {
    detail: i18n.t(
      'A list may have at most {most, number} rows. Import it in parts.',
      { most: LIMITS.importRows },
    ),
  });
}

export function tooManyColumns(): ProblemError {
  return new ProblemError('limit_reached', {
    detail: i18n.t(
      'A list may have at most {most} columns. Remove those that are not needed.',
      { most: LIMITS.importColumns },
    ),
  });
}
