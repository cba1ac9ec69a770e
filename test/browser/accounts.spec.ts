import { randomUUID } from 'node:crypto';

import { teamAt } from '../../dev/demo/accounts';
import { createOrganisation, plainPicture } from '../support/organisation';
import { readPdf } from '../support/read-pdf';
import {
  download,
  expect,
  goWithinApp,
  pickWithoutCamera,
  signIn,
  test,
  testOnNewDevice,
} from './fixtures';
import {
  button,
  field,
  password,
  radio,
  row,
  tab,
  words,
} from './support/locators';

async function finishSigningUp(page, account) {
  await field(page, 'Display name').fill(account.displayName);
  await page.keyboard.press('Enter');
  await expect(password(page)).toBeFocused();
  await password(page).fill(account.password);
  await page.keyboard.press('Enter');
}

test.describe(() => {
  test.use({ timezoneId: 'Asia/Singapore' });

  testOnNewDevice(
    'a company signs up, sets itself up and works, until its viewer downloads the report',
    async ({ page, site, openOtherDevice }) => {
      const { admin, viewer } = teamAt(`${randomUUID()}.test`);

      await test.step('sign up through the mailbox and found the organisation', async () => {
        await page.goto('/');
        await field(page, 'E-mail address').fill(admin.email);
        await button(page, 'Create account').click();
        await button(page, 'Send link').click();
        await expect(words(page, 'Check your e-mail')).toBeVisible();
        await page.goto((await site.mailbox.nextMailTo(admin.email)).link);
        await finishSigningUp(page, admin);
        await field(page, 'Organisation name').fill('Harbour Reefers');
        await button(page, 'Create organisation').click();
        await expect(
          words(page, 'No shipments yet — create one'),
        ).toBeVisible();
      });

      await test.step('give the master a first step of its own', async () => {
        await row(page, 'Check the steps').click();
        await button(page, 'Add step').click();
        await field(page, 'Step name').fill('Reefer unit');
        await button(page, 'Add tag').click();
        await field(page, 'Label').fill('Set point');
        await radio(page, 'Number').click();
        await button(page, 'Save').click();
        await row(page, 'Move Reefer unit').click();
        await button(page, 'To the top').click();
        await expect(row(page, '1. Reefer unit')).toBeVisible();
        await button(page, 'Back').click();
      });

      await test.step('make a template and invite a viewer', async () => {
        await row(page, 'Make a report template').click();
        await expect(field(page, 'Template name')).toHaveValue('Standard');
        await field(page, 'Template name').fill('Cold chain');
        await button(page, 'Choose columns').click();
        await page.getByRole('checkbox', { name: 'Set point' }).click();
        await button(page, 'Done').click();
        await button(page, 'Save').click();

        await row(page, 'Bring in your team').click();
        await field(page, 'E-mail address').fill(viewer.email);
        await radio(page, 'Viewer').click();
        await button(page, 'Send').click();
      });

      await test.step('the empty list has only what is left to do', async () => {
        await expect(row(page, 'Check the steps')).toBeVisible();
        await expect(row(page, 'Make a report template')).toBeHidden();
        await expect(row(page, 'Bring in your team')).toBeHidden();
        await expect(radio(page, 'Draft')).toBeHidden();
      });

      await test.step('photograph a shipment and generate its report', async () => {
        await button(page, 'New shipment').click();
        await field(page, 'Reference').fill('R1');
        await button(page, 'Save').click();
        await button(page, 'Add a photo to Reefer unit').click();
        await pickWithoutCamera(page, await plainPicture().jpeg().toBuffer());
        await field(page, 'Set point').fill('-18.5');
        await button(page, 'Save').click();
        await button(page, 'Report').click();
        await row(page, 'Generate Cold chain').click();
        await expect(button(page, 'Download')).toBeVisible();
      });

      await test.step('send that report from its preview', async () => {
        const buyer = `buyer@${randomUUID()}.test`;
        await button(page, 'Send a link').click();
        await field(page, 'E-mail address').fill(buyer);
        await button(page, 'Send link').click();
        const { text } = await site.mailbox.nextMailTo(buyer);
        expect(text).toContain('or to download the report');
      });

      await test.step('the viewer follows one link, fills one form and downloads it', async () => {
        const office = await openOtherDevice();
        await office.goto((await site.mailbox.nextMailTo(viewer.email)).link);
        await expect(words(office, 'Join Harbour Reefers')).toBeVisible();
        await finishSigningUp(office, viewer);
        await tab(office, 'Reports').click();
        await row(office, 'R1 Cold chain').click();

        const { bytes } = await download(button(office, 'Download'));
        await expect(button(office, 'Send a link')).toBeHidden();
        const { text } = await readPdf(bytes);
        for (const part of [
          'Reefer unit',
          'Set point -18.5',
          admin.displayName,
          'Asia/Singapore',
        ])
          expect(text).toContain(part);
      });
    },
  );
});

