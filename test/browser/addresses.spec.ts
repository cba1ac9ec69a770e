import type { Page } from '@playwright/test';

import { expect, signIn, signOut, test, testOnNewDevice } from './fixtures';
import { button, field, password, tab, words } from './support/locators';

async function reloadSignIn(page: Page) {
  await expect(button(page, 'Sign in')).toBeVisible();
  await expect(page).toHaveURL(/\/sign-in/);
  await page.reload();
}

testOnNewDevice(
  'a copied address outlasts a reload and an ended sign-in, but not a sign-out',
  async ({ page, context, org }) => {
    const address = `/shipments/${(await org.draft()).id}`;
    await page.goto(address);
    await reloadSignIn(page);
    await signIn(page, org.viewer);
    await expect(page).toHaveURL(address);

    await context.clearCookies();
    await page.goto('/repository?q=A%26B');
    await reloadSignIn(page);
    await signIn(page, org.viewer);
    await expect(page.getByRole('searchbox')).toHaveValue('A&B');

    await signOut(page);
    await expect(page).toHaveURL('/sign-in');
    await signIn(page, org.operator);
    await expect(page).toHaveURL('/shipments');

    await page.goto('/sign-in?next=//elsewhere.invalid/repository');
    await expect(page).toHaveURL('/shipments');
  },
);

testOnNewDevice(
  'a copied address outlasts a password reset that opens in another tab',
  async ({ page, context, site, org }) => {
    const address = `/shipments/${(await org.draft()).id}`;
    await page.goto(address);
    await field(page, 'E-mail address').fill(org.viewer.email);
    await button(page, 'Forgot password?').click();
    await button(page, 'Send link').click();

    const mailed = await context.newPage();
    await mailed.goto((await site.mailbox.nextMailTo(org.viewer.email)).link);
    await password(mailed, 'New password').fill('long enough now');
    await button(mailed, 'Save and sign in').click();
    await expect(mailed).toHaveURL(address);
    await expect(page).toHaveURL(address);
  },
);

test("the browser's Back closes a sheet, and withdraws a question", async ({
  page,
  org,
}) => {
  await org.draft();
  await signIn(page, org.admin);
  await tab(page, 'Repository').click();
  await button(page, 'Step').click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.goBack();
  await expect(page).toHaveURL('/shipments');
  await expect(page.getByRole('dialog')).toBeHidden();

  await words(page, 'R1').click();
  await button(page, 'More').click();
  await button(page, /^Delete/).click();
  await expect(button(page, 'Cancel')).toBeVisible();
  await page.goBack();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(words(page, 'R1')).toBeVisible();
});
