import {
  FIELD_LABELS,
  SHIPMENT_FIELDS,
  type TagKind,
  valueInWords,
} from '@stowshot/data';

import type { Names } from '@app/data';

interface FieldWords {
  label: string;
  /** For a tag, or one of a shipment's numbers. */
  kind?: TagKind;
  show: (value: string | null | undefined) => string;
}

/** How one of the fields that two people can both change is named, and how its values read. */
export function fieldWords(
  field: string,
  shipmentId: string,
  names: Names,
): FieldWords {
  switch (field) {
    case 'damage':
      return {
        label: 'Damage',
        show: note =>
          note === '' ? 'Marked, with no note' : (note ?? 'Not marked'),
      };
    case 'damageType':
    case 'damageCount':
    case 'drawing':
      return {
        label: FIELD_LABELS[field](),
        show: value => (value ? valueInWords(field, value) : 'None'),
      };
    case 'shipmentId':
      return {
        label: 'Shipment',
        show: id => names.shipment(id ?? '') ?? 'Another shipment',
      };
    case 'stepId':
      return {
        label: 'Step',
        show: id => names.step(id ?? '') ?? 'Another step',
      };
    case 'masterId':
      return {
        label: 'Kind of job',
        show: id => names.master(id ?? '') ?? 'Another kind',
      };
    case 'customerId':
      return {
        label: 'Customer',
        show: id => (id ? (names.customer(id) ?? 'Another customer') : 'None'),
      };
    case 'siteId':
      return {
        label: 'Site',
        show: id => (id ? (names.site(id) ?? 'Another site') : 'None'),
      };
    case 'dueAt':
      return {
        label: 'Due',
        show: time => (time ? names.time(time, shipmentId) : 'None'),
      };
  }
  const own = SHIPMENT_FIELDS.find(each => each.field === field);
  const named = own && { ...own, label: FIELD_LABELS[own.field]() };
  const { label = 'Tag', kind = 'text' } = named ?? names.item(field) ?? {};
  return {
    label,
    kind,
    show: value => value ?? 'Empty',
  };
}
