import type { HistoryAction, HistoryEntry } from '../model/history';
import { type Person, shownName, type User } from '../model/user';
import { lookUp, spellOut } from '../open-enum';
import { hasRole } from './permissions';

const DEEDS: Record<HistoryAction, (subject: string) => string> = {
  shipment_created: () => 'created the shipment',
  shipment_imported: () => 'imported the shipment from a booking list',
  shipment_edited: () => 'edited the shipment',
  shipment_filed: () => 'filed the shipment',
  shipment_submitted: () => 'submitted the shipment',
  shipment_reopened: () => 'reopened the shipment',
  shipment_closed: () => 'closed the shipment',
  shipment_deleted: reference => `deleted the shipment ${reference}`,
  customer_left_out: () =>
    'left out the chosen customer, which no longer existed',
  site_left_out: () => 'left out the chosen site, which no longer existed',
  numbers_filled: () => "filled in the shipment from a photo's tags",
  numbers_followed: () => "updated the shipment to match its photos' tags",
  photo_added: step => `added a photo to ${step}`,
  photo_added_late: step => `added a photo to ${step} after submission`,
  photo_retaken: step => `retook a photo in ${step}`,
  photo_moved: () => 'moved a photo to another step',
  photo_moved_in: reference => `moved a photo here from ${reference}`,
  photo_moved_out: reference => `moved a photo to the shipment ${reference}`,
  photo_deleted: step => `deleted a photo from ${step}`,
  tags_changed: step => `tagged a photo in ${step}`,
  damage_marked: step => `marked damage on a photo in ${step}`,
  damage_reworded: step => `changed the damage note of a photo in ${step}`,
  damage_changed: step => `changed the damage mark of a photo in ${step}`,
  damage_cleared: step => `took the damage mark off a photo in ${step}`,
  drawing_changed: step => `drew on a photo in ${step}`,
  drawing_cleared: step => `took the drawing off a photo in ${step}`,
  report_generated: template => `generated a report from ${template}`,
  link_created: email =>
    email ? `made a link for ${email}` : 'made a link to the shipment',
  link_readdressed: () => "corrected a link's e-mail address",
  link_revoked: email =>
    email ? `revoked the link for ${email}` : 'revoked a link',
  automatic_link_created: email =>
    `made a link for ${email}, because the customer has Mail on Submit`,
  automatic_link_revoked: email => `revoked the automatic link for ${email}`,
};

const AUTOMATIC: HistoryEntry['action'][] = [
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
  if (describe) return describe(subject ? `“${subject}”` : '');
  return subject
    ? `made a change to “${subject}”: ${spellOut(action)}`
    : `made a change: ${spellOut(action)}`;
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
