import type { Entry } from '@app/features/outbox/entry';

/** Entries that one decision settles: a whole shipment's photos refused for one reason, or a single other change. */
export interface RefusedWork {
  first: Entry;
  entries: Entry[];
  reason: string;
}

function reasonOf({ kind, refusal }: Entry): string {
  if (refusal?.code !== 'not_found') return refusal?.detail ?? '';
  if (kind === 'movePhoto') return 'The photo or the shipment has been deleted';
  return kind === 'tagPhoto' || kind === 'setDamage'
    ? 'The photo has been deleted'
    : 'The shipment has been deleted';
}

export function groupRefused(entries: readonly Entry[]): RefusedWork[] {
  const groups = new Map<string, RefusedWork>();
  for (const entry of entries) {
    if (!entry.refusal) continue;
    const reason = reasonOf(entry);
    const key =
      entry.kind === 'addPhoto' ? entry.shipmentId + reason : entry.id;
    const group = groups.get(key) ?? { first: entry, entries: [], reason };
    group.entries.push(entry);
    groups.set(key, group);
  }
  return [...groups.values()];
}
