// How the language is chosen, fetched and kept. What each screen says in it is tested elsewhere.
import type { Page } from '@playwright/test';

import {
  addWorkersWithPins,
  deviceCode,
  OWN_PIN,
} from '../support/shared-devices';
import {
  expect,
  goWithinApp,
  signIn,
  testOnNewDevice as test,
} from './fixtures';
import { button, field, radio } from './support/locators';

const CATALOGUE = /\/assets\/(es|pl|vi|zh)-[\w-]+\.js/;

const expectLanguage = (page: Page, tag: string) =>
  expect(page.locator('html')).toHaveAttribute('lang', tag);
const choose = (page: Page, name: string) => radio(page, name).click();

/** The languages and further font subsets in any of the browser's caches. */
async function keptFiles(page: Page) {
  const urls = await page.evaluate(async () => {
    const all = await Promise.all(
      (await caches.keys()).map(name => caches.open(name)),
    );
    const requests = await Promise.all(all.map(cache => cache.keys()));
    return requests.flat().map(({ url }) => url);
  });
  const kinds = urls.flatMap(
    url =>
      (CATALOGUE.exec(url) ??
        /(latin-ext|vietnamese|cyrillic|greek)/.exec(url))?.[1] ?? [],
  );
  return [...new Set(kinds)].sort();
}

test.describe('in a Polish browser', () => {
  test.use({ locale: 'pl-PL', serviceWorkers: 'allow' });

  test('the first screen is Polish, and only Polish is fetched and kept for a start offline', async ({
    page,
    context,
  }) => {
    await page.addInitScript(() =>
      new MutationObserver(() => {
        if (document.querySelector('input'))
          window.firstLanguage ??= document.documentElement.lang;
      }).observe(document, { childList: true, subtree: true }),
    );
    const expectPolish = async () => {
      await expect(button(page, 'Język: Polski')).toBeVisible();
      expect(await page.evaluate(() => window.firstLanguage)).toBe('pl');
    };
    await page.goto('/sign-in');
    await expectPolish();
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    expect(await keptFiles(page)).toEqual(['latin-ext', 'pl']);

    const devTools = await context.newCDPSession(page);
    await devTools.send('Network.clearBrowserCache');
    await context.setOffline(true);
    await page.reload();
    await expectPolish();
    const polishFaces = await page.evaluate(() =>
      document.fonts
        .load('1em "IBM Plex Sans"', 'ł')
        .then(faces => faces.length),
    );
    expect(polishFaces).toBe(1);
  });
});

test('a language that cannot be fetched gives English, and comes later without losing what was typed', async ({
  page,
}) => {
  await page.clock.install();
  await page.route(CATALOGUE, route => route.abort());
  await page.goto('/sign-in');
  await field(page, 'E-mail address').fill('half@typed');
  await button(page, 'Language: English').click();
  await choose(page, '简体中文');
  await expect(
    page.getByText('简体中文 could not be downloaded'),
  ).toBeVisible();

  await page.unroute(CATALOGUE);
  await page.clock.fastForward(10_000);
  await expect(button(page, '语言：简体中文')).toBeVisible();
  await expectLanguage(page, 'zh-Hans');
  await expect(page.getByRole('textbox').first()).toHaveValue('half@typed');
});

test('a person’s language reaches an open form through the feed, and the server', async ({
  page,
  org,
}) => {
  await signIn(page, org.admin, '/settings/profile');
  await button(page, /^Language/).click();
  await choose(page, 'Español');
  await button(page, 'Save').click();
  await expectLanguage(page, 'es');

  await goWithinApp(page, '/settings/templates/new');
  await expect(button(page, /^Idioma.*Español/)).toBeVisible();
  const name = page.getByRole('textbox').first();
  await name.fill('Half typed');
  await org.admin.call('updateMe', { language: 'vi' });
  await expect(button(page, /^Ngôn ngữ.*Español/)).toBeVisible();
  await expect(name).toHaveValue('Half typed');

  const asked = page.waitForRequest('**/api/changes?*');
  await org.draft();
  expect((await asked).headers()['accept-language']).toBe('vi');
});

test.describe('on a shared device', () => {
  test.use({ serviceWorkers: 'allow' });

  test('each worker has their language from the PIN on, and can change it offline', async ({
    page,
    context,
    site,
    org,
  }) => {
    const [ola] = await addWorkersWithPins(site, org, ['Ola'], {
      language: 'pl',
    });
    await addWorkersWithPins(site, org, ['Wei'], { language: 'zh' });
    await page.goto((await deviceCode(org)).url);
    await button(page, 'Share this device').click();
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    await expect.poll(() => keptFiles(page)).toEqual(['latin-ext', 'pl', 'zh']);
    await expectLanguage(page, 'en');

    await button(page, /Ola/).click();
    await expectLanguage(page, 'pl');
    for (const digit of OWN_PIN) await button(page, digit).click();
    await page.waitForURL(/shipments/);

    await context.setOffline(true);
    await goWithinApp(page, '/settings');
    await button(page, /^Język.*Polski/).click();
    await choose(page, '简体中文');
    await expectLanguage(page, 'zh-Hans');
    await button(page, /Ola/).click();
    await expectLanguage(page, 'en');

    await context.setOffline(false);
    await expect
      .poll(
        async () =>
          (await org.admin.call('listUsers', {})).items.find(
            ({ id }) => id === ola.id,
          ).language,
      )
      .toBe('zh');
  });
});
