import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Locator, type Page } from '@playwright/test';

/** Opens an address and signs in on the way there. */
export async function signIn(
  page: Page,
  { email, password }: { email: string; password: string },
  address = '/shipments',
) {
  await page.goto(address);
  const emailField = page.getByRole('textbox', { name: 'E-mail address' });
  await emailField.fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await expect(emailField).toBeHidden();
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
  await pickPhotos(page.getByRole('button', { name: 'Gallery' }), photo);
}

/** Checks the page as it stands against WCAG 2.2 AA. */
export async function expectAccessible(page: Page) {
  // Sending axe to a page that has it already would take longer than the check.
  const axeSource = (await page.evaluate('!!window.axe')) ? ';' : undefined;
  const { violations } = await new AxeBuilder({ page, axeSource })
    // There are no frames, so axe needs no second window to gather their results in.
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
    .analyze();
  expect(
    violations.flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.html}`),
    ),
  ).toEqual([]);
}
