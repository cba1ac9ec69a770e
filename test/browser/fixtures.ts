import { mkdtemp, rename, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { expect, type Page, test as base } from '@playwright/test';

import type { Site } from '../../dev/demo/enrol-team';
import { findChromium } from '../../dev/environment/chromium';
import {
  createOrganisation,
  plainPicture,
  type TestOrganisation,
} from '../support/organisation';
import { filmOf } from './support/camera-feed';
import { watchForFaults } from './support/watch-page';

export {
  download,
  pickPhotos,
  pickWithoutCamera,
  signIn,
} from './support/actions';
export { expectAccessible } from './support/axe';
export { goWithinApp } from './support/go-within-app';
export { expect };

const DISABLED_FEATURES = [
  // Every new window would load these two, at half a second of CPU, for an address bar that nobody sees.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  // Each test has a profile of its own, so a process started ahead for the last one is wasted.
  'SpareRendererForSitePerProcess',
  // This list replaces Playwright's own, so it repeats those that matter here.
  'AimEnabled',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'LensOverlay',
  'MediaRouter',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
];

interface Fixtures {
  /** An option for `test.use`. Without it, the page is spared the 30 MB that Read text needs. */
  readsText: boolean;
  site: Site;
  /** An organisation that no other test sees. */
  org: TestOrganisation;
  /** Allows the camera, which is denied until then. It shows this JPEG from the next time it opens. */
  aimCamera: (jpeg: Buffer) => Promise<void>;
  /** A page that shares no storage with the test's own: a colleague's device. */
  openOtherDevice: () => Promise<Page>;
  /** Fails the test unless empty at its end. A test that provokes a fault takes it out. */
  faults: string[];
}

export const test = base.extend<Fixtures, { cameraFile: string }>({
  cameraFile: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, use) => {
      const folder = await mkdtemp(path.join(tmpdir(), 'stowshot-camera-'));
      const file = path.join(folder, 'feed.y4m');
      const wall = await plainPicture(800, 600).jpeg().toBuffer();
      await writeFile(file, await filmOf(wall));
      await use(file);
      await rm(folder, { recursive: true });
    },
    { scope: 'worker' },
  ],

  launchOptions: async ({ cameraFile }, use) => {
    const { executablePath, args } = findChromium();
    await use({
      executablePath,
      args: [
        ...args,
        `--disable-features=${DISABLED_FEATURES}`,
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
        '--use-fake-device-for-media-stream',
        `--use-file-for-fake-video-capture=${cameraFile}`,
      ],
    });
  },

  readsText: [false, { option: true }],

  page: async ({ page, context, readsText }, use) => {
    if (!readsText) {
      // page.route would also turn the browser's cache off.
      const devTools = await context.newCDPSession(page);
      await devTools.send('Network.enable');
      await devTools.send('Network.setBlockedURLs', { urls: ['*.onnx'] });
    }
    await use(page);
  },

  aimCamera: ({ cameraFile, context }, use) =>
    use(async jpeg => {
      // Renamed into place, because an open camera has the old file mapped into memory.
      await writeFile(`${cameraFile}.next`, await filmOf(jpeg));
      await rename(`${cameraFile}.next`, cameraFile);
      await context.grantPermissions(['camera']);
    }),

  site: ({ baseURL }, use) =>
    use({
      url: baseURL,
      mailbox: {
        nextMailTo: async address =>
          (await fetch(`${baseURL}/next-mail/${address}`)).json(),
      },
    }),

  org: async ({ site }, use) => use(await createOrganisation(site)),

  faults: [
    async ({ context, baseURL }, use) => {
      const faults: string[] = [];
      watchForFaults(context, baseURL, faults);
      await use(faults);
      expect(faults).toEqual([]);
    },
    { auto: true },
  ],

  openOtherDevice: async ({ browser, baseURL, faults }, use) => {
    const pages: Page[] = [];
    await use(async () => {
      const context = await browser.newContext();
      watchForFaults(context, baseURL, faults);
      pages.push(await context.newPage());
      return pages.at(-1);
    });
    for (const page of pages) await page.context().close();
  },
});