test('a forgotten password is reset by a link that works once', async ({
  page,
  site,
  org,
}) => {
  const { email } = org.operator;
  await field(page, 'E-mail address').fill(email);
  await password(page).fill('a wrong guess');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('alert')).toContainText(
    'Wrong e-mail address or password',
  );
  await button(page, 'Show password').click();
  await expect(password(page)).toHaveJSProperty('type', 'text');

  await button(page, 'Forgot password?').click();
  await button(page, 'Send link').click();
  const { link } = await site.mailbox.nextMailTo(email);
  await button(page, 'Back to sign-in').click();
  await button(page, 'Use a link from an e-mail').click();
  await field(page, 'Link').fill(link);
  await button(page, 'Continue').click();

  await password(page, 'New password').fill('short');
  await button(page, 'Save and sign in').click();
  await expect(
    words(page, 'Password must have at least 8 characters'),
  ).toBeVisible();
  await password(page, 'New password').fill('long enough now');
  await button(page, 'Save and sign in').click();
  await tab(page, 'Settings').click();
  await button(page, 'Sign out').click();
  await expect(page).toHaveURL('/sign-in');

  await goWithinApp(page, link);
  await expect(words(page, 'This link no longer works')).toBeVisible();
  await button(page, 'Get a new link').click();
  await field(page, 'E-mail address').fill(email);
  await button(page, 'Send link').click();

  await test.step('the next link also works while signed in', async () => {
    const next = await site.mailbox.nextMailTo(email);
    await button(page, 'Back to sign-in').click();
    await signIn(page, { email, password: 'long enough now' });
    await page.goto(next.link);
    await password(page, 'New password').fill('and another one');
    await button(page, 'Save and sign in').click();
    await expect(words(page, 'No shipments yet — create one')).toBeVisible();
  });
});

test('people who already have an account join by their invitation', async ({
  page,
  site,
  org,
}) => {
  const former = await createOrganisation(site);
  await org.draft({ reference: 'OURS' });
  await former.draft({ reference: 'THEIRS' });
  async function hire({ id, email }) {
    await former.admin.call('removeUser', { id });
    await org.admin.call('inviteUser', { email, role: 'viewer' });
    return site.mailbox.nextMailTo(email);
  }

  await test.step('one signs in and gives the code', async () => {
    const { code } = await hire(former.viewer);
    await signIn(page, former.viewer);
    await radio(page, 'Join with a code').click();
    await field(page, 'Invite code').fill('mistyped');
    await button(page, 'Join organisation').click();
    await expect(page.getByRole('alert')).toContainText(
      'This link or code has expired',
    );
    await field(page, 'Invite code').fill(code);
    await button(page, 'Join organisation').click();
    await expect(words(page, 'OURS')).toBeVisible();
  });

  await test.step('another opens the link on the same device', async () => {
    await page.goto((await hire(former.operator)).link);
    await expect(words(page, 'This link is for someone else')).toBeVisible();
    await password(page).fill(former.operator.password);
    await button(page, 'Sign in and join').click();
    await expect(words(page, 'OURS')).toBeVisible();
    await expect(words(page, 'THEIRS')).toBeHidden();
    await tab(page, 'Settings').click();
    await expect(row(page, 'Profile')).toContainText(
      `${former.operator.displayName} · Viewer`,
    );
  });
});
