import { useEffect } from 'react';

import { useDevice } from '@app/device';

/** Stops the screen from locking by itself while `wanted`. */
export function useScreenOn(wanted: boolean): void {
  const { power } = useDevice();
  useEffect(() => {
    if (wanted) return power.keepScreenOn();
  }, [power, wanted]);
}
