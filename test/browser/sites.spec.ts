import {
  expect,
  expectAccessible,
  goWithinApp,
  signIn,
  test,
} from './fixtures';
import { button, field, radio, row, words } from './support/locators';

const addSite = (org, name, timeZone) =>
  org.admin.call('createSite', { name, timeZone });
const addCustomer = (org, name) => org.admin.call('createCustomer', { name });
const shipmentsOf = async org =>
  (await org.admin.call('listShipments', {})).items;

test('a shipment made offline starts at home, and the next container keeps its customer and site', async ({
  page,
  context,
  org,
}) => {
  const site = await addSite(org, 'Jurong', 'Asia/Singapore');
  const customer = await addCustomer(org, 'Halden Paper');
  await org.operator.call('updateMe', { homeSiteId: site.id });
  await page.route('**/api/sites', async route => {
    await field(page, 'Reference').waitFor();
    await route.continue();
  });
  await signIn(page, org.operator, '/shipments/new');
  await expect(button(page, 'Site Jurong')).toBeVisible();
  await page.unrouteAll();

  await context.setOffline(true);
  await field(page, 'Reference').fill('SG-1');
  await field(page, 'Booking number').fill('BK123456');
  await button(page, 'Customer None').click();
  await radio(page, 'Halden Paper').click();
  await button(page, 'Due None').click();
  await field(page, 'Time').fill('930');
  await field(page, 'Time').press('Enter');
  await button(page, 'Save').click();
  await expect(words(page, 'Halden Paper')).toBeVisible();
  await button(page, 'More').click();
  await row(page, 'Next container').click();
  await expect(page.getByRole('heading', { name: 'SG-1 (2)' })).toBeVisible();

  await context.setOffline(false);
  const filed = { customerId: customer.id, siteId: site.id };
  await expect
    .poll(() => shipmentsOf(org))
    .toEqual(
      expect.arrayContaining([
        expect.objectContaining({ ...filed, dueAt: null }),
        expect.objectContaining({
          ...filed,
          dueAt: expect.stringContaining('T01:30'),
        }),
      ]),
    );
});

test('a small team finds Due only under More, until it has used it', async ({
  page,
  org,
}) => {
  const { id } = await org.draft();
  await signIn(page, org.operator, `/shipments/${id}`);
  await button(page, 'Edit').click();
  await expect(field(page, 'Reference')).toBeVisible();
  await expect(button(page, /^(Customer|Site|Due)/)).toHaveCount(0);
  await button(page, 'Cancel').click();

  await button(page, 'More').click();
  await row(page, 'Set a due time').click();
  await expectAccessible(page);
  await page.getByRole('checkbox', { checked: true }).press('ArrowLeft');
  await page.keyboard.press('Space');
  await field(page, 'Time').fill('25');
  await button(page, 'Set').click();
  await expect(page.getByText('Enter a time such as')).toBeVisible();
  await field(page, 'Time').fill('8');
  await button(page, /^Set .*08:00/).click();
  await expect(words(page, 'Late')).toBeVisible();
  await expect
    .poll(() => shipmentsOf(org))
    .toMatchObject([{ dueAt: expect.stringContaining('T08:00') }]);

  await goWithinApp(page, '/shipments/new');
  await expect(button(page, 'Due None')).toBeVisible();
});

