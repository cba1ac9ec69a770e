import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

/** A TCP proxy on loopback in front of a service, so that a test can cut one client off and leave it running. */
export async function layCable(serviceUrl: string, usualPort: number) {
  const url = new URL(serviceUrl);
  const service = { host: url.hostname, port: Number(url.port || usualPort) };
  const clients = new Set<Socket>();
  let isCut = false;

  const proxy = createServer({ noDelay: true }, client => {
    if (isCut) return void client.destroy();
    clients.add(client);
    pipeline(client, connect({ ...service, noDelay: true }), client, () =>
      clients.delete(client),
    );
  }).unref();
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  url.host = `127.0.0.1:${(proxy.address() as AddressInfo).port}`;

  return {
    url: url.href,
    cut() {
      isCut = true;
      for (const client of clients) client.destroy();
    },
    mend() {
      isCut = false;
    },
  };
}
