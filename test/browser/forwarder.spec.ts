import { plainPicture } from '../support/organisation';
import { dateCell } from '../support/workbook';
import { expect, pickWithoutCamera, signIn, signOut, test } from './fixtures';
import { previewWorkbook } from './support/booking-lists';
import { button, field, radio, row, tab, words } from './support/locators';

const SITES = [
  { name: 'Jurong', timeZone: 'Asia/Singapore' },
  { name: 'Hamburg', timeZone: 'Europe/Berlin' },
  { name: 'Newark', timeZone: 'America/New_York' },
];
const CUSTOMERS = ['Acme', 'Baltic', 'Corvo', 'Delta', 'Ebro'];
const [CONTAINER, OTHER_CONTAINER] = ['CSQU3054383', 'CSQU3054300'];

test('a workbook of 150 jobs is imported, corrected and worked, and each customer gets exactly their own', async ({
  page,
  org,
  site,
}) => {
  const { call } = org.admin;
  const [jurong] = await Promise.all(
    SITES.map(each => call('createSite', each)),
  );
  const customers = await Promise.all(
    CUSTOMERS.map(name =>
      call('createCustomer', {
        name,
        contacts: [`${name}@${org.id}.test`],
        mailOnSubmit: true,
      }),
    ),
  );
  await call('updateUser', { id: org.operator.id, homeSiteId: jurong.id });
  const jobs = Array.from({ length: 150 }, (_, at) => ({
    'Our ref': `EX-${100 + at}`,
    Container: 'TBA',
    Booking: `HAM-${700_200 + at}`,
    Customer: CUSTOMERS[at % 5],
    Warehouse: SITES[at % 3].name,
    Due: dateCell('2030-02-01 09:30'),
  }));
  const cards = row(page, 'EX-');
  const listed = (reference: string) =>
    page.getByRole('group', { name: /^Row/ }).filter({ hasText: reference });
  const shipment = async (reference: string) =>
    (await call('listShipments', { reference })).items[0];
  const chooseWorkbook = () =>
    previewWorkbook(page, [
      Object.keys(jobs[0]),
      ['Week 5'],
      ...jobs.map(Object.values),
      ['Printed by Anna'],
    ]);
  const phone = page.viewportSize();
  await page.setViewportSize({ width: 1440, height: 900 });
  await signIn(page, org.admin);

  await test.step('the office imports all but a mistyped row', async () => {
    jobs[1].Customer = 'Acme';
    jobs[2].Container = 'CSQU3054384';
    jobs[3].Container = OTHER_CONTAINER;
    await chooseWorkbook();
    await expect(listed('EX-102')).toContainText('check digit does not match');
    await button(page, 'Import 149 shipments').click();
    await expect(radio(page, 'Draft 149')).toBeVisible();
  });

  await test.step('the corrected workbook updates its drafts, and spares what the dock has typed', async () => {
    for (const at of [4, 5]) {
      const { id } = await shipment(jobs[at]['Our ref']);
      const edit = { bookingNo: 'DOCK1234', dueAt: '2030-02-03T00:00:00Z' };
      await org.operator.call('updateShipment', { id, ...edit });
      jobs[at].Booking = `HAM-90090${at}`;
      jobs[at].Due = dateCell('2030-02-02 08:00');
    }
    jobs[1].Customer = 'Baltic';
    for (const at of [0, 2, 3]) jobs[at].Container = CONTAINER;
    await chooseWorkbook();
    await expect(listed('EX-101')).toContainText('Customer: Acme → Baltic');
    await expect(listed('EX-103')).toContainText(
      `${OTHER_CONTAINER} → ${CONTAINER}`,
    );
    const dueTimes = page.getByRole('radiogroup', { name: /“Due” on 2/ });
    await radio(dueTimes, 'Use the list’s for all').click();
    await button(page, 'Import 1 and update 5').click();
    await expect(radio(page, 'Draft 150')).toBeVisible();
    expect(await shipment('EX-105')).toMatchObject({
      bookingNo: 'DOCK1234',
      dueAt: '2030-02-02T13:00:00.000Z',
    });
  });

  await test.step('an operator finds the jobs of their site, and works the first', async () => {
    await signOut(page);
    await page.setViewportSize(phone);
    await signIn(page, org.operator);
    await expect(radio(page, 'Draft 50')).toBeVisible();
    await expect(row(page, 'EX-100')).toContainText('Acme · Jurong');
    await row(page, 'EX-100').click();
    for (const [step, tag, value] of [
      ['Container doors', 'Container number', CONTAINER],
      ['Seal', 'Seal number', 'SL0100'],
    ]) {
      await button(page, `Add a photo to ${step}`).click();
      await pickWithoutCamera(page, await plainPicture().jpeg().toBuffer());
      await field(page, tag).fill(value);
      await button(page, 'Save').click();
    }
    await button(page, 'Submit').click();
    await button(page, 'Submit anyway').click();
    await expect(words(page, 'Shipment submitted')).toBeVisible();
  });

  await test.step('colleagues submit fourteen more, and leave one unfinished', async () => {
    await Promise.all(
      jobs.slice(1, 16).map(async ({ 'Our ref': reference }, at) => {
        const draft = await shipment(reference);
        for (const [step, tags] of Object.entries({
          'Container doors': { 'Container number': CONTAINER },
          Seal: { 'Seal number': `SL${2000 + at}` },
        }))
          await org.upload(draft, { step, tags });
        if (reference !== 'EX-115')
          await org.operator.call('submitShipment', { id: draft.id });
      }),
    );
  });

  for (const [at, customer] of customers.entries()) {
    await test.step(`${customer.name} gets one shipment from each site, in their login and by mail`, async () => {
      const own = [100, 105, 110].map(first => `EX-${first + at}`);
      const referencesIn = (texts: string[]) =>
        texts.map(text => /EX-\d{3}/.exec(text)[0]).sort();
      await signOut(page);
      await signIn(page, await org.customersViewer(customer));
      await expect(cards).toHaveCount(3);
      expect(referencesIn(await cards.allTextContents())).toEqual(own);
      await tab(page, 'Repository').click();
      await expect(row(page, `(${own.join('|')})\\.`)).toHaveCount(6);
      await expect(cards).toHaveCount(6);

      const [contact] = customer.contacts;
      const mails = await Promise.all(
        own.map(() => site.mailbox.nextMailTo(contact)),
      );
      for (const reference of own) {
        const { id } = await shipment(reference);
        const { items: links } = await call('listLinks', { shipmentId: id });
        expect(links).toMatchObject([{ email: contact }]);
        const mail = mails.find(({ subject }) => subject.includes(reference));
        expect(mail.text).toContain(links[0].url);
      }
    });
  }
});
