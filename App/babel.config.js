module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod uses `export * as`.
    '@babel/plugin-transform-export-namespace-from',
    // The polyfill of Intl.PluralRules uses `static {}`.
    '@babel/plugin-transform-class-static-block',
    'react-native-worklets/plugin',
  ],
};
