import type { Finding, Reading } from '../model/reading';
import type { Shipment } from '../model/shipment';
import type { Step } from '../model/step';
import { isNumberKind, NUMBER_FIELDS, numberError } from '../numbers';
import { expectedNumber, type Expecting } from './expectations';

/** The numbers of a reading that are whole and valid. For a container, that includes its check digit. */
export function checkedNumbers(reading: Reading): Finding[] {
  return reading.findings.filter(
    ({ kind, value }) =>
      isNumberKind(kind) &&
      reading[NUMBER_FIELDS[kind]] !== null &&
      !numberError(kind, value),
  );
}

/** The container that a photo is of: the most prominent. If that one was misread, a neighbour does not stand in. */
export function photographedBox(reading: Reading): Finding | undefined {
  return checkedNumbers(reading).find(
    ({ kind, value }) => kind === 'container' && value === reading.containerNo,
  );
}

/** The containers that a step's photos should show: those expected of its tags, then the shipment's own. */
export function expectedBoxes(
  shipment: Expecting & Partial<Pick<Shipment, 'expected'>>,
  step: Step | undefined,
): string[] {
  const ofTags = (shipment.expected ?? [])
    .filter(({ tagItemId }) =>
      step?.items.some(
        ({ id, kind }) => id === tagItemId && kind === 'container',
      ),
    )
    .map(({ value }) => value);
  return ofTags.concat(expectedNumber(shipment, 'container') ?? []);
}

/**
 * The photographed container, unless an expected one is anywhere in view. Only the digits are compared: the check
 * digit cannot tell G from Q, and two boxes on one dock do not share seven digits.
 */
export function unexpectedBox(
  reading: Reading,
  expected: readonly string[],
): Finding | undefined {
  const isInView = reading.findings.some(
    ({ kind, value }) =>
      kind === 'container' &&
      expected.some(box => box.slice(4) === value.slice(4)),
  );
  return isInView || expected.length === 0
    ? undefined
    : photographedBox(reading);
}
