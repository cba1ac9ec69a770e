import type { Network } from '@app/device';

/** There is no server to probe, so this follows the browser, and with it the "Offline" switch of its tools. */
export const browserNetwork: Network = {
  watch(_serverUrl, onChange) {
    const watching = new AbortController();
    const report = (): void => onChange(navigator.onLine);
    for (const event of ['online', 'offline'])
      addEventListener(event, report, { signal: watching.signal });
    report();
    return () => watching.abort();
  },
};
