// Between and under the shipments of a list stand rows that are none: "Week 3", totals, "Printed by …".
import type { ListValues } from './fields';
import { filledCount, isFilled, type SheetRow } from './sheet';

const TOTAL =
  /^((sub|grand)?[ -]?totals?|summe|gesamt|totaal|razem|合计)(:.*| \d+ \D+)?$/i;
const FOOTER =
  /^((printed|generated|exported|prepared|created|(last )?updated)( (by|on|at|from)\b|:| \d)|(gedruckt|erstellt|afgedrukt|impreso|imprimé|wydrukowano)[ :]|(page|seite|p[aá]gina|strona) \d+( ?\D{1,3} ?\d+)?$|end of (list|report)\b)/i;
const WEEK =
  /^((calendar )?week|wk|cw|kw|woche|semana|semaine|settimana|tydzień|tuần)\.? \d\d?($|[\s,:(]|\/\d{4})/i;

/** Whether a row says in so many words that it is no shipment. `values` are those of its cells that could be read. */
export function isNote({ cells }: SheetRow, values: ListValues): boolean {
  const { reference, containerNo, bookingNo, sealNo, ...others } = values;
  const first = (cells.find(isFilled) ?? '').replace(/^[\s*=-]+/, '');
  const numbers = [containerNo, bookingNo, sealNo].flatMap(each => each ?? []);
  const isAlone = cells.filter(isFilled).length === 1;
  // A shipment's row may start with a remark such as "Updated 5 Jan".
  const isBooked = !!bookingNo && !!reference && reference !== first;
  if (FOOTER.test(first)) return !containerNo && !isBooked;
  if (WEEK.test(reference ?? first))
    return isAlone || numbers.length + Object.keys(others).length === 0;
  return (
    (reference ? [reference] : cells).some(cell => TOTAL.test(cell)) &&
    // Under the numbers it has nothing, or sums.
    numbers.every(number => TOTAL.test(number) || !/\p{L}/u.test(number))
  );
}

/** "EX-2070 Santos" in the third column gives "2 a-9". */
function shapeOf(cell: string, place: number): string {
  const [word = ''] = cell.split(' ', 1);
  return `${place} ${word.replace(/\p{L}+/gu, 'a').replace(/\d+/g, '9')}`;
}

const SAMPLE_ROWS = 200;

/** In any language, a heading is likely to be a lone cell among full rows, which looks like nothing else in its column. */
export function strayFinder(
  rows: readonly SheetRow[],
): (row: SheetRow) => boolean {
  const full = rows.filter(row => filledCount(row) > 1);
  const shapes = new Set(
    full.slice(0, SAMPLE_ROWS).flatMap(row => row.cells.map(shapeOf)),
  );
  return row =>
    full.length >= rows.length / 2 &&
    filledCount(row) === 1 &&
    row.cells.some(
      (cell, place) => isFilled(cell) && !shapes.has(shapeOf(cell, place)),
    );
}
