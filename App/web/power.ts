import type { Power } from '@app/device';

export const power: Power = {
  keepScreenOn() {
    const done = new AbortController();
    const { signal } = done;

    async function lockScreenOn(): Promise<void> {
      const lock = await navigator.wakeLock.request();
      if (signal.aborted) return lock.release();
      signal.addEventListener('abort', () => void lock.release());
    }
    // Some browsers have no such lock. The others refuse while the page is hidden or the battery is low.
    const ask = (): void => void lockScreenOn().catch(() => undefined);

    ask();
    // Hiding the page ends its lock.
    document.addEventListener('visibilitychange', ask, { signal });
    return () => done.abort();
  },
};
