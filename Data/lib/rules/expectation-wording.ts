import { i18n } from '../language/i18n';
import { joinWithAnd, joinWithStops } from '../language/joining';
import type { Correction, Mismatch } from '../model/expectation';
import type { Quantity } from '../model/quantity';
import type { NumberKind } from '../numbers';
import { showQuantity } from '../quantities/understand';
import { amountIn } from '../quantities/units';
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
    more:
      rest > 0
        ? i18n.t(
            {
              id: '{count, number} more [values that are not listed]',
              message: '{count, number} more',
            },
            { count: rest },
          )
        : '',
  };
}

export function isTemperature(quantity: Quantity): boolean {
  return amountIn(quantity, '°C') !== null;
}

/** A temperature above zero shows its sign, which may be all that is wrong with it. */
function withSign(quantity: Quantity): string {
  const sign = isTemperature(quantity) && quantity.amount > 0 ? '+' : '';
  return sign + showQuantity(quantity);
}

/** Both sides of a mismatch as they are shown. `wanted` is null where the photos only contradict each other. */
export function mismatchSides({
  kind,
  expected,
  found,
  quantities,
}: Mismatch): {
  wanted: string | null;
  seen: string;
} {
  if (quantities)
    return {
      wanted: withSign(quantities.wanted),
      seen: withSign(quantities.found),
    };
  const { values, more } = abridgeNumbers(found);
  const [first = '', ...others] = values
    .map(value => displayTagValue(kind, value))
    .concat(more || []);
  return {
    wanted: expected && displayTagValue(kind, expected),
    seen: others.reduce((all, next) => joinWithAnd([all, next]), first),
  };
}

/** "Expected ML-CN4471902, found ML-CN9990001" */
export function describeMismatch(mismatch: Mismatch): string {
  const { wanted, seen } = mismatchSides(mismatch);
  const { limit } = mismatch;
  if (wanted === null)
    return i18n.t('The photos disagree: found {found}', { found: seen });
  if (!limit)
    return i18n.t('Expected {expected}, found {found}', {
      expected: wanted,
      found: seen,
    });
  const bound = limit.tag ? `${wanted} (${limit.tag.label})` : wanted;
  return limit.side === 'min'
    ? i18n.t('Expected at least {limit}, found {found}', {
        limit: bound,
        found: seen,
      })
    : i18n.t('Expected at most {limit}, found {found}', {
        limit: bound,
        found: seen,
      });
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
    ? { isMismatch: false, text: i18n.t('Expected, not photographed') }
    : null;
}

/** For whoever is about to edit an expectation, which is named by its number's kind or its tag's id. */
export function correctionWarning(
  mismatches: readonly Mismatch[],
  name: string,
): string | null {
  const mismatch = mismatches.find(
    ({ kind, tag }) => (tag?.id ?? kind) === name,
  );
  if (!mismatch?.expected) return null;
  return joinWithStops([
    describeMismatch(mismatch),
    mismatch.tag
      ? i18n.t(
          'If you change this value, reports will say that you corrected it.',
        )
      : i18n.t(
          'If you change this number, reports will say that you corrected it.',
        ),
  ]);
}

export function describeCorrection(
  { kind, tag, from, to, at, doneAt }: Correction,
  name: string,
  timeZone: string,
): string {
  const time = describeWorkTime(at, doneAt, timeZone);
  const was = displayTagValue(kind, from);
  const label = tag?.label ?? kind;
  const own = tag ? undefined : kind;
  if (to === null) {
    if (own === 'container')
      return i18n.t(
        'Expected container number corrected from {was} to none by {name} on {time}, after a mismatch',
        { was, name, time },
      );
    if (own === 'booking')
      return i18n.t(
        'Expected booking number corrected from {was} to none by {name} on {time}, after a mismatch',
        { was, name, time },
      );
    if (own === 'seal')
      return i18n.t(
        'Expected seal number corrected from {was} to none by {name} on {time}, after a mismatch',
        { was, name, time },
      );
    return i18n.t(
      'Expected value of “{label}” corrected from {was} to none by {name} on {time}, after a mismatch',
      { label, was, name, time },
    );
  }
  const now = displayTagValue(kind, to);
  if (own === 'container')
    return i18n.t(
      'Expected container number corrected from {was} to {now} by {name} on {time}, after a mismatch',
      { was, now, name, time },
    );
  if (own === 'booking')
    return i18n.t(
      'Expected booking number corrected from {was} to {now} by {name} on {time}, after a mismatch',
      { was, now, name, time },
    );
  if (own === 'seal')
    return i18n.t(
      'Expected seal number corrected from {was} to {now} by {name} on {time}, after a mismatch',
      { was, now, name, time },
    );
  return i18n.t(
    'Expected value of “{label}” corrected from {was} to {now} by {name} on {time}, after a mismatch',
    { label, was, now, name, time },
  );
}
