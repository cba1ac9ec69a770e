import { useEffect } from 'react';

import { useAppInView } from './useAppInView';

/**
 * For what the change feed does not tell of: fetches it again after each pause, while the app is in view. With null, it
 * does not.
 */
export function useRefreshEvery(
  pauseMs: number | null,
  refresh: () => Promise<void>,
): void {
  const inView = useAppInView();
  useEffect(() => {
    if (!inView || pauseMs === null) return;
    const timer = setInterval(() => void refresh(), pauseMs);
    return () => clearInterval(timer);
  }, [inView, pauseMs, refresh]);
}
