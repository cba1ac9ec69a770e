module.exports = {
  preset: '@react-native/jest-preset',
  rootDir: '..',
  roots: ['App/app', 'App/native', 'test/phone'],
  // Vitest runs every other *.test.ts.
  testMatch: ['**/*.test.tsx', '**/App/native/**/*.test.ts'],
  // Workers would each translate React Native for themselves.
  maxWorkers: 1,
  testTimeout: 120_000,
  cacheDirectory: '<rootDir>/node_modules/.cache/jest',
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '<rootDir>/test/phone/setup.ts',
  ],
  moduleNameMapper: {
    '^@app/(.*)$': '<rootDir>/App/app/$1',
  },
  transform: {
    '^.+\\.(js|ts|tsx)$': require.resolve('./jest.transform.js'),
    '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  transformIgnorePatterns: [
    'node_modules/(?!@?react-native|@react-navigation|@reduxjs|react-redux|exifreader|immer|uuid)',
    // Two megabytes of plain JavaScript.
    'Renderer/implementations',
  ],
};
