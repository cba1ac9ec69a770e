import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

import { Webhook } from 'standardwebhooks';

import { expect, expectAccessible, signIn, test } from './fixtures';
import { button, field, row, words } from './support/locators';

test('an admin adds a webhook, sees why a test failed, sends it again and deletes the webhook', async ({
  page,
  org,
}) => {
  let secret = 'whsec_bm90IGtub3duIHlldA==';
  const receiver = createServer(async (request, response) => {
    try {
      new Webhook(secret).verify(await text(request), request.headers);
    } catch {
      response.statusCode = 401;
    }
    response.end();
  });
  await once(receiver.listen(0, '127.0.0.1').unref(), 'listening');
  const host = `127.0.0.1:${receiver.address().port}`;
  const dialog = page.getByRole('dialog');
  await signIn(page, org.admin, '/settings/other-systems');

  await row(page, 'New webhook').click();
  await field(page, 'Receiver’s address').fill(host);
  await button(page, 'Save').click();
  await expect(words(page, /^Enter an address that starts/)).toBeVisible();
  await field(page, 'Receiver’s address').fill(`http://${host}/stowshot`);
  const save = await button(page, 'Save').boundingBox();
  await button(page, 'Save').click();
  const shownSecret = await words(page, /^whsec_/).innerText();
  // A second tap on Save must not close the secret.
  await page.mouse.click(save.x + save.width / 2, save.y + save.height / 2);
  await button(page, 'Done').click();

  await row(page, 'Send a test').click();
  await expect(row(page, 'Test delivery')).toContainText(/status 401.*Failed/);
  secret = shownSecret;
  await row(page, 'Test delivery').click();
  await expectAccessible(page);
  await row(dialog, 'Send again').click();
  await expect(row(page, 'Test delivery')).toContainText('Delivered');

  await button(page, 'Edit').click();
  await page.getByRole('switch', { name: 'Report ready' }).uncheck();
  await button(page, 'Save').click();
  await expect(words(page, /· New exception$/)).toBeVisible();

  await row(page, 'Replace the secret').click();
  await button(dialog, 'Replace').click();
  const replaced = page.getByRole('dialog', { name: 'Secret replaced' });
  await expect(replaced).toBeVisible();
  await page.mouse.click(10, 10);
  await expect(words(replaced, /^whsec_/)).not.toHaveText(secret);
  await page.keyboard.press('Escape');

  await row(page, 'Delete webhook').click();
  await button(dialog, 'Delete').click();
  await expect(row(page, 'New webhook')).toBeVisible();
  await expect(row(page, host)).toBeHidden();
  receiver.close();
});
