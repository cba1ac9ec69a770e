import { useEffect } from 'react';

import { useServerData } from '@app/data';
import { useAppInView } from '@app/hooks/useAppInView';

/** Fetches the shared devices again after each pause, since the change feed does not tell of them. */
export function useDevices(
  pauseMs: number,
): ReturnType<typeof useServerData<'listDevices'>> {
  const devices = useServerData('listDevices', {});
  const { refresh } = devices;
  const inView = useAppInView();
  useEffect(() => {
    if (!inView) return;
    const timer = setInterval(() => void refresh(), pauseMs);
    return () => clearInterval(timer);
  }, [inView, pauseMs, refresh]);
  return devices;
}
