import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import { type AddressInfo, isIPv6 } from 'node:net';

import { blameSetting, type Settings } from '../settings';

const SILENCE_LIMIT_MS = 10 * 60_000;
// Longer than the minute for which proxies commonly keep an idle connection.
const KEEP_ALIVE_MS = 65_000;
const DRAIN_LIMIT_MS = 25_000;

export interface Listener {
  http: Server;
  url: string;
  /** Takes no new requests, and gives those under way some time to finish. */
  drain: () => Promise<void>;
}

export async function listen(
  app: RequestListener,
  { HOST, PORT }: Settings,
): Promise<Listener> {
  // An upload over a slow link may take as long as it needs, provided that it keeps moving.
  const http = createServer(
    {
      requestTimeout: 0,
      headersTimeout: KEEP_ALIVE_MS,
      keepAliveTimeout: KEEP_ALIVE_MS,
    },
    app,
  ).setTimeout(SILENCE_LIMIT_MS);
  await once(http.listen(PORT, HOST), 'listening').catch(
    blameSetting('HOST or PORT'),
  );
  const { address, port } = http.address() as AddressInfo;

  return {
    http,
    url: `http://${isIPv6(address) ? `[${address}]` : address}:${port}`,
    async drain() {
      // `close` ends only the connections that are idle at that moment.
      const reaper = setInterval(() => http.closeIdleConnections(), 50);
      const limit = setTimeout(
        () => http.closeAllConnections(),
        DRAIN_LIMIT_MS,
      );
      await once(http.close(), 'close');
      clearInterval(reaper);
      clearTimeout(limit);
    },
  };
}
