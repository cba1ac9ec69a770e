import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { attempt } from 'es-toolkit';
import getPort from 'get-port';
import { WebDriver } from 'selenium-webdriver';
import { Executor, HttpClient } from 'selenium-webdriver/http/index.js';
import { waitForServer } from 'selenium-webdriver/http/util.js';
import which from 'which';

import { SetupError } from '../../../dev/environment/setup-error';
import type { Engine } from './engine';

export function findProgram(name: string) {
  const found = which.sync(name, { nothrow: true });
  if (found) return found;
  throw new SetupError(
    `Cannot find ${name}.`,
    'See "Firefox and WebKit" in dev/README.md for what to install.',
  );
}

/** Runs a browser for as long as `work` takes. Selenium gets only the driver's address, so it never downloads one. */
export async function withBrowser(
  { driverCommand: [name, ...args], capabilities }: Engine,
  home: string,
  work: (driver: WebDriver) => Promise<void>,
) {
  const port = await getPort({ host: '127.0.0.1' });
  const { PATH, DISPLAY, XAUTHORITY } = process.env;
  const child = spawn(
    findProgram(name),
    [...args, '--host=127.0.0.1', `--port=${port}`],
    {
      env: {
        PATH,
        DISPLAY,
        XAUTHORITY,
        HOME: home,
        TMPDIR: home,
        LC_ALL: 'C.UTF-8',
        // Or GTK may start a message bus, which would outlive the test.
        DBUS_SESSION_BUS_ADDRESS: 'disabled:',
      },
      stdio: 'ignore',
      // In a process group of its own, so that one signal ends the browser too, even one that hangs.
      detached: true,
    },
  );
  const ended = once(child, 'exit');
  // It throws if all have ended already.
  const kill = () => attempt(() => process.kill(-child.pid, 'SIGKILL'));
  process.on('exit', kill);

  try {
    const url = `http://127.0.0.1:${port}`;
    await waitForServer(url, 60_000);
    const executor = new Executor(new HttpClient(url));
    await work(WebDriver.createSession(executor, capabilities));
  } finally {
    process.off('exit', kill);
    kill();
    await ended;
  }
}
