import { download, expect, expectAccessible, signIn, test } from './fixtures';
import { previewWorkbook } from './support/booking-lists';
import { button, field, radio, row, words } from './support/locators';

const LIST = [
  'Bookings, week 2',
  'Our ref;Vessel;CONTAINER #;Booking No.;Seal',
  'EX-1 São Paulo;Anna;CSQU 305438 3;RTM4471;000123',
  'EX-2 Busan;Anna;TBA;RTM4472;',
  'EX-3 Durban;Berta;;RTM4473;',
].join('\r\n');

test('an office corrects a booking list, imports it once, and exports what it finds', async ({
  page,
  org,
}) => {
  await org.draft({ reference: 'EX-3 Durban' });
  await signIn(page, org.operator);
  await button(page, 'List actions').hover();
  await expect(button(page, 'List actions')).toHaveAttribute(
    'title',
    'List actions',
  );
  await button(page, 'List actions').click();
  await test.step('its sheet stays open while the window widens to a desk and back', async () => {
    const phone = page.viewportSize();
    await page.setViewportSize({ width: 1180, height: 820 });
    await expect(words(page, 'Checklist')).toBeVisible();
    await expect(page.getByRole('dialog')).toBeVisible();
    await page.setViewportSize(phone);
  });
  await row(page, 'Import a booking list').click();

  await test.step('pasted rows with faults are named, and do not stop the others', async () => {
    await field(page, 'Or paste rows from a spreadsheet').fill(
      LIST.replace('RTM4472;', '1.23E+11;7').replaceAll(';', '\t'),
    );
    await expect(words(page, 'Row 4')).toBeVisible();
    await expect(page.getByText(/^“1.23E\+11”.*spreadsheet/)).toBeVisible();
    await expect(page.getByText(/^“7”: Seal number/)).toBeVisible();
    await expect(button(page, 'Import 1 and update 1')).toBeEnabled();
    await expectAccessible(page);
  });

  await test.step('a dropped file that is not UTF-8 is told so', async () => {
    const dataTransfer = await page.evaluateHandle(
      bytes => {
        const transfer = new DataTransfer();
        transfer.items.add(new File([new Uint8Array(bytes)], 'old.csv'));
        return transfer;
      },
      [...Buffer.from(LIST, 'latin1')],
    );
    await page.dispatchEvent('body', 'drop', { dataTransfer });
    await expect(page.getByText('This file is not UTF-8 text')).toBeVisible();
  });

  await test.step('a good file is previewed, then imported', async () => {
    const [chooser] = await Promise.all([
      page.waitForEvent('filechooser'),
      button(page, 'Choose another file').click(),
    ]);
    await chooser.setFiles({
      name: 'week-2.csv',
      mimeType: 'application/vnd.ms-excel',
      buffer: Buffer.from(`\ufeff${LIST}`),
    });
    await expect(page.getByRole('group', { name: /^Row/ })).toHaveText([
      /EX-3 Durban.*Changed.*Booking number: empty → RTM4473/,
      /EX-1 São Paulo.*New.*CSQU3054383.*RTM4471.*000123/,
      /EX-2 Busan.*New/,
    ]);
    await expectAccessible(page);
    expect((await org.admin.call('listShipments', {})).items).toHaveLength(1);
    await page.getByRole('checkbox', { name: 'Import row 5' }).click();
    await button(page, 'Import 2 shipments').click();
    await expect(button(page, /^EX-/)).toHaveText([/^EX-1/, /^EX-2/, /^EX-3/]);
  });

  await test.step('the export holds what the search found, zeros and all', async () => {
    await page
      .getByRole('searchbox', { name: 'Search shipments' })
      .fill('4471');
    await expect(button(page, /^EX-/)).toHaveCount(1);
    await button(page, 'List actions').click();
    const { name, bytes } = await download(row(page, 'Export as CSV'));
    expect(name).toMatch(/^Shipments [\d-]+\.csv$/);
    const lines = String(bytes).split('\r\n');
    expect(lines.slice(1)).toEqual([
      expect.stringMatching(/^EX-1 São Paulo,CSQU3054383,RTM4471,'000123,/),
      '',
    ]);
  });
});

test('an admin teaches Stowshot their workbook once, and a corrected one then shows each change first', async ({
  page,
  org,
}) => {
  await org.admin.call('createCustomer', { name: 'Acme' });
  const rows = Array.from({ length: 60 }, (_, at) => [
    `EX-${100 + at}`,
    'TBA',
    `HAM-${100_200 + at}`,
    at % 2 ? 'Acme' : 'Bergen Fisk',
    'Rauma',
    '01/02/2030',
  ]);
  const listed = (number: number) =>
    page.getByRole('group', { name: `Row ${number}`, exact: true });
  const shipment = async (q: string) =>
    (await org.admin.call('listShipments', { q })).items[0];
  const header = ['Viite', 'Kontti', 'Varaus', 'Client', 'Depot', 'Määräaika'];
  const chooseWorkbook = () =>
    previewWorkbook(page, [header, ['Viikko 5'], ...rows]);
  await signIn(page, org.admin);

  await test.step('columns, dates and missing names are settled in the preview', async () => {
    await chooseWorkbook();
    for (const [heading, name] of Object.entries({
      Kontti: /^Container number$/,
      Varaus: /^Booking number$/,
      Depot: /^Site$/,
      Määräaika: /^Due$/,
    })) {
      await row(page, heading).click();
      await radio(page, name).click();
    }
    await expect(button(page, 'Say first which day is meant')).toBeDisabled();
    await radio(page, '1 February 2030').click();
    await expect(listed(3)).toContainText(
      '“Bergen Fisk”: No customer has this name.',
    );
    await expect(button(page, 'Nothing to import')).toBeVisible();
    await button(page, 'Add 2 names').click();
    await expect(listed(3)).toContainText(
      'HAM-100200 is imported without its dash',
    );
    await expect(listed(2)).toContainText('Set aside');
    await button(page, 'Show the next rows').click();
    await listed(62).getByRole('checkbox').click();
    await button(page, 'Import 59 shipments').click();
    await expect(words(page, '59 shipments imported')).toBeVisible();
  });

  await test.step('typed at the dock, such a booking is refused, and mended with one tap', async () => {
    await page.goto(`/shipments/${(await shipment('EX-101')).id}/edit`);
    await field(page, 'Booking number').fill('HAM-555555');
    await expect(button(page, 'Save')).toBeDisabled();
    await expect(
      words(page, 'Booking number may hold only letters and digits'),
    ).toBeVisible();
    await button(page, 'Use HAM555555').click();
    await button(page, 'Save').click();
    await expect.poll(() => shipment('HAM555555')).toBeDefined();
    await page.goto('/shipments');
  });

  await test.step('the corrected workbook is read the same way, and asks about that edit', async () => {
    rows[0][1] = 'CSQU3054383';
    rows[1][2] = 'HAM-777777';
    await chooseWorkbook();
    await expect(listed(3)).toContainText(
      'Container number: empty → CSQU3054383',
    );
    await expect(listed(4)).toContainText('HAM555555 → HAM777777');
    await radio(listed(4), 'Use the list’s').click();
    await expectAccessible(page);
    await button(page, 'Import 1 and update 2').click();
    await expect(page).toHaveURL(/\/shipments\?siteId=/);
    await expect
      .poll(() => shipment('HAM777777'))
      .toMatchObject({
        reference: 'EX-101',
        dueAt: '2030-02-01T23:59:00.000Z',
      });
  });
});
