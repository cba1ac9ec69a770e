import type { Power } from '@app/device';

export const power: Power = {
  keepScreenOn() {
    // A browser refuses while the page is hidden or the battery is low.
    const lock = navigator.wakeLock.request().catch(() => undefined);
    return () => void lock.then(held => held?.release());
  },
};
