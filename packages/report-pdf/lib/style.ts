import { BRAND, type PaperSize } from '@stowshot/data';

import type { TextStyle } from './text/typesetter';

/** In points, as every length here is. */
export const PAPERS: Record<PaperSize, [width: number, height: number]> = {
  a4: [595.28, 841.89],
  letter: [612, 792],
};
export const MARGIN = 40;
export const FOOTER_HEIGHT = 56;

/** Between photos, across and down. */
export const GUTTER = 10;
/** The thickness of a cell's border. */
export const RULE = 0.5;

export const COLOUR = {
  accent: BRAND.colour,
  text: '#111416',
  secondary: '#62666D',
  rule: '#D3D6DB',
  wash: '#F2F2F6',
  accentWash: '#E4F0F1',
  warning: '#8A5200',
  warningWash: '#FFF3DF',
  wrong: '#BE2420',
  wrongWash: '#FCE9E7',
  done: '#1B7038',
  doneWash: '#E6F4EA',
  paper: '#FFFFFF',
};

export const TEXT = {
  title: { face: 'strong', size: 20, colour: COLOUR.text },
  longTitle: { face: 'strong', size: 13, colour: COLOUR.text },
  organisation: { face: 'strong', size: 11, colour: COLOUR.accent },
  fact: { face: 'strong', size: 12, colour: COLOUR.text },
  factNumber: { face: 'number', size: 12, colour: COLOUR.text },
  heading: { face: 'strong', size: 10.5, colour: COLOUR.text },
  body: { face: 'regular', size: 9, colour: COLOUR.text },
  bodyStrong: { face: 'strong', size: 9, colour: COLOUR.text },
  number: { face: 'number', size: 9, colour: COLOUR.text },
  pointer: { face: 'regular', size: 8, colour: COLOUR.accent },
  small: { face: 'regular', size: 8, colour: COLOUR.secondary },
  smallStrong: { face: 'strong', size: 8, colour: COLOUR.text },
  label: { face: 'regular', size: 7, colour: COLOUR.secondary },
  section: { face: 'strong', size: 7, colour: COLOUR.accent },
  warning: { face: 'strong', size: 7, colour: COLOUR.warning },
  wrong: { face: 'strong', size: 7, colour: COLOUR.wrong },
} satisfies Record<string, TextStyle>;
