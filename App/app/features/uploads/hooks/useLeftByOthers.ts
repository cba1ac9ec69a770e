import { selectOthersWork, useOutboxCounts } from '@app/data';
import { useStoreSelector } from '@app/redux';

import { describeAmount } from '../describe';

/** What others left unsent, once nothing of one's own waits. A device that seems to hold nothing may be wiped. */
export function useLeftByOthers(): { count: number; words: string } | null {
  const own = useOutboxCounts();
  const others = useStoreSelector(selectOthersWork);
  if (own.total > 0 || others.length === 0) return null;

  const photos = others.reduce((sum, work) => sum + work.photos, 0);
  const total = others.reduce((sum, work) => sum + work.total, 0);
  return {
    count: photos || total,
    words: `${describeAmount({ photos, total })} left by others`,
  };
}
