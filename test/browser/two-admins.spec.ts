import {
  expect,
  expectAccessible,
  goWithinApp,
  signIn,
  test,
} from './fixtures';
import { loseNextReply } from './support/actions';
import { button, field, row } from './support/locators';

test("a Save that crosses another admin's asks whose value to keep, and loses nothing else", async ({
  page,
  org,
}) => {
  const colleague = org.operator;
  await org.admin.call('updateUser', { id: colleague.id, role: 'admin' });
  const [{ id, items }] = org.steps;
  const [container, seal, packages] = [
    'Container number',
    'Seal number',
    'Packages',
  ].map(org.itemId);
  const template = await colleague.call('createTemplate', {
    name: 'Customer report',
    header: '',
    columns: [container, seal],
    photosPerRow: 2,
  });
  const stored = async list => (await colleague.call(list, {})).items[0];
  const labelled = (...labels) => labels.map(label => ({ label }));
  const question = page.getByRole('dialog');
  async function addTag(label) {
    await button(page, 'Add tag').click();
    await field(page, 'Label').fill(label);
  }
  await signIn(page, org.admin, '/settings/master');

  await test.step('"Use mine" keeps the tag that they added', async () => {
    await row(page, '1. Container doors').click();
    await field(page, 'Minimum photos').fill('2');
    await addTag('Colour');
    await colleague.call('updateStep', {
      id,
      minPhotos: 3,
      items: [...items, { kind: 'number', label: 'Tare' }],
    });
    await button(page, 'Save').click();
    await expect(question).toContainText('Theirs (Demo Operator)3Mine2');
    await expect(question).toContainText(/Tare.*Mine.*Colour/s);
    await expectAccessible(page);

    await button(question, 'Dismiss').click();
    await expect(field(page, 'Label')).toHaveValue('Colour');
    await button(page, 'Save').click();
    await button(question, 'Use mine').click();
    await expect(page).toHaveURL('/settings/master');
    expect(await stored('listSteps')).toMatchObject({
      minPhotos: 2,
      items: labelled('Container number', 'Colour', 'Tare'),
    });
  });

  await test.step('"Keep theirs" saves my other fields', async () => {
    await row(page, '1. Container doors').click();
    await field(page, 'Hint').fill('Both doors');
    await field(page, 'Minimum photos').fill('4');
    await addTag('Owner');
    await colleague.call('updateStep', { id, minPhotos: 1, items: [] });
    await button(page, 'Save').click();
    await button(question, 'Keep theirs').click();
    await expect(page).toHaveURL('/settings/master');
    expect(await stored('listSteps')).toMatchObject({
      hint: 'Both doors',
      minPhotos: 1,
      items: [],
    });
  });

  await test.step('a template keeps the column that they added', async () => {
    await goWithinApp(page, `/settings/templates/${template.id}`);
    await row(page, 'Remove Seal number').click();
    await colleague.call('updateTemplate', {
      id: template.id,
      columns: [container, seal, packages],
    });
    await button(page, 'Save').click();
    await expect(question).toContainText(/Seal number.*Mine.*Packages/s);
    await button(question, 'Use mine').click();
    await expect
      .poll(() => stored('listTemplates'))
      .toMatchObject({ columns: [container, packages] });
  });
});

test('what is typed after a lost reply to the first Save is not dropped', async ({
  page,
  org,
}) => {
  await signIn(page, org.admin);
  for (const [address, path, label, list] of [
    ['master', 'steps', 'Step name', 'listSteps'],
    ['sites', 'sites', 'Site name', 'listSites'],
  ] as const) {
    const names = async () =>
      (await org.admin.call(list, {})).items.map(({ name }) => name);
    await goWithinApp(page, `/settings/${address}/new`);
    await field(page, label).fill('Qay');
    await loseNextReply(page, `**/api/${path}`);
    await button(page, 'Save').click();
    await expect(page.getByRole('alert').first()).toBeVisible();
    await field(page, label).fill('Quay');
    await button(page, 'Save').click();
    await expect.poll(names).toContain('Quay');
    expect(await names()).not.toContain('Qay');
    await expect(field(page, label)).toBeHidden();
  }
});
