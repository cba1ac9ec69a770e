const resolve = require('react-native-reanimated/jest/resolver');

/**
 * Like Metro, takes the source of a package with native views. Their props are generated from the types there.
 * A manifest without a name is a package's further entry, which must share its modules.
 */
const preferSource = manifest =>
  (manifest.codegenConfig || !manifest.name) && manifest['react-native']
    ? { ...manifest, main: manifest['react-native'] }
    : manifest;

module.exports = (request, options) =>
  resolve(request, { ...options, packageFilter: preferSource });
