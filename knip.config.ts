import type { KnipConfig } from 'knip';

// Font files are opened by a path that is put together at run time.
const FONTS = /^@expo-google-fonts\//;

export default {
  // An exported function's parameter and result types are part of it.
  ignoreExportsUsedInFile: { interface: true, type: true },
  workspaces: {
    '.': {
      entry: [
        'dev/phone/*.ts',
        'test/browser/support/serve.ts',
        'test/phone/**',
      ],
      paths: { '@app/*': ['App/app/*'] },
      ignoreDependencies: [
        FONTS,
        // Tests must use the very copy that the workspace under test uses.
        'async-mutex',
        'kysely',
        'pdfjs-dist',
        'react',
        'react-native',
        'zod',
      ],
    },
    // React Native's Babel and Jest presets ask for these.
    App: {
      ignoreDependencies: ['@babel/runtime'],
      ignoreUnresolved: ['babel-jest'],
      entry: ['.storybook/vite.config.mts'],
    },
    Server: { entry: ['src/main.ts', 'src/**/*.child.ts'] },
    Data: { includeEntryExports: true },
    'packages/photo-reader': { includeEntryExports: true },
    'packages/report-pdf': {
      includeEntryExports: true,
      ignoreDependencies: [FONTS],
    },
  },
} satisfies KnipConfig;
