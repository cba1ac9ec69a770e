import { expect, signIn, testOnNewDevice as test } from './fixtures';
import { words } from './support/locators';

test("six tabs hold one request between them, and all show a colleague's change", async ({
  page,
  context,
  org,
}) => {
  const holders = new Set();
  context.on('request', request => {
    if (request.url().includes('wait=')) holders.add(request.frame().page());
  });
  await signIn(page, org.viewer);
  await expect.poll(() => holders.size).toBe(1);
  const others = [];
  while (others.length < 5) {
    others.push(await context.newPage());
    await others.at(-1).goto('/shipments');
  }

  await org.draft({ reference: 'First' });
  for (const tab of [page, ...others])
    await expect(words(tab, 'First')).toBeVisible();
  expect(holders.size).toBe(1);

  await page.close();
  await expect.poll(() => holders.size).toBe(2);
  await org.draft({ reference: 'Second' });
  for (const tab of others) await expect(words(tab, 'Second')).toBeVisible();
});
