import { randomUUID } from 'node:crypto';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { expect } from '@playwright/test';
import { escapeRegExp } from 'es-toolkit';
import { By, type WebDriver, type WebElement } from 'selenium-webdriver';

import type { Engine, Folders } from './engine';
import { aimAt, clickHasLanded, guardClicks, shownElements } from './in-page';

export type Tab = ReturnType<typeof tabOf>;
type Name = string | RegExp;

const ENABLED_CONTROL =
  ':is(button, a, [role=button]):not([aria-disabled=true])';
const INNERMOST = 'body :not(:has(*))';

/** What a person does in a browser's tab. Each action waits until it can be done. */
export function tabOf(
  driver: WebDriver,
  engine: Engine,
  folders: Folders,
  siteUrl: string,
) {
  const shown = (selector: string, name: Name): Promise<WebElement[]> =>
    driver.executeScript(
      shownElements,
      selector,
      typeof name === 'string' ? `^${escapeRegExp(name)}$` : name.source,
    );

  /** Finds the element afresh and tries again, until `act` does not throw. */
  const withElement = (
    selector: string,
    name: Name,
    act?: (element: WebElement) => Promise<unknown>,
  ) =>
    expect(async () => {
      // A sheet comes after the screen that it covers.
      const element = (await shown(selector, name)).at(-1);
      if (!element) throw new Error(`No ${selector} shows ${name}`);
      await act?.(element).catch(error => {
        // WebKit's driver sends errors without a message.
        error.message ||= error.name;
        throw error;
      });
    }, `${name}`).toPass({ intervals: [100, 250] });

  const press = (name: Name) =>
    withElement(ENABLED_CONTROL, name, async control => {
      await driver.executeScript(aimAt, control);
      await control.click();
      if (!(await driver.executeScript(clickHasLanded)))
        throw new Error('The click missed');
    });

  const type = (label: Name, keys: string) =>
    withElement('input', label, field => field.sendKeys(keys));

  async function preparePage() {
    await engine.afterPageLoad?.(driver);
    await driver.executeScript(guardClicks);
  }

  return {
    driver,
    withElement,
    press,
    type,

    /** Waits until these words are on the screen so many times. */
    expectWords: (words: Name, times = 1) =>
      expect
        .poll(async () => (await shown(INNERMOST, words)).length, `${words}`)
        .toBe(times),

    expectValue: (label: string, value: string) =>
      withElement('input', label, async field =>
        expect(await field.getProperty('value')).toBe(value),
      ),

    async signIn(account: { email: string; password: string }, address = '/') {
      await driver.get(new URL(address, siteUrl).href);
      await preparePage();
      await type('E-mail address', account.email);
      await type('Password', account.password);
      await press('Sign in');
    },

    /** From within the page, because Firefox's driver would go past the service worker. */
    async reload() {
      await driver.executeScript(() => {
        window.isOldPage = true;
        setTimeout(() => location.reload());
      });
      await expect(async () =>
        expect(await driver.executeScript(() => !window.isOldPage)).toBe(true),
      ).toPass({ intervals: [100] });
      await preparePage();
    },

    /** On Capture. */
    async pickPhotos(...photos: Buffer[]) {
      const paths = photos.map(() => join(folders.home, `${randomUUID()}.jpg`));
      await Promise.all(paths.map((path, n) => writeFile(path, photos[n])));
      // Until the camera has started there is another Gallery button, which then goes.
      await withElement(ENABLED_CONTROL, 'Take photo');
      await press('Gallery');
      await driver
        .findElement(By.css('[type=file]'))
        .sendKeys(paths.join('\n'));
    },

    /** Waits for the one downloaded file to have this name and these bytes. */
    expectDownload: (name: RegExp, bytes: Buffer) =>
      expect(async () => {
        const files = await readdir(folders.downloads);
        if (files.length === 0) await engine.acceptDownload?.();
        expect(files).toEqual([expect.stringMatching(name)]);
        const saved = await readFile(join(folders.downloads, files[0]));
        expect(saved.equals(bytes)).toBe(true);
      }).toPass(),
  };
}
