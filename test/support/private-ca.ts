import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { onTestFinished } from 'vitest';

const NEW_CERTIFICATE =
  'req -x509 -nodes -days 2 -newkey ec -pkeyopt ec_paramgen_curve:prime256v1';

/** A new certificate authority, and a server's certificate from it, until the test ends. Needs `openssl`. */
export async function certifyPrivately(altName = 'IP:127.0.0.1') {
  const cwd = await mkdtemp(join(tmpdir(), 'stowshot-ca-'));
  onTestFinished(() => rm(cwd, { recursive: true }));
  for (const options of [
    '-subj /CN=Authority -keyout ca.key -out ca.pem',
    `-subj /CN=Server -keyout server.key -out server.pem -CA ca.pem -CAkey ca.key -addext subjectAltName=${altName}`,
  ])
    await promisify(execFile)(
      'openssl',
      `${NEW_CERTIFICATE} ${options}`.split(' '),
      { cwd },
    );
  return {
    caFile: join(cwd, 'ca.pem'),
    cert: await readFile(join(cwd, 'server.pem')),
    key: await readFile(join(cwd, 'server.key')),
  };
}
