import {
  FIELD_LABELS,
  i18n,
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
        label: i18n.t({ id: 'Damage [noun]', message: 'Damage' }),
        show: note =>
          note === ''
            ? i18n.t('Marked, with no note')
            : (note ??
              i18n.t({
                id: 'Not marked [as showing damage]',
                message: 'Not marked',
              })),
      };
    case 'damageType':
    case 'damageCount':
    case 'drawing':
      return {
        label: FIELD_LABELS[field](),
        show: value => (value ? valueInWords(field, value) : i18n.t('None')),
      };
    case 'shipmentId':
      return {
        label: i18n.t('Shipment'),
        show: id => names.shipment(id ?? '') ?? i18n.t('Another shipment'),
      };
    case 'stepId':
      return {
        label: i18n.t({ id: 'Step [of a job]', message: 'Step' }),
        show: id => names.step(id ?? '') ?? i18n.t('Another step'),
      };
    case 'masterId':
      return {
        label: i18n.t('Kind of job'),
        show: id => names.master(id ?? '') ?? i18n.t('Another kind'),
      };
    case 'customerId':
      return {
        label: i18n.t('Customer'),
        show: id =>
          id
            ? (names.customer(id) ?? i18n.t('Another customer'))
            : i18n.t('None'),
      };
    case 'siteId':
      return {
        label: i18n.t({ id: 'Site [where cargo is loaded]', message: 'Site' }),
        show: id =>
          id ? (names.site(id) ?? i18n.t('Another site')) : i18n.t('None'),
      };
    case 'dueAt':
      return {
        label: i18n.t({ id: 'Due [when a job is due]', message: 'Due' }),
        show: time => (time ? names.time(time, shipmentId) : i18n.t('None')),
      };
  }
  const own = SHIPMENT_FIELDS.find(each => each.field === field);
  const named = own && { ...own, label: FIELD_LABELS[own.field]() };
  const {
    label = i18n.t({ id: 'Tag [noun]', message: 'Tag' }),
    kind = 'text',
  } = named ?? names.item(field) ?? {};
  return {
    label,
    kind,
    show: value =>
      value ??
      i18n.t({ id: 'Empty [a field without a value]', message: 'Empty' }),
  };
}
