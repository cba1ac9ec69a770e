// The part of the theme that needs no React Native, so that the page of a link can use it too.

import { BRAND } from '@stowshot/data';

export const space = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
  xxxl: 48,
} as const;

export const radius = { sm: 4, md: 8, lg: 12, xl: 16, round: 999 } as const;

/** The same in both themes: the camera and the photo viewer are always dark. */
const photoColors = {
  photoBackdrop: '#000000',
  photoScrim: 'rgba(0, 0, 0, 0.62)',
  onPhoto: '#FFFFFF',
  /** The keyboard's ring, which must show on light screens and dark ones alike. */
  focus: '#1E8F9E',
  /** Behind a logo, which is drawn for white. */
  paper: '#FFFFFF',
  transparent: 'transparent',
};

export const lightColors = {
  ...photoColors,
  background: '#F2F2F6',
  card: '#FFFFFF',
  /** Behind an input or a photo that has not loaded. */
  field: '#F5F5F8',
  /** Behind a search box or a progress bar. */
  fill: '#E6E6EB',
  separator: '#DEDEE3',
  border: '#8E9198',
  text: '#111416',
  muted: '#62666D',
  mutedSoft: '#ECECF0',
  accent: BRAND.colour as string,
  accentSoft: '#DCECEE',
  onAccent: '#FFFFFF',
  waiting: '#8A5200',
  waitingSoft: '#FDF0D9',
  wrong: '#BE2420',
  wrongSoft: '#FCE9E7',
  done: '#1B7038',
  doneSoft: '#E1F3E6',
  /** Tinted, because a greyed card would vanish into the background. */
  hover: 'rgba(0, 130, 150, 0.07)',
  pressed: 'rgba(17, 20, 22, 0.1)',
  backdrop: 'rgba(0, 0, 0, 0.4)',
  shadow: 'rgba(0, 0, 0, 0.18)',
};

export const darkColors: typeof lightColors = {
  ...photoColors,
  background: '#000000',
  card: '#1C1C1E',
  field: '#28282B',
  fill: '#2C2C2F',
  separator: '#333336',
  border: '#74747B',
  text: '#FFFFFF',
  muted: '#A1A1A8',
  mutedSoft: '#2C2C2F',
  accent: '#5CC8D4',
  accentSoft: '#12343A',
  onAccent: '#00262B',
  waiting: '#FFB84D',
  waitingSoft: '#3A2A0E',
  wrong: '#FF7B72',
  wrongSoft: '#3F1B19',
  done: '#5DD27F',
  doneSoft: '#14331E',
  hover: 'rgba(255, 255, 255, 0.06)',
  pressed: 'rgba(255, 255, 255, 0.14)',
  backdrop: 'rgba(0, 0, 0, 0.66)',
  shadow: 'rgba(0, 0, 0, 0.6)',
};

/** A shadow cannot show on black, so whatever floats in the dark is lighter instead. */
export const raisedColors: typeof lightColors = {
  ...darkColors,
  background: '#1C1C1E',
  card: '#2C2C2F',
  field: '#353539',
  fill: '#38383C',
  separator: '#46464B',
  border: '#8A8A91',
  muted: '#B4B4BB',
  mutedSoft: '#3C3C40',
  accentSoft: '#17434B',
};
