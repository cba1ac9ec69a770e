import type { AxiosInstance } from 'axios';

import type { Connection } from '../connection';

declare module 'axios' {
  interface AxiosRequestConfig {
    onServerTime?: (serverTime: number) => void;
  }
}

/** Passes on the time in each reply. Only Stowshot sends this header, so a Wi-Fi login page cannot set the clock. */
export function hearServerTime(
  client: AxiosInstance,
  { timeRequest }: Connection,
): AxiosInstance {
  client.interceptors.request.use(config => ({
    ...config,
    onServerTime: timeRequest?.(),
  }));
  client.interceptors.response.use(response => {
    const { headers, config } = response;
    const serverTime = Date.parse(String(headers['server-time']));
    // The server forbids caching. A proxy that does it all the same adds `Age`.
    if (!Number.isNaN(serverTime) && !(Number(headers.age) > 0))
      config.onServerTime?.(serverTime);
    return response;
  });
  return client;
}
