import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';

import subsetFont from 'subset-font';
import { type Plugin, runnerImport } from 'vite';

const MODULE_ID = 'virtual:icon-font';
const ICONS = '@react-native-vector-icons/material-design-icons';

const require = createRequire(import.meta.url);
const NAMES_FILE = require.resolve('../app/components/Icon/iconNames.ts');

/** Cuts the icon font, over a megabyte, down to the icons that the app names. */
export function iconFont(): Plugin {
  return {
    name: 'stowshot:icon-font',
    resolveId: id => (id === MODULE_ID ? `\0${MODULE_ID}` : null),
    async load(id) {
      if (id !== `\0${MODULE_ID}`) return null;
      this.addWatchFile(NAMES_FILE);
      const { module } = await runnerImport<{ ICON_NAMES: string[] }>(
        NAMES_FILE,
      );
      const codePoints = require(`${ICONS}/glyphmaps/MaterialDesignIcons.json`);
      const subset = await subsetFont(
        await readFile(
          require.resolve(`${ICONS}/fonts/MaterialDesignIcons.ttf`),
        ),
        String.fromCodePoint(
          ...module.ICON_NAMES.map(name => codePoints[name]),
        ),
        { targetFormat: 'woff2', noLayoutClosure: true },
      );
      return `export const base64 = '${subset.toString('base64')}';`;
    },
  };
}
