import {
  countOf,
  describeFlag,
  displayTagValue,
  type Step,
  type TagItem,
} from '@stowshot/data';

import type { Entry } from '@app/features/outbox/entry';
import type { OutboxCounts } from '@app/features/outbox/selectors';

/** "3 photos", or "2 changes" when no photo is among them. */
export function describeAmount({
  photos,
  total,
}: Pick<OutboxCounts, 'photos' | 'total'>): string {
  return photos > 0 ? countOf(photos, 'photo') : countOf(total, 'change');
}

export function describeOutbox(counts: OutboxCounts): string {
  const { total, needAttention } = counts;
  if (needAttention > 0)
    return `${countOf(needAttention, 'upload')} needing attention`;
  return total > 0 ? `${describeAmount(counts)} waiting` : 'nothing waiting';
}

export function describeEntry(
  entry: Entry,
  steps: readonly Step[],
  items: ReadonlyMap<string, TagItem>,
): string {
  const stepName = (id: string): string =>
    steps.find(step => step.id === id)?.name ?? 'a step';
  switch (entry.kind) {
    case 'createShipment':
      return 'New shipment';
    case 'editShipment': {
      const { masterId, ...typed } = entry.fields;
      const values = Object.values(typed).map(value => value ?? 'cleared');
      if (masterId) values.push('another kind of job');
      return `Shipment details: ${values.join(', ')}`;
    }
    case 'submitShipment':
      return 'Submit';
    case 'mailLink':
      return `Mail a link to ${entry.email}`;
    case 'addPhoto':
      return `Photo: ${stepName(entry.stepId)}`;
    case 'setDamage':
      return entry.damage
        ? describeFlag({ title: 'Damage', detail: entry.damage.note })
        : 'Remove damage mark';
    case 'movePhoto':
      return `Move photo to ${stepName(entry.toStepId)}`;
    case 'deletePhoto':
      return 'Delete photo';
    case 'tagPhoto': {
      const tags = entry.tags.map(({ tagItemId, value }) => {
        const { label = 'Tag', kind = 'text' } = items.get(tagItemId) ?? {};
        return `${label}: ${displayTagValue(kind, value) || 'cleared'}`;
      });
      return tags.join(', ') || 'Recognised text';
    }
  }
}
