import { sortBy } from 'es-toolkit';

import { numberError } from '@stowshot/data';

import type { Ballot } from '../containers/ballot';
import { readFromOwnerCode } from '../containers/in-lines';
import { type Line, partOf } from '../page/line';
import type { Scanner } from '../page/scanner';
import { coincide, offsetOf } from '../picture/box';
import { confirmSerial } from '../serials/confirm';
import type { Sighting } from '../sighting';
import type { Field } from './fields';

/** An owner code anywhere in a line, with its digits or with the line's end after it. */
const CONTAINER_START =
  /([A-Z01] ?){3}[UJZ][ -]*[\dO][\dO -]{4,}|\b[A-Z01]{3}U$/g;
/** Bills of lading and bookings often start with an owner code too, but run on. */
const TOO_MANY_DIGITS = /^\w{4} ?\d{8}/;

/** A container number needs no label: its shape and check digit tell it. */
export async function readPrintedContainers(
  scanner: Scanner,
  ballot: Ballot,
  lines: Line[],
): Promise<void> {
  for (const line of lines) {
    const others = lines.filter(other => other !== line).map(({ box }) => box);
    for (const { 0: printed, index } of line.text.matchAll(CONTAINER_START)) {
      const start = partOf(line, index, index + printed.length);
      if (!TOO_MANY_DIGITS.test(printed) && !ballot.isSettled(start.box))
        await readFromOwnerCode(scanner, ballot, start, others);
    }
  }
}

/**
 * Drops the container numbers that a label gives to something else, as some bill of lading numbers
 * have just their shape. The rest go from the top down, so that the first matches the first seal.
 */
export function arrangeOnSheet(
  containers: Sighting[],
  fields: Field[],
): Sighting[] {
  const [anyField] = fields;
  if (!anyField) return containers;
  const isClaimed = ({ box, value: number }: Sighting): boolean =>
    fields.some(
      ({ kind, value }) =>
        kind !== 'container' &&
        coincide(value.box, box) &&
        value.compact.includes(number.slice(-6, -1)),
    );
  return sortBy(
    containers.filter(container => !isClaimed(container)),
    [({ box }) => offsetOf(anyField.value.box, box).down],
  );
}

export async function* readLabelled(
  scanner: Scanner,
  fields: Field[],
  kind: 'booking' | 'seal',
): AsyncGenerator<Sighting> {
  for (const { value: line } of fields.filter(field => field.kind === kind)) {
    const printed = (await confirmSerial(scanner, line)) ?? '';
    // A booking number holds no dashes, however it is printed.
    const value = kind === 'booking' ? printed.replaceAll('-', '') : printed;
    if (!numberError(kind, value))
      yield { value, box: line.box, size: line.box.height };
  }
}
