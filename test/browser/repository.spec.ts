import type { Page } from '@playwright/test';

import { problem } from '@stowshot/data';

import { plainPicture } from '../support/organisation';
import {
  download,
  expect,
  expectAccessible,
  signIn,
  test,
  testOnNewDevice,
} from './fixtures';
import { button } from './support/locators';

const tilesOf = (page: Page) => button(page, /\. (Taken|Imported) /);

testOnNewDevice(
  'an office finds a photo by number, step, user and day, also after a reload and offline',
  async ({ page, context, org }) => {
    await org.admin.call('updateOrganisation', { timeZone: 'Asia/Singapore' });
    const claimed = await org.draft({ containerNo: 'CSQU3054383' });
    // A second apart, on either side of midnight in Singapore. The browser is on UTC.
    await org.upload(claimed, { takenAt: '2025-03-10T15:59:59Z' });
    await org.upload(claimed, {
      takenAt: '2025-03-10T16:00:00Z',
      step: 'Container doors',
    });
    const tiles = tilesOf(page);
    const days = page.getByRole('heading', { level: 2 });
    const search = page.getByRole('searchbox');
    const choose = async (filter: string | RegExp, name: string | RegExp) => {
      await button(page, filter).click();
      await page.getByRole('radio', { name, exact: true }).click();
    };

    // Days go by the server's clock, on which midnight may pass during the test.
    await page.clock.setSystemTime('2025-06-02T04:00:00Z');
    const today = /^(Today|Yesterday)$/;
    await signIn(page, org.viewer, '/repository');
    await expect(tiles).toHaveCount(2);
    // A colleague's new photo appears by itself.
    await org.upload(await org.draft(), {
      by: org.admin,
      step: 'Seal',
      tags: { 'Seal number': 'SL1234' },
    });
    await expect(days).toHaveText([
      today,
      'Tue 11 March 2025',
      'Mon 10 March 2025',
    ]);

    await button(page, 'Skip to the tabs').press('Enter');
    await expect(page.getByRole('link', { name: 'Repository' })).toBeFocused();

    await choose('User', /admin/i);
    await expect(days).toHaveText([today]);
    await search.fill('csqu 305438');
    await expect(page.getByText('No photos match')).toBeVisible();
    await choose(/^User/, 'Anyone');
    await expect(tiles).toHaveCount(2);
    await choose('Step', 'Loading');
    await expect(page).toHaveURL(/stepId=/);
    await page.reload();
    await expect(search).toHaveValue('csqu 305438');
    await expect(tiles).toHaveAccessibleName(
      'R1. Loading. Taken 10 Mar 2025, 23:59',
    );

    await page.goto('/repository?to=2025-03-10&stepId=nonsense');
    await expect(days).toHaveText(['Mon 10 March 2025']);
    await button(page, 'Date: Until 10 Mar 2025').click();
    await page.getByRole('checkbox', { name: '20 March 2025' }).click();
    for (const key of ['ArrowUp', 'ArrowLeft', 'ArrowLeft', 'Space', 'Tab'])
      await page.keyboard.press(key);
    await expect(button(page, 'Show 11 Mar – 20 Mar 2025')).toBeFocused();
    await expectAccessible(page);
    await button(page, 'Show 11 Mar – 20 Mar 2025').click();
    await expect(tiles).toHaveAccessibleName(
      'R1. Container doors. Taken 11 Mar 2025, 00:00',
    );
    await choose(/^Date/, 'Last 7 days');
    await expect(days).toHaveText([today]);

    // Opening a photo brings its shipment onto the device.
    await tiles.click();
    await expect(page.getByText('SL1234')).toBeVisible();
    await expect(button(page, 'Open shipment R1')).toBeVisible();
    await expect(button(page, 'Edit tags')).toBeHidden();
    await page.keyboard.press('Escape');
    await context.setOffline(true);
    await search.fill('sl12');
    await expect(
      page.getByText('You are offline. Showing what is on this device.'),
    ).toBeVisible();
    await search.fill('sl99');
    await expect(
      page.getByText('No matching photos are on this device'),
    ).toBeVisible();
    await search.fill('sl12');
    await expect(tiles).toHaveCount(1);
  },
);

