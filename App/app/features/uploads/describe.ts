import { i18n } from '@stowshot/data';

import type { OutboxCounts } from '@app/data';

/** Unsent work is told in photos, or in changes when no photo is among them. */
export type Amount = Pick<OutboxCounts, 'photos' | 'total'>;

export function describeWaiting({ photos, total }: Amount): string {
  return photos > 0
    ? i18n.t('{count, plural, one {# photo} other {# photos}} waiting', {
        count: photos,
      })
    : i18n.t('{count, plural, one {# change} other {# changes}} waiting', {
        count: total,
      });
}

export function describeOutbox(counts: OutboxCounts): string {
  const { total, needAttention, notices } = counts;
  if (needAttention > 0)
    return i18n.t(
      '{count, plural, one {# upload} other {# uploads}} needing attention',
      { count: needAttention },
    );
  if (total > 0) return describeWaiting(counts);
  return notices > 0
    ? i18n.t('{count, plural, one {# notice} other {# notices}} to read', {
        count: notices,
      })
    : i18n.t('nothing waiting');
}
