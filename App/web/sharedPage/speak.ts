import {
  i18n,
  type Language,
  languageTag,
  loadLanguage,
  takeLanguageFrom,
} from '@stowshot/data';

import { catalogues } from './locales';

/** Fetches one language and puts the page into it. If that fails, the page stays in the one that it has. */
export async function speak(language: Language): Promise<void> {
  await loadLanguage(language, catalogues).then(
    () => takeLanguageFrom(() => language),
    console.warn,
  );
  const page = document.documentElement;
  page.lang = languageTag(i18n.language);
  document.title = i18n.t('Shipment photos');
  // gallery.css shows it in place of a photo.
  page.style.setProperty(
    '--not-loaded',
    JSON.stringify(
      i18n.t({ id: 'Not loaded [a photo]', message: 'Not loaded' }),
    ),
  );
}
