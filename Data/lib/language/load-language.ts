import { type Catalogue, learnLanguage } from './i18n';
import type { Language, Translated } from './languages';

/** How a part of Stowshot fetches each of its catalogues. */
export type Catalogues = Record<
  Translated,
  () => Promise<{ default: Catalogue }>
>;

const SHARED: Catalogues = {
  es: () => import('../locales/es.json'),
  pl: () => import('../locales/pl.json'),
  vi: () => import('../locales/vi.json'),
  zh: () => import('../locales/zh.json'),
};

/** dayjs learns the names of months and days when their module is imported. */
const CALENDARS: Record<Translated, () => Promise<unknown>> = {
  es: () => import('dayjs/locale/es.js'),
  pl: () => import('dayjs/locale/pl.js'),
  vi: () => import('dayjs/locale/vi.js'),
  zh: () => import('dayjs/locale/zh.js'),
};

/** Fetches one language: the words of the rules, and those of the caller's own part. */
export async function loadLanguage(
  language: Language,
  own: Catalogues,
): Promise<void> {
  if (language === 'en') return;
  const [shared, added] = await Promise.all([
    SHARED[language](),
    own[language](),
    CALENDARS[language](),
  ]);
  learnLanguage(language, { ...shared.default, ...added.default });
}
