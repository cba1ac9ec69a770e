import { AsyncLocalStorage } from 'node:async_hooks';

import * as z from 'zod';

import {
  knownLanguage,
  type Language,
  LANGUAGES,
  loadLanguage,
  takeLanguageFrom,
} from '@stowshot/data';

import { catalogues } from './locales';

const spoken = new AsyncLocalStorage<Language>();
const present = (): Language => spoken.getStore() ?? 'en';

/** What zod says where a schema has no message of its own. */
const ZOD_MESSAGES: Record<Language, z.core.$ZodErrorMap> = {
  en: z.locales.en().localeError,
  es: z.locales.es().localeError,
  pl: z.locales.pl().localeError,
  vi: z.locales.vi().localeError,
  zh: z.locales.zhCN().localeError,
};

/** Each process that puts anything into words calls this as it starts. */
export async function loadLanguages(): Promise<void> {
  await Promise.all(LANGUAGES.map(each => loadLanguage(each, catalogues)));
  takeLanguageFrom(present);
  z.config({ localeError: issue => ZOD_MESSAGES[present()](issue) });
}

/** Whatever the work puts into words, now or after waiting, is in that language. */
export function inLanguage<Result>(
  language: Language,
  work: () => Result,
): Result {
  // Node tracks every promise from the first `run` on, which a server that speaks only English is spared.
  return language === present() ? work() : spoken.run(language, work);
}

/** In the language of a person or a template. If they have none, it stays as it is. */
export function inLanguageOf<Result>(
  owner: { language: string | null } | null | undefined,
  work: () => Result,
): Result {
  return inLanguage(knownLanguage(owner?.language) ?? present(), work);
}

/** For a function that a queue or an event calls later, when the language is somebody else's. */
export function keepLanguage<Args extends unknown[], Result>(
  work: (...args: Args) => Result,
): (...args: Args) => Result {
  const language = present();
  return (...args) => inLanguage(language, () => work(...args));
}

/** For items that are put into words as a stream asks for them, which happens in the language of its connection. */
export function keepLanguageOfItems<Item>(
  items: Iterable<Item> | AsyncIterable<Item>,
): AsyncIterable<Item> {
  const source = (async function* () {
    yield* items;
  })();
  const iterator = {
    next: keepLanguage(() => source.next()),
    return: () => source.return(),
  };
  return { [Symbol.asyncIterator]: () => iterator };
}
