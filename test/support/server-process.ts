// The built server as a process of its own, which a test can signal, cap and kill.

import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { afterAll, vi } from 'vitest';

import { inCheckout, setting } from '../../dev/environment/checkout';
import { ensureServerBuild } from '../../dev/environment/server-build';

const run = promisify(execFile);

function spawnServer(args: string[], env: object) {
  const child = spawn(process.execPath, args, { env });
  const closed = once(child, 'close');
  const server = {
    url: '',
    /** All that it has written to standard output and standard error. */
    output: '',
    async untilListening() {
      server.url = await vi.waitUntil(() => {
        if (child.exitCode !== null) throw new Error(server.output);
        return /Listening on ([^"]+)/.exec(server.output)?.[1];
      }, 50_000);
    },
    /** Resolves with the exit code. */
    async end(signal: NodeJS.Signals) {
      child.kill(signal);
      return (await closed)[0];
    },
  };
  for (const stream of [child.stdout, child.stderr])
    stream.on('data', text => (server.output += text));
  return server;
}

/** Call it at the top of a test file. Its servers are killed when that file ends. */
export async function buildServer() {
  const release = setting('RELEASE_DIR');
  const built = join(release ?? inCheckout(), 'Server/dist');
  const started: ReturnType<typeof spawnServer>[] = [];
  afterAll(async () => {
    await Promise.all(started.map(server => server.end('SIGKILL')));
  });
  if (!release) await ensureServerBuild();

  return {
    /** Runs one of the built programs to its end. */
    runProgram: (name: 'main' | 'verify', env: object) =>
      run(process.execPath, [join(built, `${name}.js`)], { env }).then(
        output => ({ code: 0, ...output }),
        ({ code, stdout, stderr }) => ({ code, stdout, stderr }),
      ),

    async startServerProcess(env: object, nodeFlags = []) {
      const server = spawnServer([...nodeFlags, join(built, 'main.js')], env);
      started.push(server);
      await server.untilListening();
      return server;
    },
  };
}
