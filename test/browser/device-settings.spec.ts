import { randomUUID } from 'node:crypto';

import { readEnrolment } from '@stowshot/data';

import { apiClient } from '../../dev/api-client';
import { readPdf } from '../support/read-pdf';
import { addWorkers, enrolDevice } from '../support/shared-devices';
import {
  download,
  expect,
  expectAccessible,
  goWithinApp,
  signIn,
  test,
} from './fixtures';
import { loseNextReply } from './support/actions';
import { button, field, radio, row, words } from './support/locators';

const SIX_DIGITS = /^\d{6}$/;

const addSite = org =>
  org.admin.call('createSite', { name: 'Bergen', timeZone: 'Europe/Oslo' });

test('a code that has ended is replaced, and the screen notices the scan', async ({
  page,
  site,
  org,
}) => {
  const link = page.getByText('/enrol?code=');
  await addSite(org);
  await signIn(page, org.admin, '/settings');
  await row(page, 'Shared devices').click();
  await button(page, 'Add a device').click();
  await field(page, 'Device name').fill('Dock 4');
  await row(page, 'Site None').click();
  await radio(page, 'Bergen').click();
  await button(page, 'Next').click();
  await expect(page.getByRole('img', { name: 'QR code' })).toBeVisible();
  await expectAccessible(page);

  await page.waitForResponse('**/api/devices');
  const [{ id }] = (await org.admin.call('listDevices', {})).items;
  await org.admin.call('revokeDevice', { id });
  await button(page, 'New code').click();
  await apiClient(site.url)('enrolDevice', {
    code: readEnrolment(await link.textContent()).code,
    attemptId: randomUUID(),
  });

  await expect(words(page, '“Dock 4” is now a shared device')).toBeVisible();
  await button(page, 'Done').click();
  await expect(row(page, 'Dock 4')).toContainText(/Bergen\sLast heard from/);
});

test('a device is renamed, and Revoke tells of the photos that it holds', async ({
  page,
  site,
  org,
}) => {
  const dialog = page.getByRole('dialog');
  const device = await enrolDevice(site, org);
  await device.call('checkIn', { photosHeld: 2 });
  await signIn(page, org.admin, '/settings/devices');
  await expect(row(page, 'Handheld')).toContainText('held 2 unsent photos');
  await row(page, 'Handheld').click();
  await button(page, 'Rename').click();
  await field(page, 'Device name').fill('Dock 4');
  await button(page, 'Save').click();

  await row(page, 'Dock 4').click();
  await device.call('checkIn', { photosHeld: 3 });
  await button(page, 'Revoke this device').click();
  await expect(dialog).toContainText('It held 3 unsent photos');
  await button(dialog, 'Revoke').click();

  await expect(words(page, 'Revoked')).toBeVisible();
  await expect(device.call('getMe', {})).rejects.toMatchObject({
    problem: { code: 'device_revoked' },
  });
});

test('pasted names are added once despite a lost reply, and their PINs are printed', async ({
  page,
  org,
}) => {
  const bergen = await addSite(org);
  await signIn(page, org.admin, '/settings/devices');
  await button(page, 'Add people without e-mail').click();
  await field(page, 'Names').fill('1. Ana Ruiz\n2. Demo Viewer\n3. ana ruiz');
  await expect(words(page, '2 names to correct')).toBeVisible();
  await expect(page.getByText('Demo Viewer is already a member')).toBeVisible();
  await expectAccessible(page);

  await field(page, 'Names').fill('Ana\tRuiz\nBen\tLi\n');
  await row(page, 'Last day').click();
  await expect(button(page, 'Previous month')).toBeDisabled();
  await button(page, 'Next month').click();
  await page.getByRole('checkbox', { name: /^15 / }).click();
  await row(page, 'Home site').click();
  await radio(page, 'Bergen').click();
  await loseNextReply(page, '**/api/workers');
  const toldOfThem = page.waitForResponse(
    async response =>
      response.url().includes('/api/changes') &&
      (await response.text().catch(() => '')).includes('Ben Li'),
  );
  await button(page, 'Add').click();
  await expect(words(page, 'Not saved')).toBeVisible();
  await toldOfThem;
  await button(page, 'Add').click();

  await expect(words(page, '2 people added')).toBeVisible();
  await expectAccessible(page);
  const pins = await page.getByText(SIX_DIGITS).allTextContents();
  const slips = await download(button(page, 'Print a slip for each'));
  const printed = (await readPdf(slips.bytes)).text.replaceAll(' ', '');
  expect(pins.map(pin => printed.includes(pin))).toEqual([true, true]);
  await button(page, 'Done').click();
  const { items } = await org.admin.call('listUsers', {});
  const added = {
    homeSiteId: bergen.id,
    lastDay: expect.stringMatching(/15$/),
  };
  expect(items.filter(user => !user.email)).toMatchObject([added, added]);
});

