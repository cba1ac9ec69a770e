import type { KnipConfig } from 'knip';

// Font files are opened by a path that is put together at run time.
const FONTS = /^@expo-google-fonts\//;

export default {
  // An exported function's parameter and result types are part of it.
  ignoreExportsUsedInFile: { interface: true, type: true },
  workspaces: {
    '.': {
      entry: [
        'bench/baselines/upload-server.ts',
        'dev/list-ports.ts',
        'dev/phone/*.ts',
        'dev/webhook-receiver.ts',
        'lingui.config.ts',
        'test/browser/support/serve.ts',
        'test/other-browsers/playwright.config.ts',
        'test/phone/**',
        'test/support/quick-scrypt.ts',
        'test/support/quick-scrypt.ts',
        'test/upgrade/serve.ts',
      ],
      ignoreDependencies: [
        FONTS,
        // Tests must use the very copy that the workspace under test uses.
        '@react-native-async-storage/async-storage',
        '@react-native/jest-preset',
        '@vvo/tzdb',
        'async-mutex',
        'city-timezones',
        'kysely',
        'pdfjs-dist',
        'react',
        'react-native',
        'react-native-gesture-handler',
        'react-native-vision-camera-ocr-plus',
        'react-native-keychain',
        'zod',
      ],
    },
    // Babel's output imports this.
    App: {
      ignoreDependencies: ['@babel/runtime'],
      entry: [
        '.storybook/vite.config.mts',
        'jest.together.config.js',
        'web/sharedPage/main.tsx',
      ],
    },
    Server: { entry: ['src/{main,verify}.ts', 'src/**/*.child.ts'] },
    Data: { includeEntryExports: true },
    'packages/photo-reader': { includeEntryExports: true },
    'packages/report-pdf': {
      includeEntryExports: true,
      ignoreDependencies: [FONTS],
    },
  },
} satisfies KnipConfig;
