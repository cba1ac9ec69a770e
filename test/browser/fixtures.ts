import { mkdtemp, rename, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import {
  expect,
  type Locator,
  type Page,
  test as base,
} from '@playwright/test';

import type { Site } from '../../dev/demo/enrol-team';
import { findChromium } from '../../dev/environment/chromium';
import {
  createOrganisation,
  plainPicture,
  type TestOrganisation,
} from '../support/organisation';
import { goWithinApp } from './support/actions';
import { filmOf } from './support/camera-feed';
import { radio } from './support/locators';
import { captureAddress } from './support/photos';
import {
  blockTextReader,
  handOn,
  openSharedDevice,
} from './support/shared-device';
import { watchForFaults } from './support/watch-page';

export {
  download,
  goWithinApp,
  pickPhotos,
  pickWithoutCamera,
  signIn,
  signOut,
  takeAnotherPhoto,
} from './support/actions';
export { expectAccessible } from './support/axe';
export { expect };

const DISABLED_FEATURES = [
  // Every new window would load these two, at half a second of CPU, for an address bar that nobody sees.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  // Each device has a profile of its own, so a process started ahead for the last one is wasted.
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
  /** An option for `test.use`. Without it, the device is spared the 30 MB that Read text needs. */
  readsText: boolean;
  site: Site;
  /** An organisation that no other test sees. */
  org: TestOrganisation;
  /** Allows the camera, which is denied until then. It shows this JPEG from the next time it opens. */
  aimCamera: (jpeg: Buffer) => Promise<void>;
  /** The camera's switch. A device remembers it, so it is switched off after the test. */
  severalPhotos: Locator;
  /** A desk's choice of Table. A device remembers that too, so Cards is chosen after the test. */
  tableView: Locator;
  /** A page that shares no storage with the test's own: a colleague's device. */
  openOtherDevice: () => Promise<Page>;
  /** Fails the test unless empty at its end. A test that provokes a fault takes it out. */
  faults: string[];
}

interface WorkerFixtures {
  cameraFile: string;
  shared: { page?: Page };
}

/** For a test of the first visit, and for one that changes the device itself: its clock, tabs, storage or settings. */
export const testOnNewDevice = base.extend<Fixtures, WorkerFixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  shared: [({}, use) => use({}), { scope: 'worker' }],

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

  context: async ({ context, readsText }, use) => {
    if (!readsText) await blockTextReader(context);
    await use(context);
  },

  aimCamera: ({ cameraFile, context }, use) =>
    use(async jpeg => {
      // Renamed into place, because an open camera has the old file mapped into memory.
      await writeFile(`${cameraFile}.next`, await filmOf(jpeg));
      await rename(`${cameraFile}.next`, cameraFile);
      await context.grantPermissions(['camera']);
    }),

  severalPhotos: async ({ page, org }, use, testInfo) => {
    const control = page.getByRole('switch', { name: 'Several photos' });
    await use(control);
    if (testInfo.status !== 'passed') return;
    const { masterId } = org.steps[0];
    await goWithinApp(
      page,
      captureAddress(await org.draft({ masterId }), org.stepId('Seal')),
    );
    await control.uncheck();
  },

  tableView: async ({ page }, use, testInfo) => {
    await use(radio(page, 'Table'));
    if (testInfo.status !== 'passed') return;
    await goWithinApp(page, '/shipments');
    await radio(page, 'Cards').check();
  },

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
      const stopWatching = watchForFaults(context, baseURL, faults);
      await use(faults);
      stopWatching();
      expect(faults).toEqual([]);
    },
    { auto: true },
  ],

  openOtherDevice: async ({ browser, baseURL, faults }, use) => {
    const pages: Page[] = [];
    await use(async () => {
      const context = await browser.newContext();
      await blockTextReader(context);
      watchForFaults(context, baseURL, faults);
      pages.push(await context.newPage());
      return pages.at(-1);
    });
    for (const page of pages) await page.context().close();
  },
});

/** Loading the website costs more than most tests do, so a worker's tests take turns on one device. */
export const test = testOnNewDevice.extend({
  context: async ({ browser, shared }, use) => {
    shared.page ??= await openSharedDevice(browser);
    await use(shared.page.context());
  },

  page: async ({ context, viewport }, use, testInfo) => {
    const [page] = context.pages();
    await page.setViewportSize(viewport);
    await use(page);
    // After a failure, Playwright starts a new worker.
    if (testInfo.status === 'passed') await handOn(page);
  },
});
