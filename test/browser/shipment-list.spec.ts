import type { Page } from '@playwright/test';

import { download, expect, expectAccessible, signIn, test } from './fixtures';
import { importDrafts } from './support/booking-lists';
import { button, field, radio, row, tab, words } from './support/locators';

const checkbox = (page: Page, name: string | RegExp) =>
  page.getByRole('checkbox', { name, exact: true });

async function submit(org, reference: string) {
  const { id } = await org.completeDraft();
  await org.operator.call('updateShipment', { id, reference });
  return org.operator.call('submitShipment', { id });
}

test('each chip counts what it would list, and shows no count that is not known', async ({
  page,
  context,
  org,
}) => {
  const { id } = await submit(org, 'Sent');
  const photo = await org.upload({ id });
  await org.admin.call('markDamage', { id: photo.id, note: 'Wet' });
  await signIn(page, org.operator);
  await expect(checkbox(page, 'Exceptions 1')).toBeVisible();
  await expect(checkbox(page, /^Late/)).toHaveCount(0);
  await expect(button(page, /^(Site|Customer)/)).toHaveCount(0);

  await org.draft({ reference: 'Overdue', dueAt: '2020-01-31T08:00:00Z' });
  await org.upload(await org.draft({ reference: 'Begun' }));
  await expect(checkbox(page, 'In progress 1')).toBeVisible();
  await checkbox(page, 'Late 1').click();
  await expect(page).toHaveURL('/shipments?stage=late');
  await expect(row(page, '(Overdue|Begun|Sent)')).toHaveText(
    /^Overdue.*Late\. Due: 31 Jan 2020/,
  );
  await expect(checkbox(page, 'Exceptions 0')).toBeVisible();

  await test.step('a shipment that has yet to be sent is listed and counted', async () => {
    let letThrough;
    const held = new Promise(resolve => (letThrough = resolve));
    await context.route('**/api/shipments', async route => {
      if (route.request().method() === 'POST') await held;
      await route.continue();
    });
    await button(page, 'New shipment').click();
    await field(page, 'Reference').fill('Fresh');
    await button(page, 'Save').click();
    await button(page, 'Back').click();
    await expect(row(page, 'Fresh')).toContainText('not sent yet');
    await expect(checkbox(page, 'Not started 2')).toBeVisible();
    letThrough();
    await expect(row(page, 'Fresh')).not.toContainText('not sent yet');
    await expect(radio(page, 'Draft 3')).toBeVisible();
  });

  await page.getByRole('searchbox').fill('begun');
  await expect(checkbox(page, 'Not started')).toBeVisible();
  await button(page, 'Clear search').click();
  await expect(checkbox(page, 'Not started 2')).toBeVisible();
  await context.setOffline(true);
  await checkbox(page, 'Not started').click();
  await expect(row(page, '(Overdue|Begun|Fresh)')).toHaveText([
    /^Fresh/,
    /^Overdue/,
  ]);
});

test('the list opens on the home site, which hides nothing from a search, and ticked shipments are assigned to it', async ({
  page,
  org,
}) => {
  const site = await org.admin.call('createSite', {
    name: 'Hamburg',
    timeZone: 'Europe/Berlin',
  });
  await org.admin.call('updateMe', { homeSiteId: site.id });
  await org.draft({ reference: 'EX-1', siteId: site.id });
  await org.draft({ reference: 'EX-2' });
  const cards = row(page, 'EX-');
  await signIn(page, org.admin);
  await expect(cards).toHaveText([/^EX-1.*Hamburg/]);

  await page.getByRole('searchbox').fill('EX-2');
  await expect(cards).toHaveText([/^EX-2/]);
  await button(page, 'Clear search').click();
  await button(page, 'All sites').click();
  await expect(page).toHaveURL('/shipments?siteId=all');

  await button(page, 'List actions').click();
  await row(page, 'Tick shipments').click();
  await checkbox(page, /^EX-2/).click();
  await button(page, 'Assign').click();
  await row(page.getByRole('dialog'), 'Site').click();
  await radio(page, 'Hamburg').click();
  await button(page.getByRole('dialog'), 'Assign').click();
  await expect(cards).toHaveText([/^EX-2.*Hamburg/, /^EX-1.*Hamburg/]);
});

