import {
  asTyped,
  changedExpected,
  contradicted,
  correctionsAfter,
  expectedAfter,
  type ExpectedValue,
  type FieldValues,
  i18n,
  indexItems,
  joinWithCommas,
  type Shipment,
  type ShipmentEdit,
  type Step,
} from '@stowshot/data';

import { authorOf, type Change } from '../operation/entry';
import type { Names } from '../operation/names';
import type { Operation } from '../operation/operation';
import { found, isOwn } from '../operation/plan';
import { isCreation } from './createShipment';

interface EditShipment extends Change {
  kind: 'editShipment';
  fields: Omit<ShipmentEdit, 'expected'>;
  /** The expected values that it changes, by tag. Each can cross a colleague's change, and is then decided alone. */
  expected?: FieldValues;
  /** The expectations that the photos on this device contradicted when they were edited. */
  mismatched?: string[];
}

function only(values: FieldValues, fields: string[]): FieldValues {
  return Object.fromEntries(
    Object.entries(values).filter(([field]) => fields.includes(field)),
  );
}

/** The changed expected values as the API takes them, and the same tags as the person saw them. */
function listsOf({
  expected,
  was,
}: EditShipment): Partial<Record<'wanted' | 'seen', ExpectedValue[]>> {
  if (!expected) return {};
  const listed = (values: FieldValues = {}): ExpectedValue[] =>
    Object.keys(expected).flatMap(tagItemId => {
      const value = values[tagItemId];
      return value ? { tagItemId, value } : [];
    });
  return { wanted: listed(expected), seen: listed(was) };
}

/** The edit with the whole list of expected values that it leaves. */
function inFull(
  change: EditShipment,
  shipment: Pick<Shipment, 'masterId'> & ShipmentEdit,
  steps: readonly Step[],
): ShipmentEdit {
  const { wanted, seen } = listsOf(change);
  const edit = { ...change.fields, expected: wanted };
  return {
    ...edit,
    expected: expectedAfter(shipment, edit, seen, indexItems(steps)),
  };
}

function valueInWords(
  field: string,
  value: string | null | undefined,
  shipmentId: string,
  names: Names,
): string {
  switch (field) {
    case 'masterId':
      return (
        names.master(value ?? '') ??
        i18n.t({
          id: 'another kind of job [in a list of changes]',
          message: 'another kind of job',
        })
      );
    case 'customerId':
      return value
        ? (names.customer(value) ??
            i18n.t({
              id: 'a deleted customer [in a list of changes]',
              message: 'a deleted customer',
            }))
        : i18n.t({
            id: 'no customer [in a list of changes]',
            message: 'no customer',
          });
    case 'siteId':
      return value
        ? (names.site(value) ??
            i18n.t({
              id: 'a deleted site [in a list of changes]',
              message: 'a deleted site',
            }))
        : i18n.t({ id: 'no site [in a list of changes]', message: 'no site' });
    case 'dueAt':
      return value
        ? i18n.t(
            { id: 'due {time} [in a list of changes]', message: 'due {time}' },
            { time: names.time(value, shipmentId) },
          )
        : i18n.t({
            id: 'no due time [in a list of changes]',
            message: 'no due time',
          });
    default:
      return (
        value ??
        i18n.t({
          id: 'cleared [an emptied field, in a list of changes]',
          message: 'cleared',
        })
      );
  }
}

/** Takes only the fields that the person changed. `seen` is the shipment as their form showed it. */
export const editShipment: Operation<
  EditShipment,
  { shipmentId: string; fields: ShipmentEdit; seen?: ShipmentEdit }
> = {
  plan({ shipmentId, fields: { expected, ...fields }, seen }, view) {
    if (!expected && Object.keys(fields).length === 0) return {};

    const shipment = view.shipments.get(shipmentId);
    const { expected: before = [], ...shown }: ShipmentEdit =
      seen ?? found(shipment);
    const mismatched = shipment ? contradicted(shipment) : [];
    const change: EditShipment = {
      kind: 'editShipment',
      shipmentId,
      fields,
      was: {
        ...only(shown, Object.keys(fields)),
        ...changedExpected(expected ?? before, before),
      },
      ...(expected && { expected: changedExpected(before, expected) }),
      ...(mismatched.length > 0 && { mismatched }),
    };

    // Behind their own refused creation the edit would wait for ever, so it corrects the creation too.
    const refused = view.entries
      .filter(isCreation)
      .filter(entry => isOwn(entry, view))
      .find(entry => entry.refusal && entry.shipmentId === shipmentId);
    if (refused) {
      const created = { ...refused.fields, masterId: refused.masterId };
      const { masterId, ...typed } = {
        ...created,
        ...inFull(change, created, view.allSteps),
      };
      const corrected = {
        ...refused,
        masterId,
        fields: typed,
        refusal: undefined,
      };
      return { put: [corrected], add: [change] };
    }

    return { add: [change] };
  },

  touches: ({ shipmentId }) => [shipmentId],
  sets: ({ fields, expected }) => ({ ...fields, ...expected }),
  narrow: (entry, fields) => ({
    ...entry,
    fields: only(entry.fields, fields),
    ...(entry.expected && { expected: only(entry.expected, fields) }),
  }),

  showShipment(entry, shipment, _isStuck, steps) {
    if (!shipment) return undefined;
    const { madeAt, mismatched } = entry;
    const edit = inFull(entry, shipment, steps);
    return {
      ...shipment,
      ...asTyped(shipment, edit),
      corrections: correctionsAfter(
        // The stored mismatches may be older than waiting tags. `mismatched` has those that the person saw.
        { ...shipment, tagMismatches: [] },
        edit,
        { by: authorOf(entry), at: madeAt, doneAt: madeAt },
        mismatched,
        steps,
      ),
    };
  },

  async send(entry, { callOnce }) {
    const { shipmentId: id, fields, mismatched } = entry;
    const { wanted: expected, seen } = listsOf(entry);
    const was = entry.was && {
      ...only(entry.was, Object.keys(fields)),
      expected: seen,
    };
    await callOnce('updateShipment', {
      id,
      ...fields,
      expected,
      was,
      mismatched,
    });
  },

  icon: 'pencil-outline',
  describe({ shipmentId, fields, expected }, names) {
    const values = Object.entries({ ...fields, ...expected }).map(
      ([field, value]) => valueInWords(field, value, shipmentId, names),
    );
    return i18n.t('Shipment details: {values}', {
      values: joinWithCommas(values),
    });
  },
  whenGone: () => i18n.t('The shipment has been deleted'),
};
