import { expect, signIn, testOnNewDevice } from './fixtures';
import { radio } from './support/locators';

testOnNewDevice.use({ viewport: { width: 1440, height: 900 } });

testOnNewDevice(
  'the table fetches a further page only once its end is near, even after a fling',
  async ({ page, org }) => {
    const table = page.getByRole('grid');
    const tick = (name: string) =>
      table.getByRole('checkbox', { name, exact: true });
    const furtherPages: string[] = [];
    page.on('request', request => {
      if (/shipments\?(?=.*sort=reference).*cursor=/.test(request.url()))
        furtherPages.push(request.url());
    });
    await Promise.all(
      Array.from({ length: 101 }, (_, index) =>
        org.draft({ reference: `EX-${index + 1}` }),
      ),
    );
    await signIn(page, org.viewer, '/shipments?sort=reference&order=asc');
    await radio(page, 'Table').click();
    await expect(table).toHaveAttribute('aria-rowcount', '-1');
    await expect(tick('EX-30')).toBeAttached();
    expect(furtherPages).toEqual([]);

    for (const next of ['EX-51', 'EX-101']) {
      await table.evaluate(list => (list.scrollTop = list.scrollHeight));
      await expect(tick(next)).toBeAttached();
    }
    expect(furtherPages).toHaveLength(2);
  },
);
