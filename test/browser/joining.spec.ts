import { signUp } from '../support/sign-up';
import {
  expect,
  expectAccessible,
  goWithinApp,
  signIn,
  signOut,
  test,
} from './fixtures';
import { button, field, password, radio, row, words } from './support/locators';

async function invite(site, admin, email: string) {
  await admin.call('inviteUser', { email, role: 'operator' });
  return (await site.mailbox.nextMailTo(email)).link;
}

test('someone who is invited resets their password, finds the invitation waiting, and is later told to sign in', async ({
  page,
  site,
  org,
}) => {
  const { email } = await signUp(site);
  const invitation = await invite(site, org.admin, email);
  await org.draft({ reference: 'OURS' });
  await goWithinApp(page, invitation);
  await expect(button(page, 'Sign in and join')).toBeVisible();
  await button(page, 'Forgot password?').click();
  await button(page, 'Send link').click();
  await goWithinApp(page, (await site.mailbox.nextMailTo(email)).link);
  await password(page, 'New password').fill('long enough now');
  await button(page, 'Save and sign in').click();

  await expect(radio(page, 'Create a new one')).not.toBeChecked();
  await expectAccessible(page);
  await button(page, 'Join Demo Freight').click();
  await expect(words(page, 'OURS')).toBeVisible();

  await signOut(page);
  await goWithinApp(page, invitation);
  await expect(words(page, 'This invitation has been accepted')).toBeVisible();
  await button(page, 'Sign in').click();
  await expect(page).toHaveURL('/sign-in');
});

test('someone who founded an organisation by mistake follows their invitation out of it', async ({
  page,
  site,
  org,
}) => {
  const founder = await signUp(site);
  await founder.call('enterOrganisation', { name: 'Mistake' });
  await org.draft({ reference: 'OURS' });
  await goWithinApp(page, await invite(site, org.admin, founder.email));
  await expect(button(page, 'Sign in and join')).toBeVisible();
  await password(page).fill(founder.password);
  await button(page, 'Sign in and join').click();
  await button(page, 'Leave and join').click();
  await button(page, 'Leave').click();
  await expect(words(page, 'OURS')).toBeVisible();
});

test('the only member can leave in Settings, but not while work waits, and a lost reply does no harm', async ({
  page,
  site,
}) => {
  const founder = await signUp(site);
  await founder.call('enterOrganisation', { name: 'Mistake' });
  const leave = button(page, 'Leave organisation');
  await page.route('**/api/shipments', route => route.abort());
  await signIn(page, founder, '/shipments/new');
  await field(page, 'Reference').fill('R1');
  await button(page, 'Save').click();
  await expect(button(page, 'Add a photo to Seal')).toBeVisible();
  await goWithinApp(page, '/settings/organisation');
  await expect(page.getByText('work that is not sent yet')).toBeVisible();
  await expect(leave).toBeDisabled();

  await page.unrouteAll();
  await expect(leave).toBeHidden();
  const { items } = await founder.call('listShipments', {});
  await founder.call('deleteShipment', items[0]);
  await page.route('**/membership', async route => {
    await route.fetch();
    await route.abort();
  });
  await leave.click();
  await button(page, 'Leave').click();

  await expect(radio(page, 'Create a new one')).toBeChecked();
  await field(page, 'Organisation name').fill('Second try');
  await button(page, 'Create organisation').click();
  await expect(words(page, 'No shipments yet — create one')).toBeVisible();
});

test('demoting an admin names the invitations that it would withdraw, and sending one again keeps it', async ({
  page,
  site,
  org,
}) => {
  const { admin, operator } = org;
  const [kept, lost] = [`kept@${org.id}.test`, `lost@${org.id}.test`];
  await admin.call('updateUser', { id: operator.id, role: 'admin' });
  for (const email of [kept, lost]) await invite(site, operator, email);
  await signIn(page, admin, '/settings/users');
  await row(page, kept).click();
  await button(page, 'Send again').click();
  await site.mailbox.nextMailTo(kept);

  await row(page, operator.displayName).click();
  await radio(page, 'Viewer').click();
  const question = page.getByRole('dialog', { name: 'Change the role of' });
  await expect(question).toContainText(lost);
  await expect(question).not.toContainText(kept);
  await button(page, 'Change role').click();
  await expect(row(page, operator.displayName)).toContainText('Viewer');
  await expect(row(page, lost)).toBeHidden();

  await test.step('one that a colleague has withdrawn meanwhile leaves the list', async () => {
    await row(page, kept).click();
    const { items } = await admin.call('listInvitations', {});
    await admin.call('withdrawInvitation', items[0]);
    await button(page, 'Send again').click();
    await expect(page.getByText('withdrawn or replaced').first()).toBeVisible();
    await expect(row(page, kept)).toBeHidden();
  });
});
