import { i18n, inEnglish, type Words } from '../language/i18n';
import type { ValueChange } from '../model/history';
import { NUMBER_LABELS } from '../numbers';

export const YEARS_LABEL: Words = () => i18n.t('Years after closing');

/** What Stowshot's own fields are called, by the names that they have in conflicts and in History. */
export const FIELD_LABELS = {
  reference: () => i18n.t('Reference'),
  containerNo: NUMBER_LABELS.container,
  bookingNo: NUMBER_LABELS.booking,
  sealNo: NUMBER_LABELS.seal,
  customerId: () => i18n.t('Customer'),
  siteId: () => i18n.t({ id: 'Site [where cargo is loaded]', message: 'Site' }),
  masterId: () =>
    i18n.t({ id: 'Master [the steps of a kind of job]', message: 'Master' }),
  jobNo: () => i18n.t('Job number'),
  dueAt: () => i18n.t({ id: 'Due [when a job is due]', message: 'Due' }),
  status: () => i18n.t('Status'),
  photoCount: () => i18n.t('Photos'),
  stepId: () => i18n.t({ id: 'Step [of a job]', message: 'Step' }),
  damaged: () => i18n.t({ id: 'Damage [noun]', message: 'Damage' }),
  damage: () => i18n.t('Damage note'),
  damageType: () => i18n.t('Damage type'),
  damageCount: () => i18n.t('Damage count'),
  drawing: () => i18n.t({ id: 'Drawing [on a photo]', message: 'Drawing' }),
  email: () => i18n.t('E-mail address'),
  reason: () => i18n.t('Reason'),
  keepYears: YEARS_LABEL,
} satisfies Record<string, Words>;

/** A field as History stores it. The label is English whoever made the change, and `changesInWords` translates it. */
export function ownField(
  field: keyof typeof FIELD_LABELS,
  kind: ValueChange['kind'] = 'text',
): Pick<ValueChange, 'field' | 'label' | 'kind'> {
  return { field, label: inEnglish(FIELD_LABELS[field]), kind };
}
