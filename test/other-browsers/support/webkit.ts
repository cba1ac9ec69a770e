import { execFile } from 'node:child_process';
import { mkdir, writeFile } from 'node:fs/promises';
import { machine } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { Capabilities } from 'selenium-webdriver';

import type { Engine, Folders } from './engine';
import { findProgram } from './programs';

const run = promisify(execFile);

/** WebKitGTK's own bare browser, where Debian puts it. It has no updates, telemetry or start page to switch off. */
const MINI_BROWSER = `/usr/lib/${machine()}-linux-gnu/webkit2gtk-4.1/MiniBrowser`;
const ARGUMENTS = [
  // This window is private, so its storage has the limits of Safari's private tabs.
  '--automation',
  '--enable-media-stream=true',
  '--enable-mock-capture-devices=true',
];

async function writeDesktopSettings({ home, downloads }: Folders) {
  const config = join(home, '.config');
  await mkdir(join(config, 'gtk-3.0'), { recursive: true });
  // Pages see this as "reduce motion".
  await writeFile(
    join(config, 'gtk-3.0/settings.ini'),
    '[Settings]\ngtk-enable-animations=false\n',
  );
  await writeFile(
    join(config, 'user-dirs.dirs'),
    `XDG_DOWNLOAD_DIR="${downloads}"\n`,
  );
}

/** Runs in the page. The notes go into the tab's storage, to outlast a reload. */
function noteFaults() {
  const note = (...parts: unknown[]) => {
    const earlier = JSON.parse(sessionStorage.faults ?? '[]');
    sessionStorage.faults = JSON.stringify([...earlier, parts.join(' ')]);
  };
  console.error = note;
  addEventListener('error', event => note(event.message, event.filename));
  addEventListener('unhandledrejection', ({ reason }) =>
    note(reason, reason?.stack),
  );
  addEventListener('securitypolicyviolation', event =>
    note(event.effectiveDirective, 'blocked', event.blockedURI),
  );
}

export async function webkit(folders: Folders): Promise<Engine> {
  await writeDesktopSettings(folders);
  const binary = findProgram(MINI_BROWSER);
  const xdotool = findProgram('xdotool');

  return {
    driverCommand: ['WebKitWebDriver'],
    capabilities: new Capabilities({
      'webkitgtk:browserOptions': { binary, args: ARGUMENTS },
    }),
    // As narrow as its toolbar allows.
    prepare: driver =>
      driver.manage().window().setRect({ width: 450, height: 900 }),
    // The driver has no log and a private window prints no console, so an error before this moment goes unseen.
    afterPageLoad: driver => driver.executeScript(noteFaults),
    faults: driver =>
      driver.executeScript(() => JSON.parse(sessionStorage.faults ?? '[]')),
    // The Save dialog is outside the page, where WebDriver cannot reach.
    acceptDownload: () =>
      run(
        xdotool,
        'search --onlyvisible --name ^Save windowfocus key Return'.split(' '),
      ),
  };
}
