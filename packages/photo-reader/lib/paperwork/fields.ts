import { partition, sortBy } from 'es-toolkit';

import { boxesUnder, gapBetween, nextInRow } from '../page/layout';
import { type Line, partOf } from '../page/line';
import { type Box, offsetOf, pad } from '../picture/box';
import { findSerials, looksLikeContainer } from '../serials/serials';
import { findLabels, isNumberWord, type Label, type LabelKind } from './labels';

/** A value on a sheet, and what its label says it is. */
export interface Field {
  kind: LabelKind;
  value: Line;
}

/** How far from its label a value may stand, in the label's heights. */
const REACH = {
  beside: 25,
  /** Nearer than this, a value beside a label wins over one under it. */
  closeBeside: 2,
  under: 2.2,
};
/** A column's values may stick out this far past its heading, in heights. */
const COLUMN_SLACK = 0.5;

/** All that may stand between a label and its value, or between two values. */
const FILLER = /^\W*((IS|AND|NO|[124]\d ?[A-Z]{1,3}\d?|\d)\W+)*$/;

const ADDRESS_OR_COUNT = /^\d{1,5},? [A-Z]{3}/;
/** Two words run up to it, as in "approved for transport under customs seal". */
const ENDS_A_SENTENCE = /[A-Z]{3} [A-Z]{3,} ?$|[A-Z]{12} ?$/;

/** The values with which a line starts. */
function leadingValues(line: Line): Line[] {
  const values: Line[] = [];
  let from = 0;
  const nextLabel = findLabels(line.text).find(
    ({ end }) => !/\w\w/.test(line.text.slice(end - 1, end + 1)),
  );
  for (const { start, end } of findSerials(
    line.text.slice(0, nextLabel?.start),
  )) {
    const between = line.text.slice(from, start);
    const isListed =
      values.length === 0 ||
      /[/,]|AND/.test(between) ||
      looksLikeContainer({ value: values.at(-1)?.compact ?? '' });
    if (!FILLER.test(between) || !isListed) break;
    values.push(partOf(line, start, end));
    from = end;
  }
  return values;
}

function valuesBeside(label: Box, lines: Line[]): Line[] {
  const others = lines.filter(
    line => line.box !== label && line.compact !== '',
  );
  const next = nextInRow(
    label,
    others.map(line => line.box),
    REACH.beside,
  );
  const line = others.find(({ box }) => box === next);
  if (!line) return [];
  return isNumberWord(line.text)
    ? valuesBeside(line.box, lines)
    : leadingValues(line);
}

/** The cell of a line that lies under a heading. The detector joins cells that stand close. */
function cellUnder(heading: Box, line: Line): Line {
  const starts = findSerials(line.text).filter(({ start, end }) => {
    const { box } = partOf(line, start, end);
    const isUnder =
      Math.abs(offsetOf(heading, box).along) <
      Math.max(heading.width, box.width) / 2;
    const before = line.text.slice(0, start).trimEnd();
    return (
      isUnder &&
      !/[:#.]$/.test(before) &&
      !ENDS_A_SENTENCE.test(line.text.slice(0, start)) &&
      findLabels(before).at(-1)?.end !== before.length
    );
  });
  const overhang =
    -offsetOf(heading, line.box).along + (line.box.width - heading.width) / 2;
  return overhang > 2 * heading.height && starts[0]
    ? partOf(line, starts[0].start)
    : line;
}

/** The values of each row under a heading, down to the first row that has none. */
function rowsUnder(heading: Box, lines: Line[]): Line[][] {
  const rows: Line[][] = [];
  const inked = lines.filter(line => line.compact !== '');
  for (let above = heading; ;) {
    const under = boxesUnder(
      pad(above, COLUMN_SLACK, 0),
      inked.map(line => line.box),
      REACH.under,
    );
    const [nearest] = under;
    const [next] = sortBy(
      under.filter(
        box => nearest && offsetOf(nearest, box).down < nearest.height / 2,
      ),
      [box => Math.abs(offsetOf(above, box).along) - box.width / 2],
    );
    const line = inked.find(({ box }) => box === next);
    if (!line || ADDRESS_OR_COUNT.test(line.text)) return rows;
    const values = leadingValues(cellUnder(above, line));
    if (values.length > 0) rows.push(values);
    else if (!isNumberWord(line.text)) return rows;
    above = values[0]?.box ?? line.box;
    inked.splice(inked.indexOf(line), 1);
  }
}

/** Shares a row's values out among the kinds of a heading such as "Container / Seal". */
function assign({ kinds }: Label, values: Line[]): Field[] {
  const [containers, others] = partition(
    values,
    ({ compact }) =>
      kinds.includes('container') && looksLikeContainer({ value: compact }),
  );
  const otherKinds = kinds.filter(kind => kind !== 'container');
  return [
    ...containers.map(value => ({ kind: 'container' as const, value })),
    ...others.flatMap((value, place) => {
      const kind = otherKinds[place] ?? otherKinds.at(-1);
      return kind ? [{ kind, value }] : [];
    }),
  ];
}

/** A bare word is no heading if it ends a sentence, or goes on as in "Booking date" and "Seal intact". */
function isHeading({ isExplicit, start, end }: Label, { text }: Line): boolean {
  const after = text.slice(end);
  const goesOn =
    /^ ?[A-Z]/.test(after) && findLabels(after.trim())[0]?.start !== 0;
  return isExplicit || !(goesOn || ENDS_A_SENTENCE.test(text.slice(0, start)));
}

function rowsOfValues(label: Label, line: Line, lines: Line[]): Line[][] {
  const rest = partOf(line, label.end);
  const inline = leadingValues(rest);
  if (inline.length > 0) return [inline];
  if (!isHeading(label, line)) return [];

  const heading = partOf(line, label.start, label.end).box;
  const beside = rest.compact === '' ? valuesBeside(line.box, lines) : [];
  const isClose =
    beside[0] && gapBetween(line.box, beside[0].box) < REACH.closeBeside;
  const under = isClose ? [] : rowsUnder(heading, lines);
  return under.length > 0 ? under : [beside];
}

/** Pairs each label on a sheet with its values: after it, beside it, or in the column under it. */
export function findFields(lines: Line[]): Field[] {
  const labelled = lines.flatMap(line =>
    findLabels(line.text).map(label => ({ label, line })),
  );
  return sortBy(labelled, [({ label }) => !label.isExplicit]).flatMap(
    ({ label, line }) =>
      rowsOfValues(label, line, lines).flatMap(values => assign(label, values)),
  );
}
