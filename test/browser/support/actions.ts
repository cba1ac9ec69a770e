import { readFile } from 'node:fs/promises';

import { expect, type Locator, type Page } from '@playwright/test';

import { button, field, password } from './locators';

const HOME = '/shipments';

/** As the browser's Forward button would, which spares loading the website again. */
export function goWithinApp(page: Page, address: string) {
  return page.evaluate(`
    history.pushState(null, '', ${JSON.stringify(address)});
    dispatchEvent(new PopStateEvent('popstate'));`);
}

/** Signs in and goes to an address, from a blank page or from Sign-in. */
export async function signIn(
  page: Page,
  account: { email: string; password: string },
  address = HOME,
) {
  const isLoaded = page.url() !== 'about:blank';
  if (!isLoaded) await page.goto(address);
  const emailField = field(page, 'E-mail address');
  await emailField.fill(account.email);
  await password(page).fill(account.password);
  await button(page, 'Sign in').click();
  await expect(emailField).toBeHidden();
  if (!isLoaded || address === HOME) return;
  await expect(page).toHaveURL(HOME);
  await goWithinApp(page, address);
}

/** From any screen, past any question. */
export async function signOut(page: Page) {
  const allSent = page
    .getByRole('dialog')
    .filter({ hasText: /Everything is sent/ });
  const goAhead = button(page, /^(Discard|Send, then sign out)$/).or(
    button(allSent, 'Sign out now'),
  );
  // The last upload can end at any moment, and take the button with it.
  await page.addLocatorHandler(goAhead, () =>
    goAhead.click({ timeout: 5000 }).catch(() => undefined),
  );
  await goWithinApp(page, '/settings');
  await button(page, 'Sign out').click();
  await expect(button(page, 'Sign in')).toBeVisible();
  await page.removeLocatorHandler(goAhead);
}

/** The next such request reaches the server, but its reply does not come back. */
export function loseNextReply(page: Page, url: string) {
  return page
    .context()
    .route(url, route => route.fetch().then(() => route.abort()), { times: 1 });
}

/** Presses a control that downloads a file. */
export async function download(control: Locator) {
  const [file] = await Promise.all([
    control.page().waitForEvent('download'),
    control.click(),
  ]);
  return {
    url: file.url(),
    name: file.suggestedFilename(),
    bytes: await readFile(await file.path()),
  };
}

/** Presses a control that opens the file chooser, and chooses these JPEGs. */
export async function pickPhotos(control: Locator, ...photos: Buffer[]) {
  const [chooser] = await Promise.all([
    control.page().waitForEvent('filechooser'),
    control.click(),
  ]);
  await chooser.setFiles(
    photos.map((buffer, index) => ({
      name: `photo-${index + 1}.jpg`,
      mimeType: 'image/jpeg',
      buffer,
    })),
  );
}

/** On Capture with the camera denied. Until the browser has said so, there is another Gallery button, which then goes. */
export async function pickWithoutCamera(page: Page, photo: Buffer) {
  await expect(page.getByText('Camera permission is off')).toBeVisible();
  await pickPhotos(button(page, 'Gallery'), photo);
}

/** Slowly enough not to be the second half of a double tap. */
export function takeAnotherPhoto(page: Page) {
  return button(page, 'Take photo').click({ delay: 300 });
}
