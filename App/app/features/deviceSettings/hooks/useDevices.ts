import { useServerData } from '@app/data';
import { useRefreshEvery } from '@app/hooks/useRefreshEvery';

/** Fetches the shared devices again after each pause, since the change feed does not tell of them. */
export function useDevices(
  pauseMs: number,
): ReturnType<typeof useServerData<'listDevices'>> {
  const devices = useServerData('listDevices', {});
  useRefreshEvery(pauseMs, devices.refresh);
  return devices;
}
