import { darkColors, lightColors, radius, space } from '@app/tokens';

function variables(values: object, prefix = '', unit = ''): string {
  return Object.entries(values)
    .map(([name, value]) => `--${prefix}${name}: ${value}${unit};`)
    .join(' ');
}

/** The app's colours and distances, as CSS variables. `.dark` is dark in both themes. */
export const TOKENS_CSS = `
  :root { ${variables(space, 'space-', 'px')} ${variables(radius, 'radius-', 'px')} ${variables(lightColors)} }
  .dark { ${variables(darkColors)} }
  @media (prefers-color-scheme: dark) { :root { ${variables(darkColors)} } }`;
