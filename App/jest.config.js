module.exports = {
  preset: '@react-native/jest-preset',
  rootDir: '..',
  roots: ['App/app', 'App/native', 'test/phone'],
  // Vitest runs every other *.test.ts.
  testMatch: ['**/*.test.tsx', '**/App/native/**/*.test.ts'],
  // Workers would each translate React Native for themselves.
  maxWorkers: 1,
  testTimeout: 120_000,
  // The app's cache of replies leaves timers of a minute behind.
  forceExit: true,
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
    'node_modules/(?!@?react-native/).+\\.(js|ts|tsx)$':
      '<rootDir>/test/phone/transform-library.cjs',
    '^.+\\.(js|ts|tsx)$': [
      'babel-jest',
      {
        configFile: require.resolve('./babel.config.js'),
        // Metro does this for the screens, which are imported lazily.
        plugins: ['@babel/plugin-transform-dynamic-import'],
      },
    ],
    '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  transformIgnorePatterns: [
    'node_modules/(?!@?react-native|@react-navigation|@reduxjs|react-redux|exifreader|immer|uuid)',
    // Two megabytes of plain JavaScript.
    'Renderer/implementations',
  ],
};
