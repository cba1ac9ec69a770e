export const LANGUAGES = ['en', 'es', 'pl', 'vi', 'zh'] as const;
export type Language = (typeof LANGUAGES)[number];

/** The languages that have catalogues. English is the source's own. */
export type Translated = Exclude<Language, 'en'>;

/** Each in its own words, so that someone who is lost in another finds theirs. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  es: 'Español',
  pl: 'Polski',
  vi: 'Tiếng Việt',
  zh: '简体中文',
};

/** The first of a device's wishes, such as `pl-PL`, that Stowshot speaks. */
export function matchLanguage(
  tags: readonly string[],
  otherwise: Language = 'en',
): Language {
  const codes = tags.map(tag => tag.toLowerCase().split(/[-_]/)[0]);
  return codes.map(knownLanguage).find(Boolean) ?? otherwise;
}

/** Undefined for none, and for one that a later version has added. */
export function knownLanguage(
  code: string | null | undefined,
): Language | undefined {
  return LANGUAGES.find(known => known === code);
}

/** For `lang` and `Content-Language`. Chinese names its script, by which a browser picks the font. */
export function languageTag(language: Language): string {
  return language === 'zh' ? 'zh-Hans' : language;
}
