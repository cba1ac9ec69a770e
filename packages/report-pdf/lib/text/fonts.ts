import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

import { create, type Font, type GlyphRun } from 'fontkit';

import { i18n } from '@stowshot/data';

export type Face = 'regular' | 'strong' | 'number';

/** Family names as they appear in the fonts' file names, and the package of each. */
const PACKAGES = {
  IBMPlexSans: '@expo-google-fonts/ibm-plex-sans',
  IBMPlexMono: '@expo-google-fonts/ibm-plex-mono',
  NotoSans: '@expo-google-fonts/noto-sans',
  NotoSansThai: '@expo-google-fonts/noto-sans-thai',
  NotoSansArabic: '@expo-google-fonts/noto-sans-arabic',
  NotoSansHebrew: '@expo-google-fonts/noto-sans-hebrew',
  NotoSansBengali: '@expo-google-fonts/noto-sans-bengali',
  NotoSansTamil: '@expo-google-fonts/noto-sans-tamil',
  NotoEmoji: '@expo-google-fonts/noto-emoji',
  NotoSansSC: '@expo-google-fonts/noto-sans-sc',
  NotoSansJP: '@expo-google-fonts/noto-sans-jp',
  NotoSansKR: '@expo-google-fonts/noto-sans-kr',
};
type Family = keyof typeof PACKAGES;

export interface FontFile {
  family: Family;
  glyphs: Font;
  /** The font in which the PDF holds the text. */
  embedded: Font;
}

const { resolve } = createRequire(import.meta.url);
const opened = new Map<string, FontFile>();

/**
 * Bengali and Tamil show some vowels before the consonant that they are typed after, and fontkit moves them there
 * even with every feature off. Searchable text must stay as it was typed, so it is laid out as if it were Latin.
 */
function inTypedOrder(bytes: Buffer): Font {
  const font = create(bytes) as Font;
  const layout = (text: string, features?: string[]): GlyphRun => {
    const run = font.layout(text, features, 'latn');
    // Latin gives a mark no width, and a Tamil vowel sign would then cover the space after it.
    for (const [index, position] of run.positions.entries())
      position.xAdvance = run.glyphs[index]?.advanceWidth ?? 0;
    return run;
  };
  return Object.create(font, { layout: { value: layout } }) as Font;
}

/** Reads a font on first use: the three East Asian ones are 6 to 10 MB each, and most reports need none. */
function openFont(family: Family, face: Face): FontFile {
  const usualWeight = family === 'IBMPlexMono' ? '500Medium' : '400Regular';
  const weight = face === 'strong' ? '600SemiBold' : usualWeight;
  const file = `${PACKAGES[family]}/${weight}/${family}_${weight}.ttf`;
  let font = opened.get(file);
  if (!font) {
    const bytes = readFileSync(resolve(file));
    const glyphs = create(bytes) as Font;
    const embedded = /Bengali|Tamil/.test(family)
      ? inTypedOrder(bytes)
      : glyphs;
    font = { family, glyphs, embedded };
    opened.set(file, font);
  }
  return font;
}

export function mainFont(face: Face): FontFile {
  return openFont(face === 'number' ? 'IBMPlexMono' : 'IBMPlexSans', face);
}

/**
 * Chinese, Japanese and Korean draw the same Han characters differently. In a Chinese document they are Chinese.
 * In any other, kana or hangul nearby tell which is meant.
 */
function eastAsianFamilies(text: string): Family[] {
  if (i18n.language !== 'zh') {
    if (/[\p{sc=Hiragana}\p{sc=Katakana}]/u.test(text))
      return ['NotoSansJP', 'NotoSansSC', 'NotoSansKR'];
    if (/\p{sc=Hangul}/u.test(text))
      return ['NotoSansKR', 'NotoSansSC', 'NotoSansJP'];
  }
  return ['NotoSansSC', 'NotoSansJP', 'NotoSansKR'];
}

/** The house font has these too, but in Chinese they are as wide as a character. */
const WIDE_IN_CHINESE = /[“”—…]/;

/** Gives each grapheme of this text the first font that has all of its characters, if any has. */
export function fontChooser(
  text: string,
  face: Face,
): (grapheme: string) => FontFile | undefined {
  const families: Family[] = [
    mainFont(face).family,
    'NotoSans',
    'NotoSansThai',
    'NotoSansArabic',
    'NotoSansHebrew',
    'NotoSansBengali',
    'NotoSansTamil',
    'NotoEmoji',
    ...eastAsianFamilies(text),
  ];
  const isChinese = i18n.language === 'zh' && /\p{sc=Han}/u.test(text);
  return grapheme => {
    if (isChinese && WIDE_IN_CHINESE.test(grapheme))
      return openFont('NotoSansSC', face);
    const codePoints = Array.from(grapheme, part => part.codePointAt(0) ?? 0);
    const family = families.find(candidate => {
      const { glyphs } = openFont(candidate, face);
      return codePoints.every(point => glyphs.hasGlyphForCodePoint(point));
    });
    return family && openFont(family, face);
  };
}
