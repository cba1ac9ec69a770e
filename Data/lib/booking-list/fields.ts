// A column of a list is read as one field: one of a shipment's own, or the expected value of a tag.
import { i18n, type Words } from '../language/i18n';
import type { DateOrder } from '../model/booking-list';
import type { Step, TagItem } from '../model/step';
import { asExpected } from '../rules/expected-values';
import { FIELD_LABELS } from '../rules/field-labels';
import type { NamedChoice } from '../rules/named-choices';
import { titledLabel } from '../rules/tag-titles';
import { toSearchKey } from '../search';

export const LIST_FIELDS = {
  reference: FIELD_LABELS.reference,
  containerNo: FIELD_LABELS.containerNo,
  bookingNo: FIELD_LABELS.bookingNo,
  sealNo: FIELD_LABELS.sealNo,
  customerId: FIELD_LABELS.customerId,
  siteId: FIELD_LABELS.siteId,
  masterId: () => i18n.t('Kind of job'),
  dueAt: FIELD_LABELS.dueAt,
  dueTime: () => i18n.t('Due time of day'),
  timeZone: () => i18n.t('Time zone'),
} satisfies Record<string, Words>;
export type OwnField = keyof typeof LIST_FIELDS;

/** A column of Stowshot's own export, by which the import knows one. */
export const DAMAGE_PHOTOS_HEADING: Words = () => i18n.t('Photos of damage');

/** The fields by which a row finds its shipment. */
export const IDENTITY: readonly string[] = [
  'reference',
  'containerNo',
  'bookingNo',
  'sealNo',
];

/** Whether a column can give a shipment its reference. */
export function canName(field: string): boolean {
  return IDENTITY.includes(field) && field !== 'sealNo';
}

/** The fields whose cells hold a name, and where it is looked up. */
export const NAMED_FIELDS = {
  customerId: 'customers',
  siteId: 'sites',
  masterId: 'masters',
} as const;

/** By field. An empty cell has no entry. Beside the instant `dueAt`, `dueClock` is the time as the list gave it. */
export type ListValues = Record<string, string | undefined>;

export interface ListTag {
  /** Goes by the tag's name, so that one column serves every kind of job that has such a tag. */
  field: string;
  label: string;
  step: Step;
  item: TagItem;
}

/** The tags that can be expected, by field. */
export type ListTags = ReadonlyMap<string, readonly ListTag[]>;

export function listTagsOf(steps: readonly Step[]): ListTags {
  const tags = new Map<string, ListTag[]>();
  const counts = new Map<string, number>();
  const inUse = steps.filter(step => !step.archived);
  for (const step of inUse.sort((a, b) => a.order - b.order)) {
    for (const item of step.items.filter(({ kind }) => kind !== 'title')) {
      const label = titledLabel(step, item);
      const name = toSearchKey(label);
      // Several steps of one master may each have a "Temperature".
      const count = (counts.get(step.masterId + name) ?? 0) + 1;
      counts.set(step.masterId + name, count);
      const field = `tag:${name}:${count}`;
      const tag = { field, label, step, item: asExpected(item) };
      tags.set(field, [...(tags.get(field) ?? []), tag]);
    }
  }
  return tags;
}

/** What somebody chose for a list with these headings. */
export interface ListLayout {
  headings: string[];
  fields: string[];
  dateOrder: DateOrder | null;
}

/** All that a list is read against. */
export interface Office {
  timeZone: string;
  today: string;
  customers: readonly NamedChoice[];
  sites: readonly (NamedChoice & { timeZone: string })[];
  masters: readonly NamedChoice[];
  tags: ListTags;
  /** The latest first. */
  layouts: readonly ListLayout[];
  /** What a new draft gets where its row names none. */
  masterId: string;
  siteId: string | null;
}

/** Finds a name however it was spelt. One in use goes before an archived one, and then the closer spelling. */
export function nameFinder(
  choices: readonly NamedChoice[],
): (name: string) => NamedChoice | undefined {
  const byKey = new Map<string, NamedChoice[]>();
  for (const choice of choices) {
    const key = toSearchKey(choice.name);
    byKey.set(key, [...(byKey.get(key) ?? []), choice]);
  }
  return name => {
    const alike = byKey.get(toSearchKey(name)) ?? [];
    const inUse = alike.filter(({ archived }) => !archived);
    return inUse.length > 1
      ? inUse.find(each => each.name.toLowerCase() === name.toLowerCase())
      : (inUse[0] ?? alike[0]);
  };
}
