// These hold for any catalogue: they look for each language's own dates, and ask the catalogue for its words.
import { randomUUID } from 'node:crypto';
import { buffer } from 'node:stream/consumers';

import { afterAll, describe, expect, test } from 'vitest';

import {
  formatDay,
  formatInZone,
  i18n,
  LANGUAGES,
  languageTag,
} from '@stowshot/data';
import { renderReport } from '@stowshot/report-pdf';

import { inLanguage, keepLanguageOfItems } from '../../Server/src/language';
import { bearerOf, send } from '../support/http';
import { createOrganisation } from '../support/organisation';
import { readPdf } from '../support/read-pdf';
import { readZip } from '../support/read-zip';
import { photoOf, reportContent } from '../support/report-content';
import { startTestServer } from '../support/server';
import { addWorkers } from '../support/shared-devices';

const server = await startTestServer();
afterAll(server.stop);
const org = await createOrganisation(server);
const { admin } = org;
const { id: shipmentId } = await org.completeDraft();
const { timeZone } = await admin.call('getOrganisation', {});

const sendIn = (wish, name, input) =>
  send(server, name, input, { ...bearerOf(admin), 'accept-language': wish });
const download = async (...request) =>
  Buffer.from(await (await sendIn(...request)).arrayBuffer());
const templateIn = language =>
  admin.call('createTemplate', {
    name: randomUUID(),
    header: '',
    columns: [org.itemId('Packages')],
    photosPerRow: 2,
    language,
  });
const squeezed = text => text.replace(/\s/g, '');

test('reports that are printed together are each in their template’s language, whoever asks', async () => {
  await Promise.all(
    LANGUAGES.map(async language => {
      const { id: templateId } = await templateIn(language);
      const reply = await sendIn('vi', 'generateReport', {
        templateId,
        shipmentId,
      });
      const { id, generatedAt, pageCount, fileName } = await reply.json();
      const pdf = await download('es', 'getReportPdf', { id });
      const text = squeezed((await readPdf(pdf)).text);

      expect(pdf.toString('latin1')).toContain(
        `/Lang (${languageTag(language)})`,
      );
      inLanguage(language, () => {
        expect(text).toContain(squeezed(formatInZone(generatedAt, timeZone)));
        expect(text).toContain(
          squeezed(
            i18n.t('page {pageNumber} of {pageCount}', {
              pageNumber: pageCount,
              pageCount,
            }),
          ),
        );
        expect(fileName).toContain(
          i18n.t({
            id: 'photo report [in the name of a file]',
            message: 'photo report',
          }),
        );
      });
    }),
  );
});

test('a PIN slip is in its owner’s language, or else in that of whoever prints it', async () => {
  const lastDay = '2099-01-05';
  const [ewa] = await addWorkers(org, ['Ewa'], { lastDay, language: 'pl' });
  const [sam] = await addWorkers(org, ['Sam'], { lastDay });
  const { text } = await readPdf(
    await download('es', 'getPinSlips', { ids: `${ewa.id},${sam.id}` }),
  );

  const dayIn = language =>
    inLanguage(language, () => formatDay(lastDay, 'longDay'));
  expect(text).toMatch(new RegExp(`Ewa.*${dayIn('pl')}.*Sam.*${dayIn('es')}`));
});

test('a link answers in its visitor’s language, or else in its template’s, or else in English', async () => {
  const linkWith = templateId =>
    admin.call('createLink', { shipmentId, templateId });
  const polish = await linkWith((await templateIn('pl')).id);
  const answerTo = async ({ token }, wish) =>
    (
      await send(server, 'getShared', { token }, { 'accept-language': wish })
    ).headers.get('content-language');

  expect(await answerTo(polish, 'de, zh-CN;q=0.5')).toBe('zh-Hans');
  expect(await answerTo(polish, 'en-GB')).toBe('en');
  expect(await answerTo(polish, 'de')).toBe('pl');
  expect(await answerTo(await linkWith(null), 'de')).toBe('en');
  await admin.call('revokeLink', { id: polish.id });
  expect(await answerTo(polish, '*')).toBe('pl');
});

