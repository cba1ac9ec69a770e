import type { Page } from '@playwright/test';

import { IDLE_LOCK_MS, OFFLINE_DAYS } from '@stowshot/data';

import { plainPicture } from '../support/organisation';
import {
  addWorkers,
  addWorkersWithPins,
  deviceCode,
  OWN_PIN,
} from '../support/shared-devices';
import { download, expect, signIn, testOnNewDevice as test } from './fixtures';
import { button, field, password, row, tab, words } from './support/locators';
import { expectStored } from './support/photos';

const OTHER_PIN = '905172';

const theLock = (page: Page) =>
  page.getByRole('heading', { name: 'Who is working?' });

/** On a keypad, which needs no tap first. */
async function typePin(page: Page, prompt: string, pin: string) {
  await expect(field(page, prompt)).toBeFocused();
  await page.keyboard.type(pin);
}

async function unlock(page: Page, name: string, pin = OWN_PIN) {
  await row(page, name).click();
  for (const digit of pin) await button(page, digit).click();
}

async function unlockFirstTime(page: Page, { displayName, pin }) {
  await unlock(page, displayName, pin);
  await typePin(page, 'Choose your own PIN', OWN_PIN);
  await typePin(page, 'Enter the new PIN again', OWN_PIN);
  await expect(button(page, `${displayName} Change worker`)).toBeVisible();
}

const changeWorker = (page: Page) => button(page, /Change worker$/).click();

/** From the Shipments list to the new photo's tags. */
async function photograph(page: Page, step: string) {
  await row(page, 'R1').click();
  await button(page, `Add a photo to ${step}`).click();
  await button(page, 'Take photo').click();
  await expect(button(page, 'Retake')).toBeVisible();
}

async function saveAndHandOver(page: Page) {
  await button(page, 'Save').click();
  await button(page, 'Back').click();
  await changeWorker(page);
}

test.beforeEach(async ({ aimCamera }) =>
  aimCamera(await plainPicture(800, 600).jpeg().toBuffer()),
);

test('three people work in turn on a shared device, partly offline, and each photo is under the right name', async ({
  page,
  context,
  org,
}) => {
  test.slow();
  const site = { name: 'Quay 4', timeZone: 'UTC' };
  const { id: siteId } = await org.admin.call('createSite', site);
  const shipment = await org.draft({ siteId });
  const [ana, ben, cy] = await addWorkers(org, [
    'Ana Ruiz',
    'Ben Li',
    'Cy Ott',
  ]);
  await page.clock.install();
  await page.goto((await deviceCode(org, { siteId })).url);
  await button(page, 'Share this device').click();

  await test.step('each chooses a PIN of their own, and one takes a photo', async () => {
    for (const worker of [cy, ben]) {
      await unlockFirstTime(page, worker);
      await changeWorker(page);
    }
    await unlockFirstTime(page, ana);
    await photograph(page, 'Seal');
    await expectStored(org, shipment).toHaveLength(1);
  });

  await test.step('left alone in a form and a question, it locks in every tab', async () => {
    const other = await context.newPage();
    await other.goto('/shipments');
    await expect(button(other, 'Ana Ruiz Change worker')).toBeVisible();
    await field(page, 'Seal number').fill('SL1234');
    await button(page, 'Delete').click();
    await context.setOffline(true);
    await page.clock.fastForward(IDLE_LOCK_MS);
    for (const each of [page, other]) await expect(theLock(each)).toBeVisible();
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await expect(page.getByText('R1')).toHaveCount(0);
    await other.close();
  });

  await test.step('offline, the next sees her photo, but neither her typing nor a way to delete it', async () => {
    await unlock(page, 'Ben Li');
    await photograph(page, 'Loading');
    await button(page, 'Save').click();
    await row(page, 'Photo 1 of Seal').click();
    await expect(field(page, 'Seal number')).toHaveValue('');
    await expect(button(page, 'Delete')).toHaveCount(0);
    await saveAndHandOver(page);

    await unlock(page, 'Cy Ott', OTHER_PIN);
    await expect(words(page, 'Wrong PIN')).toBeVisible();
    await typePin(page, 'Enter your PIN', OWN_PIN);
    await photograph(page, 'Container doors');
    await saveAndHandOver(page);
  });

  await test.step('her typing is back for her, and the locked device sends it all', async () => {
    await unlock(page, 'Ana Ruiz');
    await expect(field(page, 'Seal number')).toHaveValue('SL1234');
    await saveAndHandOver(page);
    await expect(button(page, /waiting$/)).toContainText([
      'Ana Ruiz',
      'Cy Ott',
      'Ben Li',
    ]);
    await context.setOffline(false);
    await expect(button(page, /waiting$/)).toHaveCount(0);
  });

  await expectStored(org, shipment).toMatchObject([
    {
      takenBy: ana.id,
      stepId: org.stepId('Seal'),
      tags: [{ value: 'SL1234' }],
    },
    { takenBy: ben.id, stepId: org.stepId('Loading') },
    { takenBy: cy.id, stepId: org.stepId('Container doors') },
  ]);
});

