import { type I18n, setupI18n } from '@lingui/core';
import { compileMessage } from '@lingui/message-utils/compileMessage';
import { mapValues, memoize } from 'es-toolkit';

import type { Language } from './languages';

/** A message that is put into words when it is shown, so that a table or a schema need not know the language. */
export type Words = () => string;

/** Translations by their English. */
export type Catalogue = Record<string, string>;

type Values = Record<string, string | number>;

/** For English that needs two translations: `{ id: 'Close [a shipment]', message: 'Close' }`. */
interface Homonym {
  id: string;
  message: string;
}

const compile = memoize((message: string) => compileMessage(message));

function speakerOf(locale: Language, catalogue: Catalogue): I18n {
  const messages = { [locale]: catalogue };
  return setupI18n({ locale, messages }).setMessagesCompiler(compile);
}

const english = speakerOf('en', {});
const speakers = new Map<Language, I18n>([['en', english]]);
let wanted = (): Language => 'en';
let borrowed: I18n | undefined;

const speaker = (): I18n => borrowed ?? speakers.get(wanted()) ?? english;

export function learnLanguage(language: Language, catalogue: Catalogue): void {
  speakers.set(language, speakerOf(language, catalogue));
}

/** An entry point says where the language comes from: the app has one at a time, the server one for each request. */
export function takeLanguageFrom(source: () => Language): void {
  wanted = source;
}

function saidBy<Said>(other: I18n, say: () => Said): Said {
  const before = borrowed;
  borrowed = other;
  try {
    return say();
  } finally {
    borrowed = before;
  }
}

/** For what is stored or hashed, and so must not depend on who asks. `say` must not wait for anything. */
export function inEnglish<Said>(say: () => Said): Said {
  return saidBy(english, say);
}

/** For recognising Stowshot's own words. The server knows every language, and a device those that it has loaded. */
export function inEveryLanguage(words: Words): string[] {
  return [...speakers.values()].map(each => saidBy(each, words));
}

// Lingui decodes \x41 and the like in the finished sentence, which would alter a name that somebody typed.
const asTyped = (value: string | number): string | number =>
  typeof value === 'string' ? value.replaceAll('\\', '\\x5c') : value;

/** Lingui, in the present language. Its extractor finds messages by the name `i18n.t`. */
export const i18n = {
  /** English stands in for a language that has not been loaded. */
  get language(): Language {
    return speaker().locale as Language;
  },

  /** Translates an ICU message: `i18n.t('{count, plural, one {# photo} other {# photos}}', { count })`. */
  t(english: string | Homonym, values: Values = {}): string {
    const { id, message } =
      typeof english === 'string' ? { id: english, message: english } : english;
    return speaker().t(id, mapValues(values, asTyped), { message });
  },

  /** 2,000 in English, 2.000 in Vietnamese. */
  number(value: number, format?: Intl.NumberFormatOptions): string {
    return speaker().number(value, format);
  },
};
