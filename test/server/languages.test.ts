import { randomUUID } from 'node:crypto';

import { afterAll, expect, test } from 'vitest';

import { LANGUAGES } from '@stowshot/data';

import { apiClient } from '../../dev/api-client';
import { layoutOf } from '../../Server/src/features/reports/version';
import { bearerOf, send } from '../support/http';
import { createOrganisation, refusalOf } from '../support/organisation';
import { startTestServer } from '../support/server';
import { addWorkers, enrolDevice } from '../support/shared-devices';

const server = await startTestServer();
afterAll(server.stop);
const org = await createOrganisation(server);
const { admin, operator, viewer } = org;

const sendIn = (wish, name, input, by = admin) =>
  send(server, name, input, { ...bearerOf(by), 'accept-language': wish });
const replyIn = async (...request) => (await sendIn(...request)).json();
const templateFields = () => ({
  name: randomUUID(),
  header: '',
  columns: [org.itemId('Packages')],
  photosPerRow: 2,
});
const languageOfMailTo = async address =>
  /<html lang="(.+?)"/.exec(
    (await server.mailbox.nextMailTo(address)).html,
  )![1];

test.each([
  ['*', 'en'],
  ['de', 'en'],
  ['pl-PL', 'pl'],
  ['de, es;q=0.5, vi;q=0.8', 'vi'],
  ['zh-CN,en;q=0.9', 'zh-Hans'],
  [';;=', 'en'],
])('a problem for "%s" is in %s, and says so', async (wish, tag) => {
  const { headers } = await fetch(`${server.url}/api/nowhere`, {
    headers: { 'accept-language': wish },
  });
  expect(headers.get('content-language')).toBe(tag);
  expect(headers.get('vary')).toContain('Accept-Language');
});

test('the address of a download can name the language', async () => {
  const { headers } = await fetch(`${server.url}/api/nowhere?language=vi`, {
    headers: { 'accept-language': 'pl' },
  });
  expect(headers.get('content-language')).toBe('vi');
});

test('what a schema and zod itself say follows the request', async () => {
  const fieldsIn = async wish =>
    (
      await replyIn(wish, 'updateTemplate', {
        id: randomUUID(),
        language: 'de',
        was: { paper: 4 },
      })
    ).fields;
  expect(await fieldsIn('pl')).toEqual({
    language: expect.stringMatching(/^Język .*en, es, pl, vi, zh$/),
    'was.paper': expect.stringMatching(/^Nieprawidłowe/),
  });
  expect(await fieldsIn('*')).toEqual({
    language: 'Language must be one of these: en, es, pl, vi, zh',
    'was.paper': expect.stringMatching(/^Invalid input/),
  });
});

test('requests that queue for a connection each keep their own language', async () => {
  const refusalIn = async wish =>
    (await replyIn(wish, 'updateUser', { id: viewer.id, language: 'es' }))
      .detail;
  const alone = [];
  for (const language of LANGUAGES) alone.push(await refusalIn(language));
  expect(new Set(alone).size).toBe(LANGUAGES.length);

  const sixTimes = list => Array.from({ length: 6 }, () => list).flat();
  expect(await Promise.all(sixTimes(LANGUAGES).map(refusalIn))).toEqual(
    sixTimes(alone),
  );
});

test('a person’s language reaches their other devices, and goes with them to the next organisation', async () => {
  const { admin: founder } = await createOrganisation(server);
  const { nextCursor: cursor } = await founder.call('listChanges', {
    cursor: 'now',
  });
  const held = founder.call('listChanges', { cursor, wait: 20 });
  await founder.call('updateMe', { language: 'vi' });
  expect((await held).me.language).toBe('vi');

  const email = `${randomUUID()}@new.test`;
  const anyone = apiClient(server.url);
  await anyone('signUp', { email });
  const { code } = await server.mailbox.nextMailTo(email);
  const login = { code, password: 'long enough', displayName: 'Nina' };
  const session = await anyone('confirmSignUp', login);
  expect(session.user.language).toBeNull();
  const nina = apiClient(server.url, session.accessToken);
  await nina('updateMe', { language: 'es' });
  const own = await nina('enterOrganisation', { name: 'Her own' });
  expect((await nina('listUsers', {})).items[0].language).toBe('es');

  await nina('updateMe', { language: 'pl' });
  await nina('leaveOrganisation', { id: own.id });
  expect((await nina('getMe', {})).language).toBe('pl');
});

