import { readZip } from '../support/read-zip';
import { download, expect, goWithinApp, signIn, test } from './fixtures';
import { button, row } from './support/locators';

test('an admin follows a history, exports the evidence, and later finds who deleted the shipment', async ({
  page,
  org,
}) => {
  const { id, seal } = await org.completeDraft();
  const by = org.operator.displayName;
  await signIn(page, org.admin, `/shipments/${id}`);

  await button(page, 'More').click();
  const zip = await download(row(page, 'Export evidence'));
  // From the server itself: a blob: address would mean that the page had held it all.
  expect(zip.url).toContain('/api/');
  expect(zip.name).toBe('R1 evidence.zip');
  const { checked } = readZip(zip.bytes);
  expect(Object.values(checked)).toEqual(['OK', 'OK', 'OK', 'OK']);

  await button(page, 'More').click();
  await row(page, 'History').click();
  await expect(page.getByText(`${by} created the shipment`)).toBeVisible();
  await org.tag(seal, { 'Seal number': 'SL9999' });
  const correction = page
    .getByText('Seal number: SL9999, was SL1234')
    .filter({ visible: true });
  // Once for the tag, and once for the shipment's number that follows it.
  await expect(correction).toHaveCount(2);
  await row(page, 'Open photo: tagged').click();
  await expect(page).toHaveURL(new RegExp(`/photos/${seal.id}`));

  await goWithinApp(page, '/settings');
  await org.operator.call('deleteShipment', { id });
  await button(page, 'More settings').click();
  await row(page, 'Deleted shipments').click();
  const search = page.getByRole('searchbox', { name: 'Search deleted' });
  await search.fill('MSKU');
  await expect(page.getByText('No deleted shipments match')).toBeVisible();
  await search.fill('csqu 3054');
  await expect(page.getByText(`${by} deleted the shipment “R1”`)).toBeVisible();
  const asked: string[] = [];
  const note = request => asked.push(new URL(request.url()).pathname);
  page.on('request', note);
  await button(page, /deleted the shipment “R1”/).click();
  await expect(page.getByText('R1, deleted')).toBeVisible();
  await expect(correction).toHaveCount(2);
  page.off('request', note);
  expect(asked).not.toContain(`/api/shipments/${id}`);
});
