// The website's build loads this file by its path, so it imports nothing.

/* eslint-disable lingui/no-unlocalized-strings -- a name and a picture */
export const BRAND = {
  name: 'Stowshot',
  /** Harbour teal. */
  colour: '#0B6470',
  onColour: '#FFFFFF',
} as const;

/** The mark: a ribbed container in a viewfinder. Both paths are filled, by either winding rule, and never stroked. */
export const MARK = {
  size: 64,
  tile: 'M14 0H50Q64 0 64 14V50Q64 64 50 64H14Q0 64 0 50V14Q0 0 14 0Z',
  glyph: [
    'M10 23V16Q10 10 16 10H23V14H16Q14 14 14 16V23Z',
    'M41 10H48Q54 10 54 16V23H50V16Q50 14 48 14H41Z',
    'M54 41V48Q54 54 48 54H41V50H48Q50 50 50 48V41Z',
    'M23 54H16Q10 54 10 48V41H14V48Q14 50 16 50H23Z',
    'M20 22H44Q46 22 46 24V40Q46 42 44 42H20Q18 42 18 40V24Q18 22 20 22Z',
    'M22 26V38H24V26ZM28 26V38H30V26ZM34 26V38H36V26ZM40 26V38H42V26Z',
  ].join(''),
} as const;

/** The mark on its tile, as an SVG document. */
export function markSvg(): string {
  return (
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${MARK.size} ${MARK.size}">` +
    `<path fill="${BRAND.colour}" d="${MARK.tile}"/>` +
    `<path fill="${BRAND.onColour}" d="${MARK.glyph}"/></svg>`
  );
}
