import { readFileSync } from 'node:fs';

import { type BrowserContext, expect, type Page } from '@playwright/test';

import { inCheckout } from '../../../dev/environment/checkout';

const PARTS = ['Data/lib', 'Server/src', 'App/app', 'App/web/sharedPage'];

function catalogueOf(language: string): Record<string, string> {
  const files = PARTS.map(part => inCheckout(part, `locales/${language}.json`));
  return Object.assign(
    {},
    ...files.map(file => JSON.parse(readFileSync(file, 'utf8'))),
  );
}

/** Gives what a language says for a message's id. It knows no plurals. */
export function translatorInto(language: string) {
  const catalogue = catalogueOf(language);
  return (id: string, values: Record<string, string> = {}) => {
    if (!catalogue[id]) throw new Error(`No message has the id “${id}”`);
    return catalogue[id].replace(/{(\w+)}/g, (_, name) => values[name]);
  };
}

const wordsIn = (text: string): string[] =>
  text.toLowerCase().match(/\p{Script=Latin}{2,}/gu) ?? [];

const CALENDAR = `january february march april may june july august september october november december
  jan feb mar apr jun jul aug sep oct nov dec monday tuesday wednesday thursday friday saturday sunday
  mon tue wed thu fri sat sun am pm ago`;
const ENGLISH = new Set(
  wordsIn([CALENDAR, ...Object.keys(catalogueOf('pl'))].join(' ')),
);

const EVERYWHERE =
  'stowshot ai ar qr pdf zip csv sha kg lb mm kb mb id utc pin letter';
/** Listed here, since taking them from the catalogue would excuse a message that was left in English. */
const ALSO_NATIVE = {
  pl: `${EVERYWHERE} to do go by on we mar mail link logo status data booking operator administrator minimum min limit system offline`,
};

/** Addresses, hashes, and the shell command that checks a report's fingerprint. */
const NOT_LANGUAGE = /https?:\S+|\S+@\S+|[\da-f]{16,}|head -n .*sha256sum/g;

/** The texts that hold a word of the source's messages or of the English calendar. */
export function englishAmong(texts: string[], language: string) {
  const native = new Set(wordsIn(ALSO_NATIVE[language] ?? EVERYWHERE));
  return texts.filter(text =>
    wordsIn(text.replace(NOT_LANGUAGE, '')).some(
      word => ENGLISH.has(word) && !native.has(word),
    ),
  );
}

/** From now on, each page notes all that it shows or tells a screen reader, even for a moment. */
export function recordTexts(context: BrowserContext) {
  return context.addInitScript(() => {
    const SPOKEN = [
      'aria-label',
      'aria-valuetext',
      'title',
      'placeholder',
      'alt',
    ];
    // A report's preview breaks its lines into pieces, so a test reads the PDF itself.
    const UNREAD = 'script, style, noscript, [hidden], [role=document]';
    const texts = (window.texts = new Set());
    function note(node) {
      if (node.nodeType === Node.TEXT_NODE) {
        if (!node.parentElement?.closest(UNREAD)) texts.add(node.data);
        return;
      }
      for (const name of SPOKEN) texts.add(node.getAttribute?.(name) ?? '');
      node.childNodes.forEach(note);
    }
    new MutationObserver(changes => {
      for (const { type, target, addedNodes } of changes)
        (type === 'childList' ? addedNodes : [target]).forEach(note);
    }).observe(document, {
      subtree: true,
      childList: true,
      characterData: true,
      attributeFilter: SPOKEN,
    });
  });
}

/** What a page has noted since this was last asked. */
export function takeTexts(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const texts = [...window.texts];
    window.texts.clear();
    return texts;
  });
}

/** As changing the browser's own settings would. */
export async function setBrowserLanguage(page: Page, tag: string) {
  await page.evaluate(
    value => {
      Object.defineProperty(navigator, 'languages', {
        value,
        configurable: true,
      });
      dispatchEvent(new Event('languagechange'));
    },
    [tag],
  );
  await expect(page.locator('html')).toHaveAttribute('lang', tag);
}
