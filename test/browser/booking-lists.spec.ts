import { download, expect, expectAccessible, signIn, test } from './fixtures';
import { button, field, row, words } from './support/locators';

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

  await test.step('pasted rows with faults are named, and cannot be imported', async () => {
    await field(page, 'Or paste rows from a spreadsheet').fill(
      LIST.replace('RTM4472;', '1.23E+11;7').replaceAll(';', '\t'),
    );
    await expect(words(page, 'Row 4')).toBeVisible();
    await expect(page.getByText(/^“1.23E\+11”.*spreadsheet/)).toBeVisible();
    await expect(page.getByText(/^“7”: Seal number/)).toBeVisible();
    await expect(button(page, 'Import')).toBeDisabled();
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
      /EX-1 São Paulo.*New.*CSQU3054383.*RTM4471.*000123/,
      /EX-2 Busan.*New/,
      /EX-3 Durban.*Already here/,
    ]);
    await expectAccessible(page);
    expect((await org.admin.call('listShipments', {})).items).toHaveLength(1);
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
