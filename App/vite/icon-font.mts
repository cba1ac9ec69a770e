import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';

import subsetFont from 'subset-font';
import { normalizePath, type Plugin, runnerImport } from 'vite';

const MODULE_ID = 'virtual:icon-font';
const ICONS = '@react-native-vector-icons/material-design-icons';

const require = createRequire(import.meta.url);
const NAMES_FILE = require.resolve('../app/components/Icon/iconNames.ts');
const GLYPH_MAP = require.resolve(
  `${ICONS}/glyphmaps/MaterialDesignIcons.json`,
);

/** The code points of the icons that the app names. */
async function glyphsInUse(): Promise<Record<string, number>> {
  const { module } = await runnerImport<{ ICON_NAMES: string[] }>(NAMES_FILE);
  const all = require(GLYPH_MAP);
  return Object.fromEntries(module.ICON_NAMES.map(name => [name, all[name]]));
}

/** Cuts the icon font, over a megabyte, and its 7,000 names down to the icons that the app uses. */
export function iconFont(): Plugin {
  return {
    name: 'stowshot:icon-font',
    resolveId: id => (id === MODULE_ID ? `\0${MODULE_ID}` : null),
    async load(id) {
      if (id === normalizePath(GLYPH_MAP))
        return JSON.stringify(await glyphsInUse());
      if (id !== `\0${MODULE_ID}`) return null;
      this.addWatchFile(NAMES_FILE);
      const subset = await subsetFont(
        await readFile(
          require.resolve(`${ICONS}/fonts/MaterialDesignIcons.ttf`),
        ),
        String.fromCodePoint(...Object.values(await glyphsInUse())),
        { targetFormat: 'woff2', noLayoutClosure: true },
      );
      return `export const base64 = '${subset.toString('base64')}';`;
    },
  };
}
