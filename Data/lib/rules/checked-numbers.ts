import type { Finding, Reading } from '../model/reading';
import { isNumberKind, NUMBER_FIELDS, numberError } from '../numbers';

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

/**
 * The photographed container, unless the expected one is anywhere in view. Only the digits are compared: the check
 * digit cannot tell G from Q, and two boxes on one dock do not share seven digits.
 */
export function unexpectedBox(
  reading: Reading,
  expected: string,
): Finding | undefined {
  const isInView = reading.findings.some(
    ({ kind, value }) =>
      kind === 'container' && value.slice(4) === expected.slice(4),
  );
  return isInView ? undefined : photographedBox(reading);
}
