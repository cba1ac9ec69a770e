import * as z from 'zod';

import { openEnum } from '../open-enum';
import { TAG_KINDS } from '../tag-kinds/table';
import { idSchema, instantSchema } from './fields';

const HISTORY_ACTIONS = [
  'shipment_created',
  'shipment_imported',
  'shipment_edited',
  'shipment_filed',
  'shipment_submitted',
  'shipment_reopened',
  'shipment_closed',
  'shipment_deleted',
  'shipment_erased',
  'shipment_expired',
  'traces_erased',
  'hold_set',
  'hold_lifted',
  'customer_left_out',
  'site_left_out',
  'numbers_filled',
  'numbers_followed',
  'photo_added',
  'photo_added_late',
  'photo_retaken',
  'photo_moved',
  'photo_moved_in',
  'photo_moved_out',
  'photo_deleted',
  'tags_changed',
  'damage_marked',
  'damage_reworded',
  'damage_changed',
  'damage_cleared',
  'drawing_changed',
  'drawing_cleared',
  'report_generated',
  'link_created',
  'link_readdressed',
  'link_revoked',
  'automatic_link_created',
  'automatic_link_revoked',
] as const;
export type HistoryAction = (typeof HISTORY_ACTIONS)[number];

const valueChangeSchema = z.object({
  /** The name of a field in the API, or the id of a tag item. */
  field: z.string(),
  label: z.string(),
  /** The title that a tag stood under, if any. */
  title: z.string().optional(),
  kind: openEnum(TAG_KINDS),
  from: z.string().nullable(),
  to: z.string().nullable(),
});
export type ValueChange = z.infer<typeof valueChangeSchema>;

/** Names and labels are copied in as they were, so an entry reads the same whatever changes later. */
export const historyEntrySchema = z
  .object({
    id: idSchema,
    shipmentId: idSchema,
    /** When the server learnt of it, which for work done offline is later than it was done. */
    at: instantSchema,
    /** When it was done, if its sender said so. */
    doneAt: instantSchema.nullable().default(null),
    /** For what Stowshot did by itself, the person who set it off. `byName` is then Stowshot's. */
    by: idSchema,
    byName: z.string(),
    /** The admin who sent it from its author's outbox, if the author did not. */
    sentBy: idSchema.nullable().default(null),
    sentByName: z.string().nullable().default(null),
    action: openEnum(HISTORY_ACTIONS),
    /** What the action names: a step, a shipment's reference, a template or an e-mail address. */
    subject: z.string().nullable(),
    photoId: idSchema.nullable(),
    sha256: z.string().nullable(),
    /** The photo that a retake has replaced. */
    replaced: z
      .object({ id: idSchema, sha256: z.string() })
      .nullable()
      .default(null),
    changes: z.array(valueChangeSchema),
  })
  .meta({ id: 'HistoryEntry' });
export type HistoryEntry = z.infer<typeof historyEntrySchema>;