test("an admin closes a day's shipments that they saw ticked, and no other", async ({
  page,
  org,
}) => {
  // Somewhere far from midnight, so that the day does not end during the test.
  const hour = new Date().getUTCHours();
  await org.admin.call('updateOrganisation', {
    timeZone: hour >= 6 && hour < 18 ? 'UTC' : 'Pacific/Auckland',
  });
  const [reopened] = await Promise.all(
    ['Reopened', 'EX-1', 'EX-2', 'In doubt'].map(name => submit(org, name)),
  );
  await signIn(page, org.admin);
  await radio(page, 'Submitted 4').click();

  const shownDay = page
    .getByRole('dialog')
    .locator('[tabindex="0"]', { hasText: /^\d+$/ });
  await button(page, 'Day submitted').click();
  await shownDay.press('ArrowLeft');
  await shownDay.click();
  await expect(words(page, 'No shipments match')).toBeVisible();
  await row(page, 'Day submitted').click();
  await shownDay.press('ArrowRight');
  await shownDay.click();

  await button(page, 'List actions').click();
  await row(page, 'Tick shipments').click();
  await button(page, 'Tick all that match').click();
  await checkbox(page, /^In doubt/).click();
  await expectAccessible(page);
  await org.admin.call('reopenShipment', { id: reopened.id });
  await button(page, 'Close 2 shipments').click();
  await expect(page.getByRole('dialog')).toContainText('Closing is final');
  await submit(org, 'Just in');
  await button(page, 'Close for good').click();

  await expect(words(page, '2 shipments closed')).toBeVisible();
  await expect(row(page, '(EX-|Just in|In doubt)')).toHaveText([
    /^Just in/,
    /^In doubt/,
  ]);
  const closed = await org.admin.call('listShipments', { status: 'closed' });
  expect(closed.items).toHaveLength(2);
});

test('a search that the server has yet to answer fetches no more of the whole list, and Tick all ticks all that match', async ({
  page,
  context,
  org,
}) => {
  // A device starts with the first 200.
  const references = Array.from({ length: 210 }, (_, index) => `EX-${index}`);
  await org.admin.call('importShipments', {
    csv: ['Reference,Booking', ...references.map(each => `${each},B001`)].join(
      '\n',
    ),
  });
  await signIn(page, org.admin);
  await expect(radio(page, 'Draft 210')).toBeVisible();
  await button(page, 'List actions').click();
  await row(page, 'Tick shipments').click();
  const furtherPages = [];
  await context.route(/api\/shipments\?cursor=/, route => {
    furtherPages.push(route.request().url());
    return route.continue();
  });
  await context.route('**/api/shipments?q=EX-20', () => {});

  await page.getByRole('searchbox').fill('EX-209');
  await expect(checkbox(page, /^EX-209/)).toBeVisible();
  await page.getByRole('searchbox').fill('EX-20');
  await button(page, 'Tick all that match').click();
  await expect(words(page, '11 ticked')).toBeVisible();
  expect(furtherPages).toEqual([]);
});

