/** React Native's own JavaScript for one platform. Its Jest preset is not used, since that mocks what the platforms do differently. */
const projectFor = platform => ({
  displayName: platform,
  globals: { __DEV__: true, PHONE_PLATFORM: platform },
  // Every use of a global is a slow call out of Jest's sandbox, and React's renderer uses these all the time.
  sandboxInjectedGlobals: ['__DEV__', 'Array', 'Error', 'Math', 'Object'],
  haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
  rootDir: require('node:path').resolve(__dirname, '..'),
  roots: ['App/app', 'App/native', 'test/phone'],
  // Vitest runs every other *.test.ts.
  testMatch: ['**/*.test.tsx', '**/App/native/**/*.test.ts'],
  cacheDirectory: '<rootDir>/node_modules/.cache/jest',
  resolver: require.resolve('./jest.resolver.js'),
  testEnvironment: '<rootDir>/test/phone/environment.js',
  setupFilesAfterEnv: [
    'react-native-gesture-handler/jestSetup',
    '<rootDir>/test/phone/setup.ts',
  ],
  moduleNameMapper: {
    '^@app/(.*)$': '<rootDir>/App/app/$1',
  },
  transform: {
    '^.+\\.(js|ts|tsx)$': require.resolve('./jest.transform.js'),
    '\\.(png|ttf)$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  transformIgnorePatterns: [
    'node_modules/(?!(@[^/]+/|@)?react-native|@formatjs|@noble|@react-navigation|@reduxjs|react-redux|csv-stringify|exifreader|immer|uuid)',
    // Two megabytes of plain JavaScript.
    'Renderer/implementations',
    // Node loads it as it is.
    'test/phone/environment.js',
  ],
});

module.exports = {
  rootDir: '..',
  projects: ['android', 'ios'].map(projectFor),
  globalSetup: '<rootDir>/test/phone/start-server.mjs',
  // One for each platform. Every further one would translate React Native for itself.
  maxWorkers: 2,
  testTimeout: 180_000,
};
