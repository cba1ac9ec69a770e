import { readFileSync } from 'node:fs';

import type { Plugin } from 'vite';

/** Vite lists only the packages that a page imports, and these go into workers or are kept as copies. */
const UNLISTED = {
  'reader-weights': 'packages/photo-reader/WEIGHTS-LICENSE.txt',
  'sea-ports': 'App/assets/PORTS-LICENSE.txt',
  workbox: 'node_modules/workbox-core/LICENSE',
  'es-toolkit': 'node_modules/es-toolkit/LICENSE',
};

/** Writes the licences of the website's libraries, fonts and OCR weights into its `licences` folder. */
export function licences(): Plugin {
  return {
    name: 'stowshot:licences',
    config: () => ({
      build: { license: { fileName: 'licences/packages.txt' } },
    }),
    generateBundle() {
      for (const [name, path] of Object.entries(UNLISTED))
        this.emitFile({
          type: 'asset',
          fileName: `licences/${name}.txt`,
          source: readFileSync(`${import.meta.dirname}/../../${path}`),
        });
    },
  };
}