test('two people give up on a slow server and hand the device on, and its late answers do not give the third their names', async ({
  page,
  org,
  site,
}) => {
  await addWorkersWithPins(site, org, ['Ana Ruiz', 'Ben Li']);
  await page.goto((await deviceCode(org)).url);
  await button(page, 'Share this device').click();
  const slow = [];
  await page.route(
    '**/api/{auth/sign-in,device/unlock}',
    route => void slow.push(route),
  );

  await button(page, 'Admin sign-in').click();
  await field(page, 'E-mail address').fill(org.admin.email);
  await password(page).fill(org.admin.password);
  await button(page, 'Sign in').click();
  for (const name of ['Ana Ruiz', 'Ben Li']) {
    await button(page, 'Back').click();
    await unlock(page, name);
  }
  await expect.poll(() => slow.length).toBe(3);

  const [admins, ...workers] = slow;
  for (const route of workers)
    await route.fulfill({ response: await route.fetch() });
  await expect(button(page, 'Ben Li Change worker')).toBeVisible();
  await Promise.all([
    page.waitForRequest('**/auth/sign-out'),
    admins.continue(),
  ]);
  await expect(button(page, 'Ben Li Change worker')).toBeVisible();
});

test('an admin saves and sends the work of someone who has left, and the device stays shared until it is revoked', async ({
  page,
  context,
  org,
}) => {
  const shipment = await org.draft();
  const [ana] = await addWorkers(org, ['Ana Ruiz']);
  const { url, device } = await deviceCode(org);
  await page.goto('/');
  await button(page, 'Set up a shared device').click();
  await field(page, 'Or paste its link').fill(url);
  await button(page, 'Continue').click();
  await button(page, 'Share this device').click();
  await unlockFirstTime(page, ana);
  await photograph(page, 'Seal');
  await saveAndHandOver(page);
  await expectStored(org, shipment).toHaveLength(1);

  await test.step('Settings changes her PIN, and has no Sign out', async () => {
    await unlock(page, 'Ana Ruiz');
    await tab(page, 'Settings').click();
    await expect(words(page, 'Handheld')).toBeVisible();
    await expect(button(page, /^(Sign out|Stop sharing|Profile)/)).toHaveCount(
      0,
    );
    await button(page, 'Change PIN').click();
    await typePin(page, 'Enter your current PIN', OWN_PIN);
    await typePin(page, 'Choose a new PIN', OTHER_PIN);
    await typePin(page, 'Enter the new PIN again', OTHER_PIN);
    await expect(words(page, 'PIN changed')).toBeVisible();
    await tab(page, 'Shipments').click();
    await changeWorker(page);
  });

  await context.setOffline(true);
  await unlock(page, 'Ana Ruiz', OTHER_PIN);
  await photograph(page, 'Loading');
  await saveAndHandOver(page);
  await org.admin.call('removeUser', { id: ana.id });
  await context.setOffline(false);
  await expect(words(page, '1 photo waiting for Ana Ruiz')).toBeVisible();

  await button(page, 'Admin sign-in').click();
  await signIn(page, org.admin);
  await row(page, 'Uploads').click();
  const { name } = await download(row(page, 'Save to device').last());
  expect(name).toMatch(/\.zip$/);
  await button(page, 'Send for Ana Ruiz').click();
  await expectStored(org, shipment).toMatchObject([
    { takenBy: ana.id },
    { takenBy: ana.id },
  ]);

  await addWorkers(org, ['Ben Li']);
  await page.reload();
  await expect(row(page, 'Ben Li')).toBeVisible();
  await org.admin.call('revokeDevice', { id: device.id });
  await expect(
    page.getByText('An admin has revoked this shared device'),
  ).toBeVisible();
});

test("a locked device opens no photo's address, and saves its waiting photos when its server is gone for good", async ({
  page,
  context,
  org,
}) => {
  const photo = await org.upload(await org.draft());
  const [ana] = await addWorkers(org, ['Ana Ruiz']);
  await page.clock.install();
  await page.goto((await deviceCode(org)).url);
  await button(page, 'Share this device').click();
  await unlockFirstTime(page, ana);
  await row(page, 'R1').click();
  await button(page, 'More').click();
  const evidence = await download(row(page, 'Export evidence'));
  expect(evidence.bytes.toString('latin1', 0, 2)).toBe('PK');
  await button(page, 'Back').click();
  await page.route('**/api/photos', route => route.abort());
  await photograph(page, 'Seal');
  await saveAndHandOver(page);

  const other = await context.newPage();
  const opened = await other.goto(`/api/photos/${photo.id}/thumb`);
  expect(opened.status()).toBe(403);
  await other.close();

  await page.route('**/api/**', route => route.abort());
  await page.clock.setSystemTime(Date.now() + (OFFLINE_DAYS + 1) * 86_400_000);
  await page.reload();
  await unlock(page, 'Ana Ruiz');
  const saved = await download(row(page, 'Save to device'));
  expect(saved.bytes.toString('latin1')).toContain('"Ana Ruiz"');
  await button(page, 'Back').click();
  await row(page, 'Ana Ruiz').click();
  await expect(field(page, 'Enter your PIN')).toBeFocused();
});
