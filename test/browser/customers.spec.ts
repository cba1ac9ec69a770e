import {
  expect,
  expectAccessible,
  goWithinApp,
  signIn,
  test,
} from './fixtures';
import { button, field, radio, row, tab, words } from './support/locators';

test('an admin sets up a customer, while a colleague edits its contacts too', async ({
  page,
  org,
}) => {
  const colleague = org.operator;
  await org.admin.call('updateUser', { id: colleague.id, role: 'admin' });
  const stored = async list => (await colleague.call(list, {})).items[0];
  const template = await colleague.call('createTemplate', {
    name: 'Outturn',
    header: '',
    columns: [org.itemId('Seal number')],
    photosPerRow: 2,
  });
  const dialog = page.getByRole('dialog');
  await signIn(page, org.admin, '/settings');

  await button(page, 'More settings').click();
  await row(page, 'Customers').click();
  await button(page, 'New customer').click();
  await field(page, 'Customer name').fill('Acme');
  await field(page, 'Contacts').fill('jane.acme.test');
  await page.getByRole('switch', { name: 'Mail on Submit' }).check();
  await button(page, 'Save').click();
  await expect(
    words(page, '“jane.acme.test” is not an e-mail address'),
  ).toBeVisible();
  await field(page, 'Contacts').fill(
    'Doe, Jane <Jane@acme.test>; bob@acme.test',
  );
  await button(page, 'Save').click();

  await row(page, 'Report for customers').click();
  await radio(page, 'Outturn').click();
  await row(page, 'Acme').click();
  await expect(button(page, 'Delete customer')).toBeVisible();
  await field(page, 'Contacts').fill('jane@acme.test\nmine@acme.test');
  await button(page, 'Invite a viewer').click();
  await field(page, 'E-mail address').fill(`cleo@${org.id}.test`);
  await button(page, 'Send').click();
  await expect(row(page, 'cleo@')).toContainText('Viewer · Acme');
  await expect(button(page, 'Delete customer')).toBeHidden();

  const { id, contacts } = await stored('listCustomers');
  await colleague.call('updateCustomer', {
    id,
    contacts: [...contacts, 'theirs@acme.test'],
  });
  await button(page, 'Save').click();
  await expect(dialog).toContainText('Theirs (Demo Operator)');
  await button(dialog, 'Use mine').click();
  await expect(row(page, 'Acme')).toContainText('3 contacts');
  expect(await stored('listCustomers')).toMatchObject({
    mailOnSubmit: true,
    contacts: ['jane@acme.test', 'mine@acme.test', 'theirs@acme.test'],
  });

  await goWithinApp(page, `/settings/templates/${template.id}`);
  await button(page, 'Delete template').click();
  await expect(dialog).toContainText('This is the template for customers');
  await button(dialog, 'Delete').click();
  await expect(words(page, 'Template deleted')).toBeVisible();
  await goWithinApp(page, '/settings/customers');
  await expect(row(page, 'Report for customers')).toContainText('None');
});

test('a site is added, chosen as home, archived and deleted', async ({
  page,
  org,
}) => {
  await signIn(page, org.admin, '/settings/profile');
  await expect(field(page, 'Display name')).toBeVisible();
  await expect(row(page, 'Home site')).toBeHidden();
  async function makeHome(name) {
    await goWithinApp(page, '/settings/profile');
    await row(page, 'Home site').click();
    await radio(page, name).click();
    await page
      .getByRole('switch', { name: 'Mail me about exceptions' })
      .check();
    await button(page, 'Save').click();
    await row(page, 'Sites').click();
    await row(page, 'Tuas').click();
  }

  await goWithinApp(page, '/settings/sites/new');
  await field(page, 'Site name').fill('Tuas');
  await row(page, 'Time zone').click();
  await page.getByLabel('Search time zones').fill('Singapore');
  await radio(page, /Singapore/)
    .first()
    .click();
  await button(page, 'Save').click();
  await expect(row(page, 'Tuas')).toContainText('Singapore');

  await makeHome('Tuas');
  await expect(row(page, 'Demo Admin')).toContainText('Admin · Tuas');
  await expect(button(page, 'Delete site')).toBeHidden();
  await button(page, 'Archive site').click();
  await expect(button(page, 'Restore site')).toBeVisible();

  await makeHome('None');
  await button(page, 'Delete site').click();
  await button(page, 'Delete').click();
  await expect(words(page, 'No sites yet')).toBeVisible();
  expect(await org.admin.call('getMe', {})).toMatchObject({
    homeSiteId: null,
    mailOnException: true,
  });
});

