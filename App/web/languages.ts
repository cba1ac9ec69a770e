import { type Language, languageTag } from '@stowshot/data';

import type { Languages } from '@app/device';

import { LANGUAGE_CACHE, LANGUAGE_LIST } from './languageFiles.mjs';

/** The page of `npm run dev` lists none. */
function filesOf(language: Language): string[] {
  const list = document.getElementById(LANGUAGE_LIST)?.textContent ?? '{}';
  return (JSON.parse(list) as Record<string, string[]>)[language] ?? [];
}

/** The page does this itself, since the service worker does not yet see the requests of a first visit. */
async function keep(url: string, response: Response): Promise<void> {
  const cache = await caches.open(LANGUAGE_CACHE);
  if (!(await cache.match(url))) await cache.put(url, response);
}

async function download(url: string): Promise<void> {
  const response = await fetch(url);
  // A Wi-Fi login page answers everything.
  const isPage = response.headers.get('Content-Type')?.includes('html');
  if (!response.ok || isPage) throw new Error(`Could not fetch ${url}`);
  await response.clone().blob();
  // A full device still speaks the language while it is online.
  await keep(url, response).catch(console.warn);
}

export const languages: Languages = {
  preferred: () => navigator.languages,
  watch(onChange) {
    addEventListener('languagechange', onChange);
    return () => removeEventListener('languagechange', onChange);
  },
  async download(language) {
    await Promise.all(filesOf(language).map(download));
  },
  declare(language) {
    document.documentElement.lang = languageTag(language);
  },
};