test.describe('on a desk', () => {
  test.use({ viewport: { width: 1440, height: 900 } });

  test('a search typed beside a shipment or a form outlasts a reload and a visit to another tab', async ({
    page,
    org,
  }) => {
    const { id } = await org.draft();
    const search = page.getByRole('searchbox', { name: 'Search shipments' });
    await signIn(page, org.operator, `/shipments/${id}`);
    await search.pressSequentially('R1');
    await expect(page).toHaveURL(`/shipments/${id}?q=R1`);
    await page.reload();
    await radio(page, 'Draft').click();
    await tab(page, 'Reports').click();
    await tab(page, 'Shipments').click();
    await expect(page).toHaveURL('/shipments?q=R1&status=draft');

    await button(page, 'New shipment').click();
    await expect(field(page, 'Reference')).toBeFocused();
    await search.fill('R2');
    await button(page, 'Cancel').click();
    await expect(page).toHaveURL('/shipments?q=R2&status=draft');
  });

  test('rows that move under the pointer neither stay shaded nor take the second half of a double click', async ({
    page,
    org,
    tableView,
  }) => {
    const dueAt = '2020-01-31T08:00:00Z';
    const oldest = await org.draft({ reference: 'EX-1', dueAt });
    for (const reference of ['EX-2', 'EX-3']) await org.draft({ reference });
    // Here the chips need a second line once a shipment is open.
    await page.setViewportSize({ width: 1280, height: 720 });
    await signIn(page, org.viewer);
    await tableView.click();
    const rows = page.getByRole('row', { name: /EX-/ });
    const shaded = () =>
      rows.evaluateAll(all =>
        all.map(({ lastElementChild }) => !lastElementChild.role),
      );

    const { x, y } = await rows.nth(1).boundingBox();
    await page.mouse.move(x + 100, y + 20);
    await expect.poll(shaded).toEqual([false, true, false]);
    await org.upload(oldest);
    await expect(rows).toHaveText([/EX-1/, /EX-3/, /EX-2/]);
    await expect.poll(shaded).toEqual([false, true, false]);

    await rows.nth(1).getByText('EX-3').dblclick();
    await expect(page).toHaveTitle('EX-3 · Stowshot');
  });

  test('the table is sorted, opened, ticked and exported by keyboard, and sorts offline', async ({
    page,
    context,
    org,
    tableView,
  }) => {
    const { keyboard } = page;
    const table = page.getByRole('grid');
    const rows = table.getByRole('row');
    const ticked = table.getByRole('row', { selected: true });
    const line = (reference: string) =>
      rows.filter({ has: checkbox(page, reference) });
    await importDrafts(org, 120);
    await signIn(page, org.viewer);
    await tableView.click();
    await expect(table.getByRole('button')).toContainText([
      'Reference',
      'Container',
      'Status',
      'Photos',
      'Exceptions',
      'Last change',
    ]);
    await expect(table.getByRole('button')).toHaveCount(6);
    await expect(rows.nth(18)).toBeInViewport();

    await button(table, 'Reference').press('Enter');
    await expect(page).toHaveURL('/shipments?sort=reference&order=asc');
    await expectAccessible(page);
    await page.reload();
    await expect(rows.nth(10)).toContainText('EX-10');

    await table.press('PageDown');
    await keyboard.press('PageDown');
    await keyboard.press('Enter');
    await expect(page).toHaveTitle('EX-37 · Stowshot');
    await expect(line('EX-37')).toBeInViewport();
    await keyboard.press('ArrowUp');
    await keyboard.press('Space');
    for (const key of ['ArrowUp', 'ArrowUp', 'ArrowDown'])
      await keyboard.press(`Shift+${key}`);
    await expect(ticked).toHaveText([/EX-35/, /EX-36/]);
    await expectAccessible(page);
    await keyboard.press('Escape');
    await expect(page).toHaveURL('/shipments?sort=reference&order=asc');

    await line('EX-34').click({ modifiers: ['Shift'] });
    await expect(button(page, /^(Assign|Close)/)).toHaveCount(0);
    await button(page, 'Export').click();
    const { bytes } = await download(row(page, 'Export as CSV'));
    expect(
      String(bytes)
        .match(/EX-\d+/g)
        .sort(),
    ).toEqual(['EX-34', 'EX-35', 'EX-36']);

    await checkbox(page, 'Tick all').click();
    await expect(words(page, '120 ticked')).toBeVisible();
    await table.press('End');
    await expect(line('EX-120')).toBeInViewport();
    await keyboard.press('Escape');
    await expect(ticked).toHaveCount(0);

    await context.setOffline(true);
    await button(table, 'Reference').click();
    await expect(rows.nth(1)).toContainText('EX-120');
    await expect(rows.nth(1)).toBeInViewport();
  });
});
