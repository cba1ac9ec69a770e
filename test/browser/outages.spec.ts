import { plainPicture } from '../support/organisation';
import {
  expect,
  expectAccessible,
  goWithinApp,
  pickWithoutCamera,
  signIn,
  testOnNewDevice as test,
} from './fixtures';
import { button, row, words } from './support/locators';
import { captureAddress, expectStored } from './support/photos';

const SERVER_ERROR = {
  status: 500,
  json: {
    status: 500,
    code: 'server_error',
    title: 'Failed',
    detail: 'Something went wrong on the server. Try again.',
  },
};

/** Chromium logs each of these itself. */
function forgiveServerErrors(faults: string[]) {
  const others = faults.filter(fault => !fault.includes('status of 50'));
  faults.splice(0, Infinity, ...others);
}

// The last leaves requests hanging, which a later outage could take the credit for.
const OUTAGES = {
  killed: route => route.abort('connectionrefused'),
  'answering 500': route => route.fulfill(SERVER_ERROR),
  'gone from behind its proxy': route =>
    route.fulfill({ status: 502, body: '<h1>Bad Gateway</h1>' }),
  hung: () => {},
};

test('a server that fails in any way gets the blame, and Retry stays', async ({
  page,
  context,
  org,
  faults,
}) => {
  let outage;
  const expectInTime = (text: string) =>
    expect(async () => {
      await page.clock.fastForward(16_000);
      await expect(words(page, text)).toBeVisible({ timeout: 1000 });
    }).toPass({ timeout: 60_000 });
  await page.clock.install();
  await page.route('**/api/**', route =>
    outage ? outage(route) : route.continue(),
  );
  await signIn(page, org.operator);

  for (const [reference, answer] of Object.entries(OUTAGES))
    await test.step(`a server that is ${reference}`, async () => {
      const shipment = await org.draft({ reference });
      await goWithinApp(page, captureAddress(shipment, org.stepId('Loading')));
      await expect(page.getByText('Camera permission is off')).toBeVisible();
      outage = answer;
      await pickWithoutCamera(page, await plainPicture().jpeg().toBuffer());
      await button(page, 'Save').click();
      await expect(page).toHaveURL(`/shipments/${shipment.id}`);
      await goWithinApp(page, '/uploads');

      await expectInTime('The server is not answering');
      await expect(button(page, 'Retry')).toBeVisible();
      await expect(words(page, 'You are offline')).toBeHidden();

      await context.setOffline(true);
      await expect(words(page, 'You are offline')).toBeVisible();
      await expect(button(page, 'Retry')).toBeHidden();

      outage = undefined;
      await context.setOffline(false);
      await expectInTime('Everything is uploaded');
      await expect(words(page, 'The server is not answering')).toBeHidden();
      await expectStored(org, shipment).toHaveLength(1);
    });
  forgiveServerErrors(faults);
});

test('a failing pull shows on the list, and its log outlives a reload and can be copied', async ({
  page,
  context,
  org,
  faults,
}) => {
  await org.draft();
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await signIn(page, org.viewer);
  await page.route('**/api/changes*', route => route.fulfill(SERVER_ERROR));
  // This ends the request that the server already holds.
  await org.draft();

  await expect(words(page, 'This device is not up to date')).toBeVisible();
  await button(page, 'Details').click();
  await row(page, 'Sync log').click();
  await expectAccessible(page);
  await page.unrouteAll();
  await expect(words(page, 'Up to date again')).toBeVisible();
  await expect(words(page, 'This device is not up to date')).toBeHidden();

  await page.reload();
  await row(page, 'Sync log').click();
  await button(page, 'Copy for support').click();
  await expect(page.getByText('Sync log copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toMatch(
    /Fetching changes failed \d+ times \| server_error \| Something went wrong/,
  );
  forgiveServerErrors(faults);
});
