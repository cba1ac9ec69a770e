import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress } from 'node:zlib';

import type { Plugin } from 'vite';

const SCRIPT_OR_STYLE = /^assets\/.+\.(js|css)$/;
/** No first screen needs these, and they would take longer than all the rest. */
const BULKY = /^assets\/(cities|PdfView)-/;

/**
 * Writes a `.br` copy beside each script and style sheet, which the server sends in its place. Brotli's highest
 * quality, Node's default, is too slow for a server to use on each request.
 */
export function brotli(): Plugin {
  return {
    name: 'stowshot:brotli',
    async writeBundle({ dir = '' }, bundle) {
      const copies = Object.keys(bundle)
        .filter(name => SCRIPT_OR_STYLE.test(name) && !BULKY.test(name))
        .map(async name => {
          const file = join(dir, name);
          const copy = await promisify(brotliCompress)(await readFile(file));
          await writeFile(`${file}.br`, copy);
        });
      await Promise.all(copies);
    },
  };
}
