// Metro's Babel preset is slow, so esbuild translates all that it can. Babel is left Flow's types and the app's worklets.
const babel = require('@babel/core');
const esbuild = require('esbuild');

const WORKLETS = /react-native-(reanimated|worklets)|'worklet'/;
const AS_METRO = { configFile: require.resolve('./babel.config.js') };
const WITHOUT_FLOW = {
  configFile: false,
  browserslistConfigFile: false,
  comments: false,
  plugins: [
    require('babel-plugin-syntax-hermes-parser'),
    require('babel-plugin-transform-flow-enums'),
    require('@babel/plugin-transform-flow-strip-types'),
  ],
};

exports.process = (source, filename) => {
  const isOurs = !filename.includes('node_modules');
  if (isOurs && WORKLETS.test(source))
    return babel.transformSync(source, {
      ...AS_METRO,
      filename,
      sourceMaps: true,
    });

  const plain = source.includes('@flow')
    ? babel.transformSync(source, WITHOUT_FLOW).code
    : source;
  return esbuild.transformSync(plain, {
    loader: /\.(tsx?)$/.exec(filename)?.[1] ?? 'jsx',
    format: 'cjs',
    jsx: 'automatic',
    // Screens are imported lazily, which Jest can do only by `require`.
    supported: { 'dynamic-import': false },
    sourcefile: filename,
    sourcemap: isOurs,
  });
};
