// Babel takes a minute over the libraries that esbuild does in seconds. Only React Native itself needs Babel, for Flow.
const { transformSync } = require('esbuild');

exports.process = (source, file) =>
  transformSync(source, {
    loader: /\.(tsx?)$/.exec(file)?.[1] ?? 'jsx',
    format: 'cjs',
    jsx: 'automatic',
  });