test('among 200 people, one is found, renamed, given a PIN and a last day, and removed', async ({
  page,
  site,
  org,
}) => {
  const dialog = page.getByRole('dialog');
  const shownPin = () => dialog.getByText(SIX_DIGITS).textContent();

  await test.step('a team without shared devices is offered no PIN', async () => {
    await signIn(page, org.admin, '/settings/users');
    await row(page, 'Demo Operator').click();
    await expect(radio(dialog, /^Operator/)).toBeChecked();
    await expect(page.getByText(/PIN|without e-mail/)).toHaveCount(0);
    await button(dialog, 'Dismiss').click();
  });

  const names = Array.from({ length: 200 }, (_, n) => `Loader ${100 + n}`);
  const { id } = (await addWorkers(org, names)).at(-1);
  const device = await enrolDevice(site, org);
  await expect(words(page, '200 people without e-mail')).toBeVisible();
  await expect(row(page, 'Loader')).toHaveCount(25);

  await test.step('a colleague with e-mail gets one too, but no viewer', async () => {
    await row(page, 'Demo Operator').click();
    await button(dialog, 'Give a PIN').click();
    await device.unlock({ id: org.operator.id, pin: await shownPin() });
    await button(dialog, 'Dismiss').click();
    await expect(row(page, 'Demo Operator')).toContainText('PIN');
    await row(page, 'Demo Operator').click();
    await button(dialog, 'Remove from organisation').click();
    await expect(page.getByText('Their PIN stops working')).toBeVisible();
    await button(dialog, 'Cancel').click();
    await row(page, 'Demo Viewer').click();
    await expect(dialog).not.toContainText('PIN');
    await button(dialog, 'Dismiss').click();
  });

  await page.getByRole('searchbox', { name: 'Search users' }).fill('299');
  await row(page, 'Loader 299').click();
  await expect(dialog.getByRole('radio')).toHaveCount(0);
  await row(dialog, 'Name').click();
  await field(dialog, 'Name').fill('Loader 100');
  await button(dialog, 'Save').click();
  await expect(dialog).toContainText('Loader 100 is already a member');
  await field(dialog, 'Name').fill('Checker 299');
  await button(dialog, 'Save').click();

  const checker = row(page, 'Checker 299');
  await checker.click();
  await button(dialog, 'Reset PIN').click();
  await button(dialog, 'Reset').click();
  await device.unlock({ id, pin: await shownPin() });
  await button(dialog, 'Dismiss').click();
  await expect(checker).not.toContainText('First PIN');

  await checker.click();
  await row(dialog, 'Last day').click();
  await button(dialog, 'Previous month').click();
  await dialog.getByRole('checkbox', { name: /^15 / }).click();
  await expect(checker).toContainText('Past last day');

  await checker.click();
  await expect(button(dialog, 'Reset PIN')).toBeHidden();
  await button(dialog, 'Remove from organisation').click();
  await button(dialog, 'Remove').click();
  await expect(words(page, 'Removed')).toBeVisible();
});

test('Users shows who had a hand in a PIN, and a site that has a device names it in place of Delete', async ({
  page,
  site,
  org,
}) => {
  const quay = { name: 'Quay 4', timeZone: 'UTC' };
  const { id: siteId } = await org.admin.call('createSite', quay);
  const device = await enrolDevice(site, org, { name: 'Dock 1', siteId });
  const [ana] = await addWorkers(org, ['Ana Ruiz']);
  await device.unlock(ana);
  await org.admin.call('resetPin', ana);
  await signIn(page, org.admin, '/settings/users');
  await row(page, 'Ana Ruiz').click();
  const { displayName } = org.admin;
  await expect(page.getByRole('dialog')).toContainText(
    RegExp(
      `reset by ${displayName}.*chosen on Dock 1.*given by ${displayName}`,
    ),
  );

  await goWithinApp(page, `/settings/sites/${siteId}`);
  await expect(page.getByText('Dock 1', { exact: true })).toBeVisible();
  await expect(button(page, 'Delete site')).toBeHidden();
});
