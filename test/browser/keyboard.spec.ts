import type { Locator } from '@playwright/test';

import { expect, test, testOnNewDevice } from './fixtures';

test.use({
  viewport: { width: 1440, height: 900 },
  permissions: ['camera'],
  reducedMotion: 'no-preference',
});

/** More presses of Tab than this mean that the focus was left in the wrong place. */
const MOST_TABS = 20;

async function tabTo(control: Locator) {
  await expect(control).toBeEnabled();
  for (let tabs = 0; tabs < MOST_TABS; tabs++) {
    if (await control.evaluate(element => element.matches(':focus'))) break;
    await control.page().keyboard.press('Tab');
  }
  await expect(control).toBeFocused();
}

testOnNewDevice(
  'an operator goes from signing in to the PDF by keyboard alone',
  async ({ page, org }) => {
    const { keyboard } = page;
    const named = (role, name) => page.getByRole(role, { name, exact: true });
    async function press(name: string | RegExp) {
      await tabTo(named('button', name));
      await expect(named('button', name)).toHaveCSS('outline-style', 'solid');
      await keyboard.press('Enter');
    }
    await org.admin.call('createTemplate', {
      name: 'Claim',
      header: '',
      columns: [org.itemId('Container number')],
      photosPerRow: 1,
    });

    await test.step('sign in and create a shipment, with Enter from field to field', async () => {
      await page.goto('/');
      await tabTo(named('textbox', 'E-mail address'));
      await keyboard.type(`${org.operator.email}\n`);
      await expect(page.getByLabel('Password', { exact: true })).toBeFocused();
      await keyboard.type(`${org.operator.password}\n`);
      await expect(named('heading', 'Shipments')).toBeFocused();

      await press('New shipment');
      for (const [label, text] of [
        ['Reference', 'EX-1'],
        ['Container number', ''],
        ['Booking number', 'RTM4471'],
        ['Seal number', 'SL1234!'],
      ]) {
        await expect(named('textbox', label)).toBeFocused();
        await keyboard.type(text);
        // At a person's pace. Two at once are a scanner's CR LF.
        await keyboard.press('Enter', { delay: 200 });
      }
      // That seal was refused, and typing carries on in its field.
      await expect(page.getByRole('alert')).toContainText('Seal number');
      await keyboard.press('Backspace');
      await keyboard.press('Enter');
      await expect(named('heading', 'EX-1')).toBeFocused();
    });

    await test.step('a sheet keeps the focus until Escape', async () => {
      await press('More');
      await expect(named('button', 'Dismiss')).toBeFocused();
      await keyboard.press('Shift+Tab');
      await expect(named('button', 'Delete')).toBeFocused();
      await keyboard.press('Tab');
      await expect(named('button', 'Dismiss')).toBeFocused();
      await keyboard.press('Escape');
      await expect(named('button', 'More')).toBeFocused();
    });

    await test.step('take a photo, look closely at its right side and tag it', async () => {
      await press('Capture');
      await press('Take photo');
      await expect(named('heading', 'Container doors')).toBeFocused();
      const picture = named('img', 'Photo').locator('> *');
      await press('Zoom in');
      await expect(picture).toHaveCSS('transform', 'matrix(2, 0, 0, 2, 0, 0)');
      await keyboard.press('ArrowRight');
      await expect(picture).toHaveCSS('transform', /^matrix\(2, 0, 0, 2, -\d/);

      await tabTo(named('textbox', 'Container number'));
      await keyboard.type('CSQU3054383\n');
      await expect(named('button', 'Capture')).toBeFocused();
    });

    await test.step('filter the list with the arrow keys and Space', async () => {
      await tabTo(named('radio', 'All'));
      await keyboard.press('ArrowRight');
      await keyboard.press('Space');
      await expect(named('radio', 'Draft 1')).toBeChecked();
    });

    await test.step('generate the report and download it', async () => {
      await press('Report');
      await press('Generate Claim');
      const [download] = await Promise.all([
        page.waitForEvent('download'),
        press('Download'),
      ]);
      expect(download.suggestedFilename()).toMatch(/^EX-1 photo report/);
      await tabTo(named('document', /photo report/));
      await expect(page.locator(':focus')).toContainText(/CSQU ?305438 ?3/);
    });
  },
);
