import { i18n } from '@stowshot/data';

import { type Entry, isUpload, operationOf, refusalInWords } from '@app/data';

/** Entries that one decision settles: a whole shipment's photos refused for one reason, or a single other change. */
export interface RefusedWork {
  /** Stays the same while its entries are settled one by one. */
  key: string;
  first: Entry;
  entries: Entry[];
  reason: string;
}

export interface RefusedCardProps {
  work: RefusedWork;
  place: number;
}

function reasonOf(entry: Entry): string {
  const { code, fields } = entry.refusal ?? {};
  const detail = refusalInWords(entry) ?? '';
  if (code === 'forbidden' && entry.refusedAs === 'viewer')
    return i18n.t(
      "You don't have permission: an admin has made you a viewer. This is sent by itself if you get your role back.",
    );
  if (code === 'already_deleted' && isUpload(entry))
    return i18n.t('This reached the server, but has been deleted there since');
  // One that names a field says for itself what is missing.
  const { whenGone } = operationOf(entry);
  return code === 'not_found' && !fields && whenGone ? whenGone() : detail;
}

export function groupRefused(entries: readonly Entry[]): RefusedWork[] {
  const groups = new Map<string, RefusedWork>();
  for (const entry of entries) {
    if (!entry.refusal) continue;
    const reason = reasonOf(entry);
    const key = isUpload(entry) ? entry.shipmentId + reason : entry.id;
    const group = groups.get(key) ?? { key, first: entry, entries: [], reason };
    group.entries.push(entry);
    groups.set(key, group);
  }
  return [...groups.values()];
}
