import { i18n, type Problem } from '@stowshot/data';

import type { Outage } from '@app/components/EmptyState';
import { everywhere, useStoreDispatch, useStoreSelector } from '@app/redux';

import { type Reach, retryRequested } from '../sync/slice';

export function useReach(): Reach {
  return useStoreSelector(state => state.sync.reach);
}

/** Who is down, in words, or null while the server can be reached. */
export function useOutage(): Outage | null {
  const dispatch = useStoreDispatch();
  const reach = useReach();
  const busy = useStoreSelector(
    ({ sync }) => sync.reach === 'serverDown' && sync.inDoubt,
  );
  if (reach === 'online') return null;
  if (reach === 'offline') return { title: i18n.t('You are offline') };
  return {
    title: i18n.t('The server is not answering'),
    retry: {
      label: i18n.t('Retry'),
      busy,
      onPress: () => dispatch(everywhere(retryRequested())),
    },
  };
}

/** Why this device is not catching up with a server that answers. One failure alone is usually the link's. */
export function usePullProblem(): Problem | undefined {
  return useStoreSelector(({ sync: { pullFailure } }) =>
    pullFailure && pullFailure.times > 1 ? pullFailure.problem : undefined,
  );
}
