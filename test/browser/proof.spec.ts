import { readFile } from 'node:fs/promises';

import { drawCartonLabel, photograph } from '../../dev/pictures';
import { readZip } from '../support/read-zip';
import { expect, expectAccessible, signIn, test } from './fixtures';

test('the office finds a carton by a number that nobody tagged, and copies its hash', async ({
  page,
  context,
  org,
}) => {
  const shipment = await org.draft();
  await org.upload(shipment, { step: 'Seal' });
  const carton = await org.upload(shipment, {
    bytes: await photograph(await drawCartonLabel({ content: 'PO-771204' })),
    origin: 'camera',
    ocrText: 'SHIP TO SINGAPORE\nOrder P0-771204',
  });
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await signIn(page, org.viewer, '/repository');

  const tiles = page.getByRole('button', { name: '. Taken ' });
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

test('an admin follows a history, exports the evidence, and later finds who deleted the shipment', async ({
  page,
  org,
}) => {
  const { id, seal } = await org.completeDraft();
  const by = org.operator.displayName;
  const button = (name: string | RegExp) => page.getByRole('button', { name });
  await signIn(page, org.admin, `/shipments/${id}`);

  await button('More').click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button('Export evidence').click(),
  ]);
  // From the server itself: a blob: address would mean that the page had held it all.
  expect(download.url()).toContain('/api/');
  expect(download.suggestedFilename()).toBe('R1 evidence.zip');
  const { checked } = readZip(await readFile(await download.path()));
  expect(Object.values(checked)).toEqual(['OK', 'OK', 'OK', 'OK']);

  await button('More').click();
  await button(/^History/).click();
  await expect(page.getByText(`${by} created the shipment`)).toBeVisible();
  await org.tag(seal, { 'Seal number': 'SL9999' });
  const correction = page.getByText('Seal number: SL9999, was SL1234');
  await expect(correction).toBeVisible();
  await expectAccessible(page);
  await button('Open photo: tagged').click();
  await expect(page).toHaveURL(new RegExp(`/photos/${seal.id}`));

  await page.goto('/settings');
  await org.operator.call('deleteShipment', { id });
  await button('Deleted shipments').click();
  const search = page.getByRole('searchbox', { name: 'Search deleted' });
  await search.fill('MSKU');
  await expect(page.getByText('No deleted shipments match')).toBeVisible();
  await search.fill('csqu 3054');
  await expect(page.getByText(`${by} deleted the shipment “R1”`)).toBeVisible();
  await expectAccessible(page);
  await button('History of R1').click();
  await expect(page.getByText('R1, deleted')).toBeVisible();
  await expect(correction).toBeVisible();
});