test('an office leafs through a shipment, zooms in on the original and downloads it', async ({
  page,
  org,
}) => {
  await page.setViewportSize({ width: 1440, height: 900 });
  const shipment = await org.draft();
  const bytes = await plainPicture(2000, 1500).png().toBuffer();
  const doors = await org.upload(shipment, {
    bytes,
    step: 'Container doors',
    takenAt: '2025-03-10T09:30:00Z',
    tags: { 'Container number': 'CSQU3054384' },
  });
  const seal = await org.upload(shipment, { step: 'Seal', origin: 'gallery' });
  await org.upload(await org.draft());
  const picture = page.getByRole('img', { name: /^Photo of/ });
  const expectZoom = (scale: number) =>
    expect(picture.locator('> *')).toHaveCSS(
      'transform',
      new RegExp(`^matrix\\(${scale},`),
    );

  await signIn(
    page,
    org.operator,
    `/photos/${doors.id}?shipmentId=${shipment.id}`,
  );
  await expect(page.getByText('Taken 10 Mar 2025, 09:30 by')).toBeVisible();
  await expect(
    page.getByText('Container number check digit does not match'),
  ).toBeVisible();
  await expect(button(page, 'Edit tags')).toBeVisible();

  const sharpened = page.waitForResponse(`**${doors.originalUrl}`);
  await picture.dblclick();
  await expectZoom(3);
  expect((await sharpened).ok()).toBe(true);
  await page.mouse.wheel(0, -300);
  await expectZoom(6);
  // A character key acts only while the photo has the focus.
  await button(page, 'Details').press('-');
  await picture.press('-');
  await expectZoom(3);

  const original = await download(button(page, 'Download original'));
  expect(original.name).toBe('R1-Container-doors-Taken-10-Mar-2025-09-30.png');
  expect(original.bytes.equals(bytes)).toBe(true);

  // While the photo is enlarged, the arrow keys move about in it.
  await picture.dblclick();
  await expect(button(page, 'Zoom out')).toBeDisabled();
  await page.keyboard.press('ArrowRight');
  await expect(page).toHaveURL(new RegExp(seal.id));
  await expectZoom(1);
  await expect(picture).toBeFocused();
  await expect(page.getByText(/^Imported .+ by/)).toBeVisible();
  await expect(button(page, 'Next photo')).toBeDisabled();

  await page.mouse.move(300, 400);
  await page.mouse.down();
  await page.mouse.move(800, 400, { steps: 5 });
  await page.mouse.up();
  await expect(page).toHaveURL(new RegExp(doors.id));

  await button(page, 'Open shipment R1').click();
  await expect(page).toHaveURL(`/shipments/${shipment.id}`);
});

test('the office finds a carton by a number that nobody tagged, and copies its hash', async ({
  page,
  context,
  org,
}) => {
  const shipment = await org.draft();
  await org.upload(shipment, { step: 'Seal' });
  const carton = await org.upload(shipment, {
    origin: 'camera',
    ocrText: 'SHIP TO SINGAPORE\nOrder P0-771204',
  });
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await signIn(page, org.viewer, '/repository');

  const tiles = tilesOf(page);
  await expect(tiles).toHaveCount(2);
  await page.getByRole('searchbox', { name: 'printed text' }).fill('po 7712');
  await expect(tiles).toHaveCount(1);
  await tiles.click();

  await expect(
    page.getByRole('heading', { name: 'Found in the photo' }),
  ).toBeVisible();
  await expect(page.getByText('P0-7712', { exact: true })).toBeVisible();
  await page.getByRole('button', { name: 'Text in the photo' }).click();
  await expect(page.getByText('SHIP TO SINGAPORE')).toBeVisible();
  for (const fact of ['No tags on this photo', 'Taken', 'Received', 'Camera'])
    await expect(page.getByText(fact, { exact: true })).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Copy SHA-256' }).click();
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe(carton.sha256);
});

/** Makes the server's pages two photos long. While `failing`, it refuses all but the first. */
async function shortenPages(page: Page) {
  const later = { failing: false, refused: 0 };
  await page.route(/\/api\/.*photos\?.*limit=120/, route => {
    const url = route.request().url().replace('limit=120', 'limit=2');
    if (!later.failing || !url.includes('cursor='))
      return route.continue({ url });
    later.refused++;
    const json = problem('invalid');
    return route.fulfill({ status: json.status, json });
  });
  return later;
}

/** Newest first, as Repository lists them. */
async function uploadDays(org, shipments) {
  const photos = [];
  for (const [index, shipment] of shipments.entries())
    photos.push(
      await org.upload(shipment, {
        takenAt: `2025-03-${20 - index}T09:00:00Z`,
      }),
    );
  return photos;
}

