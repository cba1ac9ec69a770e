import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

import { create, type Font } from 'fontkit';

import { element, type Point } from './svg';

const FACES = {
  // Its Q has a full tail. With a short one, the reader takes Q for O.
  marking: 'archivo-narrow/500Medium/ArchivoNarrow_500Medium.ttf',
  narrow: 'barlow-semi-condensed/500Medium/BarlowSemiCondensed_500Medium.ttf',
  narrowBold: 'barlow-semi-condensed/700Bold/BarlowSemiCondensed_700Bold.ttf',
  plain: 'arimo/400Regular/Arimo_400Regular.ttf',
  bold: 'arimo/700Bold/Arimo_700Bold.ttf',
  italic: 'arimo/700Bold_Italic/Arimo_700Bold_Italic.ttf',
  serif: 'tinos/400Regular/Tinos_400Regular.ttf',
  typewriter: 'cousine/400Regular/Cousine_400Regular.ttf',
  marker: 'patrick-hand/400Regular/PatrickHand_400Regular.ttf',
};
export type Face = keyof typeof FACES;

export interface Lettering {
  size: number;
  face?: Face;
  colour?: string;
  /** Added after each character, as a fraction of the size. */
  spacing?: number;
  align?: 'left' | 'centre' | 'right';
}

const fonts = new Map<Face, Font>();

function fontOf(face: Face): Font {
  const file = `@expo-google-fonts/${FACES[face]}`;
  const font =
    fonts.get(face) ??
    (create(
      readFileSync(createRequire(import.meta.url).resolve(file)),
    ) as Font);
  fonts.set(face, font);
  return font;
}

function trace(
  words: string,
  { size, face = 'plain', spacing = 0 }: Lettering,
): { path: string; width: number } {
  const font = fontOf(face);
  const scale = size / font.unitsPerEm;
  let path = '';
  let x = 0;
  for (const glyph of font.glyphsForString(words)) {
    path += glyph.path.transform(scale, 0, 0, -scale, x, 0).toSVG();
    x += glyph.advanceWidth * scale + spacing * size;
  }
  return { path, width: x - spacing * size };
}

export function textWidth(words: string, lettering: Lettering): number {
  return trace(words, lettering).width;
}

/** One line on a baseline, as outlines, so that drawing it needs no installed font. */
export function text(
  words: string,
  [x, y]: Point,
  lettering: Lettering,
): string {
  const { path, width } = trace(words, lettering);
  const shift = { left: 0, centre: width / 2, right: width }[
    lettering.align ?? 'left'
  ];
  return element('path', {
    d: path,
    fill: lettering.colour ?? '#16181b',
    transform: `translate(${x - shift} ${y})`,
  });
}

/** The same lettering, made smaller if the words would be wider than this. */
export function fitted(
  words: string,
  width: number,
  lettering: Lettering,
): Lettering {
  const scale = Math.min(1, width / textWidth(words, lettering));
  return { ...lettering, size: lettering.size * scale };
}
