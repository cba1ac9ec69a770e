import { Platform, StyleSheet } from 'react-native';
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  type MD3Theme,
  useTheme as usePaperTheme,
} from 'react-native-paper';

import { darkColors, lightColors, raisedColors } from './tokens';

export { radius, space } from './tokens';

export const size = {
  hairline: StyleSheet.hairlineWidth,
  border: 1,
  ring: 2,
  track: 4,
  iconSmall: 16,
  iconMedium: 20,
  icon: 24,
  iconLarge: 32,
  marker: 28,
  chip: 34,
  /** Only on a desk, where a pointer does the pressing. */
  tableRow: 38,
  /** The least that a thumb can hit. */
  touch: 44,
  row: 50,
  /** The least that a gloved thumb can hit. */
  primary: 56,
  emblem: 72,
  shutter: 84,
  thumbnail: 104,
  rail: 96,
  dialog: 400,
  listPane: 400,
  sheet: 480,
  /** What the narrowest desk leaves beside its list. */
  detailPane: 604,
  /** The widest column that still reads well. */
  readable: 680,
  wide: 1120,
} as const;

export const breakpoints = { tablet: 700, desk: 1100 } as const;

export const opacity = { disabled: 0.45 } as const;

/** In milliseconds. */
export const duration = { slide: 200, notice: 4000, longNotice: 8000 } as const;

interface Font {
  fontFamily: string;
  fontWeight?: '400' | '500' | '600';
}

const BROWSER_SANS = '"IBM Plex Sans", system-ui, sans-serif';

/** Styles to spread. A phone names each weight as a family of its own, so never set `fontWeight`. */
export const fonts = Platform.select<
  Record<'regular' | 'strong' | 'mono', Font>
>({
  web: {
    regular: { fontFamily: BROWSER_SANS, fontWeight: '400' },
    strong: { fontFamily: BROWSER_SANS, fontWeight: '600' },
    mono: { fontFamily: '"IBM Plex Mono", monospace', fontWeight: '500' },
  },
  default: {
    regular: { fontFamily: 'IBMPlexSans-Regular', fontWeight: undefined },
    strong: { fontFamily: 'IBMPlexSans-SemiBold' },
    mono: { fontFamily: 'IBMPlexMono-Medium' },
  },
});

export const typography = {
  display: { ...fonts.strong, fontSize: 44, lineHeight: 50, letterSpacing: -1 },
  largeTitle: {
    ...fonts.strong,
    fontSize: 30,
    lineHeight: 38,
    letterSpacing: -0.5,
  },
  title: {
    ...fonts.strong,
    fontSize: 22,
    lineHeight: 28,
    letterSpacing: -0.2,
  },
  heading: { ...fonts.strong, fontSize: 17, lineHeight: 22 },
  body: { ...fonts.regular, fontSize: 17, lineHeight: 22 },
  callout: { ...fonts.regular, fontSize: 15, lineHeight: 20 },
  caption: { ...fonts.regular, fontSize: 13, lineHeight: 18 },
  groupLabel: {
    ...fonts.regular,
    fontSize: 13,
    lineHeight: 18,
    letterSpacing: 0.4,
    textTransform: 'uppercase',
  },
  tiny: { ...fonts.strong, fontSize: 12, lineHeight: 16 },
  /** Only as the second line of a table's cell. */
  note: { ...fonts.regular, fontSize: 11, lineHeight: 13 },
  /** Only inside a picture of a page. */
  miniature: { ...fonts.regular, fontSize: 10, lineHeight: 14 },
} as const;

export type ColorName = keyof typeof lightColors;

/** What a colour means. Each has a `Soft` twin to stand behind it. */
export type Tone = 'muted' | 'accent' | 'waiting' | 'wrong' | 'done';

export type Theme = MD3Theme & { name: string; colors: typeof lightColors };

function buildTheme(
  name: string,
  base: MD3Theme,
  colors: typeof lightColors,
): Theme {
  return {
    ...base,
    name,
    fonts: configureFonts({
      config: {
        ...fonts.regular,
        letterSpacing: 0,
      },
    }),
    colors: {
      ...base.colors,
      ...colors,
      primary: colors.accent,
      onPrimary: colors.onAccent,
      primaryContainer: colors.accentSoft,
      onPrimaryContainer: colors.accent,
      secondaryContainer: colors.accentSoft,
      onSecondaryContainer: colors.accent,
      surface: colors.card,
      surfaceVariant: colors.fill,
      surfaceDisabled: colors.fill,
      onBackground: colors.text,
      onSurface: colors.text,
      onSurfaceVariant: colors.muted,
      onSurfaceDisabled: colors.border,
      outline: colors.border,
      outlineVariant: colors.separator,
      error: colors.wrong,
    },
  };
}

export const lightTheme = buildTheme('light', MD3LightTheme, lightColors);
export const darkTheme = buildTheme('dark', MD3DarkTheme, darkColors);
export const raisedTheme = buildTheme('raised', MD3DarkTheme, raisedColors);

export function useTheme(): Theme {
  return usePaperTheme<Theme>();
}

/** Makes a hook that gives these styles in the present theme. They are built once for each theme. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles,
): () => Styles {
  const built: Record<string, Styles> = {};
  const stylesFor = (theme: Theme): Styles =>
    (built[theme.name] ??= StyleSheet.create(build(theme)));
  return function useStyles() {
    return stylesFor(useTheme());
  };
}
