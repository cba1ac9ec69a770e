import { randomUUID } from 'node:crypto';

import { apiClient } from '../../dev/api-client';
import { expect, expectAccessible, signIn, test } from './fixtures';
import { loseNextReply } from './support/actions';
import {
  button,
  field,
  password,
  radio,
  row,
  tab,
  words,
} from './support/locators';

const DESK = { width: 1440, height: 900 };

test('an admin invites, removes, restores and hands over', async ({
  page,
  site,
  org,
}) => {
  const email = `clerk@${randomUUID()}.test`;
  const operator = row(page, org.operator.displayName);
  const storedOperator = async () =>
    (await org.admin.call('listUsers', {})).items.find(
      user => user.id === org.operator.id,
    );
  await signIn(page, org.admin, '/settings/users/invite');

  await test.step('an invitation is sent again, and withdrawn', async () => {
    await field(page, 'E-mail address').fill(email);
    await page.keyboard.press('Enter');
    const first = await site.mailbox.nextMailTo(email);
    await row(page, email).click();
    await button(page, 'Send again').click();
    expect((await site.mailbox.nextMailTo(email)).code).not.toBe(first.code);
    await row(page, email).click();
    await button(page, 'Withdraw').click();
    await expect(row(page, email)).toBeHidden();
  });

  await test.step('a member is removed and restored', async () => {
    await operator.click();
    await button(page, 'Remove from organisation').click();
    await button(page, 'Remove').click();
    await expect(words(page, 'Removed')).toBeVisible();
    expect(await storedOperator()).toMatchObject({ active: false });
    await operator.click();
    await button(page, 'Restore').click();
    await expect(words(page, '3 members')).toBeVisible();
    expect(await storedOperator()).toMatchObject({
      active: true,
      role: 'operator',
    });
  });

  await test.step('the last admin steps down only once there is another', async () => {
    const viewerRole = radio(page, 'Viewer');
    await row(page, org.admin.displayName).click();
    await expect(page.getByRole('dialog')).toContainText(
      'An organisation needs at least one admin',
    );
    await expect(viewerRole).toBeDisabled();
    await button(page, 'Dismiss').click();

    await operator.click();
    await radio(page, 'Admin').click();
    await row(page, org.admin.displayName).click();
    await viewerRole.click();
    await button(page, 'Change my role').click();
    await expect(
      page.getByRole('heading', { name: "You don't have permission" }),
    ).toBeVisible();
    await button(page, 'Back').click();
    await expect(button(page, 'AR measuring Coming later')).toBeDisabled();
    await expect(
      button(page, 'Defect recognition Coming later'),
    ).toBeDisabled();
    await expect(words(page, 'Administration')).toBeHidden();
  });
});

test('of several pasted addresses the bad ones stay, and a lost reply invites nobody twice', async ({
  page,
  org,
}) => {
  const addresses = field(page, 'E-mail address');
  const at = name => `${name}@${org.id}.test`;
  const invited = async () =>
    (await org.admin.call('listInvitations', {})).items;
  await signIn(page, org.admin, '/settings/users/invite');
  await addresses.fill(
    `Doe, Jane <${at('Jane')}>; ${org.viewer.email}\nBob\t${at('bob')}\n${at('cleo ray')}, ${at('jane')}`,
  );
  await loseNextReply(page, '**/api/users');
  await button(page, 'Send').click();
  await expect(words(page, 'Not saved')).toBeVisible();
  const [first] = await invited();

  await button(page, 'Send').click();
  await expect(addresses).toHaveValue(`${org.viewer.email}\n${at('cleo ray')}`);
  await expect(addresses).toHaveAccessibleDescription(
    `${org.viewer.email}: This person is already a member “${at('cleo ray')}” is not an e-mail address`,
  );
  await expectAccessible(page);
  expect(await invited()).toMatchObject([
    { email: at('bob') },
    { email: at('jane'), id: first.id },
  ]);

  await addresses.fill(`${at('cleo')}, ${at('dan')}`);
  await page.keyboard.press('Enter');
  await expect(row(page, '(jane|bob|cleo|dan)@')).toHaveCount(4);
});

test('an admin changes each setting beside the list, given a connection', async ({
  page,
  context,
  site,
  org,
}) => {
  await page.setViewportSize(DESK);
  await signIn(page, org.admin, '/settings/qr-split');

  await test.step('the QR split length is tried before it is saved', async () => {
    await field(page, 'Characters in each part').fill('51');
    await button(page, 'Save').click();
    await expect(
      words(page, 'QR split length must be a whole number from 1 to 50'),
    ).toBeVisible();
    await field(page, 'Characters in each part').fill('5');
    await field(page, 'Text of a code').fill('ABCDE12345XY');
    await expect(page.getByRole('listitem')).toHaveText([
      /ABCDE$/,
      /12345$/,
      /XY$/,
    ]);
    await expectAccessible(page);

    await row(page, 'Organisation').click();
    await button(page, 'Keep editing').click();
    await context.setOffline(true);
    await expect(
      page.getByText('Settings cannot be changed meanwhile'),
    ).toBeVisible();
    await expect(button(page, 'Save')).toBeDisabled();
    await context.setOffline(false);
    await button(page, 'Save').click();
    await expect(page).toHaveURL('/settings');
  });

  await test.step("a new time zone leaves a colleague's new name alone", async () => {
    await row(page, 'Organisation').click();
    await row(page, 'Time zone').click();
    await org.admin.call('updateOrganisation', { name: 'Renamed meanwhile' });
    await page.getByRole('searchbox').fill('rotterdam');
    await radio(page, 'Europe/Amsterdam').click();
    await button(page, 'Save').click();
    await expect(page).toHaveURL('/settings');
    expect(await org.viewer.call('getOrganisation', {})).toMatchObject({
      name: 'Renamed meanwhile',
      timeZone: 'Europe/Amsterdam',
      qrSplitLength: 5,
    });
  });

  await test.step('the name and the password', async () => {
    await row(page, 'Profile').click();
    await field(page, 'Display name').fill('Site Manager');
    await page.keyboard.press('Enter');
    await expect(page).toHaveURL('/settings');

    await button(page, 'Change password').click();
    await password(page, 'Current password').fill('a wrong guess');
    await password(page, 'New password').fill('long enough now');
    await button(page, 'Save').click();
    await expect(password(page, 'Current password')).toHaveAttribute(
      'aria-invalid',
      'true',
    );
    await password(page, 'Current password').fill(org.admin.password);
    await button(page, 'Save').click();
    await expect(page).toHaveURL('/settings');
    const { user } = await apiClient(site.url)('signIn', {
      email: org.admin.email,
      password: 'long enough now',
    });
    expect(user.displayName).toBe('Site Manager');
  });
});

test('sign-out offers to finish sending first', async ({
  page,
  context,
  org,
}) => {
  let letThrough;
  const mayPass = new Promise(resolve => (letThrough = resolve));
  await context.route('**/api/shipments', route =>
    mayPass.then(() => route.continue()),
  );
  await signIn(page, org.operator, '/shipments/new');
  await field(page, 'Reference').fill('R1');
  await button(page, 'Save').click();
  await button(page, 'Back').click();

  await tab(page, 'Settings').click();
  await button(page, 'Sign out').click();
  await button(page, 'Send, then sign out').click();
  await expect(page.getByRole('dialog')).toContainText('1 change waiting');
  letThrough();

  await expect(page).toHaveURL('/sign-in');
  expect((await org.admin.call('listShipments', {})).items).toMatchObject([
    { reference: 'R1' },
  ]);
});
