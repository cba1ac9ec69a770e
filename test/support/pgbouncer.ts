import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { chown, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import getPort from 'get-port';
import pg from 'pg';
import { onTestFinished, vi } from 'vitest';
import which from 'which';

const NOBODY = { uid: 65534, gid: 65534 };

/** PgBouncer is no prerequisite, so its tests are skipped without it. In CI they fail instead. */
export const lacksPgBouncer =
  !process.env.CI && !which.sync('pgbouncer', { nothrow: true });

/**
 * A real PgBouncer on loopback in front of a database, until the test ends. All but the given `settings` are its
 * defaults, session mode among them. `files` are put in its folder. Resolves to the database's address through it.
 */
export async function startPgBouncer(
  databaseUrl: string,
  { settings = {}, files = {} } = {},
) {
  const direct = new pg.Client(databaseUrl);
  const password = direct.password ?? 'none';
  const port = await getPort({ host: '127.0.0.1' });
  const config = [
    '[databases]',
    `* = host=${direct.host} port=${direct.port}`,
    '[pgbouncer]',
    ...Object.entries({
      listen_addr: '127.0.0.1',
      listen_port: port,
      unix_socket_dir: '',
      auth_file: 'users.txt',
      ...(direct.ssl && { server_tls_sslmode: 'require' }),
      ...settings,
    }).map(([name, value]) => `${name} = ${value}`),
  ];

  const folder = await mkdtemp(join(tmpdir(), 'stowshot-pgbouncer-'));
  // It refuses to run as root.
  const runAs = process.getuid?.() === 0 ? NOBODY : undefined;
  if (runAs) await chown(folder, runAs.uid, runAs.gid);
  for (const [name, content] of Object.entries({
    'pgbouncer.ini': config.join('\n'),
    'users.txt': `"${direct.user}" "${password.replaceAll('"', '""')}"\n`,
    ...files,
  }))
    await writeFile(join(folder, name), content);

  const child = spawn(await which('pgbouncer'), ['pgbouncer.ini'], {
    cwd: folder,
    ...runAs,
  });
  const closed = once(child, 'close');
  onTestFinished(async () => {
    child.kill('SIGKILL');
    await closed;
    await rm(folder, { recursive: true });
  });
  let log = '';
  child.stderr.on('data', text => (log += text));
  await vi.waitUntil(() => {
    if (child.exitCode !== null) throw new Error(log);
    return log.includes('process up');
  }, 30_000);

  const login = [direct.user, password].map(encodeURIComponent).join(':');
  return `postgres://${login}@127.0.0.1:${port}/${direct.database}`;
}