test('edits of customer and due time wait, and cross, in names and site times', async ({
  page,
  context,
  org,
}) => {
  const site = await addSite(org, 'Newark', 'America/New_York');
  await addCustomer(org, 'Halden Paper');
  const baltic = await addCustomer(org, 'Baltic Tiles');
  // The day on which New York's clocks go forward.
  const { id } = await org.draft({
    siteId: site.id,
    dueAt: '2026-03-08T06:00:00Z',
  });
  await signIn(page, org.operator, `/shipments/${id}`);
  await button(page, 'Edit').click();
  await button(page, 'Due Sun 8 Mar 2026, 01:00 New York time').click();
  await context.setOffline(true);
  await field(page, 'Time').fill('2:30');
  await expect(page.getByText('The clocks skip 02:30')).toBeVisible();
  await button(page, 'Set Sun 8 Mar, 03:30').click();
  await button(page, 'Customer None').click();
  await radio(page, 'Halden Paper').click();
  await button(page, 'Save').click();
  // The form names the customer too, so only the address shows that saving has ended.
  await expect(page).toHaveURL(`/shipments/${id}`);
  await expect(words(page, 'Halden Paper')).toBeVisible();
  await goWithinApp(page, '/uploads');
  await expect(
    words(
      page,
      'Shipment details: Halden Paper, due 8 Mar 2026, 03:30 New York time',
    ),
  ).toBeVisible();

  await org.admin.call('updateShipment', { id, customerId: baltic.id });
  await context.setOffline(false);
  await expect(words(page, 'Baltic Tiles')).toBeVisible();
  await button(page, /^Use mine/).click();
  await expect
    .poll(async () => (await shipmentsOf(org))[0].customerId)
    .not.toBe(baltic.id);
  await goWithinApp(page, `/shipments/${id}/history`);
  await expect(
    page.getByText(
      'Due: 8 Mar 2026, 03:30 New York time, was 8 Mar 2026, 01:00',
    ),
  ).toBeVisible();
});

test('an admin assigns a closed shipment, and is told who will see it', async ({
  page,
  org,
}) => {
  const former = await addCustomer(org, 'Baltic Tiles');
  await addCustomer(org, 'Halden Paper');
  const { id } = await org.completeDraft();
  await org.admin.call('updateShipment', { id, customerId: former.id });
  await org.admin.call('submitShipment', { id });
  await org.admin.call('closeShipment', { id });
  await signIn(page, org.admin, `/shipments/${id}`);
  await button(page, 'Assign').click();
  await button(page, 'Customer Baltic Tiles').click();
  await radio(page, 'Halden Paper').click();
  const sheet = page.getByRole('dialog');
  await expect(sheet).toContainText('Viewers from Halden Paper will see this');
  await expect(sheet).toContainText('former customer will no longer see it');
  await expectAccessible(page);
  await button(sheet, 'Assign').click();
  await expect(sheet).toBeHidden();
  await expect(words(page, 'Halden Paper')).toBeVisible();
});

test("Repository's days are the chosen site's, on the server and on the device", async ({
  page,
  context,
  org,
}) => {
  const site = await addSite(org, 'Jurong', 'Asia/Singapore');
  const customer = await addCustomer(org, 'Halden Paper');
  const there = await org.draft({ reference: 'SG-1', siteId: site.id });
  const here = await org.draft({ reference: 'UK-1', customerId: customer.id });
  // A minute before Singapore's midnight, and on it.
  for (const [shipment, time] of [
    [there, '15:59'],
    [there, '16:00'],
    [here, '16:00'],
  ])
    await org.upload(shipment, {
      origin: 'camera',
      takenAt: `2026-03-01T${time}:00Z`,
    });
  const tiles = button(page, /^(SG|UK)-1\./);
  await signIn(page, org.viewer, '/repository?from=2026-03-01&to=2026-03-01');
  await expect(tiles).toHaveCount(3);

  await button(page, 'Site').click();
  await radio(page, 'Jurong').click();
  await expect(page).toHaveURL(new RegExp(`siteId=${site.id}`));
  await expect(tiles).toHaveCount(1);
  await tiles.click();
  await expect(
    page.getByText('Taken 1 Mar 2026, 23:59 Singapore time'),
  ).toBeVisible();

  await context.setOffline(true);
  await goWithinApp(page, `/repository?siteId=${site.id}&from=2026-03-02`);
  await expect(
    page.getByRole('heading', { name: 'Mon 2 March 2026' }),
  ).toBeVisible();
  await expect(tiles).toHaveCount(1);
  await button(page, 'Clear filters').click();
  await button(page, 'Customer').click();
  await radio(page, 'Halden Paper').click();
  await expect(tiles).toHaveCount(1);
  await expect(tiles).toHaveAccessibleName(/^UK-1/);
  await context.setOffline(false);
});
