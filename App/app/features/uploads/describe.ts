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
  const { total, needAttention, notices } = counts;
  if (needAttention > 0)
    return `${countOf(needAttention, 'upload')} needing attention`;
  if (total > 0) return `${describeAmount(counts)} waiting`;
  return notices > 0
    ? `${countOf(notices, 'notice')} to read`
    : 'nothing waiting';
}
