// Metro's Babel preset is slow, so esbuild translates all that it can. Babel is left Flow's types, the app's worklets
// and the descriptions of native views.
const babel = require('@babel/core');
const esbuild = require('esbuild');

const WORKLETS = /react-native-(reanimated|worklets)|'worklet'/;
// react-native-get-random-values has a variable named `module`, which only Babel renames.
const NEEDS_METRO = /codegenNativeComponent<|^let module\b/m;
// These call `require` at every use of an export. Metro answers from a table, but Jest would look for the file again.
const LAZY_INDEXES =
  /react-native\/(index|.*\/ReactNativePrivateInterface)\.js$/;
const REMEMBER_REQUIRES = `require = ((load, loaded = {}) => id => loaded[id] ??= load(id))(require);`;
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

function translate(source, filename) {
  const isOurs = !filename.includes('node_modules');
  if ((isOurs ? WORKLETS : NEEDS_METRO).test(source))
    return babel.transformSync(source, {
      ...AS_METRO,
      filename,
      sourceMaps: true,
    });

  const hasFlow =
    source.includes('@flow') || filename.includes('react-native-blob-util');
  const plain = hasFlow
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
    banner: LAZY_INDEXES.test(filename) ? REMEMBER_REQUIRES : '',
  });
}

// Jest keeps a cache for each project, and the two platforms share nearly every file.
const translated = new Map();

exports.process = (source, filename) => {
  if (translated.get(filename)?.source !== source)
    translated.set(filename, { source, result: translate(source, filename) });
  return translated.get(filename).result;
};
