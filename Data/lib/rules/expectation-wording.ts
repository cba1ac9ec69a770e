import type { Correction, Mismatch } from '../model/expectation';
import type { NumberKind } from '../numbers';
import {
  type Expecting,
  isUnphotographed,
  mismatchesOfKind,
} from './expectations';
import { displayTagValue } from './tag-values';
import { describeWorkTime } from './time-wording';

/** A load of drums can have a hundred seals, which would fit neither a form nor the head of a page. */
const MOST_NAMED = 3;

/** The first few numbers, and "4 more" for the rest if there are any. */
export function abridgeNumbers(all: readonly string[]): {
  values: string[];
  more: string;
} {
  const rest = all.length - MOST_NAMED;
  return {
    values: all.slice(0, MOST_NAMED),
    more: rest > 0 ? `${rest} more` : '',
  };
}

/** "Expected ML-CN4471902, found ML-CN9990001" */
export function describeMismatch({ kind, expected, found }: Mismatch): string {
  const { values, more } = abridgeNumbers(found);
  const seen = values
    .map(value => displayTagValue(kind, value))
    .concat(more || [])
    .join(' and ');
  return expected === null
    ? `The photos disagree: found ${seen}`
    : `Expected ${displayTagValue(kind, expected)}, found ${seen}`;
}

export interface NumberRemark {
  /** A mismatch names both numbers, and stands in place of the bare one. The other remark stands beside it. */
  isMismatch: boolean;
  text: string;
}

/** What must be said wherever one of a shipment's numbers is stated as a fact. Null if the photos bear it out. */
export function numberRemark(
  shipment: Expecting,
  kind: NumberKind,
): NumberRemark | null {
  const mismatches = mismatchesOfKind(shipment, kind);
  if (mismatches[0]) {
    const found = mismatches.flatMap(mismatch => mismatch.found);
    const text = describeMismatch({ ...mismatches[0], found });
    return { isMismatch: true, text };
  }
  return isUnphotographed(shipment, kind)
    ? { isMismatch: false, text: 'Expected, not photographed' }
    : null;
}

/** For whoever is about to edit a number. */
export function correctionWarning(
  mismatches: readonly Mismatch[],
  kind: NumberKind,
): string | null {
  const mismatch = mismatches.find(each => each.kind === kind);
  return mismatch?.expected
    ? `${describeMismatch(mismatch)}. If you change this number, reports will say that you corrected it.`
    : null;
}

export function describeCorrection(
  { kind, from, to, at, doneAt }: Correction,
  name: string,
  timeZone: string,
): string {
  const time = describeWorkTime(at, doneAt, timeZone);
  const old = displayTagValue(kind, from);
  return to === null
    ? `Expected ${kind} number corrected from ${old} to none by ${name} on ${time}, after a mismatch`
    : `Expected ${kind} number corrected from ${old} to ${displayTagValue(kind, to)} by ${name} on ${time}, after a mismatch`;
}
