import { defineConfig } from 'vite';
import { rnw } from 'vite-plugin-rnw';

import { iconFont } from './vite/icon-font.mts';
import { offline } from './vite/offline.mts';
import { recognition } from './vite/recognition.mts';

export default defineConfig({
  root: `${import.meta.dirname}/web`,
  plugins: [
    rnw({
      // Only the app's own gestures need the worklets plugin; run over libraries, it slows the build and swells the bundle.
      babel: id => ({
        plugins: id.includes('node_modules')
          ? []
          : ['react-native-worklets/plugin'],
      }),
    }),
    iconFont(),
    recognition(),
    offline(),
  ],
  resolve: { alias: { '@app': `${import.meta.dirname}/app` } },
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
