import { expect, signIn, test } from './fixtures';
import { importDrafts } from './support/booking-lists';

test.use({ viewport: { width: 1440, height: 900 } });

test('the table fetches a further page only once its end is near, even after a fling', async ({
  page,
  org,
  tableView,
}) => {
  const table = page.getByRole('grid');
  const tick = (name: string) =>
    table.getByRole('checkbox', { name, exact: true });
  const furtherPages: string[] = [];
  page.on('request', request => {
    if (/shipments\?(?=.*sort=reference).*cursor=/.test(request.url()))
      furtherPages.push(request.url());
  });
  await importDrafts(org, 101);
  await signIn(page, org.viewer, '/shipments?sort=reference&order=asc');
  await tableView.click();
  await expect(table).toHaveAttribute('aria-rowcount', '-1');
  await expect(tick('EX-30')).toBeAttached();
  expect(furtherPages).toEqual([]);

  for (const next of ['EX-51', 'EX-101']) {
    await table.evaluate(list => (list.scrollTop = list.scrollHeight));
    await expect(tick(next)).toBeAttached();
  }
  expect(furtherPages).toHaveLength(2);
});
