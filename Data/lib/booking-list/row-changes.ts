// What a row does to its shipment. Only a cell that differs from the last import counts, and an empty one never does.
import { i18n } from '../language/i18n';
import { lookUp } from '../look-up';
import type { ListChange } from '../model/booking-list';
import type { ExpectedValue } from '../model/expectation';
import type { ShipmentEdit } from '../model/shipment';
import { statedValue } from '../quantities/understand';
import { typedTag } from '../rules/tag-values';
import { type ListValues, NAMED_FIELDS, type Office } from './fields';
import {
  isNamedByNumber,
  type KnownShipment,
  LISTED_FIELDS,
} from './known-shipment';
import { dueAtOf, type ListRow, readExpected } from './read-row';

export interface RowEffect {
  /** Those of the row's values that the shipment can take. */
  values: ListValues;
  changes: ListChange[];
  remarks: string[];
}

/** The tags' values that this kind of job can expect, by field. */
function expectedIn(
  values: ListValues,
  masterId: string,
  { tags }: Office,
): Map<string, ExpectedValue> {
  const expected = new Map<string, ExpectedValue>();
  for (const [field, text = ''] of Object.entries(values)) {
    const tag = tags.get(field)?.find(({ step }) => step.masterId === masterId);
    if (!tag) continue;
    const { value, error } = readExpected(tag.item, text);
    if (value && !error) expected.set(field, { tagItemId: tag.item.id, value });
  }
  return expected;
}

/** Leaves out the values of tags that this kind of job lacks. */
function within(
  values: ListValues,
  masterId: string,
  office: Office,
): RowEffect {
  const expected = expectedIn(values, masterId, office);
  const effect: RowEffect = { values: {}, changes: [], remarks: [] };
  for (const [field, value] of Object.entries(values)) {
    const [tag] = office.tags.get(field) ?? [];
    if (tag && !expected.has(field))
      effect.remarks.push(
        i18n.t('This kind of job has no such tag, so “{label}” is left out.', {
          label: tag.label,
        }),
      );
    else effect.values[field] = value;
  }
  return effect;
}

export function effectOnNew({ values }: ListRow, office: Office): RowEffect {
  const { masterId = office.masterId, siteId = office.siteId } = values;
  return within(
    { ...values, masterId, ...(siteId && { siteId }) },
    masterId,
    office,
  );
}

/** Equal for two values of a field that say the same. */
function meaningOf(
  field: string,
  value: string | undefined,
  office: Office,
): string | undefined {
  if (value === undefined) return undefined;
  if (field === 'reference') return value.toLowerCase();
  // A list has no seconds.
  if (field === 'dueAt') return value.slice(0, 16);
  // An archived one may have the name of one in use, and a list has only the name.
  const among = lookUp<string, 'customers' | 'sites' | 'masters'>(
    NAMED_FIELDS,
    field,
  );
  if (among) return office[among].find(({ id }) => id === value)?.name;
  const [tag] = office.tags.get(field) ?? [];
  return tag ? statedValue(typedTag(tag.item, value)) : value;
}

/** Why the shipment cannot become this kind of job, or null. */
function masterObstacle(
  shipment: KnownShipment,
  masterId: string,
  office: Office,
): string | null {
  if (shipment.photoCount > 0)
    return i18n.t('The kind of job stays, because the shipment has photos.');
  return expectedIn(shipment.now, masterId, office).size <
    shipment.expected.length
    ? i18n.t(
        'The kind of job stays, because changing it would clear expected values.',
      )
    : null;
}

export function effectOn(
  shipment: KnownShipment,
  row: ListRow,
  office: Office,
): RowEffect {
  const { now, last } = shipment;
  const agree = (field: string, a: ListValues, b: ListValues): boolean =>
    a[field] === b[field] ||
    meaningOf(field, a[field], office) === meaningOf(field, b[field], office);
  const listed = { ...row.values };
  const differs = (field: string): boolean =>
    !agree(field, listed, now) && !agree(field, listed, last);

  if (row.blankReference !== undefined && !isNamedByNumber(shipment))
    delete listed.reference;
  if (listed.dueClock) {
    const isAsBefore = ['dueClock', 'timeZone', 'siteId'].every(
      field => !listed[field] || listed[field] === last[field],
    );
    if (isAsBefore) listed.dueAt = last.dueAt;
    else if (!listed.siteId)
      listed.dueAt = dueAtOf(listed, shipment.siteId, office);
  }
  const newMaster = differs('masterId') ? listed.masterId : undefined;
  const obstacle = newMaster && masterObstacle(shipment, newMaster, office);
  if (obstacle) delete listed.masterId;
  const masterId = (!obstacle && newMaster) || shipment.masterId;
  const { values, remarks } = within(listed, masterId, office);

  const isUntouched = !!shipment.importedAs && shipment.revision === 0;
  const fields = [
    ...LISTED_FIELDS,
    ...Object.keys(values).filter(field => office.tags.has(field)),
  ];
  const changes = fields.flatMap(field => {
    const to = values[field];
    if (!to || !differs(field)) return [];
    const edited = !isUntouched && !agree(field, now, last);
    return { field, from: now[field] ?? null, to, edited };
  });
  return {
    values,
    changes,
    remarks: obstacle ? [obstacle, ...remarks] : remarks,
  };
}

/** These values as an edit of the shipment or, without one, as the fields of a new one. */
export function editOf(
  values: ListValues,
  office: Office,
  shipment?: KnownShipment,
): ShipmentEdit {
  const edit: ShipmentEdit = {};
  for (const field of LISTED_FIELDS)
    if (values[field]) edit[field] = values[field];

  const masterId = values.masterId ?? shipment?.masterId ?? office.masterId;
  const keepsMaster = masterId === shipment?.masterId;
  // Another kind of job takes the expected values over, by the names of their tags.
  const set = expectedIn(
    keepsMaster ? values : { ...shipment?.now, ...values },
    masterId,
    office,
  );
  if (set.size === 0) return edit;
  const all = [...(keepsMaster ? shipment.expected : []), ...set.values()];
  const byTag = new Map(all.map(each => [each.tagItemId, each]));
  return { ...edit, expected: [...byTag.values()] };
}

/** Which changes are made, and what the next import compares with. A question that nobody answered is asked again then. */
export function settleChanges(
  { last }: KnownShipment,
  { values, changes }: RowEffect,
  answers: Partial<Record<string, boolean>> = {},
): { made: ListValues; imported: ListValues } {
  const made: ListValues = {};
  const imported = { ...last, ...values };
  for (const { field, to, edited } of changes) {
    if (!edited || answers[field]) made[field] = to;
    else if (answers[field] === undefined) {
      imported[field] = last[field];
      if (field === 'dueAt') imported.dueClock = undefined;
    }
  }
  return { made, imported };
}
