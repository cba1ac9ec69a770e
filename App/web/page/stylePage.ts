import './fonts';

import { base64 as iconFont } from 'virtual:icon-font';

import { darkTheme, fonts, lightTheme, size, type Theme } from '@app/theme';

// :where has no specificity, so that a component's own style wins.
const themed = ({ colors }: Theme): string => `
  html { background: ${colors.background}; caret-color: ${colors.accent}; scrollbar-color: ${colors.border} transparent; }
  :where(:focus-visible) { outline: ${size.ring}px solid ${colors.focus}; outline-offset: ${size.ring}px; }
  [data-picture]:focus-visible::after { box-shadow: inset 0 0 0 ${size.track}px ${colors.focus}, inset 0 0 0 ${size.track + size.ring}px ${colors.onPhoto}; }`;

const PAGE_CSS = `
  html, body, #root { height: 100%; }
  #root { display: flex; }
  html { -webkit-font-smoothing: antialiased; }
  * { scrollbar-width: thin; }
  input, textarea, [data-picture] { scroll-margin-block: ${size.row}px; }
  input { text-overflow: ellipsis; }
  h1:focus, [data-picture] { outline: none; }
  [data-picture]:focus-visible::after { content: ''; position: absolute; inset: 0; border-radius: inherit; }
  ${themed(lightTheme)}
  @media (prefers-color-scheme: dark) { ${themed(darkTheme)} }`;

/** Gives the page what React Native's styles cannot: fonts, its full height, scrollbars and focus rings. */
export function stylePage(): void {
  const style = document.createElement('style');
  style.textContent = PAGE_CSS;
  document.head.append(style);

  const glyphs = Uint8Array.from(atob(iconFont), byte => byte.charCodeAt(0));
  document.fonts.add(new FontFace('MaterialDesignIcons', glyphs));
  // Left to itself, a browser asks for a font only once text needs it, and the first screen then jumps.
  // The letter picks its Latin part. The default, a space, is in every part.
  for (const { fontWeight, fontFamily } of Object.values(fonts))
    document.fonts.load(`${fontWeight} 1em ${fontFamily}`, 'e').catch(() => {});
}
