import { apiClient } from '../../dev/api-client';
import { refusalOf } from '../support/organisation';
import { expect, expectAccessible, signIn, test } from './fixtures';
import { button, field, radio, row, words } from './support/locators';

test('an admin makes a key, sees it once, and revokes it', async ({
  page,
  context,
  site,
  org,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await signIn(page, org.admin, '/settings');
  await button(page, 'More settings').click();
  await row(page, 'Other systems').click();
  await button(page, 'New API key').click();
  await field(page, 'Name').fill('Warehouse system');
  await radio(page, /^Operator/).click();
  await button(page, 'Create').click();
  await button(page, 'Copy').click();
  await expect(words(page, 'API key copied')).toBeVisible();
  await expectAccessible(page);
  const key = await page.evaluate(() => navigator.clipboard.readText());
  await expect(words(page, key)).toBeVisible();

  await button(page, 'Done').click();
  const listed = row(page, 'Warehouse system');
  await expect(listed).toContainText(`Operator · …${key.slice(-4)}`);
  await expect(listed).toContainText('Never used');
  await expect(page.getByText(key)).toHaveCount(0);

  const call = apiClient(site.url, key);
  await call('putJob', { jobNo: 'WH-1' });
  await listed.click();
  await button(page, 'Revoke this key').click();
  await expect(page.getByText(/^Last used .+\s+Any system/)).toBeVisible();
  await button(page, 'Revoke').click();
  await expect(listed).toContainText('Revoked');
  expect((await refusalOf(call('listShipments', {}))).code).toBe('key_revoked');
});
