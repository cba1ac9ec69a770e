import { i18n } from '../language/i18n';
import { lookUp, spellOut } from '../look-up';
import type { HistoryAction, HistoryEntry } from '../model/history';
import { type Person, shownName, type User } from '../model/user';
import { hasRole } from './permissions';

const DEEDS: Record<HistoryAction, (subject: string) => string> = {
  shipment_created: () => i18n.t('created the shipment'),
  shipment_imported: () => i18n.t('imported the shipment from a booking list'),
  shipment_edited: () => i18n.t('edited the shipment'),
  shipment_filed: () => i18n.t('filed the shipment'),
  shipment_submitted: () => i18n.t('submitted the shipment'),
  shipment_reopened: () => i18n.t('reopened the shipment'),
  shipment_closed: () => i18n.t('closed the shipment'),
  shipment_deleted: reference =>
    i18n.t('deleted the shipment “{reference}”', { reference }),
  shipment_erased: reference =>
    i18n.t('erased the shipment “{reference}”', { reference }),
  shipment_expired: reference =>
    i18n.t('erased the shipment “{reference}”, whose keeping time had ended', {
      reference,
    }),
  traces_erased: () =>
    i18n.t(
      'removed what this history and earlier reports showed of an erased shipment',
    ),
  hold_set: () => i18n.t('put the shipment on hold'),
  hold_lifted: () => i18n.t('lifted the hold'),
  customer_left_out: () =>
    i18n.t('left out the chosen customer, which no longer existed'),
  site_left_out: () =>
    i18n.t('left out the chosen site, which no longer existed'),
  numbers_filled: () => i18n.t("filled in the shipment from a photo's tags"),
  numbers_followed: () =>
    i18n.t("updated the shipment to match its photos' tags"),
  photo_added: step => i18n.t('added a photo to “{step}”', { step }),
  photo_added_late: step =>
    i18n.t('added a photo to “{step}” after submission', { step }),
  photo_retaken: step => i18n.t('retook a photo in “{step}”', { step }),
  photo_moved: () => i18n.t('moved a photo to another step'),
  photo_moved_in: reference =>
    reference
      ? i18n.t('moved a photo here from “{reference}”', { reference })
      : i18n.t('moved a photo here from another shipment'),
  photo_moved_out: reference =>
    reference
      ? i18n.t('moved a photo to the shipment “{reference}”', { reference })
      : i18n.t('moved a photo to another shipment'),
  photo_deleted: step => i18n.t('deleted a photo from “{step}”', { step }),
  tags_changed: step => i18n.t('tagged a photo in “{step}”', { step }),
  damage_marked: step =>
    i18n.t('marked damage on a photo in “{step}”', { step }),
  damage_reworded: step =>
    i18n.t('changed the damage note of a photo in “{step}”', { step }),
  damage_changed: step =>
    i18n.t('changed the damage mark of a photo in “{step}”', { step }),
  damage_cleared: step =>
    i18n.t('took the damage mark off a photo in “{step}”', { step }),
  drawing_changed: step => i18n.t('drew on a photo in “{step}”', { step }),
  drawing_cleared: step =>
    i18n.t('took the drawing off a photo in “{step}”', { step }),
  report_generated: template =>
    i18n.t('generated a report from “{template}”', { template }),
  link_created: email =>
    email
      ? i18n.t('made a link for “{email}”', { email })
      : i18n.t('made a link to the shipment'),
  link_readdressed: () => i18n.t("corrected a link's e-mail address"),
  link_revoked: email =>
    email
      ? i18n.t('revoked the link for “{email}”', { email })
      : i18n.t('revoked a link'),
  automatic_link_created: email =>
    email
      ? i18n.t(
          'made a link for “{email}”, because the customer has Mail on Submit',
          { email },
        )
      : i18n.t('made a link to the shipment'),
  automatic_link_revoked: email =>
    email
      ? i18n.t('revoked the automatic link for “{email}”', { email })
      : i18n.t('revoked a link'),
};

const AUTOMATIC: HistoryEntry['action'][] = [
  'shipment_expired',
  'traces_erased',
  'customer_left_out',
  'site_left_out',
  'automatic_link_created',
  'automatic_link_revoked',
];

/** Whether Stowshot did it by itself. */
export function isAutomatic({ action }: Pick<HistoryEntry, 'action'>): boolean {
  return AUTOMATIC.includes(action);
}

/** What was done, worded to follow the name of whoever did it. */
export function describeDeed({
  action,
  subject,
}: Pick<HistoryEntry, 'action' | 'subject'>): string {
  const describe = lookUp(DEEDS, action);
  if (describe) return describe(subject ?? '');
  const change = spellOut(action);
  return subject
    ? i18n.t('made a change to “{subject}”: {change}', { subject, change })
    : i18n.t('made a change: {change}', { change });
}

/** Leaving does not hide who did what from an admin, who can see removed users anyway. */
export function nameInHistory(
  doer: Pick<Person, 'displayName' | 'active'>,
  reader: Pick<User, 'role'>,
): string {
  return !doer.active && hasRole(reader, 'admin')
    ? `${shownName(doer)} (${doer.displayName})`
    : shownName(doer);
}
