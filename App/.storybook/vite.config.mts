import { defineConfig } from 'vite';

import { iconFont } from '../vite/icon-font.mts';

export default defineConfig({
  plugins: [iconFont()],
  resolve: { alias: { '@app': `${import.meta.dirname}/../app` } },
});
