// A device fetches only the languages that it uses, and the font subsets that its text needs. Neither is precached.
import type { Plugin, Rollup } from 'vite';

import { LANGUAGES } from '../../Data/lib/language/languages.ts';
import { LANGUAGE_CACHE, LANGUAGE_LIST } from '../web/languageFiles.mts';

const TRANSLATED = LANGUAGES.filter(language => language !== 'en');
const CODES = TRANSLATED.join('|');
/** A catalogue, or dayjs's names of months and days. */
const WORDS = new RegExp(`/locales?/(${CODES})\\.js(on)?$`);
const FURTHER_FONT =
  /ibm-plex-\w+-(latin-ext|vietnamese|cyrillic|greek).*\.woff2$/;

/** The subsets of IBM Plex Sans that a language needs beside Latin. Chinese uses the system's font. */
const FONTS: Record<string, RegExp | undefined> = {
  pl: /ibm-plex-sans-latin-ext/,
  vi: /ibm-plex-sans-(latin-ext|vietnamese)/,
};

/** The service worker imports this script. */
export const KEEPER = 'keep-languages.js';

/** The addresses that it serves from `LANGUAGE_CACHE`. A chunk is named after its module. */
export const ON_DEMAND = new RegExp(
  `/assets/((${CODES})-[\\w-]+\\.js$|${FURTHER_FONT.source})`,
);

interface LanguageFiles {
  /** What the app needs to speak each. */
  byLanguage: Record<string, string[]>;
  /** Those, the words of a link's page, and every further font subset. */
  all: string[];
}

function findFiles(bundle: Rollup.OutputBundle): LanguageFiles {
  const outputs = Object.values(bundle);
  const fonts = outputs
    .map(({ fileName }) => `/${fileName}`)
    .filter(url => FURTHER_FONT.test(url));
  const words = outputs.flatMap(output => {
    const source = output.type === 'chunk' ? output.facadeModuleId : null;
    const language = WORDS.exec(source ?? '')?.[1];
    const isApps = !source?.includes('/sharedPage/');
    return language ? { url: `/${output.fileName}`, language, isApps } : [];
  });
  const filesOf = (language: string): string[] => [
    ...words
      .filter(file => file.language === language && file.isApps)
      .map(({ url }) => url),
    ...fonts.filter(url => FONTS[language]?.test(url)),
  ];
  return {
    byLanguage: Object.fromEntries(
      TRANSLATED.map(language => [language, filesOf(language)]),
    ),
    all: [...words.map(({ url }) => url), ...fonts],
  };
}

/**
 * Runs in the service worker, into which it is copied as text. A new version is installed only together with the
 * languages that the device has used, since its first start may be offline.
 */
function keepLanguages(cacheName: string, files: LanguageFiles): void {
  const pathOf = ({ url }: Request): string => new URL(url).pathname;

  async function fetchUsed(): Promise<void> {
    const cache = await caches.open(cacheName);
    const kept = (await cache.keys()).map(pathOf);
    const used = Object.entries(files.byLanguage).flatMap(([language, urls]) =>
      kept.some(url => url.startsWith(`/assets/${language}-`)) ? urls : [],
    );
    await cache.addAll([...new Set(used)].filter(url => !kept.includes(url)));
  }

  async function dropEarlier(): Promise<void> {
    const cache = await caches.open(cacheName);
    for (const request of await cache.keys())
      if (!files.all.includes(pathOf(request))) await cache.delete(request);
  }

  addEventListener('install', event => event.waitUntil(fetchUsed()));
  addEventListener('activate', event => event.waitUntil(dropEarlier()));
}

/** Tells the page and the service worker which files each language has. */
export function languages(): Plugin & { isOnDemand: (url: string) => boolean } {
  let onDemand: string[] = [];
  return {
    name: 'stowshot:languages',
    isOnDemand: url => onDemand.includes(`/${url}`),
    generateBundle(_options, bundle) {
      const files = findFiles(bundle);
      onDemand = [...files.all, `/${KEEPER}`];
      const given = JSON.stringify([LANGUAGE_CACHE, files]);
      this.emitFile({
        type: 'asset',
        fileName: KEEPER,
        source: `(${keepLanguages.toString()})(...${given});\n`,
      });
    },
    transformIndexHtml: (_html, { path, bundle }) =>
      bundle && path === '/index.html'
        ? [
            {
              tag: 'script',
              attrs: { type: 'application/json', id: LANGUAGE_LIST },
              children: JSON.stringify(findFiles(bundle).byLanguage),
              injectTo: 'head',
            },
          ]
        : [],
  };
}
