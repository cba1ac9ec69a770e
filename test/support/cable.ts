import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import { pipeline, Transform } from 'node:stream';

function blowingAfter(bytes: number) {
  return new Transform({
    transform(chunk, _encoding, done) {
      this.push(chunk.subarray(0, bytes));
      bytes -= chunk.length;
      done(bytes < 0 ? new Error('Cut') : null);
    },
  });
}

/** A TCP proxy on loopback in front of a service, so that a test can cut one client off and leave it running. */
export async function layCable(serviceUrl: string, usualPort: number) {
  const url = new URL(serviceUrl);
  const service = { host: url.hostname, port: Number(url.port || usualPort) };
  const clients = new Set<Socket>();
  let isCut = false;
  let allowances: number[] = [];

  const proxy = createServer({ noDelay: true }, client => {
    if (isCut) return void client.destroy();
    clients.add(client);
    const fuse = blowingAfter(allowances.shift() ?? Infinity);
    pipeline(client, fuse, connect({ ...service, noDelay: true }), client, () =>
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
    /** Cuts the open connections, and each of the next after it has sent its number of bytes. */
    fray(bytes: number[]) {
      allowances = bytes;
      for (const client of clients) client.destroy();
    },
    /** New connections go to another port. */
    leadTo(otherUrl: string) {
      service.port = Number(new URL(otherUrl).port);
    },
    mend() {
      isCut = false;
    },
  };
}
