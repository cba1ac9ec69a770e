import { plainPicture } from '../support/organisation';
import { readPdf } from '../support/read-pdf';
import {
  download,
  expect,
  goWithinApp,
  pickWithoutCamera,
  signIn,
  signOut,
  test,
} from './fixtures';
import { loseNextReply } from './support/actions';
import { button, radio } from './support/locators';

const createTemplate = org =>
  org.admin.call('createTemplate', {
    name: 'Customer report',
    header: 'Loading record',
    columns: ['Container number', 'Seal number', 'Booking number'].map(
      org.itemId,
    ),
    photosPerRow: 2,
  });

test("a report leaves cells without a value blank, and names the photo's taker", async ({
  page,
  org,
}) => {
  await createTemplate(org);
  await org.upload(await org.draft(), {
    step: 'Seal',
    tags: { 'Seal number': 'SL1234' },
    takenAt: '2027-01-01T09:30:00Z',
  });
  await org.draft({ reference: 'R2' });
  await signIn(page, org.admin, '/reports');

  await page.getByRole('button', { name: 'Generate Customer report' }).click();
  const sheet = page.getByRole('dialog');
  await sheet.getByLabel('Search shipments', { exact: true }).fill('sl12');
  // Turning a tablet changes the layout under the sheet, which keeps what was typed.
  await page.setViewportSize({ width: 1180, height: 820 });
  await expect(page.getByText('Reports open here')).toBeVisible();
  await expect(button(sheet, /^R\d/)).toHaveCount(1);
  await sheet.getByRole('button', { name: 'R1' }).click();
  await expect(
    page.getByRole('document', { name: /R1 photo report/ }),
  ).toContainText('SL1234');

  const pdf = await download(button(page, 'Download'));
  const { text } = await readPdf(pdf.bytes);
  expect(pdf.name).toMatch(/^R1 photo report .*\.pdf$/);
  // Nothing stands between the first two labels, or between the third and the report's closing note.
  expect(text).toContain(
    `${org.operator.displayName} Taken 1 Jan 2027, 09:30 Container number Seal number SL1234 Booking number Fingerprint`,
  );
  expect(text).not.toContain(org.operator.id);

  await test.step('a viewer downloads it, and cannot generate another', async () => {
    await signOut(page);
    await page.setViewportSize({ width: 1440, height: 900 });
    await signIn(page, org.viewer, '/reports');
    // The latest is open before one is chosen.
    await expect(page.getByRole('document', { name: /^R1/ })).toContainText(
      'SL1234',
    );
    await button(page, /R1 Customer report/).click();

    const { bytes } = await download(button(page, 'Download'));
    expect(bytes.equals(pdf.bytes)).toBe(true);
    await expect(button(page, /Generate/)).toHaveCount(0);
  });
});

test('a report waits for the photo that is still on its way, and survives a lost reply', async ({
  page,
  org,
}) => {
  await createTemplate(org);
  const { id } = await org.draft();
  let letUploadThrough;
  const uploadMayPass = new Promise(resolve => (letUploadThrough = resolve));
  await page
    .context()
    .route('**/api/photos', route =>
      uploadMayPass.then(() => route.continue()),
    );
  await loseNextReply(page, '**/api/reports');
  await signIn(
    page,
    org.operator,
    `/shipments/${id}/capture/${org.stepId('Empty container')}`,
  );
  await pickWithoutCamera(page, await plainPicture().jpeg().toBuffer());
  await button(page, 'Save').click();

  await button(page, 'Report').click();
  await page.getByRole('button', { name: 'Generate Customer report' }).click();
  await expect(page.getByRole('dialog')).toContainText(
    '1 photo not uploaded yet',
  );
  letUploadThrough();
  await page.getByRole('button', { name: 'Try again' }).click();

  await expect(
    page.getByRole('document', { name: /R1 photo report/ }),
  ).toContainText('1 photo.');
  expect((await org.viewer.call('listReports', {})).items).toHaveLength(1);

  await page.getByRole('button', { name: 'Back' }).click();
  await page.context().setOffline(true);
  await expect(
    page.getByText('You are offline. Reports have to wait.'),
  ).toBeVisible();
  await expect(
    page.getByRole('button', { name: 'Generate Customer report' }),
  ).toBeDisabled();
});

test('an admin builds a template beside its preview, changes it and deletes it', async ({
  page,
  org,
}) => {
  const press = name => button(page, name).click();
  const stored = async () => (await org.admin.call('listTemplates', {})).items;
  await signIn(page, org.admin, '/reports');
  await expect(page.getByText('Create a template in Settings')).toBeVisible();

  await press('New template');
  await page.getByRole('textbox', { name: 'Template name' }).clear();
  for (const label of ['Container', 'Seal', 'Booking'])
    await press(`Remove ${label} number`);
  await press('Save');
  await expect(page.getByText('Template name is required')).toBeVisible();
  await expect(page.getByText('Choose at least one column')).toBeVisible();

  await page.getByRole('textbox', { name: 'Template name' }).fill('Claim');
  await page.getByRole('textbox', { name: 'Header text' }).fill('Cargo survey');
  await press('Choose columns');
  for (const name of ['Packages', 'Condition'])
    await page.getByRole('checkbox', { name }).click();
  await press('Done');
  await page.getByLabel(/Move Condition/).press('ArrowUp');
  await radio(page, '3 photos per row').click();
  await expect(
    page.getByRole('img', {
      name: 'Cargo survey: 3 photos per row, with Condition, Packages',
    }),
  ).toBeVisible();
  await press('Save');

  await expect(
    page.getByRole('button', { name: 'Generate Claim' }),
  ).toBeVisible();
  const [template] = await stored();
  expect(template).toMatchObject({
    header: 'Cargo survey',
    columns: ['Condition', 'Packages'].map(org.itemId),
    photosPerRow: 3,
  });

  await goWithinApp(page, '/settings/templates');
  await button(page, /^Claim/).click();
  await radio(page, '1 photo per row').click();
  await press('Save');
  await button(page, /^Claim.*1 photo per row/).click();
  expect(await stored()).toEqual([{ ...template, photosPerRow: 1 }]);

  await press('Remove Condition');
  await press('Remove Packages');
  await radio(page, /^Checklist/).click();
  await radio(page, /^Letter/).click();
  await expect(page.getByRole('img', { name: /with every tag/ })).toBeVisible();
  await press('Save');
  await button(page, /^Claim.*Checklist.*Letter/).click();
  expect(await stored()).toMatchObject([
    { layout: 'checklist', paper: 'letter' },
  ]);

  await press('Delete template');
  await press('Delete');
  await expect(page.getByText('No templates yet')).toBeVisible();
});
