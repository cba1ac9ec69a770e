import { createRequire } from 'node:module';

import type { Page } from '@playwright/test';

import { apiClient } from '../../dev/api-client';
import {
  addWorkersWithPins,
  deviceCode,
  OWN_PIN,
} from '../support/shared-devices';
import {
  expect,
  expectAccessible,
  goWithinApp,
  signIn,
  test,
  testOnNewDevice,
} from './fixtures';
import { button, field } from './support/locators';

// Playwright loads the app's files as CommonJS.
const require = createRequire(import.meta.url);
const { SCREENS } = require('../../App/app/navigation/screens');
const { TABS } = require('../../App/app/navigation/tabs');

/** For each screen: words that show once its data has come, then the buttons that open its sheets and dialogs. */
const VISITS = {
  SignIn: ['Forgot password?'],
  SignUp: ['Create an account'],
  Reset: ['Reset your password'],
  PasteLink: ['Continue'],
  SignUpConfirm: ['Your address is confirmed'],
  ResetConfirm: ['Choose a new password'],
  Invitation: ['Display name'],
  EnterOrganisation: ['Join with a code'],

  Enrol: ['Or paste its link'],
  WhoIsWorking: ['Ben Li'],
  EnterPin: ['Enter your PIN'],
  AdminVisit: ['when it next locks'],
  ChangePin: ['Enter your current PIN'],

  Shipments: ['EX-2', 'List actions'],
  Repository: ['Today', 'Step', 'Date'],
  Reports: ['Earlier reports', 'Generate Claim'],
  Settings: ['Administration'],

  NewShipment: ['Scan from photo', 'Scan from photo'],
  FindShipment: ["The number on the container's door"],
  ImportShipments: ['Choose a workbook or CSV file'],
  ShipmentDetail: ['Wet carton', 'More'],
  EditShipment: ['Scan from photo'],
  Capture: ['Several photos'],
  PhotoTagging: ['Damage note', 'Move', 'Delete'],
  DrawOnPhoto: ['Ring'],
  Uploads: ['Everything is uploaded'],
  PhotoViewer: ['SHA-256'],
  ShipmentLinks: ['Active links'],
  ShipmentHistory: ['created the shipment'],
  ShipmentReports: ['Earlier reports'],
  ReportPreview: ['Page 1 of'],
  NotFound: ['There is nothing at this address'],

  Profile: ['Display name'],
  Password: ['Current password'],
  OrganisationSettings: ['Upload a logo', 'Time zone'],
  QrSplit: ['Try it'],
  Master: ['1. Container doors', 'Add master'],
  StepEditor: ['Packages'],
  Templates: ['Claim'],
  NewTemplate: ['Choose columns', 'Choose columns'],
  EditTemplate: ['Delete template'],
  Users: ['Invited', 'Demo Viewer', 'Ana Ruiz'],
  InviteUser: ['Invite someone'],
  AddPeople: ['One on each line', 'Last day'],
  SharedDevices: ['Not scanned yet', 'Handheld'],
  NewDevice: ['Device name'],
  OtherSystems: ['Never used', 'Warehouse system'],
  NewApiKey: ['The system that will use the key'],
  NewWebhook: ['shipment.exception'],
  Webhook: ['status 404', 'Test delivery', 'Delete webhook'],
  EditWebhook: ['shipment.exception'],
  Customers: ['Acme', 'Report for customers'],
  CustomerEditor: ['Delete customer'],
  Sites: ['Bergen'],
  SiteEditor: ['Delete site'],
  Keeping: ['Storage used'],
  DeletedShipments: ['deleted the shipment'],
};

const screensFor = (...audiences: string[]) =>
  Object.entries({ ...TABS, ...SCREENS }).filter(([, { audience }]) =>
    audiences.includes(audience ?? 'viewer'),
  );

