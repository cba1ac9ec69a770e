import { I18nManager, Platform, Settings } from 'react-native';

import { i18n, LANGUAGES } from '@stowshot/data';

import { findRole, press, startApp } from './support';

test('the app starts in the phone’s language, has its plurals, and keeps another that is chosen', async () => {
  const system =
    Platform.OS === 'ios'
      ? jest.spyOn(Settings, 'get').mockReturnValue(['de-DE', 'pl-PL'])
      : jest
          .spyOn(I18nManager, 'getConstants')
          .mockReturnValue({ localeIdentifier: 'pl_PL' });
  await startApp();
  await findRole('button', 'Język: Polski');
  const formOf = count =>
    i18n.t('{count, plural, one {one} few {few} many {many} other {other}}', {
      count,
    });
  expect([1, 22, 12, 1.5].map(formOf)).toEqual(['one', 'few', 'many', 'other']);
  expect(Intl.PluralRules.supportedLocalesOf(LANGUAGES)).toEqual(LANGUAGES);

  await press('Język: Polski');
  await press('Español', 'radio');
  await findRole('button', 'Idioma: Español');
  await startApp();
  await findRole('button', 'Idioma: Español');
  system.mockRestore();
});
