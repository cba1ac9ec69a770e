import { readFileSync } from 'node:fs';

import { defineConfig, normalizePath } from 'vite';
import { rnw } from 'vite-plugin-rnw';

import { brotli } from './vite/brotli.mts';
import { iconFont } from './vite/icon-font.mts';
import { licences } from './vite/licences.mts';
import { offline } from './vite/offline.mts';
import { oldBrowsers } from './vite/old-browsers.mts';
import { recognition } from './vite/recognition.mts';

const APP = normalizePath(`${import.meta.dirname}/app`);
const WORKLETS = /react-native-(gesture-handler|reanimated|worklets)|'worklet'/;

const hasWorklets = (file: string): boolean =>
  file.startsWith(APP) && WORKLETS.test(readFileSync(file, 'utf8'));

export default defineConfig({
  root: `${import.meta.dirname}/web`,
  plugins: [
    rnw({
      // Only the app's own gestures need the worklets plugin; run over all else, it slows the build and swells the bundle.
      babel: id => ({
        plugins: hasWorklets(id) ? ['react-native-worklets/plugin'] : [],
      }),
    }),
    iconFont(),
    recognition(),
    offline(),
    oldBrowsers(),
    licences(),
    brotli(),
  ],
  resolve: { alias: { '@app': APP } },
  server: {
    warmup: { clientFiles: ['../app/features/*/screens/*Screen.tsx'] },
  },
  build: {
    outDir: '../dist',
    emptyOutDir: true,
    chunkSizeWarningLimit: 1500,
    rolldownOptions: {
      input: ['index', 'shared'].map(
        page => `${import.meta.dirname}/web/${page}.html`,
      ),
    },
  },
});