/** Gives every screen something to show. Returns the values that their addresses need. */
async function fillOrganisation(org, site) {
  const { admin } = org;
  const template = await admin.call('createTemplate', {
    name: 'Claim',
    header: '',
    columns: [org.itemId('Container number')],
    photosPerRow: 2,
  });
  await admin.call('deleteShipment', { id: (await org.draft()).id });
  await admin.call('submitShipment', { id: (await org.completeDraft()).id });
  const shipment = await org.draft({ reference: 'EX-2', bookingNo: 'RTM4471' });
  await org.upload(shipment, {
    step: 'Container doors',
    tags: { 'Container number': 'CSQU3054384' },
  });
  const photo = await org.upload(shipment, { tags: { Packages: '12' } });
  await admin.call('markDamage', { id: photo.id, note: 'Wet carton' });
  const ids = { shipmentId: shipment.id, templateId: template.id };
  const report = await admin.call('generateReport', ids);
  const link = await admin.call('createLink', { shipmentId: shipment.id });
  await admin.call('removeUser', { id: org.operator.id });
  await admin.call('addWorkers', { names: ['Ana Ruiz'] });
  await admin.call('createDevice', { name: 'Handheld' });
  await admin.call('createApiKey', {
    name: 'Warehouse system',
    role: 'viewer',
  });
  const webhook = await admin.call('createWebhook', {
    url: `${site.url}/api/nowhere`,
    events: ['shipment.closed'],
  });
  await admin.call('testWebhook', webhook);
  const [worker] = await addWorkersWithPins(site, org, ['Ben Li']);

  async function mailedCode(call, name, input) {
    await call(name, input);
    return `?code=${(await site.mailbox.nextMailTo(input.email)).code}`;
  }
  const guest = apiClient(site.url);
  return {
    link,
    params: {
      ...ids,
      photoId: photo.id,
      stepId: photo.stepId,
      reportId: report.id,
      workerId: worker.id,
      webhookId: webhook.id,
      customerId: (await admin.call('createCustomer', { name: 'Acme' })).id,
      siteId: (
        await admin.call('createSite', {
          name: 'Bergen',
          timeZone: 'Europe/Oslo',
        })
      ).id,
    },
    queries: {
      SignUpConfirm: await mailedCode(guest, 'signUp', {
        email: `founder@${org.id}.test`,
      }),
      ResetConfirm: await mailedCode(guest, 'requestReset', {
        email: org.viewer.email,
      }),
      Invitation: await mailedCode(admin.call, 'inviteUser', {
        email: `invited@${org.id}.test`,
        role: 'viewer',
      }),
    },
  };
}

async function checkScreen(page: Page, [words, ...openers]: string[]) {
  await expect(
    page.getByText(words).filter({ visible: true }).first(),
  ).toBeVisible();
  await expectAccessible(page);
  for (const opener of openers) {
    const name = new RegExp(`^${opener}`);
    await page.getByRole('button', { name }).press('Enter');
    await expect(page.locator('[role=dialog] :focus')).toBeVisible();
    await expectAccessible(page);
    await page.keyboard.press('Escape');
    await expect(page.getByRole('button', { name })).toBeFocused();
  }
}

const LOOKS = {
  'on a phone in light': { colorScheme: 'light' },
  'on a desk in dark': {
    colorScheme: 'dark',
    viewport: { width: 1440, height: 900 },
  },
};

for (const [look, options] of Object.entries(LOOKS)) {
  test.describe(() => {
    test.use({ ...options, permissions: ['camera'] });

    testOnNewDevice(
      `every screen passes axe at WCAG 2.2 AA and leaves the console empty, ${look}`,
      async ({ page, org, site, faults }) => {
        test.slow();
        page.on('console', message => {
          if (!message.text().endsWith('blocked by Playwright'))
            faults.push(`Console: ${message.text()}`);
        });
        const { link, params, queries } = await fillOrganisation(org, site);
        const unvisited = new Set(Object.keys({ ...TABS, ...SCREENS }));
        async function visit(screens) {
          for (const [name, { path }] of screens)
            await test.step(name, async () => {
              expect(VISITS).toHaveProperty(name);
              const address = path.replace(/:(\w+)/g, (_, key) => params[key]);
              await goWithinApp(page, `/${address}${queries[name] ?? ''}`);
              await checkScreen(page, VISITS[name]);
              unvisited.delete(name);
            });
        }

        await signIn(page, org.operator, '/sign-in');
        await visit(screensFor('newcomer'));
        await page.getByRole('button', { name: 'Sign out' }).click();
        await expect(page).toHaveURL('/sign-in');
        await visit(screensFor('guest', 'anyone'));
        await goWithinApp(page, '/sign-in');
        await signIn(page, org.admin);
        await visit(screensFor('viewer', 'operator', 'admin', 'accountHolder'));
        await goWithinApp(page, `/enrol?code=${(await deviceCode(org)).code}`);
        await checkScreen(page, ['Going on signs']);
        await button(page, 'Share this device').click();
        await expect(page).toHaveURL('/who');
        await visit(screensFor('locked'));
        await goWithinApp(page, `/who/${params.workerId}/pin`);
        await field(page, 'Enter your PIN').fill(OWN_PIN);
        await expect(page).toHaveURL('/shipments');
        await checkScreen(page, ['Change worker']);
        await visit(screensFor('worker'));
        expect([...unvisited]).toEqual([]);

        await test.step('the page that a link opens', async () => {
          await page.goto(link.url);
          const photo = button(page, /^Damage: Wet carton/);
          await expect(photo).toBeVisible();
          await expectAccessible(page);
          await photo.press('Enter');
          await expect(page.getByRole('dialog')).toHaveCSS('opacity', '1');
          await expectAccessible(page);
          await page.keyboard.press('Escape');
          await expect(photo).toBeFocused();
        });
      },
    );
  });
}
