import type { Correction } from '../model/expectation';
import type { Shipment, ShipmentEdit } from '../model/shipment';
import type { Step } from '../model/step';
import { NUMBER_FIELDS, NUMBER_KINDS } from '../numbers';
import type { TagValue } from '../tag-kinds/kind';
import { tagValues } from './crossing';
import {
  expectedNumber,
  type Expecting,
  isSameNumber,
  mismatchesOf,
} from './expectations';
import { expectedTag, type Understood } from './expected-values';
import { indexColumns } from './reports';
import { isAsExpected, nameTag } from './tag-mismatches';

/** The expectations that the photos contradict: the kinds of the shipment's own numbers, and the ids of tags. */
export function contradicted(shipment: Expecting): string[] {
  const names = [...mismatchesOf(shipment), ...(shipment.tagMismatches ?? [])]
    .filter(({ expected }) => expected !== null)
    .map(({ kind, tag }) => tag?.id ?? kind);
  return [...new Set(names)];
}

/**
 * A shipment's corrections after a person's edit, whose `expected` is the whole list. Nothing ever removes one.
 * `mismatched` is what their device showed as contradicted, since the photo behind that may arrive after the edit, or never.
 */
export function correctionsAfter(
  shipment: Expecting &
    Understood &
    Partial<Pick<Shipment, 'corrections' | 'expected'>>,
  edit: ShipmentEdit,
  author: Pick<Correction, 'by' | 'at' | 'doneAt'>,
  mismatched: readonly string[] = [],
  steps: readonly Step[] = [],
): Correction[] {
  const { corrections = [], expected = [] } = shipment;
  const wrong = new Set([...mismatched, ...contradicted(shipment)]);
  const ofNumbers = NUMBER_KINDS.flatMap(kind => {
    const from = wrong.has(kind) && expectedNumber(shipment, kind);
    const to = edit[NUMBER_FIELDS[kind]];
    if (!from || to === undefined || isSameNumber(from, to ?? '')) return [];
    return { kind, from, to, ...author };
  });

  const columns = indexColumns(steps);
  const next = tagValues(edit.expected ?? expected);
  const ofTags = expected.flatMap(({ tagItemId, value: from }) => {
    const column = wrong.has(tagItemId) && columns.get(tagItemId);
    const to = next[tagItemId] ?? null;
    if (!column) return [];
    const { item } = column;
    const meant = (text: string): TagValue => expectedTag(shipment, item, text);
    if (to && isAsExpected(item, meant(from), meant(to))) return [];
    return {
      kind: item.kind,
      tag: nameTag(column),
      from,
      to,
      ...author,
    };
  });
  return [...corrections, ...ofNumbers, ...ofTags];
}
