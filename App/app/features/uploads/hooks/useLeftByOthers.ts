import { selectFormerWork, selectOthersWork, useOutboxCounts } from '@app/data';
import { useStoreSelector } from '@app/redux';

import { describeAmount } from '../describe';

/** What others left unsent, once nothing of one's own waits. A device that seems to hold nothing may be wiped. */
export function useLeftByOthers(): { count: number; words: string } | null {
  const own = useOutboxCounts();
  const others = useStoreSelector(selectOthersWork);
  const former = useStoreSelector(selectFormerWork);
  if (own.total > 0 || others.length === 0) return null;

  const photos = others.reduce((sum, work) => sum + work.photos, 0);
  const total = others.reduce((sum, work) => sum + work.total, 0);
  const amount = describeAmount({ photos, total });
  return {
    count: photos || total,
    words:
      former.length > 0
        ? `${amount} left on this device`
        : `${amount} left by others`,
  };
}
