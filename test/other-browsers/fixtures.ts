import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { expect, testOnNewDevice } from '../browser/fixtures';
import { layCable } from '../support/cable';
import type { Engine, Folders } from './support/engine';
import { firefox } from './support/firefox';
import { withBrowser } from './support/programs';
import { type Tab, tabOf } from './support/tab';
import { webkit } from './support/webkit';

export { expect };

const ENGINES = { firefox, webkit };

interface Fixtures {
  folders: Folders;
  /** Between the browser and the server. */
  cable: Awaited<ReturnType<typeof layCable>>;
  /** In a browser of its own, with a blank profile. */
  tab: Tab;
}

/** Takes the site and the organisation from the Chromium tests. */
export const test = testOnNewDevice.extend<Fixtures>({
  // These two would look for Chromium and start it.
  launchOptions: {},
  faults: [],

  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  folders: async ({}, use) => {
    const home = await mkdtemp(join(tmpdir(), 'stowshot-browser-'));
    const downloads = join(home, 'Downloads');
    await mkdir(downloads);
    await use({ home, downloads });
    await rm(home, { recursive: true, force: true, maxRetries: 10 });
  },

  cable: async ({ baseURL }, use) => use(await layCable(baseURL, 80)),

  tab: async ({ folders, cable }, use, testInfo) => {
    const engine: Engine = await ENGINES[testInfo.project.name](folders);
    await withBrowser(engine, folders.home, async driver => {
      await engine.prepare(driver);
      await use(tabOf(driver, engine, folders, cable.url));
      if (testInfo.status !== 'passed') {
        const picture = await driver.takeScreenshot();
        await writeFile(testInfo.outputPath('failed.png'), picture, 'base64');
      }
      expect(await engine.faults(driver), 'errors in the page').toEqual([]);
    });
  },
});
