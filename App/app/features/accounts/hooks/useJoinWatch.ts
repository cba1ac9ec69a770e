import { useEffect, useState } from 'react';

import type { JoinOptions } from '@stowshot/data';

import { useServerData } from '@app/data';
import { useAppInView } from '@app/hooks/useAppInView';

const ASK_EVERY_MS = 4000;

/** While the server cannot tell, both forms are offered, and each shows its own refusal. */
const UNKNOWN: JoinOptions = {
  invitations: [],
  removedFrom: [],
  mayFound: true,
  mayLeave: false,
};

/**
 * The options of someone without an organisation, or undefined until the first answer. They may be invited, be
 * restored or join on another device, and have no change feed to tell them.
 */
export function useJoinWatch(): JoinOptions | undefined {
  const { refresh: refreshUser } = useServerData('getMe', {});
  const { data, loading, refresh } = useServerData('getJoinOptions', {});
  const inView = useAppInView();
  useEffect(() => {
    if (!inView) return;
    const timer = setInterval(
      () => void Promise.all([refreshUser(), refresh()]),
      ASK_EVERY_MS,
    );
    return () => clearInterval(timer);
  }, [inView, refreshUser, refresh]);

  // Each new try after a failure counts as loading too, and must not take the form away.
  const [hasAsked, setHasAsked] = useState(false);
  if (!loading && !hasAsked) setHasAsked(true);
  return data ?? (hasAsked ? UNKNOWN : undefined);
}
