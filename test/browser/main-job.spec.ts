import { drawDoors, photograph } from '../../dev/pictures';
import { readPdf } from '../support/read-pdf';
import { download, expect, pickWithoutCamera, signIn, test } from './fixtures';
import { button, field } from './support/locators';

test('an operator photographs a container, has its number read, finds it again and gets the PDF', async ({
  page,
  org,
}) => {
  await org.draft({ reference: 'EX-1 Santos', containerNo: 'CSQU3054300' });
  await org.admin.call('createTemplate', {
    name: 'Loading report',
    header: '',
    columns: [org.itemId('Container number')],
    photosPerRow: 1,
  });
  await signIn(page, org.operator);

  await test.step('create a shipment', async () => {
    await button(page, 'New shipment').click();
    await field(page, 'Reference').fill('EX-2 Busan');
    await button(page, 'Save').click();
  });

  await test.step('add a photo of the doors, and let AI fill read it', async () => {
    await button(page, 'Capture').click();
    await pickWithoutCamera(
      page,
      await photograph(drawDoors({ containerNo: 'CSQU3054383' })),
    );
    await button(page, 'AI fill').click();
    await expect(field(page, 'Container number')).toHaveValue('CSQU3054383');
    await expect(field(page, 'Container number')).toHaveAccessibleDescription(
      /^Valid/,
    );
    await button(page, 'Save').click();
    await expect(page).toHaveTitle(/^EX-2 Busan/);
  });

  await test.step('find it by part of that number', async () => {
    const cards = button(page, /^EX-/);
    await button(page, 'Back').click();
    await expect(cards).toHaveCount(2);
    await page.getByLabel('Search shipments', { exact: true }).fill('5438');
    await expect(cards).toHaveText([/EX-2 Busan.*CSQU3054383.*1 photo/]);
    await cards.click();
  });

  await test.step('get a PDF with the photo, the tag and the name of who took it', async () => {
    await button(page, 'Report').click();
    await page.getByRole('button', { name: 'Generate Loading report' }).click();
    await expect(
      page.getByRole('document', { name: /photo report/ }),
    ).toContainText('EX-2 Busan');
    const { bytes } = await download(button(page, 'Download'));
    const { text, pages } = await readPdf(bytes, { withImages: true });
    expect(text).toMatch(/Demo Operator .*Container number CSQU ?305438 ?3/);
    const shapes = pages.flatMap(({ images }) =>
      images.map(({ width, height }) => width / height),
    );
    expect(shapes).toEqual([expect.closeTo(4 / 3)]);
  });
});
