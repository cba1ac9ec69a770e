const path = require('node:path');

const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const HOISTED_ASSET = /^(?:\/assets\/\.\.)?(\/node_modules\/.+\.(?:png|ttf))\?/;

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // npm installs the workspaces' packages at the repository's root.
  watchFolders: [path.resolve(__dirname, '..')],
  resolver: {
    resolveRequest: (context, name, platform) =>
      context.resolveRequest(
        context,
        name.startsWith('@app/') ? path.join(__dirname, name.slice(1)) : name,
        platform,
      ),
  },
  server: {
    // The address of an asset above this folder loses its "..", and Metro would answer 404.
    rewriteRequestUrl: url =>
      url.replace(HOISTED_ASSET, '/assets?unstable_path=..$1&'),
  },
});