testOnNewDevice(
  "a photo's address keeps its search, also beyond the first page",
  async ({ page, org }) => {
    const [first, second, other] = await Promise.all(
      ['OSLO-1', 'OSLO-2', 'BERGEN'].map(reference => org.draft({ reference })),
    );
    const order = [first, first, first, other, second, first];
    const photos = await uploadDays(org, order);
    await shortenPages(page);

    await Promise.all([
      page.waitForResponse(/\/api\/.*q=oslo/),
      signIn(page, org.viewer, `/photos/${photos[2].id}?q=oslo`),
    ]);
    await expect(button(page, 'Open shipment OSLO-1')).toBeVisible();
    await button(page, 'Next photo').click();
    await expect(page).toHaveURL(`/photos/${photos[4].id}?q=oslo`);
    await button(page, 'Back').click();
    await expect(page.getByRole('searchbox')).toHaveValue('oslo');
    await expect(tilesOf(page)).toHaveCount(5);
  },
);

test('a next page that fails is asked for again only by Try again', async ({
  page,
  org,
}) => {
  await uploadDays(org, Array(3).fill(await org.draft()));
  const later = await shortenPages(page);
  later.failing = true;

  await page.setViewportSize({ width: 390, height: 400 });
  await signIn(page, org.viewer, '/repository');
  await tilesOf(page).first().hover();
  await page.mouse.wheel(0, 1000);
  await expect
    .soft(page.getByText('The rest of the list could not be fetched.'))
    .toBeVisible();
  await expectAccessible(page);
  expect(later.refused).toBe(1);
  later.failing = false;
  await button(page, 'Try again').click();
  await expect(tilesOf(page)).toHaveCount(3);
});

test('an open search lets go of photos that a colleague moves, retags or deletes', async ({
  page,
  org,
}) => {
  const shipment = await org.draft();
  const other = await org.draft({ reference: 'R2' });
  const [moved, deleted] = await uploadDays(org, Array(3).fill(shipment));
  const seal = await org.upload(shipment, {
    step: 'Seal',
    tags: { 'Seal number': 'SL1234' },
  });
  await signIn(page, org.viewer, '/repository?q=SL1234');
  const tiles = tilesOf(page);
  await expect(tiles).toHaveCount(4);

  await org.operator.call('deletePhoto', { id: deleted.id });
  await expect(tiles).toHaveCount(3);
  await org.operator.call('movePhoto', { id: moved.id, shipmentId: other.id });
  await expect(tiles).toHaveCount(2);
  // The shipment's seal number follows the tag, so its last photo goes too.
  await org.tag(seal, { 'Seal number': 'SL9999' });
  await expect(page.getByText('No photos match')).toBeVisible();
});

test("a submitted shipment's photos keep their step's name when it is renamed", async ({
  page,
  org,
}) => {
  const { id } = await org.completeDraft();
  await org.operator.call('submitShipment', { id });
  await org.upload(await org.draft({ reference: 'R2' }), { step: 'Seal' });
  const step = org.steps.find(({ name }) => name === 'Seal');
  await org.admin.call('updateStep', { ...step, name: 'Bolt' });

  await signIn(page, org.viewer, `/repository?stepId=${step.id}`);
  await expect(tilesOf(page).first()).toHaveAccessibleName(/^R2\. Bolt\./);
  await expect(tilesOf(page).last()).toHaveAccessibleName(/^R1\. Seal\./);
});

testOnNewDevice(
  'on a slow link, thumbnails whose tiles have left the grid are never asked for',
  async ({ page, org }) => {
    const shipment = await org.draft();
    await Promise.all(Array.from({ length: 30 }, () => org.upload(shipment)));
    const wanted = await org.upload(await org.draft({ reference: 'WANTED' }), {
      takenAt: '2020-01-01T10:00:00Z',
    });
    await page.setViewportSize({ width: 1440, height: 1600 });
    await signIn(page, org.viewer, '/settings');
    // However slow the machine, no turn runs out before the search is typed.
    await page.addInitScript(() => {
      const later = window.setTimeout;
      window.setTimeout = (act, ms, ...rest) =>
        later(act, ms === 3000 ? 600_000 : ms, ...rest);
    });

    const held = [];
    await page.route('**/thumb', route => held.push(route));
    await page.goto('/repository');
    await expect(tilesOf(page)).toHaveCount(31);
    await page.getByRole('searchbox').fill('WANTED');
    await expect(tilesOf(page)).toHaveCount(1);

    await held[0].continue();
    await expect
      .poll(() => held.some(route => route.request().url().includes(wanted.id)))
      .toBe(true);
    expect(held.length).toBeLessThan(31);
  },
);
