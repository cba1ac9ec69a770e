import './fonts';

import { base64 as iconFont } from 'virtual:icon-font';

import { darkTheme, lightTheme, size, type Theme } from '@app/theme';

// :where has no specificity, so that a component's own style wins.
const themed = ({ colors }: Theme): string => `
  html { background: ${colors.background}; caret-color: ${colors.accent}; scrollbar-color: ${colors.border} transparent; }
  :where(:focus-visible) { outline: ${size.ring}px solid ${colors.focus}; outline-offset: ${size.ring}px; }`;

const PAGE_CSS = `
  html, body, #root { height: 100%; }
  #root { display: flex; }
  html { -webkit-font-smoothing: antialiased; }
  * { scrollbar-width: thin; }
  input { text-overflow: ellipsis; }
  h1:focus { outline: none; }
  ${themed(lightTheme)}
  @media (prefers-color-scheme: dark) { ${themed(darkTheme)} }`;

/** Gives the page what React Native's styles cannot: fonts, its full height, scrollbars and focus rings. */
export function stylePage(): void {
  const style = document.createElement('style');
  style.textContent = PAGE_CSS;
  document.head.append(style);

  const glyphs = Uint8Array.from(atob(iconFont), byte => byte.charCodeAt(0));
  document.fonts.add(new FontFace('MaterialDesignIcons', glyphs));
}
