import { countOf } from '@stowshot/data';

import type { OutboxCounts } from '@app/data';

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
