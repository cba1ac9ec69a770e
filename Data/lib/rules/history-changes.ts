import { describeDrawing } from '../drawing/on-photo';
import { i18n, inEnglish, type Words } from '../language/i18n';
import { lookUp } from '../look-up';
import type { HistoryEntry, ValueChange } from '../model/history';
import type { Photo, PhotoTag } from '../model/photo';
import type { Shipment } from '../model/shipment';
import type { Step } from '../model/step';
import { NUMBER_FIELDS, NUMBER_KINDS, type NumberField } from '../numbers';
import { statedValue } from '../quantities/understand';
import type { TagValue } from '../tag-kinds/kind';
import { NO_NAME } from '../tag-kinds/signature';
import { DAMAGE_FIELDS, nameOfDamageType, storedDamageValues } from './damage';
import { FIELD_LABELS, ownField } from './field-labels';
import { everyItemOf } from './shipment-steps';
import { withTitle } from './short-wording';
import { titleOf } from './tag-titles';
import { plainTagValue } from './tag-values';

type Value = string | null | undefined;
type Fields = Partial<
  Pick<Shipment, 'reference' | 'jobNo' | NumberField | 'dueAt'>
>;
type Tags = readonly Pick<PhotoTag, 'tagItemId' | keyof TagValue>[];

export const SHIPMENT_FIELDS = [
  { field: 'reference', kind: 'text' } as const,
  ...NUMBER_KINDS.map(kind => ({
    field: NUMBER_FIELDS[kind],

    kind,
  })),
];

/** Recorded as an instant, which a screen shows in the shipment's zone. */
const DUE = { field: 'dueAt', kind: 'text' } as const;
const JOB_NO = { field: 'jobNo', kind: 'text' } as const;

// Stored in English like the labels, since programs read them.
const EXPECTED: Words = () =>
  i18n.t({ id: 'Expected [a value]', message: 'Expected' });
const MARKED: Words = () =>
  i18n.t({ id: 'yes [the photo shows damage]', message: 'yes' });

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
  return [...SHIPMENT_FIELDS, DUE, JOB_NO].flatMap(({ field, kind }) =>
    valueChange(ownField(field, kind), before[field], after[field]),
  );
}

/** An entry keeps no quantity, so a number is written out with its meaning. */
function recordedValue(tag: TagValue | undefined): Value {
  return tag && statedValue(tag);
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
        recordedValue(old.get(item.id)),
        recordedValue(current.get(item.id)),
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
    title: inEnglish(EXPECTED),
    label: withTitle(change),
  }));
}

export function damageChanges(
  before: Photo['damage'],
  after: Photo['damage'],
): ValueChange[] {
  const [old, current] = [
    storedDamageValues(before),
    storedDamageValues(after),
  ];
  return DAMAGE_FIELDS.flatMap(field =>
    valueChange(ownField(field), old[field], current[field]),
  );
}

export function drawingChanges(before: Value, after: Value): ValueChange[] {
  return valueChange(ownField('drawing'), before, after);
}

/** A field's value for people to read: a damage type is stored as a code, and a drawing as its strokes. */
export function valueInWords(field: string, value: string): string {
  if (field === 'drawing') return describeDrawing(value);
  if (field === 'damaged') return MARKED();
  return field === 'damageType' ? nameOfDamageType(value) : value;
}

/** An entry's changes in the reader's language. What people named or typed stays as it was. */
export function changesInWords({
  changes,
  photoId,
}: Pick<HistoryEntry, 'changes' | 'photoId'>): ValueChange[] {
  return changes.map(change => {
    const { field, kind, label, title } = change;
    const inWords = reworded(change, value =>
      kind === 'signature' && value === inEnglish(NO_NAME)
        ? NO_NAME()
        : valueInWords(field, value),
    );
    // Without a photo, a tag's value can only be an expected one.
    if (title && !photoId) return { ...inWords, title: EXPECTED() };
    return {
      ...inWords,
      label: lookUp<string, Words>(FIELD_LABELS, field)?.() ?? label,
    };
  });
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
      : valueChange(ownField('damaged'), null, damage && inEnglish(MARKED))),
    ...drawingChanges(null, drawing),
  ];
}
