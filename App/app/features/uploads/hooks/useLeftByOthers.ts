import { i18n } from '@stowshot/data';

import { selectFormerWork, selectOthersWork, useOutboxCounts } from '@app/data';
import { useStoreSelector } from '@app/redux';

import type { Amount } from '../describe';

function leftOnDevice({ photos, total }: Amount): string {
  return photos > 0
    ? i18n.t(
        '{count, plural, one {# photo} other {# photos}} left on this device',
        { count: photos },
      )
    : i18n.t(
        '{count, plural, one {# change} other {# changes}} left on this device',
        { count: total },
      );
}

function leftByOthers({ photos, total }: Amount): string {
  return photos > 0
    ? i18n.t('{count, plural, one {# photo} other {# photos}} left by others', {
        count: photos,
      })
    : i18n.t(
        '{count, plural, one {# change} other {# changes}} left by others',
        { count: total },
      );
}

/** What others left unsent, once nothing of one's own waits. A device that seems to hold nothing may be wiped. */
export function useLeftByOthers(): { count: number; words: string } | null {
  const own = useOutboxCounts();
  const others = useStoreSelector(selectOthersWork);
  const former = useStoreSelector(selectFormerWork);
  if (own.total > 0 || others.length === 0) return null;

  const photos = others.reduce((sum, work) => sum + work.photos, 0);
  const total = others.reduce((sum, work) => sum + work.total, 0);
  const describe = former.length > 0 ? leftOnDevice : leftByOthers;
  return {
    count: photos || total,
    words: describe({ photos, total }),
  };
}
