import { afterEach, expect, test } from 'vitest';

import { learnLanguage, ProblemError, takeLanguageFrom } from '@stowshot/data';

import { toProblemError } from '@app/data/http/toProblemError';
import { refusalInWords } from '@app/data/outbox/operationOf';
import { pullChanges } from '@app/data/sync/pullChanges';
import { problemInWords } from '@app/utils/keptProblem';

import { atTheDock } from './dock';

let phone, office, seal;
atTheDock(dock => ({ phone, office, seal } = dock));

const OLD_PHOTO_GONE =
  'The old photo had been deleted or retaken meanwhile, so yours was added without its tags.';
learnLanguage('pl', {
  [OLD_PHOTO_GONE]: 'Starego zdjęcia już nie było.',
  'The server is not answering (error {status}). Try again shortly.':
    'Serwer nie odpowiada (błąd {status}).',
  'The server is busy or being repaired. Try again shortly.':
    'Serwer jest zajęty.',
});
const speak = language => takeLanguageFrom(() => language);
afterEach(() => speak('en'));

test('a notice that came in one language is read in another after a restart', async () => {
  await phone.retake(seal, 'sharper');
  await office.call('deletePhoto', { id: seal });
  speak('pl');
  await phone.reconnect();
  expect(phone.refusals()).toEqual(['Starego zdjęcia już nie było.']);

  speak('en');
  await phone.restart();
  expect(phone.refusals()).toEqual([OLD_PHOTO_GONE]);
});

test.each([
  [
    'The server is not answering (error 502). Try again shortly.',
    () => toProblemError({ isAxiosError: true, response: { status: 502 } }),
  ],
  [
    'The server is busy or being repaired. Try again shortly.',
    () => new ProblemError('unavailable'),
  ],
])('the sync log keeps no words for "%s"', async (english, fault) => {
  await phone.reconnect();
  speak('pl');
  phone.standIn.queue.faultFor = () => {
    throw fault();
  };
  await phone.dispatch(pullChanges());
  const [{ event }] = phone.store.getState().syncLog.lines;
  expect(problemInWords(event.problem)).toMatch(/^Serwer/);
  expect(JSON.stringify(event)).not.toMatch(/Serwer|The server/);

  speak('en');
  expect(problemInWords(event.problem)).toBe(english);
});

test('what an earlier version kept in English is still read, and translated where its code says the same', () => {
  speak('pl');
  const refusal = {
    status: 409,
    code: 'changed_meanwhile',
    title: 'Someone else has changed this meanwhile',
    detail: OLD_PHOTO_GONE,
  };
  expect(refusalInWords({ kind: 'retakeNotice', refusal })).toBe(
    OLD_PHOTO_GONE,
  );
  expect(
    problemInWords({
      code: 'unavailable',
      detail: 'The server is busy or being repaired. Try again shortly.',
    }),
  ).toBe('Serwer jest zajęty.');
});
