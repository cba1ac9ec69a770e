import type { HistoryAction } from '@stowshot/data';

import type { IconName } from '@app/components/Icon';
import type { Tone } from '@app/theme';

/** Routine work stays grey, so that what a claim turns on stands out. */
export const MARKS: Record<HistoryAction, [IconName, Tone]> = {
  shipment_created: ['plus', 'muted'],
  shipment_imported: ['tray-arrow-down', 'muted'],
  shipment_edited: ['pencil-outline', 'muted'],
  shipment_filed: ['pencil-outline', 'muted'],
  shipment_submitted: ['check', 'done'],
  shipment_reopened: ['lock-open-variant-outline', 'waiting'],
  shipment_closed: ['lock-outline', 'done'],
  shipment_deleted: ['trash-can-outline', 'wrong'],
  customer_left_out: ['information-outline', 'waiting'],
  site_left_out: ['information-outline', 'waiting'],
  numbers_filled: ['pencil-outline', 'muted'],
  numbers_followed: ['pencil-outline', 'muted'],
  photo_added: ['camera-outline', 'muted'],
  photo_added_late: ['camera-plus-outline', 'waiting'],
  photo_retaken: ['camera-retake-outline', 'muted'],
  photo_moved: ['image-move', 'muted'],
  photo_moved_in: ['image-move', 'muted'],
  photo_moved_out: ['image-move', 'muted'],
  photo_deleted: ['trash-can-outline', 'wrong'],
  tags_changed: ['tag-outline', 'muted'],
  damage_marked: ['flag', 'wrong'],
  damage_reworded: ['flag-outline', 'muted'],
  damage_changed: ['flag-outline', 'muted'],
  damage_cleared: ['flag-outline', 'muted'],
  drawing_changed: ['draw', 'muted'],
  drawing_cleared: ['draw', 'muted'],
  report_generated: ['file-document-outline', 'muted'],
  link_created: ['share-variant-outline', 'muted'],
  link_readdressed: ['email-outline', 'muted'],
  link_revoked: ['eye-off-outline', 'muted'],
  automatic_link_created: ['email-outline', 'muted'],
  automatic_link_revoked: ['eye-off-outline', 'muted'],
};
