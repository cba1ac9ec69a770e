import { i18n } from '../language/i18n';
import type { Mismatch } from '../model/expectation';
import type { Shipment } from '../model/shipment';
import type { TagItem } from '../model/step';
import { amountIn } from '../quantities/units';
import { tagValues } from './crossing';
import { isTemperature, mismatchSides } from './expectation-wording';
import {
  type Expecting,
  isPartOf,
  type JudgedTag,
  mismatchesOf,
  mismatchOfTag,
} from './expectations';
import { isAsExpected } from './tag-mismatches';

type Judged = Expecting & Partial<Pick<Shipment, 'expected'>>;

/**
 * The mismatch to show beside this value, preferring one of its own tag. A second seal that its own tag expects is no
 * mistake, though the shipment's seal has yet to be photographed.
 */
export function mismatchToTell(
  shipment: Judged,
  item: TagItem,
  tag: JudgedTag,
): Mismatch | undefined {
  const own = tagValues(shipment.expected ?? [])[item.id];
  const isExcused =
    item.kind === 'seal' && own && isAsExpected(item, { value: own }, tag);
  const mismatches = [
    ...(shipment.tagMismatches ?? []),
    ...mismatchesOf(shipment),
  ];
  return isExcused ? undefined : mismatchOfTag(mismatches, item.kind, tag);
}

export interface Stop {
  /** The changed tag that brings it about. */
  tagItemId: string;
  mismatch: Mismatch;
}

/**
 * What stops a Save that changes these tags: a value that is wrong, or one that is a limit and puts another out of
 * range. A mistake that the shipment already holds has been told once, and stops nobody again.
 */
export function stopsOf(
  [before, after]: [Judged, Judged],
  changed: readonly JudgedTag[],
  items: ReadonlyMap<string, TagItem>,
): Stop[] {
  const known = mismatchesOf(before);
  const stops = changed.flatMap((tag): Stop[] => {
    const { tagItemId, value } = tag;
    const item = items.get(tagItemId);
    if (!item) return [];
    const own = mismatchToTell(after, item, tag);
    if (own && !known.some(each => isPartOf(each, item.kind, tag))) {
      const mismatch = own.kind === 'seal' ? { ...own, found: [value] } : own;
      return [{ tagItemId, mismatch }];
    }
    const limited = after.tagMismatches?.find(
      ({ limit, tag: other, found }) =>
        limit?.tag?.id === tagItemId &&
        !known.some(
          each =>
            each.tag?.id === other?.id &&
            each.found[0] === found[0] &&
            each.limit,
        ),
    );
    return limited ? [{ tagItemId, mismatch: limited }] : [];
  });
  // A weight and its limit, saved together, are one mistake.
  return [...new Map(stops.map(stop => [stop.mismatch, stop])).values()];
}

interface Warning {
  /** What was expected, and what to do. */
  headline: string;
  /** What was found. */
  detail: string;
}

function headlineOf({ quantities, limit }: Mismatch, wanted: string): string {
  const isLow = limit?.side === 'min';
  if (quantities && isTemperature(quantities.found)) {
    if (!limit)
      return i18n.t(
        'Expected {expected}. Check the temperature before you go on.',
        { expected: wanted },
      );
    return isLow
      ? i18n.t(
          'Too cold: the limit is {expected}. Check the temperature before you go on.',
          { expected: wanted },
        )
      : i18n.t(
          'Too warm: the limit is {expected}. Check the temperature before you go on.',
          { expected: wanted },
        );
  }
  if (!limit)
    return i18n.t('Expected {expected}. Check before you go on.', {
      expected: wanted,
    });
  if (isLow)
    return i18n.t('Expected at least {expected}. Check before you go on.', {
      expected: wanted,
    });
  return quantities && amountIn(quantities.found, 'kg') !== null
    ? i18n.t('Overweight: the limit is {expected}. Do not let it leave.', {
        expected: wanted,
      })
    : i18n.t('Expected at most {expected}. Check before you go on.', {
        expected: wanted,
      });
}

export function warningOf(mismatch: Mismatch): Warning {
  const { kind, tag, limit } = mismatch;
  const { wanted, seen } = mismatchSides(mismatch);
  if (wanted === null)
    return {
      headline: i18n.t(
        'The photos show different containers. Are you on the right shipment?',
      ),
      detail: i18n.t('They show {found}.', { found: seen }),
    };
  if (kind === 'container')
    return {
      headline: i18n.t(
        'Expected container {expected}. Do not load or open it.',
        { expected: wanted },
      ),
      detail: i18n.t('This container is {found}.', { found: seen }),
    };
  if (kind === 'booking')
    return {
      headline: i18n.t('Expected booking {expected}. Check the paperwork.', {
        expected: wanted,
      }),
      detail: i18n.t('This booking is {found}.', { found: seen }),
    };
  if (kind === 'seal')
    return {
      headline: i18n.t('Expected seal {expected}. Do not cut it.', {
        expected: wanted,
      }),
      detail: i18n.t(
        'This seal is {found}. If there are several, photograph each.',
        { found: seen },
      ),
    };
  const label = tag?.label ?? '';
  return {
    headline: headlineOf(mismatch, wanted),
    detail: limit?.tag
      ? i18n.t('“{label}” is {found}. The limit comes from “{limitLabel}”.', {
          label,
          found: seen,
          limitLabel: limit.tag.label,
        })
      : i18n.t('“{label}” is {found}.', { label, found: seen }),
  };
}
