import { createHash } from 'node:crypto';

import { unzipSync } from 'fflate';

export function readZip(bytes: Uint8Array) {
  const files = unzipSync(bytes);
  const textOf = (path: string) => Buffer.from(files[path]).toString();
  const lines = textOf('SHA256SUMS').match(/.*\n/g)!;
  const sums = lines.map(line => /^([\da-f]{64}) {2}(.+)\n$/.exec(line)!);
  const holds = (path: string, sum: string) =>
    path in files &&
    createHash('sha256').update(files[path]).digest('hex') === sum;

  return {
    files,
    textOf,
    /** What `sha256sum -c` says of each file that is listed. */
    checked: Object.fromEntries(
      sums.map(([, sum, path]) => [path, holds(path, sum) ? 'OK' : 'FAILED']),
    ),
  };
}
