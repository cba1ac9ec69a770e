// A shipment is filed under a customer and a site. That says where its record belongs, and is no part of the record.
import type { ValueChange } from '../model/history';
import type { Shipment, ShipmentEdit } from '../model/shipment';
import type { User } from '../model/user';
import { FIELD_LABELS, ownField } from './field-labels';
import type { NamedChoice } from './named-choices';
import { type Actor, shipmentRefusal } from './permissions';

export type Filing = Partial<Pick<Shipment, 'customerId' | 'siteId'>>;

/** At least the customers and sites in question. */
export type FilingChoices = Record<
  'customers' | 'sites',
  readonly NamedChoice[]
>;

export const FILING_FIELDS = [
  { field: 'customerId', label: FIELD_LABELS.customerId, among: 'customers' },
  { field: 'siteId', label: FIELD_LABELS.siteId, among: 'sites' },
] as const;

/** Whether an edit files a shipment that can no longer be edited. */
export function isFiling(
  actor: Actor,
  shipment: Shipment,
  edit: ShipmentEdit,
): boolean {
  const named = Object.keys(edit);
  return (
    shipment.status !== 'draft' &&
    !shipmentRefusal(actor, 'file', shipment) &&
    named.length > 0 &&
    named.every(name => FILING_FIELDS.some(({ field }) => field === name))
  );
}

/** Where a person's new shipment starts, unless it names a site or null. */
export function startingSiteId(
  { homeSiteId }: Pick<User, 'homeSiteId'>,
  sites: readonly NamedChoice[],
): string | null {
  const home = sites.find(({ id }) => id === homeSiteId);
  return home && !home.archived ? home.id : null;
}

/** For History, by name. A field that `after` leaves out stays as it is. */
export function filingChanges(
  before: Filing,
  after: Filing,
  choices: FilingChoices,
): ValueChange[] {
  return FILING_FIELDS.flatMap(({ field, among }): ValueChange[] => {
    // By id, since an archived one may have the name of one in use.
    const [old, wanted] = [before[field] ?? null, after[field]];
    if (wanted === undefined || wanted === old) return [];
    const nameOf = (id: string | null): string | null =>
      choices[among].find(choice => choice.id === id)?.name ?? null;
    return [{ ...ownField(field), from: nameOf(old), to: nameOf(wanted) }];
  });
}