test('someone without e-mail is given a language by an admin, and changes it on a device that they have unlocked', async () => {
  const [worker] = await addWorkers(org, ['Wei'], { language: 'zh' });
  const device = await enrolDevice(server, org);
  const listed = async () =>
    (await device.call('checkIn', { photosHeld: 0 })).workers[0].language;
  expect(await listed()).toBe('zh');
  await admin.call('updateUser', { id: worker.id, language: null });
  expect(await listed()).toBeNull();

  const choose = () =>
    device.call('setWorkerLanguage', { personId: worker.id, language: 'vi' });
  expect((await refusalOf(choose())).code).toBe('worker_unknown');
  await device.unlock(worker);
  await choose();
  expect(await listed()).toBe('vi');
});

test('a new template is in its author’s language', async () => {
  const { admin: author, itemId } = await createOrganisation(server);
  const create = async (wish, language?) => {
    const columns = [itemId('Packages')];
    const fields = { ...templateFields(), columns, language };
    return (await replyIn(wish, 'createTemplate', fields, author)).language;
  };
  expect(await create('*')).toBe('en');
  expect(await create('es')).toBe('es');
  await author.call('updateMe', { language: 'pl' });
  expect(await create('es')).toBe('pl');
  expect(await create('es', 'zh')).toBe('zh');
});

test('an English template has the layout that it had before templates had languages', () => {
  expect(layoutOf({ header: 'Claim', paper: 'a4', language: 'en' })).toBe(
    '6f58d7f40faaab1a30aac21384222c6dee7245d6e0bc89c1942b45308be99fc7',
  );
});

test('a report is outdated by its template’s language, and not by its reader’s', async () => {
  const own = await createOrganisation(server);
  const { id: templateId } = await own.admin.call('createTemplate', {
    ...templateFields(),
    columns: [own.itemId('Packages')],
  });
  const { id: shipmentId } = await own.completeDraft();
  // The report then names a "Former user".
  await own.admin.call('removeUser', { id: own.operator.id });
  const order = { templateId, shipmentId };
  const { id } = await replyIn('pl', 'generateReport', order, own.admin);
  const isOutdatedIn = async wish =>
    (await replyIn(wish, 'getReport', { id }, own.admin)).outdated;

  expect(await isOutdatedIn('zh')).toBe(false);
  await own.admin.call('updateTemplate', { id: templateId, language: 'es' });
  expect(await isOutdatedIn('es')).toBe(true);
});

test('a mail is in its recipient’s language, or else in that of the request that caused it', async () => {
  const email = `${randomUUID()}@new.test`;
  await sendIn('vi', 'inviteUser', { email, role: 'viewer' });
  expect(await languageOfMailTo(email)).toBe('vi');

  await sendIn('es', 'requestReset', { email: operator.email });
  expect(await languageOfMailTo(operator.email)).toBe('es');
  await operator.call('updateMe', { language: 'zh' });
  await sendIn('es', 'requestReset', { email: operator.email });
  expect(await languageOfMailTo(operator.email)).toBe('zh-Hans');
});

test('a link’s mail is in its template’s language, or else in its sender’s', async () => {
  const template = { ...templateFields(), language: 'pl' };
  const { id } = await admin.call('createTemplate', template);
  const { id: shipmentId } = await org.draft();
  for (const [templateId, language] of [
    [id, 'pl'],
    [null, 'es'],
  ]) {
    const email = `${randomUUID()}@customer.test`;
    await sendIn('es', 'createLink', { shipmentId, email, templateId });
    expect(await languageOfMailTo(email)).toBe(language);
  }
});
