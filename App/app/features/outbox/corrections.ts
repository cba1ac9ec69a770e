import type { RootState } from '@app/redux';

import type { Change, Entry } from './entry';
import { selectEntries } from './selectors';
import type { OutboxUpdate } from './slice';

/**
 * A refused entry without the values that a later change sets anew, or null if none is left.
 * Otherwise "Try again" would bring an old value back.
 */
export function remainderOf(entry: Entry | null, later: Change): Entry | null {
  if (entry?.kind === 'tagPhoto' && later.kind === 'tagPhoto') {
    if (entry.photoId !== later.photoId) return entry;
    const tags = entry.tags.filter(
      old => !later.tags.some(tag => tag.tagItemId === old.tagItemId),
    );
    return tags.length > 0 ? { ...entry, tags } : null;
  }
  if (entry?.kind === 'editShipment' && later.kind === 'editShipment') {
    if (entry.shipmentId !== later.shipmentId) return entry;
    const fields = Object.entries(entry.fields).filter(
      ([name]) => !(name in later.fields),
    );
    return fields.length > 0
      ? { ...entry, fields: Object.fromEntries(fields) }
      : null;
  }
  if (entry?.kind === 'setDamage' && later.kind === 'setDamage')
    return entry.photoId === later.photoId ? null : entry;
  return entry;
}

/** What a new change settles of the entries that need attention. */
export function correctionsBy(state: RootState, change: Change): OutboxUpdate {
  const update: Required<OutboxUpdate> = { put: [], remove: [] };
  for (const entry of selectEntries(state)) {
    const remainder = entry.refusal ? remainderOf(entry, change) : entry;
    if (!remainder) update.remove.push(entry.id);
    else if (remainder !== entry) update.put.push(remainder);
  }
  return update;
}