test('Users ties a viewer, and asks before another role lifts the tie', async ({
  page,
  org,
}) => {
  await org.admin.call('createCustomer', { name: 'Acme' });
  await signIn(page, org.admin, '/settings/users');
  const viewer = row(page, 'Demo Viewer');
  await expect(viewer).toContainText('Sees everything');
  await viewer.click();
  await row(page.getByRole('dialog'), 'Customer').click();
  await expectAccessible(page);
  await radio(page, 'Acme').click();
  await expect(viewer).toContainText('Viewer · Acme');

  await viewer.click();
  await radio(page, /^Operator/).click();
  await button(page, 'Lift the tie').click();
  await expect(viewer).toContainText('Operator · viewer@');
});

test("a customer's viewer gets the report but no history, and an open shipment leaves and returns", async ({
  page,
  org,
}) => {
  const { call } = org.admin;
  const customer = await call('createCustomer', { name: 'Acme' });
  const { id, doors } = await org.completeDraft();
  await call('updateShipment', { id, customerId: customer.id });
  const refused = [];
  const noteRefusal = response =>
    response.status() >= 400 && refused.push(response.url());
  await signIn(page, await org.customersViewer(customer));
  page.on('response', noteRefusal);
  await expect(words(page, 'No shipments yet')).toBeVisible();
  await tab(page, 'Reports').click();
  await expect(
    page.getByText('has not set up a report for customers'),
  ).toBeVisible();
  await tab(page, 'Repository').click();
  await expect(words(page, 'No photos yet')).toBeVisible();

  const template = await call('createTemplate', {
    name: 'Outturn',
    header: '',
    columns: [org.itemId('Seal number')],
    photosPerRow: 2,
  });
  await call('updateOrganisation', { customerTemplateId: template.id });
  await call('submitShipment', { id });
  const thumb = page.locator(`img[src*="${doors.id}"]`);
  await expect(thumb).toBeAttached();
  await goWithinApp(page, `/shipments/${id}`);
  await button(page, 'More').click();
  await expect(row(page, 'Export evidence')).toBeVisible();
  await expect(page.getByRole('dialog')).not.toContainText(/history|link/i);
  await button(page, 'Dismiss').click();

  await call('reopenShipment', { id });
  await expect(words(page, 'Shipment not found')).toBeVisible();
  await call('submitShipment', { id });
  await button(page, 'Report').click();
  await button(page, 'Prepare the report').click();
  await expect(page.getByText('Page 1 of').first()).toBeVisible();
  page.off('response', noteRefusal);
  expect(refused).toEqual([]);

  await call('updateShipment', { id, customerId: null });
  await expect(words(page, 'Report not found')).toBeVisible();
  await expect(button(page, 'Download')).toBeHidden();
  await goWithinApp(page, '/repository');
  await expect(words(page, 'No photos yet')).toBeVisible();

  await call('updateShipment', { id, customerId: customer.id });
  await expect(thumb.first()).toBeAttached();

  // As when the first few hundred of their reports turn out to be out of date.
  const nextCursor = Buffer.from(`9999-01-01T00:00:00.000Z ${id}`).toString(
    'base64url',
  );
  await page.route(
    url => url.pathname === '/api/reports' && !url.searchParams.has('cursor'),
    route => route.fulfill({ json: { items: [], nextCursor } }),
  );
  await page.goto('/reports');
  await expect(words(page, 'Current reports')).toBeVisible();
  await goWithinApp(page, `/shipments/${id}/history`);
  await expect(
    words(page, 'History is not shared with customers'),
  ).toBeVisible();
});

test('an admin is told of a Mail on Submit that failed, and sends it or gives it up', async ({
  page,
  org,
}) => {
  const { call } = org.admin;
  const { id: customerId } = await call('createCustomer', {
    name: 'Acme',
    contacts: ['ann@acme.invalid', 'bob@acme.invalid'],
    mailOnSubmit: true,
  });
  const { id } = await org.completeDraft();
  await call('updateShipment', { id, customerId });
  await call('submitShipment', { id });
  await expect
    .poll(async () => (await call('listUnsentLinks', {})).items, {
      timeout: 30_000,
    })
    .toHaveLength(2);

  await signIn(page, org.admin);
  await button(page, 'Show').click();
  await button(page, /^R1.*ann@acme.invalid/).click();
  await button(page, 'Correct the address ann@acme.invalid').click();
  const dialog = page.getByRole('dialog');
  await field(dialog, 'E-mail address').fill(`ann@${org.id}.test`);
  await field(dialog, 'E-mail address').press('Enter');
  await expect(dialog).toBeHidden();

  await goWithinApp(page, '/shipments');
  const banner = words(page, 'A mail to a customer has not gone out.');
  await expect(banner).toBeVisible();
  await button(page, 'Show').click();
  await button(page, 'Revoke the failed links').click();
  await button(page, 'Revoke').click();
  await expect(banner).toBeHidden();
});
