import { describeDrawing } from '../drawing/on-photo';
import type { ValueChange } from '../model/history';
import type { Photo, PhotoTag } from '../model/photo';
import type { Shipment } from '../model/shipment';
import type { Step, TagItem } from '../model/step';
import {
  NUMBER_FIELDS,
  NUMBER_KINDS,
  NUMBER_LABELS,
  type NumberField,
} from '../numbers';
import type { TagValue } from '../tag-kinds/kind';
import { DAMAGE_LABELS, nameOfDamageType, storedDamageValues } from './damage';
import { everyItemOf } from './shipment-steps';
import { titleOf, withTitle } from './tag-titles';
import { plainTagValue, presentTag } from './tag-values';

type Value = string | null | undefined;
type Fields = Partial<Pick<Shipment, 'reference' | NumberField | 'dueAt'>>;
type Tags = readonly Pick<PhotoTag, 'tagItemId' | keyof TagValue>[];

export const SHIPMENT_FIELDS = [
  { field: 'reference', label: 'Reference', kind: 'text' } as const,
  ...NUMBER_KINDS.map(kind => ({
    field: NUMBER_FIELDS[kind],
    label: NUMBER_LABELS[kind],
    kind,
  })),
];

/** Recorded as an instant, which a screen shows in the shipment's zone. */
const DUE = { field: 'dueAt', label: 'Due' } as const;

/** One change, or none if the value stayed. An empty value counts as no value. */
export function valueChange(
  {
    field,
    label,
    kind = 'text',
  }: Pick<ValueChange, 'field' | 'label'> & Partial<ValueChange>,
  before: Value,
  after: Value,
): ValueChange[] {
  const [from, to] = [before || null, after || null];
  return from === to ? [] : [{ field, label, kind, from, to }];
}

function reworded(
  change: ValueChange,
  word: (value: string) => string,
): ValueChange {
  const { from, to } = change;
  return { ...change, from: from && word(from), to: to && word(to) };
}

export function shipmentChanges(before: Fields, after: Fields): ValueChange[] {
  return [...SHIPMENT_FIELDS, DUE].flatMap(named =>
    valueChange(named, before[named.field], after[named.field]),
  );
}

/** An entry keeps no quantity, so a number is written out with its meaning. */
function recordedValue(item: TagItem, tag: TagValue | undefined): Value {
  return tag?.quantity ? presentTag(item, tag).text : tag?.value;
}

/** Someone who signs again makes a change from their name to their name. */
function withoutStrokes(change: ValueChange): ValueChange {
  return reworded(change, value => plainTagValue(change.kind, value));
}

/** In the order of the steps' items. */
export function tagChanges(
  before: Tags,
  after: Tags,
  steps: readonly Step[],
): ValueChange[] {
  const byItem = (tags: Tags): Map<string, TagValue> =>
    new Map(tags.map(tag => [tag.tagItemId, tag]));
  const [old, current] = [byItem(before), byItem(after)];
  return steps.flatMap(step =>
    everyItemOf(step).flatMap(item =>
      valueChange(
        { field: item.id, label: item.label, kind: item.kind },
        recordedValue(item, old.get(item.id)),
        recordedValue(item, current.get(item.id)),
      ).map(change => ({
        ...withoutStrokes(change),
        title: titleOf(step, item.id)?.label,
      })),
    ),
  );
}

/** Titled, so that nobody takes one for a value that was seen. */
export function expectedChanges(
  before: Tags,
  after: Tags,
  steps: readonly Step[],
): ValueChange[] {
  return tagChanges(before, after, steps).map(change => ({
    ...change,
    title: 'Expected',
    label: withTitle(change),
  }));
}

export function damageChanges(
  before: Photo['damage'],
  after: Photo['damage'],
): ValueChange[] {
  const [old, current] = [before, after].map<Record<string, Value>>(
    storedDamageValues,
  );
  return Object.entries(DAMAGE_LABELS).flatMap(([field, label]) =>
    valueChange({ field, label }, old?.[field], current?.[field]),
  );
}

export function drawingChanges(before: Value, after: Value): ValueChange[] {
  return valueChange({ field: 'drawing', label: 'Drawing' }, before, after);
}

/** A field's value for people to read: a damage type is stored as a code, and a drawing as its strokes. */
export function valueInWords(field: string, value: string): string {
  if (field === 'drawing') return describeDrawing(value);
  return field === 'damageType' ? nameOfDamageType(value) : value;
}

export function changeInWords(change: ValueChange): ValueChange {
  return reworded(change, value => valueInWords(change.field, value));
}

/** A photo's tags, damage and drawing, as the values that it brings along when it arrives somewhere. */
export function valuesBroughtBy(
  { tags, damage, drawing }: Pick<Photo, 'tags' | 'damage' | 'drawing'>,
  steps: readonly Step[],
): ValueChange[] {
  const ofDamage = damageChanges(null, damage);
  return [
    ...tagChanges([], tags, steps),
    ...(ofDamage.length > 0
      ? ofDamage
      : valueChange(
          { field: 'damaged', label: 'Damage' },
          null,
          damage && 'yes',
        )),
    ...drawingChanges(null, drawing),
  ];
}
