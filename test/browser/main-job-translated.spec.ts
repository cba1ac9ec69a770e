import { randomUUID } from 'node:crypto';

import { apiClient } from '../../dev/api-client';
import { drawDoors, photograph } from '../../dev/pictures';
import { bearerOf, send } from '../support/http';
import { plainPicture } from '../support/organisation';
import { readPdf } from '../support/read-pdf';
import {
  download,
  expect,
  goWithinApp,
  pickPhotos,
  testOnNewDevice as test,
} from './fixtures';
import {
  englishAmong,
  recordTexts,
  setBrowserLanguage,
  takeTexts,
  translatorInto,
} from './support/languages';
import { button, field, password, radio, row, words } from './support/locators';

const PEOPLE = {
  pl: {
    locale: 'pl-PL',
    name: 'Łucja Wójcik',
    firm: 'Przeładunki Gdańsk',
    template: 'Załadunek',
  },
  zh: {
    locale: 'zh-CN',
    name: '王小梅',
    firm: '盐田货运',
    template: '装箱报告',
  },
};
const REFERENCE = 'KX-2041';

/** Every request is in the founder's language, so their mail and their first master are too. */
async function foundOrganisation(site, { locale, name, firm }) {
  const account = {
    email: `${randomUUID()}@firma.test`,
    password: randomUUID(),
    displayName: name,
  };
  const inLocale = { 'accept-language': locale };
  await send(site, 'signUp', { email: account.email }, inLocale);
  const mail = await site.mailbox.nextMailTo(account.email);
  const session = await apiClient(site.url)('confirmSignUp', {
    ...account,
    code: mail.code,
  });
  await send(
    site,
    'enterOrganisation',
    { name: firm, timeZone: 'UTC' },
    { ...inLocale, ...bearerOf(session) },
  );
  return { account, mail };
}

const linesOf = ({ subject, text, html }) => [
  subject,
  ...text.split('\n'),
  ...html.split(/<style.*?<\/style>|<[^>]*>|&\w+;/s),
];

for (const [language, person] of Object.entries(PEOPLE)) {
  test.describe(() => {
    test.use({ locale: person.locale });

    test(`the main job in ${person.locale} shows no English on screen, in the mails or in the PDF`, async ({
      page,
      context,
      site,
    }) => {
      const t = translatorInto(language);
      const press = (id: string, values?) =>
        button(page, t(id, values)).click();
      const fill = (id: string, value: string) =>
        field(page, t(id)).fill(value);
      const expectNoEnglish = (texts: string[]) =>
        expect.soft(englishAmong(texts, language)).toEqual([]);
      async function addPhoto(step: string, photo: Buffer) {
        await press('Add a photo to {step}', { step: t(step) });
        await expect(words(page, t('Camera permission is off'))).toBeVisible();
        await pickPhotos(button(page, t('Gallery')), photo);
      }
      const { account, mail } = await foundOrganisation(site, person);
      const consignee = `odbiorca.${account.email}`;
      const picture = await plainPicture(320, 240).jpeg().toBuffer();
      await recordTexts(context);

      await test.step('add a ready-made master and a template', async () => {
        await page.goto('/settings/master');
        await fill('E-mail address', account.email);
        await password(page, t('Password')).fill(account.password);
        await press('Sign in');
        await press('Add master');
        await radio(page, t('Stuffing with weights')).click();
        await press('Add');
        await expect(words(page, t('Master added'))).toBeVisible();
        await goWithinApp(page, '/settings/templates/new');
        await fill('Template name', person.template);
        await press('Save');
        await expect(words(page, t('Template saved'))).toBeVisible();
      });

      await test.step('create a shipment, whose mistyped number is refused', async () => {
        await goWithinApp(page, '/shipments');
        await press('New shipment');
        await fill('Reference', REFERENCE);
        await row(page, t('Kind of job')).click();
        await radio(page, t('Stuffing with weights')).click();
        await fill('Container number', 'CSQU3054384');
        await expect(
          field(page, t('Container number')),
        ).toHaveAccessibleDescription(
          t('Container number check digit does not match'),
        );
        await fill('Container number', 'CSQU3054383');
        await press('Save');
      });

      await test.step("add photos and tags, with the door's weights from AI fill", async () => {
        const doors = drawDoors({
          containerNo: 'CSQU3054383',
          view: 'rightDoor',
        });
        await addPhoto('Container doors', await photograph(doors));
        await press('AI fill');
        await expect(
          field(page, t('Payload [on a container door]')),
        ).toHaveValue('28300');
        await expect(field(page, t('Tare'))).toHaveValue('2180');
        await press('Save');
        await addPhoto('Weighing', picture);
        await fill('Cargo weight', '21000');
        await press('Save');
        await addPhoto('Seal [a step]', picture);
        await fill('Seal number', 'SL1234');
        await press('Save');
      });

      await test.step('submit, and read the History', async () => {
        await press('Submit');
        await press('Submit anyway');
        await expect(words(page, t('Shipment submitted'))).toBeVisible();
        await press('More');
        await row(page, t('History')).click();
        await expect(page.getByText(t('submitted the shipment'))).toBeVisible();
        await press('Back [to the last screen]');
      });

      await test.step('get the report', async () => {
        await press('Report [noun]');
        await press('Generate {templateName}', {
          templateName: person.template,
        });
        await expect(page.getByRole('document')).toContainText(REFERENCE);
        const { name, bytes } = await download(button(page, t('Download')));
        const { text, pages, bookmarks } = await readPdf(bytes);
        expect(text).toContain(t('Weighing'));
        expectNoEnglish([
          name,
          ...bookmarks,
          ...pages.flatMap(each => each.text.split('\n')),
        ]);
        await press('Back [to the last screen]');
        await press('Back [to the last screen]');
      });

      await test.step('mail a link, and open it', async () => {
        await press('More');
        await row(page, t('Send a link')).click();
        await fill('E-mail address', consignee);
        await press('Report: {templateName}', { templateName: t('No report') });
        await radio(page, person.template).click();
        await press('Send link');
        const linkMail = await site.mailbox.nextMailTo(consignee);
        expectNoEnglish([mail, linkMail].flatMap(linesOf));

        const visitor = await context.newPage();
        await visitor.goto(linkMail.text.match(/http\S+/)[0]);
        await expect(
          visitor.getByRole('link', { name: t('Download report') }),
        ).toBeVisible();
        await visitor
          .getByRole('button')
          .filter({ has: visitor.locator('img') })
          .first()
          .click();
        await expect(visitor.getByRole('dialog')).toContainText(t('Tare'));
        expectNoEnglish(await takeTexts(visitor));
        await visitor.close();
      });

      expectNoEnglish(await takeTexts(page));

      await test.step('the same check does find English', async () => {
        await setBrowserLanguage(page, 'en');
        await expect(field(page, 'E-mail address')).toBeVisible();
        expect(englishAmong(await takeTexts(page), language)).toEqual(
          expect.arrayContaining(['Expires after', 'Back']),
        );
      });
    });
  });
}
