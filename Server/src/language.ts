import { AsyncLocalStorage } from 'node:async_hooks';

import {
  type Language,
  LANGUAGES,
  loadLanguage,
  takeLanguageFrom,
} from '@stowshot/data';

import { catalogues } from './locales';

const spoken = new AsyncLocalStorage<Language>();
const present = (): Language => spoken.getStore() ?? 'en';

/** Each process that puts anything into words calls this as it starts. */
export async function loadLanguages(): Promise<void> {
  await Promise.all(LANGUAGES.map(each => loadLanguage(each, catalogues)));
  takeLanguageFrom(present);
}

/** Whatever the work puts into words, now or after waiting, is in that language. */
export function inLanguage<Result>(
  language: Language,
  work: () => Result,
): Result {
  // Node tracks every promise from the first `run` on, which a server that speaks only English is spared.
  return language === present() ? work() : spoken.run(language, work);
}