test('an export is worded in its asker’s language, under the same names and with sums that hold', async () => {
  const [english, polish] = await Promise.all(
    ['*', 'pl'].map(async wish =>
      readZip(await download(wish, 'exportEvidence', { id: shipmentId })),
    ),
  );
  const {
    items: [{ at }],
  } = await admin.call('listHistory', { id: shipmentId });

  expect(polish.checked).toEqual(english.checked);
  expect(english.textOf('history.csv')).toContain(formatInZone(at, timeZone));
  expect(polish.textOf('history.csv')).toContain(
    inLanguage('pl', () => formatInZone(at, timeZone)),
  );
});

test.each(LANGUAGES)(
  'a list that was exported in %s imports again',
  async language => {
    const [from, to] = await Promise.all([
      createOrganisation(server),
      createOrganisation(server),
    ]);
    const fields = {
      reference: 'EX-1',
      containerNo: 'CSQU3054383',
      bookingNo: 'RTM4471',
      sealNo: 'SL1234',
      dueAt: '2099-03-04T14:30:00.000Z',
    };
    await from.draft(fields);
    const headers = { ...bearerOf(from.admin), 'accept-language': language };
    const csv = await (
      await send(server, 'exportShipments', {}, headers)
    ).text();
    expect(csv).toContain(inLanguage(language, () => i18n.t('Seal number')));

    await to.admin.call('importShipments', { csv });
    expect((await to.admin.call('listShipments', {})).items).toMatchObject([
      fields,
    ]);
  },
);

test('what is worded while a stream reads it keeps the language in which it was ordered', async () => {
  function* languages() {
    for (let count = 0; count < 3; count++) yield i18n.language;
  }
  const items = inLanguage('pl', () => keepLanguageOfItems(languages()));
  const read = [];
  await inLanguage('vi', async () => {
    for await (const language of items) read.push(language);
  });
  expect(read).toEqual(['pl', 'pl', 'pl']);
});

describe('type', () => {
  const print = (language, note, photosPerRow = 2) =>
    inLanguage(language, async () => {
      const content = reportContent({
        template: { photosPerRow },
        shipment: { damageCount: 1, failedCheckCount: 0 },
        photos: [photoOf('Loading', {}, { damage: { note } })],
      });
      const bytes = await buffer(
        (await renderReport(content, async () => null)).pdf,
      );
      const fonts = bytes
        .toString('latin1')
        .match(/(?<=\/FontName \/\w{6}\+)[a-z]+/gi);
      return { ...(await readPdf(bytes)), fonts: [...new Set(fonts)].sort() };
    });

  test.each([
    ['pl', 'ZAŻÓŁĆ GĘŚLĄ JAŹŃ, zażółć gęślą jaźń'],
    ['vi', 'Thùng bị ướt ở góc dưới, ĐÃ CHỤP ẢNH, nhãn rách một nửa'],
    ['es', '¿Caja mojada? ¡Sí, y además dañada!'],
  ])(
    '%s is all in the house font, and can be searched',
    async (language, note) => {
      const { text, fonts } = await print(language, note);
      expect(fonts).toEqual(['IBMPlexMono', 'IBMPlexSans']);
      expect(text).toContain(note);
    },
  );

  test('kana make Han characters Japanese, except in a Chinese report', async () => {
    const note = '直角のソニー';
    expect((await print('en', note)).fonts).toContain('NotoSansJP');
    expect((await print('zh', note)).fonts).not.toContain('NotoSansJP');
  });

  test('Chinese wraps without spaces, and keeps its marks and numbers with what they belong to', async () => {
    const note = Array.from(
      { length: 14 },
      (_, count) => `${'箱'.repeat(count)}受潮，（封号SL-884213）“破损”。`,
    ).join('');
    const { pages } = await print('zh', note);
    const lines = pages[0].text
      .split('\n')
      .filter(line => /[箱潮封破]/.test(line));

    expect(lines.length).toBeGreaterThan(6);
    expect(lines.filter(line => /^[，。）”]|([（“]|SL-)$/.test(line))).toEqual(
      [],
    );
  });

  test.each(LANGUAGES)('%s stays inside the margins', async language => {
    const { pages } = await print(language, 'Wet', 4);
    const outside = pages.flatMap(page =>
      page.pieces.filter(
        ({ x, width }) => x < 39 || x + width > page.width - 39,
      ),
    );
    expect(outside).toEqual([]);
  });
});
